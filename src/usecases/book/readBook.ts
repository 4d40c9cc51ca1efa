import isEqual from 'fast-deep-equal';
import {
  contactsOf,
  linkRecords,
  recordsByContact,
} from '../../domain/contact/linkRecords';
import type { Contact, ContactRecord } from '../../domain/contact/types';
import { isProblem, Problem } from '../../domain/problem';
import {
  createPacer,
  letScreenSettle,
  mapPaced,
  type JobOptions,
} from '../../services/pacing';
import { pagesOf } from '../../services/pagesOf';
import { canRead, type BookState } from '../../store/bookStore';
import type { Core } from '../../store/core';
import { followPeople } from '../marks/followPeople';

const REREAD_PAGE = 200;

function listing(contacts: readonly Contact[]) {
  const byId = new Map<string, Contact>();
  for (const contact of contacts) byId.set(contact.id, contact);
  return { contacts, byId };
}

/** A record that has not changed stays the same object, so its copy is garbage at once. */
function knownOrFresh(known: Contact | undefined, fresh: ContactRecord) {
  return known?.records.find(record => isEqual(record, fresh)) ?? fresh;
}

/** So does a contact, which keeps all that has been derived from it valid. */
function knownOrLinked(known: Contact | undefined, linked: ContactRecord[]) {
  if (known && isEqual(known.records, linked)) return known;
  // Linking may put the records in another order.
  const fresh = linkRecords(linked);
  return known && isEqual(known.records, fresh.records) ? known : fresh;
}

const holdsJust = ({ status, byId }: BookState, read: readonly Contact[]) =>
  status === 'ready' &&
  byId.size === read.length &&
  read.every(contact => byId.get(contact.id) === contact);

/** Shows some contacts while the first read is still under way. */
function showEarly({ book }: Core, records: ContactRecord[]) {
  book.setState(({ contacts, byId }) =>
    listing([...contacts, ...contactsOf(records).filter(c => !byId.has(c.id))]),
  );
}

interface ReadOptions extends JobOptions {
  /** A screen is waiting, so the first read shows some contacts early. */
  forScreen?: boolean;
}

async function readContacts(
  core: Core,
  { signal, onProgress, forScreen }: ReadOptions,
) {
  const { addressBook } = core.services;
  const showsEarly = forScreen && core.book.getState().status === 'loading';
  if (showsEarly) {
    const starred = core.favorites.getState().flatMap(star => star.recordIds);
    showEarly(core, await addressBook.readRecords(starred));
  }
  const pace = createPacer(signal);
  const records: ContactRecord[] = [];
  await addressBook.readAll(async (page, total) => {
    if (showsEarly && records.length === 0) {
      showEarly(core, page);
      // The first rows are drawn before the rest competes for the thread.
      if (page.length < total) await letScreenSettle();
    }
    const { byId } = core.book.getState();
    records.push(
      ...page.map(each => knownOrFresh(byId.get(each.contactId), each)),
    );
    onProgress?.({ done: records.length, total });
    await pace();
  });
  const { byId } = core.book.getState();
  return mapPaced(
    recordsByContact(records),
    ([id, linked]) => knownOrLinked(byId.get(id), linked),
    signal,
  );
}

/**
 * Reads the whole address book afresh into `core.book`, and returns it. Rejects
 * without access or on a short read, so what it returns is all there is to see.
 */
export const readBook = (
  core: Core,
  job: ReadOptions = {},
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
      const known = book.getState();
      const containers = await addressBook.listContainers();
      book.setState({
        containers: isEqual(containers, known.containers)
          ? known.containers
          : containers,
        notesAvailable: await addressBook.canAccessNotes(),
      });
      const read = await readContacts(core, job);
      const pace = createPacer();
      const { contacts, byId } = holdsJust(known, read) ? known : listing(read);
      await followPeople(core, byId, access === 'granted');
      // The screens redraw in the same turn as this change.
      await pace();
      book.setState({
        contacts,
        byId,
        status: 'ready',
        reads: known.reads + 1,
      });
      return book.getState();
    } catch (error) {
      if (!isProblem(error, 'cancelled') && !isProblem(error, 'noAccess')) {
        book.setState({ status: 'failed' });
      }
      throw error;
    }
  });

/** Reading a record brings those linked to it too, so pages can overlap. */
async function readPaced({ services }: Core, ids: readonly string[]) {
  const pace = createPacer();
  const records = new Map<string, ContactRecord>();
  for (const page of pagesOf(ids, REREAD_PAGE)) {
    for (const record of await services.addressBook.readRecords(page)) {
      records.set(record.id, record);
    }
    await pace();
  }
  return [...records.values()];
}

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
    const records = await readPaced(core, [...stale]);
    for (const { id } of records) stale.add(id);
    const fresh = await mapPaced(
      recordsByContact(records).values(),
      linkRecords,
    );
    const freshIds = new Set(fresh.map(contact => contact.id));
    const { byId } = listing([
      ...contacts.filter(c => freshIds.has(c.id) || !isStale(c)),
      ...fresh,
    ]);
    core.book.setState({ contacts: [...byId.values()], byId });
    return fresh;
  });
