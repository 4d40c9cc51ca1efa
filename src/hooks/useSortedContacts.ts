import type { Contact } from '../domain/contact/types';
import {
  sortCards,
  sortsByPinyin,
  type Listing,
  type SortOrder,
} from '../domain/listing/sorting';
import { pinyinFor } from '../domain/search/pinyin';
import { runPaced } from '../services/pacing';
import { useBook, useSetting } from './useCore';
import { createDerivation, useDerived, type Derivation } from './useDerived';
import { useLocale } from './useLocale';

const sortings: Record<string, Derivation<Contact, Listing<Contact>>> = {};

const sortingFor = (order: SortOrder) =>
  (sortings[order.language + order.sortBy] ??= createDerivation(
    async (contacts: readonly Contact[]) => {
      const pinyin = sortsByPinyin(order)
        ? await pinyinFor(contacts)
        : undefined;
      return runPaced(sortCards(contacts, order, pinyin));
    },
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
