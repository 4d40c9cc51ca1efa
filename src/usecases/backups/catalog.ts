import { lightFormat } from 'date-fns';
import { valueKey } from '../../domain/contact/fingerprint';
import { backupsToThin } from '../../domain/retention/thinning';
import type { Backup } from '../../repositories/backupCatalog';
import { backupFolder } from '../../repositories/backupFolder';
import type { NamedFile } from '../../services/Sharing';
import type { Core } from '../../store/core';

export const newestFirst = (a: Backup, b: Backup) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** The files say which backups there are. The catalog adds their cloud state. */
async function reconcile({ backups, services }: Core) {
  const found = await backupFolder(services.files).sweep();
  await backups.catalog.update(listed => {
    const unlisted = new Map(found.map(backup => [backup.id, backup]));
    const kept = listed.flatMap(({ id, state, cloudPath }) => {
      const backup = unlisted.get(id);
      unlisted.delete(id);
      return backup ? { ...backup, state, cloudPath } : [];
    });
    const all = [...kept, ...unlisted.values()].sort(newestFirst);
    return valueKey(all) === valueKey(listed) ? listed : all;
  });
  backups.status.setState({ listed: true });
}

/** Runs a job with the folder to itself, and a catalog that agrees with it. */
export const withBackups = <Result>(core: Core, job: () => Promise<Result>) =>
  core.backups.lock.runExclusive(async () => {
    if (!core.backups.status.getState().listed) await reconcile(core);
    return job();
  });

/** The backups on this phone, newest first. */
export const listBackups = (core: Core): Promise<Backup[]> =>
  core.backups.status.getState().listed
    ? core.backups.catalog.load()
    : withBackups(core, core.backups.catalog.load);

// Files go first: on a full phone that makes the room to save the list.
async function remove({ backups, services }: Core, unwanted: Backup[]) {
  const folder = backupFolder(services.files);
  for (const backup of unwanted) await folder.remove(backup);
  const ids = new Set(unwanted.map(backup => backup.id));
  await backups.catalog.update(all => all.filter(({ id }) => !ids.has(id)));
}

/** The caller holds the backups' lock. */
export async function thinBackups(core: Core) {
  const unwanted = backupsToThin(
    core.backups.catalog.getState(),
    core.services.clock.now(),
  );
  if (unwanted.length > 0) await remove(core, unwanted);
}

/** Deletes it from this phone. A copy in the cloud stays. */
export const deleteBackup = (core: Core, backup: Backup) =>
  withBackups(core, async () => {
    const { snapshot, status, watch } = core.backups;
    await remove(core, [backup]);
    if (snapshot.getState().backupId === backup.id) {
      status.setState({ changedCount: undefined });
    }
    await watch.update(known => ({
      ...known,
      losses: known.losses.filter(loss => loss.backupId !== backup.id),
    }));
  });

/** contacts-YYYYMMDD-HHmm.vcf, in local time and ASCII digits. */
export const backupName = (createdAt: string) =>
  `contacts-${lightFormat(createdAt, 'yyyyMMdd-HHmm')}.vcf`;

/** Where a backup is, and the name that people see. */
export const backupFile = (core: Core, backup: Backup): NamedFile => ({
  path: backupFolder(core.services.files).pathOf(backup),
  name: backupName(backup.createdAt),
});
