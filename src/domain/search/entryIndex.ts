import { costOf, NO_MATCH, type Entry, type Needle } from './entry';

/** Always ascending. */
type Positions = readonly number[];

function union(a: Positions, b: Positions): Positions {
  if (a.length === 0) return b;
  const all: number[] = [];
  let next = 0;
  for (let i = 0; i < a.length; i++) {
    while (next < b.length && b[next] < a[i]) all.push(b[next++]);
    if (next < b.length && b[next] === a[i]) next++;
    all.push(a[i]);
  }
  return all.concat(b.slice(next));
}

/**
 * Finds the texts that contain a string. It keeps the trail of the word being
 * typed: one more letter sifts only the last result, and a backspace nothing.
 */
function createSieve(texts: readonly string[], everyone: Positions) {
  const trail = [{ sought: '', holders: everyone }];
  return (sought: string): Positions => {
    while (!sought.includes(trail[0].sought)) trail.shift();
    const wider = trail[0].holders;
    if (trail[0].sought === sought) return wider;
    const holders: number[] = [];
    for (let i = 0, count = wider.length; i < count; i++) {
      if (texts[wider[i]].indexOf(sought) >= 0) holders.push(wider[i]);
    }
    trail.unshift({ sought, holders });
    return holders;
  };
}

/** The index behind both search and the keypad. Add every entry, then `rank`. */
export function createEntryIndex() {
  const entries: Entry[] = [];
  const everyone: number[] = [];
  const insides: string[] = [];
  const numbers: string[] = [];
  const byOpening = new Map<string, number[]>();
  const siftInsides = createSieve(insides, everyone);
  const siftNumbers = createSieve(numbers, everyone);

  function file(opening: string, position: number) {
    const filed = byOpening.get(opening);
    if (!filed) byOpening.set(opening, [position]);
    else if (filed[filed.length - 1] !== position) filed.push(position);
  }

  function add(entry: Entry) {
    const position = entries.push(entry) - 1;
    everyone.push(position);
    insides.push(entry.inside);
    numbers.push(entry.numbers);
    for (let i = 0; i < entry.openings.length; i++) {
      file(entry.openings[i], position);
      file(entry.openings[i][0], position);
    }
  }

  function candidatesFor({ word, inside, digits }: Needle): Positions {
    // Nearly every number holds any one digit.
    if (digits?.length === 1) return everyone;
    let found: Positions = byOpening.get(word.slice(0, 2)) ?? [];
    if (inside) found = union(found, siftInsides(inside));
    if (digits) found = union(found, siftNumbers(digits));
    return found;
  }

  /** The entries that match every needle: `preferred` ones, then by cost, then in order. */
  function rank(
    needles: readonly Needle[],
    preferred: readonly number[] = [],
  ): number[] {
    if (needles.length === 0) return everyone.slice();
    const candidates = candidatesFor(
      needles.find(needle => needle.inside) ?? needles[0],
    );
    const isPreferred = new Uint8Array(entries.length);
    preferred.forEach(position => (isPreferred[position] = 1));
    const preferredByCost: number[][] = [];
    const othersByCost: number[][] = [];
    for (let i = 0, count = candidates.length; i < count; i++) {
      const position = candidates[i];
      let total = 0;
      for (let n = needles.length - 1; n >= 0 && total !== NO_MATCH; n--) {
        const cost = costOf(entries[position], needles[n]);
        total = cost === NO_MATCH ? NO_MATCH : total + cost;
      }
      if (total === NO_MATCH) continue;
      const byCost = isPreferred[position] ? preferredByCost : othersByCost;
      (byCost[total] ??= []).push(position);
    }
    const tiers = preferredByCost.concat(othersByCost).filter(Boolean);
    return ([] as number[]).concat(...tiers);
  }

  return { add, rank };
}
