import { useTranslation } from 'react-i18next';
import type { Card } from '../../../domain/contact/types';
import type {
  Doubtful,
  FileCard,
  Replacement,
} from '../../../domain/restore/types';
import { useFormats } from '../../../hooks/useLocale';
import { describeChanges } from '../backups/describeChanges';

const versionOf = (card: Card) => ({ card, photoKey: card.photo?.kind });

/** What the preview has found about a card, in words. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormats();
  return {
    doubts: ({ doubts }: Doubtful) =>
      doubts.map(doubt => t(`cleanup.doubts.${doubt}`)),

    changes: ({ updates }: Replacement) =>
      updates.flatMap(({ record, card }) =>
        describeChanges(versionOf(record.card), versionOf(card), t, format),
      ),

    remarks({ notices, noteLines, losesNote }: FileCard) {
      const remarks = new Set<string>();
      for (const { kind, property } of notices) {
        remarks.add(t(`vcard.notices.${kind}`, { property }));
      }
      if (losesNote) remarks.add(t('restore.losesNote'));
      if (noteLines.length > 0) {
        remarks.add([t('restore.intoNote'), ...noteLines].join('\n'));
      }
      return [...remarks];
    },
  };
}
