import { restoreFile } from '../../dev/restoreFile';
import { createMemoryDisk } from '../../dev/standins/disk';
import { moveTargets, planMove } from '../../src/domain/batches/planMove';
import type { Backup } from '../../src/repositories/backupCatalog';
import { backupFile } from '../../src/usecases/backups/catalog';
import { runBatch } from '../../src/usecases/batches/runBatch';
import { undoBatch } from '../../src/usecases/batches/undoBatch';
import { readBook } from '../../src/usecases/book/readBook';
import { testPhone } from '../support/testPhone';
import type { Handset } from './handset';
import { look, type Sight } from './sight';

/** Each way that the user could try, on a copy of the phone, and what it leaves there. */
export type Recovery = (handset: Handset) => AsyncIterable<Sight>;

export const byUndo = (batchId: string): Recovery =>
  async function* (handset) {
    const copy = await handset.copy();
    const { error } = await undoBatch(copy.core, batchId);
    // The app offers to try again, and by then knows of a read-only account.
    if (error) await undoBatch(copy.core, batchId);
    await readBook(copy.core);
    yield look(copy);
  };

/** An iPhone shows that an account is read-only by refusing, and the user tries again. */
async function restore(...request: Parameters<typeof restoreFile>) {
  const { result } = await restoreFile(...request);
  if (!result.failedStep) return result;
  await undoBatch(request[0], result.id);
  return (await restoreFile(...request)).result;
}

/** Told that an account cannot store a field, the user moves to another and restores there. */
async function restoreAround(
  { droppingAccount: source }: Handset,
  ...[core, request]: Parameters<typeof restoreFile>
) {
  const { id, exceptions } = await restore(core, request);
  if (!source || !exceptions.some(one => one.reason === 'incomplete')) return;
  await undoBatch(core, id);
  const { contacts, containers } = await readBook(core);
  const [{ id: containerId }] = moveTargets(containers, source);
  await runBatch(core, planMove(contacts, source, containerId));
  await restore(core, { ...request, containerId });
}

/** The whole backup with Replace, or else one contact of it. */
export const byRestore = (backup: Backup): Recovery =>
  async function* (handset) {
    for (let position = -1; position < backup.contactCount; position++) {
      const copy = await handset.copy();
      await restoreAround(handset, copy.core, {
        file: backupFile(copy.core, backup),
        positions: position < 0 ? undefined : [position],
        replace: true,
      });
      await readBook(copy.core);
      yield look(copy);
    }
  };

export const onANewPhone = (backup: Backup): Recovery =>
  async function* (handset) {
    const { core: old } = await handset.copy();
    const file = backupFile(old, backup);
    const disk = createMemoryDisk();
    const { core } = await testPhone({ platform: handset.platform, disk });
    const text = await old.services.files.readText(file.path);
    await core.services.files.writeText(file.path, text);
    await restore(core, { file });
    yield look({ core, disk });
  };
