import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui';
import { useBook, useCore } from '../../../hooks/useCore';
import type { RestoreReview } from '../../../hooks/useRestoreReview';

/** Says what the restore will do, or closes the screen if that is nothing. */
export function MainButton({ review }: { review: RestoreReview }) {
  const { t } = useTranslation();
  const { purpose } = review.source;
  const { added, replaced, marked } = review.work;
  const count = added.length + replaced.length;
  const hasGroup = useStore(useCore().groups, groups =>
    groups.some(({ name }) => name === review.file.groupName),
  );
  const isOutdated = useBook(book => book.contacts !== review.preview.contacts);

  function label() {
    if (purpose === 'group') {
      return t(hasGroup ? 'restore.start.join' : 'restore.start.group');
    }
    if (count === 0) return t('restore.start.marks');
    if (added.length > 0 && replaced.length > 0) {
      return t('restore.start.both', {
        added: added.length,
        replaced: replaced.length,
      });
    }
    const action = added.length === 0 ? 'replace' : purpose;
    return t(`restore.start.${action}`, { count });
  }

  return count + marked.length === 0 ? (
    <Button variant="soft" label={t('common.done')} onPress={review.leave} />
  ) : (
    <Button label={label()} busy={isOutdated} onPress={review.start} />
  );
}
