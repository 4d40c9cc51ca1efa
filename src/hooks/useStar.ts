import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Contact } from '../domain/contact/types';
import type { Favorite } from '../repositories/favorites';
import { star, unstar } from '../usecases/favorites/stars';
import { useCore } from './useCore';
import { useAttempt, useToast } from './useFeedback';
import { useFormats } from './useLocale';

const starOf = (contact: Contact, favorites: readonly Favorite[]) =>
  favorites.find(({ contactId }) => contactId === contact.id);

/** The contact's star, if it has one. Cheap enough for every row of a list. */
export const useFavorite = (contact: Contact) =>
  useStore(useCore().favorites, all => starOf(contact, all));

/** Stars some contacts, with a haptic and a toast. */
export function useStarAll() {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const toast = useToast();
  return useCallback(
    async (contacts: readonly Contact[]) => {
      await star(core, contacts);
      core.services.haptics.play('tap');
      toast({
        message:
          contacts.length === 1
            ? t('favorites.added', { name: format.name(contacts[0]) })
            : t('favorites.addedCount', { count: contacts.length }),
      });
    },
    [core, format, t, toast],
  );
}

export type Starring = ReturnType<typeof useStarring>;

/** How to flip anyone's star with a haptic, a toast and Undo. The rows of a list share it. */
export function useStarring() {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const attempt = useAttempt();
  const toast = useToast();
  const starAll = useStarAll();

  return useMemo(() => {
    async function remove(contact: Contact) {
      const undo = await unstar(core, contact.id);
      core.services.haptics.play('tap');
      toast({
        message: t('favorites.removed', { name: format.name(contact) }),
        action: { label: t('common.undo'), onPress: () => attempt(undo) },
      });
    }
    const [starLabel, unstarLabel] = [
      t('favorites.star'),
      t('favorites.unstar'),
    ];
    return {
      label: (starred: boolean) => (starred ? unstarLabel : starLabel),
      toggle: (contact: Contact) =>
        attempt(() =>
          starOf(contact, core.favorites.getState())
            ? remove(contact)
            : starAll([contact]),
        ),
    };
  }, [attempt, core, format, starAll, t, toast]);
}

/** One contact's star, and how to flip it. */
export function useStar(contact: Contact) {
  const favorite = useFavorite(contact);
  const { label, toggle } = useStarring();
  const starred = favorite !== undefined;
  return {
    starred,
    choices: favorite?.choices,
    label: label(starred),
    toggle: () => toggle(contact),
  };
}
