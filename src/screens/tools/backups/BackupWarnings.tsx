import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import {
  useBackups,
  useBackupStatus,
  useBackupWatch,
  useLowSpace,
} from '../../../hooks/useBackups';
import { useCore, useSetting } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { describeError } from '../../../i18n/translator';
import { useRoutes } from '../../../navigation/routes';
import { dismissLoss } from '../../../usecases/backups/losses';

function LossNotice({ backupId, count }: { backupId: string; count: number }) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const routes = useRoutes();
  const attempt = useAttempt();
  const backup = useBackups().find(({ id }) => id === backupId);
  if (!backup) return null;
  return (
    <Notice
      tone="danger"
      title={t('backupStatus.vanished', { count })}
      message={t('backupStatus.vanishedHint', {
        when: format.dayAndTime(backup.createdAt),
      })}
      actions={[
        {
          label: t('backupStatus.seeVanished'),
          onPress: () =>
            routes.navigate('Backup', { id: backupId, part: 'deleted' }),
        },
        {
          label: t('backupStatus.dismiss'),
          onPress: () => attempt(() => dismissLoss(core, backupId)),
        },
      ]}
    />
  );
}

/** Vanished contacts, a failed automatic save and low space. Usually nothing. */
export function BackupWarnings() {
  const { t } = useTranslation();
  const format = useFormats();
  const { losses } = useBackupWatch();
  const autoSave = useSetting('autoSave');
  const error = useBackupStatus(status => status.autoSaveError);
  const free = useLowSpace();
  return (
    <>
      {losses.map(({ backupId, people }) => (
        <LossNotice key={backupId} backupId={backupId} count={people.length} />
      ))}
      {autoSave && error !== undefined && (
        <Notice
          tone="danger"
          title={t('backupStatus.autoSaveFailed')}
          message={describeError(t, error)}
        />
      )}
      {free !== undefined && (
        <Notice
          tone="warning"
          title={t('backupStatus.lowSpace')}
          message={t('backupStatus.lowSpaceHint', { size: format.size(free) })}
        />
      )}
    </>
  );
}
