import type { Core } from '../../src/store/core';
import { listInOrder } from '../../src/usecases/search/indexCards';

/** Everyone as the Contacts tab lists them, which is how equal matches are ordered. */
export async function listedContacts({ book, settings }: Core) {
  const order = { language: 'en', sortBy: settings.getState().sortBy };
  return (await listInOrder(book.getState().contacts, order)).cards;
}
