import type { AccountApi } from '../../api/client';
import type { Backup } from '../../repositories/backupCatalog';
import type { Core } from '../../store/core';
import { callAs, requireAccount, requireOnline } from './calls';
import { compareWithCloud, markLocal, refreshCloudList } from './cloudMarks';
import { signOut } from './session';

/** Ahead of the uploads that wait for the lock. */
const FIRST_IN_LINE = 1;

async function remove(
  core: Core,
  uid: string,
  which: (backup: Backup) => boolean,
  call: (api: AccountApi) => Promise<unknown>,
) {
  requireOnline(core);
  try {
    await core.cloud.listLock.runExclusive(async () => {
      // Before the call, since the server may delete and its answer get lost.
      await markLocal(core, which);
      await callAs(core, uid, call);
    });
  } catch (error) {
    compareWithCloud(core, uid).catch(() => {});
    throw error;
  }
  await refreshCloudList(core, uid);
}

/** An upload that is still arriving would outlive the delete, so none may run. */
async function removeEverything(
  core: Core,
  call: (api: AccountApi) => Promise<unknown>,
) {
  const { queue, uploadLock } = core.cloud;
  const { uid } = await requireAccount(core);
  const { running } = queue.getState();
  // Once the last byte has left, only the server's answer says that it is over.
  if (running && running.progress.done < running.progress.total) {
    running.cancel();
  }
  await uploadLock.runExclusive(
    () => remove(core, uid, () => true, call),
    FIRST_IN_LINE,
  );
}

/** A copy on this phone stays, here and below. */
export async function deleteCloudBackup(core: Core, id: string) {
  const { uid } = await requireAccount(core);
  const isIt = (backup: Backup) => backup.id === id;
  await remove(core, uid, isIt, api => api.deleteBackup(id));
}

export const deleteCloudData = (core: Core) =>
  removeEverything(core, api => api.deleteData());

export async function deleteAccount(core: Core) {
  await removeEverything(core, api => api.deleteAccount());
  await signOut(core);
}
