import { addTo } from './collections';
import { matchCrowdedNames, type OnSimilar } from './crowdedNames';
import { stretch, visit, type Steps } from './steps';

const MOST_EDITS = 2;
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

/** Linear in the length, where the full distance is quadratic: a name may be a pasted page. */
function isWithin(edits: number, a: string, b: string): boolean {
  if (edits === 0) return a === b;
  if (Math.abs(a.length - b.length) > edits) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (at === a.length || at === b.length) return true;
  const restA = a.slice(at + 1);
  const restB = b.slice(at + 1);
  return (
    isWithin(edits - 1, restA, restB) ||
    isWithin(edits - 1, restA, b.slice(at)) ||
    isWithin(edits - 1, a.slice(at), restB)
  );
}

/** The similar-name rule, for two normalized names. */
export function areSimilar(first: string, second: string) {
  const [a, b] = withNarrowLetters([first, second]);
  return (
    a !== b &&
    Math.min(a.length, b.length) >= FEWEST_LETTERS &&
    isWithin(MOST_EDITS, a, b)
  );
}

const segmentStart = (length: number, segment: number) =>
  ((length * segment) / SEGMENTS) | 0;

/** With this many names on one segment, comparing them costs more than their patterns do. */
const crowdSize = (length: number) => (length * length * length) / 8;

function letterBits(name: string) {
  let bits = 0;
  for (let i = 0; i < name.length; i++) bits |= 1 << name.charCodeAt(i);
  return bits;
}

/** Where a name of some length may hold a segment of the names of `length`. */
interface Window {
  length: number;
  start: number;
  end: number;
  holders: Map<string, number[]>;
}

/** By name length, then by segment: the names that hold each text there. */
type SegmentIndex = (Map<string, number[]>[] | undefined)[];

function windowsFor(own: number, index: SegmentIndex) {
  const windows: Window[] = [];
  for (let length = own; length <= own + MOST_EDITS; length++) {
    index[length]?.forEach((holders, segment) => {
      // Some untouched segment has at most one edit for each segment on either side.
      const after = MOST_EDITS - segment;
      const first = Math.max(-segment, own - length - after);
      const last = Math.min(segment, own - length + after);
      for (let shift = first; shift <= last; shift++) {
        const start = segmentStart(length, segment) + shift;
        const end = segmentStart(length, segment + 1) + shift;
        windows.push({ length, start, end, holders });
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
  const letters = new Int32Array(names.length);
  const lastComparedWith = new Int32Array(names.length).fill(-1);
  const crowded = new Set<number>();

  function addSegments(name: string, at: number) {
    const { length } = name;
    if (length < FEWEST_LETTERS) return;
    letters[at] = letterBits(name);
    const segments = (index[length] ??= [new Map(), new Map(), new Map()]);
    for (let segment = 0, start = 0; segment < SEGMENTS; segment++) {
      const end = segmentStart(length, segment + 1);
      addTo(segments[segment], name.slice(start, end), at);
      start = end;
    }
  }

  function compare(at: number, candidates: number[], below: number) {
    const own = letters[at];
    for (let i = 0; i < candidates.length && candidates[i] < below; i++) {
      const other = candidates[i];
      // An edit removes at most one letter and adds at most one. `x & (x - 1)` clears a bit.
      let removed = own & ~letters[other];
      let added = letters[other] & ~own;
      removed &= removed - 1;
      added &= added - 1;
      if (removed & (removed - 1) || added & (added - 1)) continue;
      if (lastComparedWith[other] === at) continue;
      lastComparedWith[other] = at;
      if (isWithin(MOST_EDITS, names[at], names[other])) {
        onSimilar(at, [other]);
      }
    }
  }

  function lookUp(name: string, at: number) {
    const own = name.length;
    if (own < FEWEST_LETTERS) return;
    const windows = (windowsByLength[own] ??= windowsFor(own, index));
    for (let i = 0; i < windows.length; i++) {
      const { length, start, end, holders } = windows[i];
      const candidates = holders.get(name.slice(start, end));
      if (!candidates) continue;
      if (candidates.length > crowdSize(length)) crowded.add(at);
      else compare(at, candidates, length === own ? at : names.length);
    }
  }

  yield* stretch(0, 25, visit(names, addSegments));
  yield* stretch(25, 75, visit(names, lookUp));
  yield* stretch(75, 100, matchCrowdedNames(names, [...crowded], onSimilar));
}
