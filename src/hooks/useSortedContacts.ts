import type { Contact } from '../domain/contact/types';
import { useBook } from './useCore';

// UNBUILT
/** Everyone, in the order of the Contacts tab. */
export const useSortedContacts = (): readonly Contact[] =>
  useBook(book => book.contacts);
