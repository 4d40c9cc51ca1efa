import { displayName, isFamilyNameFirst } from '../contact/names';
import type { Card } from '../contact/types';
import type { Needle } from './query';
import { otherNames } from './otherNames';
import { chineseReading, type Pinyin } from './pinyin';
import {
  findLetters,
  markNumber,
  shownRanges,
  wordStarts,
  type Match,
} from './ranges';
import { fold, initialsOf, wordsOf, type Reading } from './spelling';

function markText(
  reading: Reading,
  needles: readonly Needle[],
  byInitials = false,
) {
  const words = wordsOf(reading, fold);
  const found = needles.map(({ word, anywhere }) => {
    const letters = findLetters(words, word, anywhere);
    return letters.length === 0 &&
      byInitials &&
      initialsOf(words).startsWith(word)
      ? [{ start: 0, end: wordStarts(words)[word.length - 1] + 1 }]
      : letters;
  });
  return {
    ranges: shownRanges(reading, fold, found.flat()),
    unfound: needles.filter((_, i) => found[i].length === 0),
  };
}

function markDetail(card: Card, name: string, needles: readonly Needle[]) {
  for (const needle of needles) {
    const number = markNumber(card, needle);
    if (number) return number;
  }
  for (const text of [
    ...otherNames(card, name),
    card.company ?? '',
    ...card.emails.map(email => email.address),
  ]) {
    const { ranges } = markText({ text }, needles);
    if (ranges.length > 0) return { text, ranges, ltr: text.includes('@') };
  }
  return undefined;
}

export function markMatch(
  card: Card,
  needles: readonly Needle[],
  pinyin: Pinyin | undefined,
): Match {
  const name = displayName(card);
  const written = markText({ text: name }, needles, isFamilyNameFirst(card));
  const chinese =
    written.ranges.length === 0 && chineseReading(card, name, pinyin);
  const { ranges, unfound } = chinese
    ? markText(chinese, needles, true)
    : written;
  return {
    name: ranges,
    detail: unfound.length > 0 ? markDetail(card, name, unfound) : undefined,
  };
}
