import { distance } from 'fastest-levenshtein';
import { isFamilyNameFirst } from '../contact/names';
import { normalizeName } from '../contact/normalize';
import type { Card } from '../contact/types';

/** A name in normalized words, without punctuation. */
export interface Name {
  /** Equal for names that compare alike. */
  key: string;
  title: string;
  /** The given name, then the middle names. */
  given: string[];
  family: string[];
  suffix: string;
  /** Set when it has both parts, and neither is a mere initial. */
  full?: string;
  /** The card names no person, so its company stands in. */
  isCompany: boolean;
  /** A character is a whole syllable: never an initial, never a slip of the finger. */
  isSyllabic: boolean;
}

/** A `typo` agrees only when the cards' mobile numbers vouch for it. */
export type Likeness = 'agree' | 'typo' | 'unlike';

const GENERATION = /^(jr|sr|jnr|snr|junior|senior|ii|iii|iv|filho|neto)$/;
/** Paul and Paula, Александр and Александра, אריאל and אריאלה, سمير and سميرة. */
const GENDER_ENDING = /[aeoаяהתةه]$/;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;

const wordsOf = (text?: string): string[] =>
  (text && normalizeName(text).match(/[^ .,()·・-]+/g)) || [];

const shortSuffix = (word: string) =>
  word.replace(/^(j|s)(unio|enio|n)r$/, '$1r');

export const namesGeneration = (name: Name) => GENERATION.test(name.suffix);

/** Undefined for a card with no name, no nickname and no company. */
export function readName(card: Card): Name | undefined {
  let given = wordsOf(card.givenName);
  const family = wordsOf(card.familyName);
  const suffixes = wordsOf(card.nameSuffix);
  for (const part of [given, family]) {
    if (part.length > 1 && GENERATION.test(part[part.length - 1])) {
      suffixes.push(...part.splice(-1));
    }
  }
  const isSyllabic = isFamilyNameFirst(card);
  const isSpelledOut = (word: string) => isSyllabic || word.length > 1;
  const full =
    given.some(isSpelledOut) && family.some(isSpelledOut)
      ? given.concat(family).join(' ')
      : undefined;

  given = given.concat(wordsOf(card.middleName));
  if (given.length + family.length === 0) given = wordsOf(card.nickname);
  const isCompany = given.length + family.length === 0;
  if (isCompany) given = wordsOf(card.company);
  if (given.length + family.length === 0) return undefined;

  const title = wordsOf(card.namePrefix).join('');
  const suffix = suffixes.map(shortSuffix).join('');
  const key = [title, given, family, suffix, isCompany].join('\n');
  return { key, title, given, family, suffix, full, isCompany, isSyllabic };
}

/** Two letters that changed places count as one slip. */
function countTypos(a: string, b: string) {
  const isTooShort = Math.max(a.length, b.length) < SHORTEST_WITH_TYPO;
  // "Flat 12" is not "Flat 13", and Jenny is not Benny.
  if (isTooShort || a[0] !== b[0] || /\d/.test(a + b)) return Infinity;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const swapped = a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2);
  return swapped === b ? 1 : distance(a, b);
}

const isInitialOf = (a: string, b: string) =>
  a.length === 1 && a === b[0] && !/\d/.test(a);

function compareGivenWords(a: string, b: string, exact: boolean): Likeness {
  if (a === b) return 'agree';
  if (exact) return 'unlike';
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (isInitialOf(short, long)) return 'agree';
  const endsAlike =
    short === long.slice(0, -1)
      ? !GENDER_ENDING.test(long)
      : short.slice(-1) === long.slice(-1);
  const allowed = short.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
  return endsAlike && countTypos(a, b) <= allowed ? 'typo' : 'unlike';
}

const weakest = (all: Likeness[]): Likeness =>
  all.includes('unlike') ? 'unlike' : all.includes('typo') ? 'typo' : 'agree';

const strongest = (all: Likeness[]): Likeness =>
  all.includes('agree') ? 'agree' : all.includes('typo') ? 'typo' : 'unlike';

/** Word by word from the first, so that José is not María José. */
function compareGiven(a: string[], b: string[], exact: boolean): Likeness {
  if (a.join('') === b.join('')) return 'agree';
  return weakest(
    a.slice(0, b.length).map((word, i) => compareGivenWords(word, b[i], exact)),
  );
}

function compareFamily(a: string[], b: string[], exact: boolean): Likeness {
  const isPartOf = (part: string[], whole: string[]) =>
    part.every(word =>
      whole.some(
        other => word === other || (!exact && isInitialOf(word, other)),
      ),
    );
  if (a.join('') === b.join('') || isPartOf(a, b) || isPartOf(b, a)) {
    return 'agree';
  }
  const typos = exact ? Infinity : countTypos(a.join(''), b.join(''));
  return typos === 1 ? 'agree' : typos === 2 ? 'typo' : 'unlike';
}

/** A name typed into one field may be a given name, a family name or both. */
function compareLoneWords(words: string[], other: Name, exact: boolean) {
  if (words.every(word => other.family.includes(word))) return 'agree';
  return strongest(
    other.given.map((_, last) =>
      weakest([
        compareGiven(words.slice(0, last + 1), other.given, exact),
        compareFamily(words.slice(last + 1), other.family, exact),
      ]),
    ),
  );
}

const hasBothParts = (name: Name) =>
  name.given.length > 0 && name.family.length > 0;

/** Names agree when equal, swapped, or apart by an initial, a missing part or a typo. */
export function compareNames(a: Name, b: Name): Likeness {
  if (a.key === b.key) return 'agree';
  // Mr and Mrs Roman.
  if (a.title && b.title && a.title !== b.title) return 'unlike';
  const wordsA = a.given.concat(a.family);
  const wordsB = b.given.concat(b.family);
  if (
    wordsA.join('') === wordsB.join('') ||
    wordsA.join('') === b.family.concat(b.given).join('') ||
    wordsB.join('') === a.family.concat(a.given).join('')
  ) {
    return 'agree';
  }
  if (a.isCompany || b.isCompany) return 'unlike';

  const exact = a.isSyllabic || b.isSyllabic;
  if (hasBothParts(a) && hasBothParts(b)) {
    return weakest([
      compareGiven(a.given, b.given, exact),
      compareFamily(a.family, b.family, exact),
    ]);
  }
  if (hasBothParts(a)) return compareLoneWords(wordsB, a, exact);
  if (hasBothParts(b)) return compareLoneWords(wordsA, b, exact);
  return compareGiven(wordsA, wordsB, exact);
}
