import type { Card } from './types';

const COMPARED_DIGITS = 9;
const FEWEST_MATCHED_DIGITS = 6;

// Hermes tests for a pattern much faster than it replaces one. This passes over
// the plain letters of ASCII, Cyrillic, Hebrew and Arabic, and kana, Han and Hangul.
const MAY_HAVE_DIACRITICS =
  /[^ -~а-ик-я\u05d0-\u05ea\u0627-\u064a\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3]/;
const NOT_ASCII = /[^ -~]/;
const UNTIDY_SPACE = /[^\S ]| {2}/;
const ACCENTS = /[\u0300-\u036f]/g;
// U+3099 and U+309A voice a kana: が is another syllable than か, not か with an accent.
const DIACRITICS = /(?!\u3099|\u309a)\p{M}/gu;
// Arabic-Indic, Persian and full-width digits: each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Recomposes afterwards, so that Hangul syllables stay whole. */
export function removeDiacritics(text: string) {
  if (!MAY_HAVE_DIACRITICS.test(text)) return text;
  // Most marks are accents, and the pattern for all marks is several times slower.
  const plainer = text.normalize('NFD').replace(ACCENTS, '');
  return MAY_HAVE_DIACRITICS.test(plainer)
    ? plainer.replace(DIACRITICS, '').normalize('NFC')
    : plainer;
}

export const collapseSpaces = (text: string) =>
  (UNTIDY_SPACE.test(text) ? text.replace(/\s+/g, ' ') : text).trim();

export const normalizeName = (name: string) =>
  collapseSpaces(removeDiacritics(name.toLowerCase()));

/** What the duplicate rules compare: given name, then family name, in every script. */
export const nameKey = (card: Card) =>
  normalizeName(`${card.givenName ?? ''} ${card.familyName ?? ''}`);

export const toAsciiDigits = (text: string) =>
  NOT_ASCII.test(text)
    ? text.replace(OTHER_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    : text;

function lastDigits(number: string, count: number) {
  const text = toAsciiDigits(number);
  let digits = '';
  for (let at = text.length - 1; at >= 0 && digits.length < count; at--) {
    const char = text[at];
    if (char >= '0' && char <= '9') digits = char + digits;
  }
  return digits;
}

export const phoneDigits = (number: string) => lastDigits(number, Infinity);

/** Undefined for a number that is too short to be matched. */
export function phoneKey(number: string): string | undefined {
  const digits = lastDigits(number, COMPARED_DIGITS);
  return digits.length < FEWEST_MATCHED_DIGITS ? undefined : digits;
}

export const emailKey = (address: string) => address.trim().toLowerCase();
