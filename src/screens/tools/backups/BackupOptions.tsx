import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, SwitchRow } from '../../../components/ui';
import {
  useAgo,
  useBackupStatus,
  useBackupWatch,
} from '../../../hooks/useBackups';
import { useCore, useSetting } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { useImportFile } from '../../../hooks/useImportFile';
import { useRoutes } from '../../../navigation/routes';

/** Save every change, and the ways to bring in contacts from elsewhere. */
export function BackupOptions() {
  const { t } = useTranslation();
  const { settings, services } = useCore();
  const routes = useRoutes();
  const attempt = useAttempt();
  const importFile = useImportFile('import');
  const isOn = useSetting('autoSave');
  const when = useAgo(useBackupWatch().checkedAt);
  const backgroundDenied = useBackupStatus(status => status.backgroundDenied);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="sync-outline"
          title={t('backups.autoSave')}
          subtitle={
            isOn && when
              ? t('backups.lastChecked', { when })
              : t('backups.autoSaveHint')
          }
          value={isOn}
          onChange={autoSave => attempt(() => settings.change({ autoSave }))}
        />
        <Row
          icon="cloud-download-outline"
          title={t('backups.fromCloud')}
          onPress={() => routes.navigate('CloudBackups')}
        />
        <Row
          icon="download-outline"
          title={t('tools.import')}
          onPress={() => importFile()}
        />
      </RowGroup>
      {isOn && backgroundDenied && (
        <Notice
          tone="warning"
          title={t('backups.backgroundDenied')}
          message={t('backups.backgroundDeniedHint')}
          actions={[
            {
              label: t('common.openSettings'),
              onPress: () => attempt(services.device.openSettings),
            },
          ]}
        />
      )}
    </>
  );
}
