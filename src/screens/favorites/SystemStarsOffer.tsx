import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { useBook, useCore } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import { useStarAll } from '../../hooks/useStar';

/** Offers to take over the stars of Android's own contacts app. */
export function SystemStarsOffer({
  starredIds,
}: {
  starredIds: readonly string[];
}) {
  const { t } = useTranslation();
  const { settings } = useCore();
  const attempt = useAttempt();
  const starAll = useStarAll();
  const contacts = useBook(book =>
    book.status === 'ready' ? book.contacts : undefined,
  );
  const offered = useMemo(
    () =>
      contacts?.filter(
        ({ id, records }) =>
          records.some(record => record.systemStarred) &&
          !starredIds.includes(id),
      ) ?? [],
    [contacts, starredIds],
  );
  if (offered.length === 0) return null;

  const answer = (taken?: Contact[]) =>
    attempt(async () => {
      if (taken) await starAll(taken);
      await settings.change({ systemStarsOffered: true });
    });
  return (
    <Notice
      tone="accent"
      icon="star"
      title={t('favorites.systemStars', { count: offered.length })}
      actions={[
        { label: t('favorites.star'), onPress: () => answer(offered) },
        { label: t('favorites.noThanks'), onPress: () => answer() },
      ]}
    />
  );
}
