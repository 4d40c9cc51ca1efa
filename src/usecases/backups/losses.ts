import { isMassLoss } from '../../domain/changes/prints';
import type { Contact } from '../../domain/contact/types';
import type { Backup } from '../../repositories/backupCatalog';
import { backupFolder } from '../../repositories/backupFolder';
import { mapPaced } from '../../services/pacing';
import type { Core } from '../../store/core';
import { identityHash } from '../marks/followPeople';

/**
 * Records a loss when many of the backup's people are gone, and forgets
 * everyone who is back. The caller holds the backups' lock.
 */
export async function trackLosses(
  { backups, services }: Core,
  contacts: readonly Contact[],
  since?: { backup: Backup; deleted: readonly string[] },
) {
  const known = await backups.watch.load();
  const isAnyoneGone = known.losses.length + known.expected.length > 0;
  if (!isAnyoneGone && !since?.deleted.length) return;

  const present = new Set(await mapPaced(contacts, identityHash));
  const missing = (people: readonly string[]) =>
    people.filter(person => !present.has(person));
  let losses = known.losses
    .map(loss => ({ ...loss, people: missing(loss.people) }))
    .filter(loss => loss.people.length > 0);

  const expected = new Set(missing(known.expected));
  const people = missing(since?.deleted ?? []).filter(p => !expected.has(p));
  if (since && isMassLoss(people.length, since.backup.contactCount)) {
    const { id, pinned } = since.backup;
    if (!pinned) {
      await backupFolder(services.files).pin(id);
      await backups.catalog.change(id, { pinned: true });
    }
    const others = losses.filter(loss => loss.backupId !== id);
    losses = [{ backupId: id, people }, ...others];
  }
  const watch = { ...known, expected: [...expected], losses };
  if (JSON.stringify(watch) === JSON.stringify(known)) return;
  await backups.watch.update(() => watch);
}

/** Contacts that the user merged or deleted in the app have not vanished. */
export const expectGone = ({ backups }: Core, contacts: readonly Contact[]) =>
  backups.lock.runExclusive(async () => {
    const people = await mapPaced(contacts, identityHash);
    await backups.watch.update(watch => ({
      ...watch,
      expected: watch.expected.concat(people),
    }));
  });

/** The user knows of the loss. Its backup stays pinned. */
export const dismissLoss = ({ backups }: Core, backupId: string) =>
  backups.lock.runExclusive(() =>
    backups.watch.update(({ losses, expected, ...watch }) => ({
      ...watch,
      expected: expected.concat(
        losses.find(loss => loss.backupId === backupId)?.people ?? [],
      ),
      losses: losses.filter(loss => loss.backupId !== backupId),
    })),
  );
