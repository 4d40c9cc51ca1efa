import { addTo } from '../matching/collections';
import { COST, type Entry, type Term } from './entry';
import type { Needle } from './query';

/** By position, what each entry costs for one typed word; 0 where it does not match. */
type Costs = Uint8Array;

/**
 * One text a card, joined. Hermes scans one long string many times faster than
 * it makes a call for each card.
 */
function createHaystack() {
  const texts: string[] = [];
  const ends: number[] = [];
  let length = 0;
  let joined: string | undefined;
  return {
    add(text: string) {
      texts.push(text);
      ends.push((length += text.length));
    },
    price(sought: string, cost: number, costs: Costs) {
      const all = (joined ??= texts.join(''));
      let position = 0;
      let at = all.indexOf(sought);
      while (at >= 0) {
        while (ends[position] <= at) position++;
        costs[position] = cost;
        at = all.indexOf(sought, ends[position]);
      }
    },
  };
}

interface Shelf {
  terms: Term[];
  positions: number[];
}

/** Terms shelved by their first two letters, so a short word compares no text. */
function createShelves() {
  const byOpening = new Map<string, Shelf>();
  const byInitial = new Map<string, Shelf[]>();

  function shelfFor(opening: string): Shelf {
    let shelf = byOpening.get(opening);
    if (!shelf) {
      byOpening.set(opening, (shelf = { terms: [], positions: [] }));
      addTo(byInitial, opening[0], shelf);
    }
    return shelf;
  }

  function priceShelf({ terms, positions }: Shelf, word: string, costs: Costs) {
    const { length } = word;
    // A lone letter is a beginning, even where a card has it as an initial.
    const wholeLength = length > 1 ? length : -1;
    for (let i = 0, count = terms.length; i < count; i++) {
      const term = terms[i];
      if (length > 2 && !term.letters.startsWith(word)) continue;
      const cost =
        term.wordLength === wholeLength
          ? term.cost
          : term.cost + COST.unfinished;
      const known = costs[positions[i]];
      if (known === 0 || cost < known) costs[positions[i]] = cost;
    }
  }

  return {
    add(term: Term, position: number) {
      const shelf = shelfFor(term.letters.slice(0, 2));
      shelf.terms.push(term);
      shelf.positions.push(position);
    },
    price(word: string, costs: Costs) {
      const shelves = byInitial.get(word) ?? [byOpening.get(word.slice(0, 2))];
      shelves.forEach(shelf => shelf && priceShelf(shelf, word, costs));
    },
  };
}

/** The index behind both search and the keypad. Add every entry, then `rank`. */
export function createEntryIndex() {
  const shelves = createShelves();
  const insides = createHaystack();
  const numbers = createHaystack();
  let size = 0;

  function add(entry: Entry) {
    entry.terms.forEach(term => shelves.add(term, size));
    insides.add(entry.inside);
    numbers.add(entry.numbers);
    size++;
  }

  // The dearest kind of match goes first, so that a cheaper one replaces it.
  function costsFor({ word, anywhere, lastDigits }: Needle): Costs {
    const costs = new Uint8Array(size);
    if (lastDigits && lastDigits !== word) {
      numbers.price(lastDigits, COST.numberEnd, costs);
    }
    if (anywhere) insides.price(word, COST.inside, costs);
    if (lastDigits) numbers.price(word, COST.number, costs);
    shelves.price(word, costs);
    return costs;
  }

  /** The positions that match every needle: `preferred` ones, then by cost, then in order. */
  function rank(
    needles: readonly Needle[],
    preferred: readonly number[] = [],
  ): number[] {
    const count = size;
    const [first = new Uint8Array(count).fill(1), ...others] =
      needles.map(costsFor);
    const isPreferred = new Uint8Array(count);
    preferred.forEach(position => (isPreferred[position] = 1));
    const preferredByCost: number[][] = [];
    const restByCost: number[][] = [];
    for (let position = 0; position < count; position++) {
      let total = first[position];
      if (total === 0) continue;
      for (let n = 0; total > 0 && n < others.length; n++) {
        const cost = others[n][position];
        total = cost && total + cost;
      }
      if (total === 0) continue;
      const byCost = isPreferred[position] ? preferredByCost : restByCost;
      (byCost[total] ??= []).push(position);
    }
    const tiers = preferredByCost.concat(restByCost).filter(Boolean);
    return ([] as number[]).concat(...tiers);
  }

  return { add, rank };
}
