import type { Card } from './types';

const COMPARED_DIGITS = 9;
const FEWEST_MATCHED_DIGITS = 6;

const NOT_PLAIN_ASCII = /[^ -~]/;
// U+3099 and U+309A voice a kana: が is another syllable than か, not か with an accent.
const DIACRITICS = /(?!\u3099|\u309a)\p{M}/gu;
// Arabic-Indic, Persian and full-width digits: each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Recomposes afterwards, so that Hangul syllables stay whole. */
export const removeDiacritics = (text: string) =>
  NOT_PLAIN_ASCII.test(text)
    ? text.normalize('NFD').replace(DIACRITICS, '').normalize('NFC')
    : text;

export const normalizeName = (name: string) =>
  removeDiacritics(name.toLowerCase()).replace(/\s+/g, ' ').trim();

/** What the duplicate rules compare: given name, then family name, in every script. */
export const nameKey = (card: Card) =>
  normalizeName(`${card.givenName ?? ''} ${card.familyName ?? ''}`);

export const toAsciiDigits = (text: string) =>
  text.replace(OTHER_DIGITS, digit => String(digit.charCodeAt(0) % 16));

export const phoneDigits = (number: string) =>
  toAsciiDigits(number).replace(/\D+/g, '');

/** Undefined for a number that is too short to be matched. */
export function phoneKey(number: string): string | undefined {
  const digits = phoneDigits(number);
  return digits.length < FEWEST_MATCHED_DIGITS
    ? undefined
    : digits.slice(-COMPARED_DIGITS);
}

export const emailKey = (address: string) => address.trim().toLowerCase();
