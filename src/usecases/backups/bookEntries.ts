import type { Contact } from '../../domain/contact/types';
import { wholeCard } from '../../domain/merging/wholeCard';
import { Problem } from '../../domain/problem';
import type { CardEntry } from '../../domain/vcard/types';
import type { Core } from '../../store/core';
import { relinkMarks } from '../marks/followPeople';
import { readMarks } from '../marks/readMarks';

export type MarkedBook = Awaited<ReturnType<typeof markedBook>>;

/**
 * The address book as last read, with its stars and groups at that moment. It
 * rejects rather than give a part of the book, or marks that point at old ids.
 */
export const markedBook = (core: Core) =>
  core.readLock.runExclusive(async () => {
    const book = core.book.getState();
    if (book.status !== 'ready') throw new Problem('shortRead');
    await relinkMarks(core, book.byId, book.access === 'granted');
    return { ...book, marksOf: await readMarks(core) };
  });

/** All that a backup holds of a contact. */
export function entryOf(book: MarkedBook, contact: Contact): CardEntry {
  const accounts = contact.records.flatMap(
    record => book.containers.find(({ id }) => id === record.containerId) ?? [],
  );
  return {
    card: wholeCard(contact),
    marks: book.marksOf(contact.id),
    accounts: accounts.length > 1 ? [...new Set(accounts)] : accounts,
  };
}
