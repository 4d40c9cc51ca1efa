import { failedWith, failureOf } from '../api/failures';
import type { Backup } from '../repositories/backupCatalog';
import type { Core } from '../store/core';
import { listBackups } from '../usecases/backups/catalog';
import { refreshAccount } from '../usecases/cloud/calls';
import { compareWithCloud, isQueued, mark } from '../usecases/cloud/cloudMarks';
import { forgetOtherAccounts } from '../usecases/cloud/session';
import { claimPurchase } from '../usecases/cloud/subscription';
import { uploadQueued } from '../usecases/cloud/uploads';

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** For work that nobody waits for. What it leaves undone, the next run finds. */
const ignore = () => {};

async function queueAutoBackups(core: Core, uid: string) {
  const { account } = core.cloud;
  const autoIds = (await listBackups(core))
    .filter(({ kind }) => kind === 'auto')
    .map(({ id }) => id);
  function newIds() {
    const considered = new Set(account.getState()?.consideredIds);
    return new Set(autoIds.filter(id => !considered.has(id)));
  }
  if (newIds().size === 0) return;
  // Offline, the last known subscription decides.
  await refreshAccount(core).catch(ignore);
  const now = account.getState();
  if (now?.uid === uid && now.entitlement.active) {
    const ids = newIds();
    const isNew = ({ id, state }: Backup) => ids.has(id) && state === 'local';
    await mark(core, uid, 'failed', isNew);
  }
  await account.change(uid, ({ consideredIds }) => {
    const considered = new Set([...consideredIds, ...autoIds]);
    const listed = core.backups.catalog.getState().map(({ id }) => id);
    return { consideredIds: listed.filter(id => considered.has(id)) };
  });
}

/** A server error may be about one file. Any other obstacle meets the next one too. */
const stopsTheQueue = (error: unknown) =>
  failedWith(error, 'signedOut') ||
  (failureOf(error)?.retry && !failedWith(error, 'internal'));

/** Tries each waiting upload once, the newest first. Failures show on the backups. */
export async function flushUploads(core: Core) {
  const uid = (await core.cloud.account.load())?.uid;
  if (!uid) return;
  await queueAutoBackups(core, uid);
  for (const { id } of core.backups.catalog.getState().filter(isQueued)) {
    try {
      await uploadQueued(core, uid, id);
    } catch (error) {
      if (stopsTheQueue(error)) return;
    }
  }
}

/** Learns what happened in the stores and on the account's other phones. */
async function catchUp(core: Core) {
  for (const proof of [...core.cloud.unclaimed.values()]) {
    await claimPurchase(core, proof).catch(ignore);
  }
  const { uid } = await refreshAccount(core);
  await compareWithCloud(core, uid);
}

async function recoverFromKill(core: Core) {
  await forgetOtherAccounts(core);
  const uid = core.cloud.account.getState()?.uid;
  if (!uid) return;
  await core.cloud.uploadLock.runExclusive(() =>
    mark(core, uid, 'failed', ({ state }) => state === 'uploading'),
  );
}

/** Keeps the account, purchases and uploads current. Gives the means to stop. */
export function startCloud(core: Core) {
  const { account, queue } = core.cloud;
  const { billing, device } = core.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const flush = () => flushUploads(core).catch(ignore);
  function sync() {
    flush();
    catchUp(core).catch(ignore);
  }

  function planRetry(obstacle: unknown) {
    clearTimeout(timer);
    const failure = failureOf(obstacle);
    if (!failure?.retry || failure.kind === 'offline') {
      failures = 0;
      return;
    }
    const pause = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    timer = setTimeout(flush, Math.max(pause, failure.afterSeconds * 1000));
  }

  function onCatalog(now: Backup[], before: Backup[]) {
    const { running } = queue.getState();
    const isWanted = now.some(
      ({ id, state }) => id === running?.id && state !== 'local',
    );
    if (!isWanted) running?.cancel();
    if (!core.backups.status.getState().listed) return;
    const known = new Set(before.map(({ id }) => id));
    if (now.some(({ id, kind }) => kind === 'auto' && !known.has(id))) flush();
  }

  const stops = [
    core.backups.catalog.subscribe(onCatalog),
    core.online.subscribe(online => online && sync()),
    device.onForeground(sync),
    queue.subscribe(
      (now, before) =>
        now.obstacle !== before.obstacle && planRetry(now.obstacle),
    ),
    billing.onPurchase(proof => claimPurchase(core, proof).catch(ignore)),
    () => clearTimeout(timer),
  ];
  recoverFromKill(core)
    .catch(ignore)
    .then(() => {
      sync();
      stops.push(
        account.subscribe(
          (now, before) => now?.signedInAt !== before?.signedInAt && sync(),
        ),
      );
    });
  return () => stops.forEach(stop => stop());
}
