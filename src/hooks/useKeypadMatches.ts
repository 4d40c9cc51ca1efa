import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Contact } from '../domain/contact/types';
import {
  favoritePositions,
  indexForKeypad,
} from '../usecases/search/indexCards';
import type { Search } from './useContactSearch';
import { useBook, useCore } from './useCore';
import { createDerivation, useDerived } from './useDerived';
import { useFavoritePeople } from './useFavoritePeople';
import { useLagging } from './useLagging';
import { useContactListing } from './useSortedContacts';

const NOBODY: readonly Contact[] = [];

const indexing = createDerivation(indexForKeypad);

/** Whom the digits spell or reach, favorites first. With no digits, the favorites. */
export function useKeypadMatches(typed: string): Search<Contact> {
  const dialled = useLagging(typed);
  const favorites = useStore(useCore().favorites);
  const isLoading = useBook(book => book.status === 'loading');
  const { latest, isCurrent } = useDerived(
    indexing,
    useContactListing()?.cards ?? NOBODY,
  );
  const contacts = latest?.cards ?? NOBODY;

  const starred = useMemo(
    () => favoritePositions(contacts, favorites),
    [contacts, favorites],
  );

  const { people } = useFavoritePeople();
  const status = isCurrent && !isLoading ? 'done' : 'indexing';
  return useMemo(() => {
    if (!dialled) {
      return {
        query: '',
        results: people,
        matchOf: () => undefined,
        status: 'idle',
      };
    }
    const found = latest?.value.find(dialled, starred);
    return {
      query: dialled,
      results: found?.map(at => contacts[at]) ?? NOBODY,
      matchOf: card => latest?.value.mark(card, dialled),
      status,
    };
  }, [contacts, dialled, latest, people, starred, status]);
}
