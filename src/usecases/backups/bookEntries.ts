import type { Contact } from '../../domain/contact/types';
import { wholeCard } from '../../domain/merging/wholeCard';
import type { CardEntry } from '../../domain/vcard/types';
import type { BookState } from '../../store/bookStore';
import type { Core } from '../../store/core';
import { readMarks } from '../marks/readMarks';

export type MarkedBook = Awaited<ReturnType<typeof withMarks>>;

/** The address book with its stars and groups, as they are at one moment. */
export const withMarks = async (core: Core, book: BookState) => ({
  ...book,
  marksOf: await readMarks(core),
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
