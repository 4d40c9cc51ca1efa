import { displayName, isFamilyNameFirst } from '../contact/names';
import type { Card } from '../contact/types';
import {
  addRunOnTerms,
  addTerm,
  COST,
  entryWithNumbers,
  type Entry,
} from './entry';
import { createEntryIndex } from './entryIndex';
import { markMatch } from './markMatch';
import { otherNames } from './otherNames';
import { derivePerCard } from './perCard';
import { chineseReading, type Pinyin } from './pinyin';
import { parseQuery } from './query';
import type { Match } from './ranges';
import { fold, initialsOf, isUnspaced, wordsOf } from './spelling';

interface SearchIndex {
  /** Positions, best first. A query without letters or digits finds everyone. */
  find(query: string): number[];
  /** Where a found card matches. Call it for the rows on screen only. */
  mark(card: Card, query: string): Match;
}

const knownEntries = new WeakMap<Card, Entry>();

function addText(entry: Entry, text: string, cost: number, laterCost = cost) {
  const words = wordsOf({ text }, fold);
  addRunOnTerms(entry, words, cost, laterCost);
  entry.inside += words.join(isUnspaced(text) ? '' : ' ') + ' ';
  return words;
}

function entryOf(card: Card, pinyin: Pinyin | undefined): Entry {
  const entry = entryWithNumbers(card);
  const name = displayName(card);
  const written = addText(entry, name, COST.nameStart, COST.namePart);
  otherNames(card, name).forEach(text => addText(entry, text, COST.otherName));

  const chinese = chineseReading(card, name, pinyin);
  const spoken = chinese && wordsOf(chinese, fold);
  if (spoken) addRunOnTerms(entry, spoken, COST.otherName);
  // Chinese and Korean names are commonly looked up by each syllable's first letter.
  if (spoken || isFamilyNameFirst(card)) {
    addTerm(entry, initialsOf(spoken ?? written), COST.initials);
  }

  if (card.company) addText(entry, card.company, COST.company);
  card.emails.forEach(({ address }) => {
    entry.inside += wordsOf({ text: address }, fold).join('') + ' ';
    // The domain starts no word, or "g" would find everyone at Gmail.
    wordsOf({ text: address.split('@')[0] }, fold).forEach(word =>
      addTerm(entry, word, COST.email, word.length),
    );
  });
  return entry;
}

/** Indexes any list of cards, in steps. `pinyinFor` gives the second argument. */
export function* buildSearchIndex(
  cards: readonly Card[],
  pinyin: Pinyin | undefined,
): Generator<void, SearchIndex> {
  const { add, rank } = createEntryIndex();
  yield* derivePerCard(cards, knownEntries, card => entryOf(card, pinyin), add);
  return {
    find: query => rank(parseQuery(query)),
    mark: (card, query) => markMatch(card, parseQuery(query), pinyin),
  };
}
