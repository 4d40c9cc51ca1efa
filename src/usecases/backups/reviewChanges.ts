import type { Core } from '../../store/core';
import type { MarkedBook } from './bookEntries';
import { trackLosses } from './losses';
import { changesSince } from './snapshot';

/**
 * Compares the book with the last backup, updates the status and the losses, and
 * says whether anything is unsaved. The caller holds the backups' lock.
 */
export async function reviewChanges(core: Core, book: MarkedBook) {
  const { catalog, snapshot, status } = core.backups;
  const last = await snapshot.load();
  const backup = (await catalog.load()).find(({ id }) => id === last.backupId);
  if (!backup || backup.damaged) {
    status.setState({ changedCount: undefined });
    await trackLosses(core, book.contacts);
    return book.contacts.length > 0;
  }

  const { addedOrChanged, deleted } = await changesSince(last, book);
  // Limited access hides contacts, which is not the same as their being gone.
  const seesAll = book.access === 'granted';
  const changedCount =
    addedOrChanged + (seesAll || backup.partial ? deleted.length : 0);
  status.setState({ changedCount });
  const since = seesAll ? { backup, deleted } : undefined;
  await trackLosses(core, book.contacts, since);
  return changedCount > 0;
}
