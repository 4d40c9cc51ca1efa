import type { Backup } from '../../repositories/backupCatalog';
import { cloudListKey } from '../../store/cloudState';
import type { Core } from '../../store/core';
import { listBackups } from '../backups/catalog';
import { callAs } from './calls';

// The catalog is the queue too: `state` says how far a backup has come, and
// `cloudPath` names the one account that it is for.

const LARGEST_PAGE = 200;

const cloudPathOf = (uid: string, { id }: Backup) => `${uid}/${id}`;

export const isFor = (uid: string, backup: Backup) =>
  backup.cloudPath === cloudPathOf(uid, backup);

export const isQueued = ({ state }: Backup) =>
  state === 'failed' || state === 'uploading';

/** Gives each backup the state that `decide` returns for it, if it returns one. */
async function restate(
  core: Core,
  decide: (backup: Backup) => Pick<Backup, 'state' | 'cloudPath'> | false,
) {
  await listBackups(core);
  await core.backups.catalog.update(all => {
    const next = all.map(backup => {
      const { state, cloudPath } = decide(backup) || backup;
      const isSame = state === backup.state && cloudPath === backup.cloudPath;
      return isSame ? backup : { ...backup, state, cloudPath };
    });
    return next.some((backup, at) => backup !== all[at]) ? next : all;
  });
}

export const mark = (
  core: Core,
  uid: string,
  state: Exclude<Backup['state'], 'local'>,
  which: (backup: Backup) => boolean,
) =>
  restate(
    core,
    backup => which(backup) && { state, cloudPath: cloudPathOf(uid, backup) },
  );

export const markLocal = (core: Core, which: (backup: Backup) => boolean) =>
  restate(core, backup => which(backup) && { state: 'local' });

export const refreshCloudList = (core: Core, uid: string) =>
  core.cloud.queryClient.invalidateQueries({ queryKey: cloudListKey(uid) });

async function idsInCloud(core: Core, uid: string, since: string) {
  const ids = new Set<string>();
  let cursor: string | undefined;
  do {
    const page = await callAs(core, uid, api =>
      api.listBackups({ cursor, limit: LARGEST_PAGE }),
    );
    for (const { id, createdAt } of page.backups) {
      if (Date.parse(createdAt) < Date.parse(since)) return ids;
      ids.add(id);
    }
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** Makes "in the cloud" true of exactly the backups that the account holds. */
export const compareWithCloud = (core: Core, uid: string) =>
  core.cloud.listLock.runExclusive(async () => {
    const before = await listBackups(core);
    const oldest = before.at(-1);
    if (!oldest) return;
    const stored = await idsInCloud(core, uid, oldest.createdAt);
    const isSignedIn = () => core.cloud.account.getState()?.uid === uid;
    // An upload that finished during the listing may be missing from it.
    const gone = new Set(
      before
        .filter(({ id, state }) => state === 'synced' && !stored.has(id))
        .map(({ id }) => id),
    );
    await markLocal(core, backup => gone.has(backup.id) && isFor(uid, backup));
    await mark(core, uid, 'synced', ({ id }) => stored.has(id) && isSignedIn());
  });
