import { phoneDigits } from '../contact/normalize';
import type { Card } from '../contact/types';
import type { Needle } from './query';
import { GAP, lettersAt, type Reading, type Speller } from './spelling';

/** UTF-16 offsets in the shown text. `end` is not included. */
export interface Range {
  start: number;
  end: number;
}

interface MarkedText {
  text: string;
  ranges: Range[];
  /** A number or an address, which reads left to right in every language. */
  ltr?: boolean;
}

/** Why a card was found. */
export interface Match {
  /** In `displayName(card)`. */
  name: Range[];
  /** The other name, company, email or number that holds what the name does not. */
  detail?: MarkedText;
}

/** Where each word starts among the letters of all. */
export function wordStarts(words: readonly string[]): number[] {
  let count = 0;
  return words.map(word => (count += word.length) - word.length);
}

/** The letters that `typed` covers from the start of a word, or else anywhere. */
export function findLetters(
  words: readonly string[],
  typed: string,
  anywhere: boolean,
): Range[] {
  const letters = words.join('');
  const start =
    wordStarts(words).find(at => letters.startsWith(typed, at)) ??
    (anywhere ? letters.indexOf(typed) : -1);
  return start < 0 ? [] : [{ start, end: start + typed.length }];
}

/** Turns ranges of spelled letters into ordered, disjoint ranges of the shown text. */
export function shownRanges(
  reading: Reading,
  spell: Speller,
  spelled: readonly Range[],
): Range[] {
  const ranges: Range[] = [];
  let count = 0;
  let open: Range | undefined;
  for (let offset = 0; offset < reading.text.length; offset++) {
    const letters = lettersAt(reading, offset, spell);
    if (letters === GAP || letters === '') {
      // An accent stays with its letter.
      if (letters === '' && open?.end === offset) open.end++;
      continue;
    }
    const from = count;
    count += letters.length;
    if (!spelled.some(({ start, end }) => start < count && end > from)) {
      open = undefined;
    } else if (open) open.end = offset + 1;
    else ranges.push((open = { start: offset, end: offset + 1 }));
  }
  return ranges;
}

const digitOrGap: Speller = char => phoneDigits(char) || GAP;

/** The first of the card's numbers that holds the typed digits, and where. */
export function markNumber(
  { phones }: Card,
  { word, lastDigits }: Needle,
): MarkedText | undefined {
  if (!lastDigits) return undefined;
  for (const typed of [word, lastDigits, word.replace(/^0+/, '')]) {
    const phone = phones.find(p => phoneDigits(p.number).includes(typed));
    if (!phone) continue;
    const text = phone.number;
    const found = findLetters([phoneDigits(text)], typed, true);
    return {
      text,
      ltr: true,
      ranges: shownRanges({ text }, digitOrGap, found),
    };
  }
  return undefined;
}
