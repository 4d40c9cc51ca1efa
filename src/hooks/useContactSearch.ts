import { useMemo } from 'react';
import { displayName } from '../domain/contact/names';
import type { Card } from '../domain/contact/types';

type Ranges = readonly { start: number; end: number }[];

/** What to mark in a row: parts of the display name, or another field that matched. */
export interface RowMatch {
  name?: Ranges;
  detail?: { text: string; ranges: Ranges; ltr?: boolean };
}

// UNBUILT
/** The cards that match, best first; all of them, in order, for an empty query. */
export function useContactSearch<Item extends Card>(
  cards: readonly Item[],
  query: string,
): { results: readonly Item[]; matchOf(card: Card): RowMatch | undefined } {
  return useMemo(
    () => ({
      results: cards.filter(card =>
        displayName(card).toLowerCase().includes(query.toLowerCase()),
      ),
      matchOf: () => undefined,
    }),
    [cards, query],
  );
}
