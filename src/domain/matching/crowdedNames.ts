import { addTo } from './collections';
import { visit, type Steps } from './steps';

/**
 * Names go by their positions, ascending. Each of `others` is similar to `name` and to the
 * rest of `others`, so that one of them is enough to join the set.
 */
export type OnSimilar = (name: number, others: readonly number[]) => void;

/** No normalized name holds a line break. */
const ANY_LETTER = '\n';
/** A long name has hundreds of patterns. */
const NAMES_PER_STEP = 16;

/**
 * Finds the similar names among some positions without comparing any two: every 김 with
 * a two-syllable given name is similar to every other, so the pairs are quadratic.
 * Two names are within two edits just when blanking or dropping letters gives
 * both the same pattern.
 */
export function matchCrowdedNames(
  names: readonly string[],
  shortestFirst: readonly number[],
  onSimilar: OnSimilar,
): Steps<void> {
  const lengths = new Set<number>();
  const forLonger = new Map<string, number[]>();
  let forSameLength = new Map<string, number[]>();

  function meetSameLength(pattern: string, at: number) {
    const others = forSameLength.get(pattern);
    if (!others) forSameLength.set(pattern, [at]);
    else if (others[others.length - 1] !== at) {
      onSimilar(at, others);
      others.push(at);
    }
  }

  function meetShorter(pattern: string, at: number) {
    const others = forLonger.get(pattern);
    if (others) onSimilar(at, others);
  }

  function match(at: number) {
    const name = names[at];
    const { length } = name;
    if (!lengths.has(length)) forSameLength = new Map();
    lengths.add(length);
    const hasOneShorter = lengths.has(length - 1);
    const hasTwoShorter = lengths.has(length - 2);
    addTo(forLonger, name, at);
    // Each pattern is a head that ends in the first edit, and a tail after it.
    for (let i = 0; i < length; i++) {
      const dropped = name.slice(0, i);
      const blanked = dropped + ANY_LETTER;
      const tail = name.slice(i + 1);
      addTo(forLonger, blanked + tail, at);
      meetSameLength(dropped + tail, at);
      for (let j = 0; j < tail.length; j++) {
        const between = tail.slice(0, j);
        const rest = tail.slice(j + 1);
        meetSameLength(`${blanked}${between}${ANY_LETTER}${rest}`, at);
        if (hasTwoShorter) meetShorter(`${dropped}${between}${rest}`, at);
        if (!hasOneShorter) continue;
        meetShorter(`${dropped}${between}${ANY_LETTER}${rest}`, at);
        meetShorter(`${blanked}${between}${rest}`, at);
      }
    }
  }

  return visit(shortestFirst, match, NAMES_PER_STEP);
}
