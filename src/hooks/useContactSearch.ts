import { useMemo } from 'react';
import type { Card } from '../domain/contact/types';
import { parseQuery } from '../domain/search/query';
import type { Match } from '../domain/search/ranges';
import { indexForSearch } from '../usecases/search/indexCards';
import { createDerivation, useDerived } from './useDerived';
import { useLagging } from './useLagging';

/** What to mark in a row: parts of the display name, or another field that matched. */
export type RowMatch = Partial<Match>;

export interface Search<Item> {
  /** What the results are for. It trails what was typed by a moment. */
  query: string;
  results: readonly Item[];
  matchOf(card: Card): RowMatch | undefined;
  /** `indexing`: more results may come, so do not yet say that there are none. */
  status: 'idle' | 'indexing' | 'done';
}

const indexing = createDerivation(indexForSearch);

const noMatch = () => undefined;

/** The cards that match, best first; all of them, in order, for an empty query. */
export function useContactSearch<Item extends Card>(
  cards: readonly Item[],
  typed: string,
): Search<Item> {
  const query = useLagging(typed);
  const { latest, isCurrent } = useDerived(indexing, cards);
  const everyone = useMemo<Search<Item>>(
    () => ({
      query: '',
      results: cards,
      matchOf: noMatch,
      status: 'idle',
    }),
    [cards],
  );
  return useMemo(() => {
    if (parseQuery(query).length === 0) return everyone;
    const found = latest?.value.find(query).map(at => latest.cards[at]) ?? [];
    const stillThere = isCurrent ? undefined : new Set(everyone.results);
    return {
      query,
      results: stillThere ? found.filter(card => stillThere.has(card)) : found,
      matchOf: card => latest?.value.mark(card, query),
      status: isCurrent ? 'done' : 'indexing',
    };
  }, [everyone, latest, isCurrent, query]);
}
