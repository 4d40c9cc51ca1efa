import { phoneDigits } from '../contact/normalize';
import type { Card } from '../contact/types';

/** What a match costs, by where it is. The cheapest card comes first. */
export const COST = {
  nameStart: 1,
  namePart: 2,
  otherName: 5,
  initials: 8,
  company: 11,
  email: 14,
  number: 17,
  inside: 20,
  numberEnd: 21,
  /** Added when the typed word is only the beginning of the card's. */
  unfinished: 2,
} as const;

// Run-on terms grow with the square of the word count.
const MOST_RUN_ON_WORDS = 8;
// ITU-T E.164: zones 1 and 7 have one digit, these have two, the rest three.
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** Letters that match from their start. */
export interface Term {
  letters: string;
  cost: number;
  /** How many of them make a whole word. */
  wordLength: number;
}

/** All that can be typed to find one card. */
export interface Entry {
  terms: Term[];
  /** Letters that match anywhere, with a space after each field. */
  inside: string;
  /** The digits of each phone number, likewise. */
  numbers: string;
}

export function addTerm(
  entry: Entry,
  letters: string,
  cost: number,
  wordLength = 0,
) {
  entry.terms.push({ letters, cost, wordLength });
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
    const letters = i < MOST_RUN_ON_WORDS ? rest : words[i];
    addTerm(entry, letters, i === 0 ? firstCost : laterCost, length);
    rest = rest.slice(length);
  }
}

/** A number saved as +44 7700… is also found as it is dialled: 07700… or 0044…. */
export function entryWithNumbers({ phones }: Card): Entry {
  const entry: Entry = { terms: [], inside: '', numbers: '' };
  phones.forEach(({ number }) => {
    const digits = phoneDigits(number);
    entry.numbers += digits + ' ';
    if (!digits || !number.includes('+')) return;
    addTerm(entry, '00' + digits, COST.number);
    // North America dials no 0 before a national number.
    if (digits[0] === '1') return;
    addTerm(entry, digits.replace(COUNTRY_CODE, '0'), COST.number);
  });
  return entry;
}
