import { addTo } from './collections';
import { matchCrowdedNames, type OnSimilar } from './crowdedNames';
import { areWithinTwoEdits, MOST_EDITS } from './edits';
import { stretch, visit, type Steps } from './steps';

const FEWEST_LETTERS = 4;
/** Two edits leave one of three segments untouched (Pass-Join). */
const SEGMENTS = MOST_EDITS + 1;

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Respells 𠮷 and emoji in one UTF-16 unit each, so that they count as one letter. */
function withNarrowLetters(names: readonly string[]) {
  if (names.join('').search(SURROGATE_PAIRS) < 0) return names;
  const units = new Map<string, string>();
  const narrow = (letter: string) => {
    const unit = units.get(letter) ?? String.fromCharCode(0xd800 + units.size);
    units.set(letter, unit);
    return unit;
  };
  return names.map(name => name.replace(SURROGATE_PAIRS, narrow));
}

/** The similar-name rule, for two normalized names. */
export function areSimilar(first: string, second: string) {
  const [a, b] = withNarrowLetters([first, second]);
  return (
    a !== b &&
    Math.min(a.length, b.length) >= FEWEST_LETTERS &&
    areWithinTwoEdits(a, b)
  );
}

const segmentStart = (length: number, segment: number) =>
  ((length * segment) / SEGMENTS) | 0;

/** Where a name may hold a segment of the names that are so much longer. */
interface Window {
  longerBy: number;
  start: number;
  end: number;
  holders: Map<string, number[]>;
  /** With more names on one segment, comparing them costs more than their patterns do. */
  crowdSize: number;
}

/** By name length, then by segment: the names that hold each text there. */
type SegmentIndex = (Map<string, number[]>[] | undefined)[];

function windowsFor(own: number, index: SegmentIndex) {
  const windows: Window[] = [];
  for (let length = own; length <= own + MOST_EDITS; length++) {
    const longerBy = length - own;
    const crowdSize = length ** 3 / 8;
    index[length]?.forEach((holders, segment) => {
      // Some untouched segment has at most one edit for each segment on either side.
      const after = MOST_EDITS - segment;
      const first = Math.max(-segment, -longerBy - after);
      const last = Math.min(segment, after - longerBy);
      for (let shift = first; shift <= last; shift++) {
        const start = segmentStart(length, segment) + shift;
        const end = segmentStart(length, segment + 1) + shift;
        windows.push({ longerBy, start, end, holders, crowdSize });
      }
    });
  }
  return windows;
}

/** Reports every similar pair among distinct normalized names, some more than once. */
export function* findSimilarNames(
  distinctNames: readonly string[],
  onSimilar: OnSimilar,
): Steps<void> {
  const names = withNarrowLetters(distinctNames);
  const index: SegmentIndex = [];
  const windowsByLength: Window[][] = [];
  /** A bit for each letter that a name has, and for each that it has again. */
  const letters = new Int32Array(names.length);
  const repeats = new Int32Array(names.length);
  const lastComparedWith = new Int32Array(names.length).fill(-1);
  const crowded: number[] = [];

  function add(at: number) {
    const name = names[at];
    const { length } = name;
    let seen = 0;
    let seenAgain = 0;
    for (let i = 0; i < length; i++) {
      const bit = 1 << name.charCodeAt(i);
      seenAgain |= seen & bit;
      seen |= bit;
    }
    letters[at] = seen;
    repeats[at] = seenAgain;
    const segments = (index[length] ??= [new Map(), new Map(), new Map()]);
    for (let segment = 0, start = 0; segment < SEGMENTS; segment++) {
      const end = segmentStart(length, segment + 1);
      addTo(segments[segment], name.slice(start, end), at);
      start = end;
    }
  }

  function compare(at: number, candidates: number[], longerBy: number) {
    const ownLetters = letters[at];
    const ownRepeats = repeats[at];
    const below = longerBy === 0 ? at : names.length;
    for (let i = 0, count = candidates.length; i < count; i++) {
      const other = candidates[i];
      if (other >= below) return;
      // Each edit that does not lengthen the name may cost it a letter. `x & (x - 1)` clears a bit.
      let lost =
        (ownLetters & ~letters[other]) | (ownRepeats & ~repeats[other]);
      if (longerBy < 2) lost &= lost - 1;
      if (longerBy < 1) lost &= lost - 1;
      if (lost !== 0 || lastComparedWith[other] === at) continue;
      lastComparedWith[other] = at;
      if (areWithinTwoEdits(names[at], names[other])) onSimilar(at, [other]);
    }
  }

  function lookUp(at: number) {
    const name = names[at];
    const windows = (windowsByLength[name.length] ??= windowsFor(
      name.length,
      index,
    ));
    let isCrowded = false;
    for (let i = 0; i < windows.length; i++) {
      const { longerBy, start, end, holders, crowdSize } = windows[i];
      const candidates = holders.get(name.slice(start, end));
      if (!candidates) continue;
      if (candidates.length > crowdSize) isCrowded = true;
      else compare(at, candidates, longerBy);
    }
    if (isCrowded) crowded.push(at);
  }

  // Names of one length use one part of the index, which then stays in the processor's cache.
  const byLength: number[][] = [];
  names.forEach((name, at) => (byLength[name.length] ??= []).push(at));
  const shortestFirst = byLength.slice(FEWEST_LETTERS).flat();
  yield* stretch(0, 25, visit(shortestFirst, add));
  yield* stretch(25, 75, visit(shortestFirst, lookUp));
  yield* stretch(75, 100, matchCrowdedNames(names, crowded, onSimilar));
}
