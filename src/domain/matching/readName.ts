import { isFamilyNameFirst } from '../contact/names';
import { normalizeName } from '../contact/normalize';
import type { Keyed } from './ruleKeys';

/** A name in normalized words, without punctuation. */
export interface Name {
  /** Equal for names that compare alike. */
  key: string;
  /** What the duplicate rules compare. */
  matched: string;
  title: string;
  /** The given name, then the middle names. */
  given: string[];
  family: string[];
  suffix: string;
  /** Set when it has both parts, and neither is a mere initial. */
  full?: string;
  /** The card names no person, so its company stands in. */
  isCompany: boolean;
  /** A character is a whole syllable: changing one makes another name. */
  isSyllabic: boolean;
}

const GENERATIONS = 'jr|sr|jnr|snr|junior|senior|ii|iii|iv|filho|neto';
const PUNCTUATION = '.,()·・-';
const GENERATION = new RegExp(`^(${GENERATIONS})$`);
const WORDS = new RegExp(`[^ ${PUNCTUATION}]+`, 'g');
const TRIMMINGS = new RegExp(`[ ${PUNCTUATION}]|\\b(?:${GENERATIONS})\\b`, 'g');

/** Equal for cards with the same full name, and much quicker than reading it. */
export const bareName = ({ name }: Keyed) => name.replace(TRIMMINGS, '');

const wordsOf = (text?: string): string[] =>
  (text && normalizeName(text).match(WORDS)) || [];

const shortSuffix = (word: string) =>
  word.replace(/^(j|s)(unio|enio|n)r$/, '$1r');

export const hasBothParts = (name: Name) =>
  name.given.length > 0 && name.family.length > 0;

export const namesGeneration = (name: Name) => GENERATION.test(name.suffix);

/** Undefined for a card with no name, no nickname and no company. */
export function readName({ card, name: matched }: Keyed): Name | undefined {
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
  const key = `${matched}\n${title}\n${given.join()}\n${family.join()}\n${suffix}\n${isCompany}`;
  return {
    key,
    matched,
    title,
    given,
    family,
    suffix,
    full,
    isCompany,
    isSyllabic,
  };
}
