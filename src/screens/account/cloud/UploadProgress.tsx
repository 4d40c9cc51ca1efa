import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProgressBar, Text } from '../../../components/ui';
import { useUploadObstacle } from '../../../hooks/useCloudBackups';
import { useCore } from '../../../hooks/useCore';
import type { Backup } from '../../../repositories/backupCatalog';

/** How far an upload is, or what holds it up. It sits inside a button. */
export function UploadProgress({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const obstacle = useUploadObstacle(backup);
  const progress = useStore(useCore().cloud.queue, ({ running }) =>
    running?.id === backup.id ? running.progress : undefined,
  );
  if (backup.state === 'uploading') {
    return (
      <ProgressBar hideCount label={t('upload.running')} progress={progress} />
    );
  }
  return obstacle === undefined ? null : (
    <Text preset="detail" color={backup.state === 'local' ? 'danger' : 'muted'}>
      {obstacle}
    </Text>
  );
}
