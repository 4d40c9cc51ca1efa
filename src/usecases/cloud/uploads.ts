import { MutationObserver } from '@tanstack/react-query';
import { ApiError, failedWith, failureOf } from '../../api/failures';
import { isTooLarge } from '../../api/schemas';
import { isProblem, Problem } from '../../domain/problem';
import type { Backup } from '../../repositories/backupCatalog';
import type { Progress } from '../../services/pacing';
import type { Core } from '../../store/core';
import { backupFile } from '../backups/catalog';
import { callAs, requireAccount, requireOnline } from './calls';
import {
  isFor,
  isQueued,
  mark,
  markLocal,
  refreshCloudList,
} from './cloudMarks';

const QUICK_RETRIES = 1;

async function checkFile(core: Core, backup: Backup, path: string) {
  const { sizeBytes, contactCount } = backup;
  if (isTooLarge(sizeBytes, contactCount)) throw new ApiError('tooLarge');
  if (backup.damaged || (await core.services.files.size(path)) !== sizeBytes) {
    throw new ApiError('notVCard');
  }
}

async function send(
  core: Core,
  uid: string,
  backup: Backup,
  onStart: () => Promise<void>,
) {
  const { queryClient, queue } = core.cloud;
  const { path } = backupFile(core, backup);
  const abort = new AbortController();
  const cancel = () => abort.abort();
  const onProgress = (progress: Progress) =>
    queue.setState({ running: { id: backup.id, progress, cancel } });

  const upload = new MutationObserver(queryClient, {
    mutationFn: () =>
      callAs(core, uid, api =>
        api.upload(backup, path, { signal: abort.signal, onProgress }),
      ),
    retry: (retries, error) =>
      retries < QUICK_RETRIES && failedWith(error, 'unreachable', 'internal'),
  });
  try {
    onProgress({ done: 0, total: backup.sizeBytes });
    await checkFile(core, backup, path);
    requireOnline(core);
    await onStart();
    await upload.mutate();
    void refreshCloudList(core, uid);
  } finally {
    upload.reset();
    queue.setState({ running: undefined });
  }
}

/**
 * Uploads a backup in its turn, if it is still queued for `uid` by then. After a
 * failure it stays in the queue, unless trying again cannot help.
 */
export const uploadQueued = (core: Core, uid: string, id: string) =>
  core.cloud.uploadLock.runExclusive(async () => {
    const { account, queue } = core.cloud;
    const isDue = (each: Backup) =>
      each.id === id && isQueued(each) && isFor(uid, each);
    const backup = core.backups.catalog.getState().find(isDue);
    if (!backup) return;
    try {
      await send(core, uid, backup, () => mark(core, uid, 'uploading', isDue));
      await mark(core, uid, 'synced', isDue);
      if (!core.backups.catalog.getState().some(isQueued)) {
        queue.setState({ obstacle: undefined });
      }
    } catch (error) {
      const failure = failureOf(error);
      if (failure && !failure.retry && failure.kind !== 'signedOut') {
        await account.change(uid, ({ refusals }) => ({
          refusals: { ...refusals, [id]: failure.kind },
        }));
        await markLocal(core, isDue);
      } else {
        if (!isProblem(error, 'cancelled')) queue.setState({ obstacle: error });
        await mark(core, uid, 'failed', isDue);
      }
      throw error;
    }
  });

/** "Upload to cloud". `waiting` means that the queue will try again by itself. */
export async function uploadBackup(core: Core, { id }: Pick<Backup, 'id'>) {
  const { uid } = await requireAccount(core);
  await core.cloud.account.change(uid, ({ refusals }) => {
    const { [id]: _forgiven, ...others } = refusals;
    return { refusals: others };
  });
  const isUnsent = (each: Backup) => each.id === id && each.state === 'local';
  await mark(core, uid, 'failed', isUnsent);
  try {
    await uploadQueued(core, uid, id);
  } catch (error) {
    if (failureOf(error)?.retry) return 'waiting';
    throw error;
  }
  const backup = core.backups.catalog.getState().find(each => each.id === id);
  if (backup?.state !== 'synced') throw new Problem('cancelled');
  return 'uploaded';
}

/** Takes a backup out of the queue, which stops it if it is under way. */
export const cancelUpload = (core: Core, { id }: Pick<Backup, 'id'>) =>
  markLocal(core, each => each.id === id && isQueued(each));
