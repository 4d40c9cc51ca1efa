import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ApiError } from '../api/failures';
import type { CloudBackup } from '../api/schemas';
import { describeError } from '../i18n/translator';
import { useRoutes } from '../navigation/routes';
import type { Backup } from '../repositories/backupCatalog';
import type { Progress } from '../services/pacing';
import { cloudListKey } from '../store/cloudState';
import { callAs } from '../usecases/cloud/calls';
import { compareWithCloud } from '../usecases/cloud/cloudMarks';
import { downloadBackup } from '../usecases/cloud/download';
import { uploadBackup } from '../usecases/cloud/uploads';
import { useAccount, useCloudGate } from './useAccount';
import { useCore, useOnline } from './useCore';
import { useAttempt, useToast } from './useFeedback';

/** The account's backups, newest first, a page at a time. */
export function useCloudBackups(uid: string) {
  const core = useCore();
  // What this list shows, the badges of the phone's own backups must agree with.
  useEffect(() => {
    compareWithCloud(core, uid).catch(() => {});
  }, [core, uid]);
  return useInfiniteQuery({
    queryKey: cloudListKey(uid),
    queryFn: ({ pageParam: cursor }) =>
      callAs(core, uid, api => api.listBackups({ cursor })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.backups),
    retry: false,
  });
}

/** Downloads a backup and opens the restore preview. Leaving the screen cancels it. */
export function useCloudRestore() {
  const core = useCore();
  const routes = useRoutes();
  const attempt = useAttempt();
  const gate = useCloudGate();
  const [abort, setAbort] = useState<AbortController>();
  const [progress, onProgress] = useState<Progress>();
  useEffect(() => () => abort?.abort(), [abort]);

  async function download(backup: CloudBackup) {
    const own = new AbortController();
    setAbort(own);
    onProgress(undefined);
    try {
      const { signal } = own;
      return await downloadBackup(core, backup, { signal, onProgress });
    } finally {
      setAbort(current => (current === own ? undefined : current));
    }
  }

  return {
    running: abort && { progress, cancel: () => abort.abort() },
    start: (backup: CloudBackup) =>
      attempt(async () => {
        const file = await gate(() => download(backup));
        routes.navigate('Restore', { file, purpose: 'restore' });
      }),
  };
}

/** Uploads a backup by hand, and tells the user how it ended. */
export function useUpload() {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const gate = useCloudGate();
  const toast = useToast();
  return (backup: Backup) =>
    attempt(async () => {
      const outcome = await gate(() => uploadBackup(core, backup));
      const isOffline = outcome === 'waiting' && !core.online.getState();
      toast({ message: t(`upload.${isOffline ? 'waitingOffline' : outcome}`) });
    });
}

/** Why a backup that was meant for the cloud is not there. */
export function useUploadObstacle({ id, state }: Backup) {
  const { t } = useTranslation();
  const account = useAccount();
  const online = useOnline();
  const obstacle = useStore(
    useCore().cloud.queue,
    queue => !queue.running && queue.obstacle,
  );
  const refusal = account?.refusals[id];
  if (state === 'local' && refusal) {
    return describeError(t, new ApiError(refusal));
  }
  if (state !== 'failed') return undefined;
  if (account?.expired) return t('problems.signedOut');
  if (!online) return t('upload.waitingOffline');
  return obstacle ? describeError(t, obstacle) : undefined;
}
