import { useTranslation } from 'react-i18next';
import type { CloudBackup } from '../../../api/schemas';
import { Notice, Row, RowGroup, Sheet } from '../../../components/ui';
import { useCloudGate } from '../../../hooks/useAccount';
import { useCore } from '../../../hooks/useCore';
import { useAsk, useAttempt, useToast } from '../../../hooks/useFeedback';
import { deleteCloudBackup } from '../../../usecases/cloud/deleteFromCloud';
import { useDescribeCloudBackup } from './CloudBackupCard';
import { usePlan } from './usePlan';

interface CloudBackupSheetProps {
  /** The sheet is open while there is one. */
  backup?: CloudBackup;
  onRestore(backup: CloudBackup): void;
  onClose(): void;
}

export function CloudBackupSheet({
  backup,
  onRestore,
  onClose,
}: CloudBackupSheetProps) {
  const { t } = useTranslation();
  const core = useCore();
  const describe = useDescribeCloudBackup();
  const ask = useAsk();
  const attempt = useAttempt();
  const gate = useCloudGate();
  const toast = useToast();
  const { active } = usePlan();
  const about = backup && describe(backup);

  async function confirmDelete({ id }: CloudBackup) {
    const confirmed = await ask({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('cloud.deleteTitle'),
      message: t(
        about?.isHere ? 'cloud.deleteCloudCopy' : 'cloud.deleteOnlyCopy',
      ),
      confirm: t('common.delete'),
    });
    if (!confirmed) return;
    await gate(() => deleteCloudBackup(core, id));
    toast({ message: t('cloud.deleted') });
  }

  const closeAnd = (action: (backup: CloudBackup) => unknown) => () => {
    onClose();
    if (backup) attempt(async () => action(backup));
  };

  return (
    <Sheet
      visible={backup !== undefined}
      onClose={onClose}
      title={about?.title ?? ''}
      subtitle={about?.contents}
    >
      {about?.flags.map(flag => (
        <Notice
          key={flag}
          tone="warning"
          message={t(`backups.flagHints.${flag}`)}
        />
      ))}
      <RowGroup>
        <Row
          icon={active ? 'cloud-download-outline' : 'lock-open-outline'}
          title={t(active ? 'backups.restore' : 'cloud.unlock')}
          subtitle={t('backups.restoreHint')}
          onPress={closeAnd(onRestore)}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('cloud.delete')}
          trailing={null}
          onPress={closeAnd(confirmDelete)}
        />
      </RowGroup>
    </Sheet>
  );
}
