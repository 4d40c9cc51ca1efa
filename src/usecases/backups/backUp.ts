import { v4 as uuid } from 'uuid';
import type { Backup } from '../../repositories/backupCatalog';
import { backupFolder } from '../../repositories/backupFolder';
import { createPacer, type JobOptions } from '../../services/pacing';
import type { BackupProgress } from '../../store/backupState';
import type { Core } from '../../store/core';
import { readBook } from '../book/readBook';
import { verifyVCardFile } from '../vcardFiles/verifyVCardFile';
import { writeVCardFile } from '../vcardFiles/writeVCardFile';
import { entryOf, markedBook, type MarkedBook } from './bookEntries';
import { newestFirst, thinBackups, withBackups } from './catalog';
import { reviewChanges } from './reviewChanges';
import { takeSnapshot } from './snapshot';

interface BackupOptions {
  kind: Backup['kind'];
  signal?: AbortSignal;
  onProgress?(progress: BackupProgress): void;
}

const stageOf = (
  { signal, onProgress }: BackupOptions,
  stage: BackupProgress['stage'],
): JobOptions => ({
  signal,
  onProgress: progress => onProgress?.({ ...progress, stage }),
});

function* entriesOf(book: MarkedBook) {
  for (const contact of book.contacts) yield entryOf(book, contact);
}

async function writeAndList(
  { backups, services }: Core,
  book: MarkedBook,
  options: BackupOptions,
) {
  const { files, addressBook, clock } = services;
  const folder = backupFolder(files);
  const id = uuid();
  const createdAt = clock.now().toISOString();
  let path = await folder.newDraft(id);
  try {
    const written = await writeVCardFile(
      files,
      addressBook,
      path,
      entriesOf(book),
      { ...stageOf(options, 'writing'), total: book.contacts.length },
    );
    await verifyVCardFile(files, path, written, stageOf(options, 'verifying'));
    await createPacer(options.signal)();
    const backup = await folder.publish(path, {
      id,
      createdAt,
      kind: options.kind,
      contactCount: written.count,
      sizeBytes: written.sizeBytes,
      partial: book.access === 'limited',
      withoutNotes: !book.notesAvailable,
    });
    path = folder.pathOf(backup);
    await backups.catalog.update(all => [backup, ...all].sort(newestFirst));
    return backup;
  } catch (error) {
    // The first failure is the one to report.
    await files.remove(path).catch(() => {});
    throw error;
  }
}

/** Backs up a book that has just been read. The caller holds the backups' lock. */
export async function writeBackup(
  core: Core,
  book: MarkedBook,
  options: BackupOptions,
) {
  const backup = await writeAndList(core, book, options);
  core.backups.status.setState({ changedCount: 0 });
  // The backup stands even if these fail: at worst there is one too many.
  await Promise.allSettled([
    takeSnapshot(core, book, backup),
    // The batch that this backup precedes may be restoring an old one.
    !core.writeLock.isLocked() && thinBackups(core),
  ]);
  return backup;
}

/**
 * Reads the address book afresh and saves all of it. It resolves once the file is
 * verified and listed, and a failure leaves nothing behind. Calls take turns, and
 * the caller may hold the write lock.
 */
export const backUp = (core: Core, options: BackupOptions): Promise<Backup> =>
  withBackups(core, async () => {
    await readBook(core, stageOf(options, 'reading'));
    const book = await markedBook(core);
    // A loss must be noticed before the snapshot moves on, but never stops a backup.
    await reviewChanges(core, book).catch(() => {});
    return writeBackup(core, book, options);
  });
