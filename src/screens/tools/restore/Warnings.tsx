import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useBook, useCore } from '../../../hooks/useCore';
import type { RestoreFile } from '../../../usecases/restore/openRestoreFile';

/** What keeps the preview or the restore from being whole. */
export function Warnings({ file }: { file: RestoreFile }) {
  const { t } = useTranslation();
  const { device } = useCore().services;
  const isLimited = useBook(book => book.access === 'limited');
  const settings = {
    label: t('common.openSettings'),
    onPress: device.openSettings,
  };
  const warnings = [
    file.cutOff && 'cutOff',
    isLimited && 'limited',
    file.cards.some(card => card.losesNote) && 'noNotes',
  ] as const;
  return warnings.map(
    warning =>
      warning && (
        <Notice
          key={warning}
          tone="warning"
          title={t(`restore.warnings.${warning}`)}
          message={t(`restore.warningHints.${warning}`)}
          actions={warning === 'limited' ? [settings] : []}
        />
      ),
  );
}
