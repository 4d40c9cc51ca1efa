import { phoneDigits, phoneKey } from '../contact/normalize';
import type { Card } from '../contact/types';

/** What a match costs, by where it is. The cheapest card comes first. */
export const COST = {
  nameStart: 0,
  namePart: 1,
  otherName: 4,
  initials: 7,
  company: 10,
  email: 13,
  number: 16,
  inside: 19,
  numberEnd: 20,
} as const;

/** Added when the typed word is only the beginning of the card's. */
const UNFINISHED = 2;

export const NO_MATCH = -1;

// Run-on terms grow with the square of the word count.
const MOST_RUN_ON_WORDS = 8;
// Costs and lengths are stored as control characters, which nobody can type.
const LONGEST_COUNTED_WORD = 31;
// ITU-T E.164: zones 1 and 7 have one digit, these have two, the rest three.
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/**
 * One card, laid out so that testing a word takes one native string search,
 * which is many times faster than a loop on an engine without a JIT.
 */
export interface Entry {
  /** Terms that match from their start, cheapest first: cost, word length, space, term. */
  starts: string;
  /** The first two letters of each term. */
  openings: string[];
  /** Text that matches anywhere. */
  inside: string;
  /** The digits of each phone number. */
  numbers: string;
}

/** A typed word, with the string to look for in each part of an entry. */
export interface Needle {
  word: string;
  start: string;
  inside?: string;
  /** The last nine digits, so that a country code need not have been saved. */
  digits?: string;
}

export const emptyEntry = (): Entry => ({
  starts: '',
  openings: [],
  inside: '',
  numbers: '',
});

export function addTerm(entry: Entry, term: string, cost: number, length = 0) {
  const counted = Math.min(length, LONGEST_COUNTED_WORD);
  entry.starts += String.fromCharCode(cost, counted) + ' ' + term;
  entry.openings.push(term.slice(0, 2));
}

/** Adds a term from each word on, so that typing can run on into the next words. */
export function addRunOnTerms(
  entry: Entry,
  words: readonly string[],
  firstCost: number,
  laterCost = firstCost,
) {
  let rest = words.join('');
  for (let i = 0; i < words.length; i++) {
    const { length } = words[i];
    const term = i < MOST_RUN_ON_WORDS ? rest : words[i];
    addTerm(entry, term, i === 0 ? firstCost : laterCost, length);
    rest = rest.slice(length);
  }
}

/** A number saved as +44 7700… is also found as it is dialled: 07700… or 0044…. */
export function addNumbers(entry: Entry, { phones }: Card) {
  phones.forEach(({ number }) => {
    const digits = phoneDigits(number);
    entry.numbers += digits + ' ';
    if (!number.includes('+')) return;
    addTerm(entry, '00' + digits, COST.number);
    // North America dials no 0 before a national number.
    if (digits[0] === '1') return;
    addTerm(entry, digits.replace(COUNTRY_CODE, '0'), COST.number);
  });
}

export const needleFor = (word: string, matchesInside: boolean): Needle => ({
  word,
  start: ' ' + word,
  inside: matchesInside ? word : undefined,
  digits: /^\d+$/.test(word) ? (phoneKey(word) ?? word) : undefined,
});

export function costOf(entry: Entry, needle: Needle): number {
  const { starts } = entry;
  const at = starts.indexOf(needle.start);
  if (at >= 0) {
    const { length } = needle.word;
    const isWhole = length > 1 && length === starts.charCodeAt(at - 1);
    return starts.charCodeAt(at - 2) + (isWhole ? 0 : UNFINISHED);
  }
  if (needle.digits && entry.numbers.indexOf(needle.digits) >= 0) {
    return needle.digits === needle.word || entry.numbers.includes(needle.word)
      ? COST.number
      : COST.numberEnd;
  }
  return needle.inside && entry.inside.indexOf(needle.inside) >= 0
    ? COST.inside
    : NO_MATCH;
}
