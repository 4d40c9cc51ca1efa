import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Contact } from '../domain/contact/types';
import { star, unstar } from '../usecases/favorites/stars';
import { useCore } from './useCore';
import { useAttempt, useToast } from './useFeedback';
import { useFormats } from './useLocale';

/** Stars some contacts, with a haptic and a toast. */
export function useStarAll() {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const toast = useToast();
  return async (contacts: readonly Contact[]) => {
    await star(core, contacts);
    core.services.haptics.play('tap');
    toast({
      message:
        contacts.length === 1
          ? t('favorites.added', { name: format.name(contacts[0]) })
          : t('favorites.addedCount', { count: contacts.length }),
    });
  };
}

/** A contact's star, and how to flip it with a haptic, a toast and Undo. */
export function useStar(contact: Contact) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const attempt = useAttempt();
  const toast = useToast();
  const favorite = useStore(core.favorites, all =>
    all.find(({ contactId }) => contactId === contact.id),
  );

  const starAll = useStarAll();

  async function remove() {
    const undo = await unstar(core, contact.id);
    core.services.haptics.play('tap');
    toast({
      message: t('favorites.removed', { name: format.name(contact) }),
      action: { label: t('common.undo'), onPress: () => attempt(undo) },
    });
  }

  return {
    starred: favorite !== undefined,
    choices: favorite?.choices,
    label: t(favorite ? 'favorites.unstar' : 'favorites.star'),
    toggle: () => attempt(() => (favorite ? remove() : starAll([contact]))),
  };
}
