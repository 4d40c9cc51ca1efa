import {
  contactsOf,
  linkRecords,
  recordsByContact,
} from '../../domain/contact/linkRecords';
import type { Contact, ContactRecord } from '../../domain/contact/types';
import { isProblem, Problem } from '../../domain/problem';
import { createPacer, mapPaced, type JobOptions } from '../../services/pacing';
import { canRead, type BookState } from '../../store/bookStore';
import type { Core } from '../../store/core';
import { followPeople } from '../marks/followPeople';

function listing(contacts: readonly Contact[]) {
  const byId = new Map<string, Contact>();
  for (const contact of contacts) byId.set(contact.id, contact);
  return { contacts, byId };
}

function sameOrFresh(known: Contact | undefined, fresh: Contact): Contact {
  return known &&
    JSON.stringify(known.records) === JSON.stringify(fresh.records)
    ? known
    : fresh;
}

/** Shows some contacts while the first read is still under way. */
function showEarly({ book }: Core, records: ContactRecord[]) {
  book.setState(({ contacts, byId }) =>
    listing([...contacts, ...contactsOf(records).filter(c => !byId.has(c.id))]),
  );
}

async function readContacts(core: Core, { signal, onProgress }: JobOptions) {
  const { addressBook } = core.services;
  const isFirstRead = core.book.getState().status === 'loading';
  if (isFirstRead) {
    const starred = core.favorites.getState().flatMap(star => star.recordIds);
    showEarly(core, await addressBook.readRecords(starred));
  }
  const pace = createPacer(signal);
  const records: ContactRecord[] = [];
  await addressBook.readAll(async (page, total) => {
    if (isFirstRead && records.length === 0) showEarly(core, page);
    records.push(...page);
    onProgress?.({ done: records.length, total });
    await pace();
  });
  const { byId } = core.book.getState();
  return mapPaced(
    recordsByContact(records),
    ([id, linked]) => sameOrFresh(byId.get(id), linkRecords(linked)),
    signal,
  );
}

/**
 * Reads the whole address book afresh into `core.book`, and returns it. Rejects
 * without access or on a short read, so what it returns is all there is to see.
 */
export const readBook = (
  core: Core,
  job: JobOptions = {},
): Promise<BookState> =>
  core.readLock.runExclusive(async () => {
    const { book } = core;
    const { addressBook } = core.services;
    try {
      const access = await addressBook.getAccess();
      if (!canRead(access)) {
        book.setState({ ...book.getInitialState(), access });
        throw new Problem('noAccess');
      }
      book.setState({ access });
      book.setState({
        containers: await addressBook.listContainers(),
        notesAvailable: await addressBook.canAccessNotes(),
      });
      const read = listing(await readContacts(core, job));
      await followPeople(core, read.byId, access === 'granted');
      book.setState({ ...read, status: 'ready' });
      return book.getState();
    } catch (error) {
      if (!isProblem(error, 'cancelled') && !isProblem(error, 'noAccess')) {
        book.setState({ status: 'failed' });
      }
      throw error;
    }
  });

/**
 * Brings `core.book` up to date after a write by reading only the records that
 * were created, changed or deleted. Returns the contacts that now hold them.
 * It passes over the whole list, so call it once a batch, not once a write.
 */
export const rereadRecords = (core: Core, recordIds: readonly string[]) =>
  core.readLock.runExclusive(async (): Promise<Contact[]> => {
    const { contacts } = core.book.getState();
    const stale = new Set(recordIds);
    const isStale = (c: Contact) => c.records.some(({ id }) => stale.has(id));
    // What was linked to a deleted record must be read again too.
    for (const contact of contacts.filter(isStale)) {
      for (const { id } of contact.records) stale.add(id);
    }
    const records = await core.services.addressBook.readRecords([...stale]);
    for (const { id } of records) stale.add(id);
    const fresh = contactsOf(records);
    const freshIds = new Set(fresh.map(contact => contact.id));
    const { byId } = listing([
      ...contacts.filter(c => freshIds.has(c.id) || !isStale(c)),
      ...fresh,
    ]);
    core.book.setState({ contacts: [...byId.values()], byId });
    return fresh;
  });
