import { displayName } from '../contact/names';
import { phoneDigits } from '../contact/normalize';
import type { Card } from '../contact/types';
import {
  addRunOnTerms,
  addTerm,
  COST,
  entryWithNumbers,
  type Entry,
} from '../search/entry';
import { createEntryIndex } from '../search/entryIndex';
import { hasUnspacedName, otherNames } from '../search/otherNames';
import { derivePerCard } from '../search/perCard';
import { chineseReading, type Pinyin } from '../search/pinyin';
import { needleFor } from '../search/query';
import {
  findLetters,
  markNumber,
  shownRanges,
  wordStarts,
  type Match,
  type Range,
} from '../search/ranges';
import { initialsOf, wordsOf, type Reading } from '../search/spelling';
import { keysFor } from './layouts';

interface KeypadIndex {
  /** Positions, best first, with those in `favorites` ahead of the rest. */
  find(dialled: string, favorites?: readonly number[]): number[];
  /** Where a found card matches. Call it for the rows on screen only. */
  mark(card: Card, dialled: string): Match;
}

const knownEntries = new WeakMap<Card, Entry>();

/** Whose initials may be typed: every part's, or the first and last part's. */
const initialled = <Part>(parts: readonly Part[]) =>
  parts.length > 2 ? [parts, [parts[0], parts[parts.length - 1]]] : [parts];

/** The shown name first. A card that is shown by its number has no name to spell. */
function namesOf(card: Card, pinyin: Pinyin | undefined): Reading[] {
  const name = displayName(card);
  const shown = chineseReading(card, name, pinyin) ?? {
    text: name === card.phones[0]?.number ? '' : name,
  };
  return [shown].concat(otherNames(card, name).map(text => ({ text })));
}

function entryOf(card: Card, pinyin: Pinyin | undefined): Entry {
  const entry = entryWithNumbers(card);
  const names = namesOf(card, pinyin).map(name => wordsOf(name, keysFor));
  names.forEach((words, i) => {
    if (i === 0) addRunOnTerms(entry, words, COST.nameStart, COST.namePart);
    else addRunOnTerms(entry, words, COST.otherName);
  });
  names.flatMap(initialled).forEach(words => {
    if (words.length > 1) addTerm(entry, initialsOf(words), COST.initials);
  });
  return entry;
}

function findInitials(words: readonly string[], digits: string): Range[] {
  const keys = words.join('');
  const starts = initialled(wordStarts(words)).find(offsets =>
    Array.from(digits).every((digit, i) => keys[offsets[i]] === digit),
  );
  return (starts ?? [])
    .slice(0, digits.length)
    .map(start => ({ start, end: start + 1 }));
}

function markKeys(card: Card, digits: string, pinyin?: Pinyin): Match {
  const [shown, ...others] = namesOf(card, pinyin).map(name => {
    const words = wordsOf(name, keysFor);
    const run = findLetters(words, digits, hasUnspacedName(card));
    const found = run.length > 0 ? run : findInitials(words, digits);
    return { text: name.text, ranges: shownRanges(name, keysFor, found) };
  });
  if (shown.ranges.length > 0) return { name: shown.ranges };
  return {
    name: [],
    detail:
      others.find(other => other.ranges.length > 0) ??
      markNumber(card, needleFor(digits)),
  };
}

/** Indexes cards for the keypad, in steps. `pinyinFor` gives the second argument. */
export function* buildKeypadIndex(
  cards: readonly Card[],
  pinyin: Pinyin | undefined,
): Generator<void, KeypadIndex> {
  const { add, rank } = createEntryIndex();
  yield* derivePerCard(cards, knownEntries, card => entryOf(card, pinyin), add);
  return {
    find(dialled, favorites) {
      const digits = phoneDigits(dialled);
      return digits ? rank([needleFor(digits)], favorites) : [];
    },
    mark: (card, dialled) => markKeys(card, phoneDigits(dialled), pinyin),
  };
}
