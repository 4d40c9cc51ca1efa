import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useBackups } from '../../../hooks/useBackups';
import { useUpload } from '../../../hooks/useCloudBackups';
import { useCore } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { backUpNow } from '../../../usecases/backups/backUpNow';
import { UploadProgress } from './UploadProgress';

/** Makes a new backup and sends it to the cloud, in one tap. */
export function BackUpAndUpload({ onDone }: { onDone?(): void }) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const upload = useUpload();
  const underWay = useBackups().find(({ state }) => state === 'uploading');
  const both = useMutation({
    async mutationFn() {
      const backup = await backUpNow(core);
      if (!backup) return;
      await upload(backup);
      onDone?.();
    },
  });
  return (
    <>
      {underWay && <UploadProgress backup={underWay} />}
      <Button
        icon="cloud-upload-outline"
        label={t('cloud.backUpAndUpload')}
        busy={both.isPending}
        onPress={() => attempt(both.mutateAsync)}
      />
    </>
  );
}
