import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Contact } from '../domain/contact/types';
import { buildKeypadIndex } from '../domain/keypad/keypadIndex';
import { pinyinFor } from '../domain/search/pinyin';
import { runPaced } from '../services/pacing';
import type { Search } from './useContactSearch';
import { useBook, useCore } from './useCore';
import { createDerivation, useDerived } from './useDerived';
import { useContactListing } from './useSortedContacts';

const NOBODY: readonly Contact[] = [];

const indexing = createDerivation(async cards =>
  runPaced(buildKeypadIndex(cards, await pinyinFor(cards))),
);

/** Whom the digits spell or reach, favorites first. With no digits, the favorites. */
export function useKeypadMatches(typed: string): Search<Contact> {
  const dialled = useDeferredValue(typed);
  const favorites = useStore(useCore().favorites);
  const isLoading = useBook(book => book.status === 'loading');
  const { latest, isCurrent } = useDerived(
    indexing,
    useContactListing()?.cards ?? NOBODY,
  );
  const contacts = latest?.cards ?? NOBODY;

  const starred = useMemo(() => {
    const positions = new Map(favorites.map(star => [star.contactId, -1]));
    contacts.forEach(
      ({ id }, at) => positions.has(id) && positions.set(id, at),
    );
    return [...positions.values()].filter(at => at >= 0);
  }, [contacts, favorites]);

  const progress = isCurrent && !isLoading ? 'done' : 'indexing';
  return useMemo(() => {
    const found = dialled ? latest?.value.find(dialled, starred) : starred;
    return {
      query: dialled,
      results: found?.map(at => contacts[at]) ?? NOBODY,
      matchOf: card =>
        dialled ? latest?.value.mark(card, dialled) : undefined,
      status: dialled ? progress : 'idle',
    };
  }, [contacts, dialled, latest, progress, starred]);
}
