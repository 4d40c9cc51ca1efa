import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Sheet } from '../../../components/ui';
import { useCore } from '../../../hooks/useCore';
import { useAsk, useAttempt, useToast } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { useRoutes } from '../../../navigation/routes';
import type { Backup } from '../../../repositories/backupCatalog';
import { backupFile, deleteBackup } from '../../../usecases/backups/catalog';
import { UploadRow } from '../../account/cloud/UploadRow';
import { flagsOf } from './BackupBadges';

interface BackupSheetProps {
  /** The sheet is open while there is one. */
  backup?: Backup;
  onClose(): void;
}

function Actions({ backup, onClose }: Required<BackupSheetProps>) {
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const file = backupFile(core, backup);
  const isInCloud = backup.state === 'synced';

  const closeAnd = (action: () => unknown) => () => {
    onClose();
    attempt(async () => action());
  };

  async function confirmDelete() {
    const confirmed = await ask({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('backups.deleteTitle'),
      message: t(
        isInCloud ? 'backups.deleteLocalCopy' : 'backups.deleteOnlyCopy',
      ),
      details: backup.pinned && (
        <Notice tone="warning" message={t('backups.deletePinned')} />
      ),
      confirm: t('common.delete'),
    });
    if (!confirmed) return;
    await deleteBackup(core, backup);
    toast({ message: t('backups.deleted') });
  }

  return (
    <>
      {flagsOf(backup).map(({ flag, tone }) => (
        <Notice
          key={flag}
          tone={tone}
          message={t(`backups.flagHints.${flag}`)}
        />
      ))}
      {!isInCloud && (
        <Notice
          tone="neutral"
          icon="phone-portrait-outline"
          title={t('backups.onlyHere')}
          message={t('backups.onlyHereHint')}
        />
      )}
      <RowGroup>
        <Row
          icon="people-outline"
          title={t('backups.open')}
          subtitle={t('backups.openHint')}
          onPress={closeAnd(() => routes.navigate('Backup', { id: backup.id }))}
        />
        <Row
          icon="share-outline"
          title={t('backups.export')}
          subtitle={t('backups.exportHint')}
          onPress={closeAnd(() =>
            core.services.sharing.shareFile(file, t('backups.exportSubject')),
          )}
        />
        {!isInCloud && !backup.damaged && (
          <UploadRow backup={backup} onDone={onClose} />
        )}
        <Row
          icon="refresh-outline"
          title={t('backups.restore')}
          subtitle={t('backups.restoreHint')}
          onPress={closeAnd(() =>
            routes.navigate('Restore', { file, purpose: 'restore' }),
          )}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('common.delete')}
          trailing={null}
          onPress={closeAnd(confirmDelete)}
        />
      </RowGroup>
    </>
  );
}

export function BackupSheet({ backup, onClose }: BackupSheetProps) {
  const format = useFormats();
  return (
    <Sheet
      visible={backup !== undefined}
      onClose={onClose}
      title={backup ? format.dayAndTime(backup.createdAt) : ''}
      subtitle={backup && format.backupContents(backup)}
    >
      {backup && <Actions backup={backup} onClose={onClose} />}
    </Sheet>
  );
}
