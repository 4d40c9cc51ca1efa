import { useTranslation } from 'react-i18next';
import { Divider, Row } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useUpload, useUploadObstacle } from '../../../hooks/useCloudBackups';
import { useCore } from '../../../hooks/useCore';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import type { Backup } from '../../../repositories/backupCatalog';
import { cancelUpload } from '../../../usecases/cloud/uploads';

interface UploadRowProps {
  backup: Backup;
  /** Closes the sheet. */
  onDone(): void;
}

/** In a backup's sheet: starts, retries or cancels its upload. */
export function UploadRow({ backup, onDone }: UploadRowProps) {
  const { t } = useTranslation();
  const core = useCore();
  const upload = useUpload();
  const attempt = useAttempt();
  const toast = useToast();
  const obstacle = useUploadObstacle(backup);
  const hint = t(useAccount() ? 'upload.startHint' : 'upload.signInFirst');
  const { state } = backup;

  async function cancel() {
    onDone();
    await cancelUpload(core, backup);
    toast({ message: t('upload.cancelled') });
  }

  return (
    <>
      {state !== 'uploading' && (
        <Row
          icon="cloud-upload-outline"
          title={t(state === 'failed' ? 'upload.retry' : 'upload.start')}
          subtitle={obstacle ?? hint}
          onPress={() => {
            onDone();
            upload(backup);
          }}
        />
      )}
      {state === 'failed' && <Divider />}
      {state !== 'local' && (
        <Row
          icon="close-circle-outline"
          tone="neutral"
          title={t('upload.cancel')}
          trailing={null}
          onPress={() => attempt(cancel)}
        />
      )}
    </>
  );
}
