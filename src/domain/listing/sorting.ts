import { displayName, isFamilyNameFirst } from '../contact/names';
import type { Card } from '../contact/types';
import { derivePerCard } from '../search/perCard';
import { chineseReading, type Pinyin } from '../search/pinyin';
import { createAlphabet, hasHan, scriptOf } from './alphabets';

export interface SortOrder {
  language: string;
  sortBy: 'givenName' | 'familyName';
}

interface Section {
  letter: string;
  /** The position of its first card. */
  start: number;
  /** The index shows each letter of the reader's scripts, and the first of any other. */
  inIndex: boolean;
}

export interface Listing<Item> {
  cards: readonly Item[];
  sections: readonly Section[];
}

interface Filing {
  key: string;
  section: string;
}

const DECOMPOSED = /[\u0300-\u036f\u1100-\u11ff]/;

const knownFilings: Record<string, WeakMap<Card, Filing>> = {};

export const sortsByPinyin = ({ language }: SortOrder) =>
  language.startsWith('zh');

function nameToFile(card: Card, order: SortOrder, pinyin?: Pinyin): string {
  const { givenName = '', middleName = '', familyName = '' } = card;
  const isPerson = !(card.isCompany && card.company) && givenName + familyName;
  const isFamilyFirst =
    order.sortBy === 'familyName' || isFamilyNameFirst(card);
  const arrange = (given = '', family = '') =>
    isFamilyFirst ? `${family} ${given}` : `${given} ${family}`;

  const written = isPerson
    ? `${arrange(givenName, familyName)} ${middleName}`
    : displayName(card);
  if (order.language !== 'ja' && !hasHan(written)) return written;
  const phonetic = isPerson
    ? arrange(card.phoneticGivenName, card.phoneticFamilyName).trim()
    : card.phoneticCompany;
  if (phonetic || !sortsByPinyin(order)) return phonetic || written;
  const chinese = chineseReading(card, written.replace(/ /g, ''), pinyin);
  return chinese?.sounds?.join(' ') ?? written;
}

/**
 * Sorts cards into lettered sections, in steps. Where `sortsByPinyin`, the
 * third argument comes from `pinyinFor`.
 */
export function* sortCards<Item extends Card>(
  unsorted: readonly Item[],
  order: SortOrder,
  pinyin?: Pinyin,
): Generator<void, Listing<Item>> {
  const { file, scripts, ownScripts } = createAlphabet(order.language);
  const keys: string[] = [];
  const bySection: Record<string, number[]> = {};
  yield* derivePerCard<Card, Filing>(
    unsorted,
    (knownFilings[order.language + order.sortBy] ??= new WeakMap()),
    card => {
      const name = nameToFile(card, order, pinyin);
      return file(DECOMPOSED.test(name) ? name.normalize('NFC') : name);
    },
    ({ key, section }, position) => {
      keys.push(key);
      (bySection[section] ??= []).push(position);
    },
  );

  const byKey = (a: number, b: number) =>
    keys[a] < keys[b] ? -1 : keys[a] === keys[b] ? a - b : 1;
  const rankOf = (letter: string) => scripts.indexOf(scriptOf(letter));
  const letters = Object.keys(bySection).sort(
    (a, b) => rankOf(a) - rankOf(b) || byKey(bySection[a][0], bySection[b][0]),
  );

  const cards: Item[] = [];
  const sections: Section[] = [];
  for (const [i, letter] of letters.entries()) {
    const inIndex =
      i === 0 ||
      rankOf(letter) < ownScripts.length ||
      rankOf(letter) !== rankOf(letters[i - 1]);
    sections.push({ letter, start: cards.length, inIndex });
    bySection[letter].sort(byKey).forEach(at => cards.push(unsorted[at]));
    yield;
  }
  return { cards, sections };
}
