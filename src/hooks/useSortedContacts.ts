import type { Contact } from '../domain/contact/types';
import type { Listing, SortOrder } from '../domain/listing/sorting';
import { listInOrder } from '../usecases/search/indexCards';
import { useBook, useSetting } from './useCore';
import { createDerivation, useDerived, type Derivation } from './useDerived';
import { useLocale } from './useLocale';

const sortings: Record<string, Derivation<Contact, Listing<Contact>>> = {};

const sortingFor = (order: SortOrder) =>
  (sortings[order.language + order.sortBy] ??= createDerivation(
    (contacts: readonly Contact[]) => listInOrder(contacts, order),
  ));

/** Everyone in lettered sections. Undefined until they have first been sorted. */
export function useContactListing(): Listing<Contact> | undefined {
  const { language } = useLocale();
  const sortBy = useSetting('sortBy');
  const contacts = useBook(book => book.contacts);
  const { latest, isCurrent } = useDerived(
    sortingFor({ language, sortBy }),
    contacts,
  );
  // An empty list that is out of date would read as an empty address book.
  return isCurrent || latest?.cards.length ? latest?.value : undefined;
}

/** Everyone, in the order of the Contacts tab as soon as that is known. */
export function useSortedContacts(): readonly Contact[] {
  const unsorted = useBook(book => book.contacts);
  return useContactListing()?.cards ?? unsorted;
}
