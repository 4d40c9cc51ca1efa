import { phoneKey } from '../contact/normalize';
import { fold, isUnspaced, wordsOf } from './spelling';

const WORD_BREAKS = /[\s,;、，،]+/;
// One or two letters are inside too many words to mean anything, but one kana
// or Han character is a syllable, and those scripts leave no gaps.
const FEWEST_LETTERS_INSIDE = 3;
const DIGITS = /^\d+$/;

/** One typed word, folded. */
export interface Needle {
  word: string;
  /** It may also match in the middle of a word. */
  anywhere: boolean;
  /** For digits: the last nine, so that a country code need not have been saved. */
  lastDigits?: string;
}

export const needleFor = (word: string, anywhere = false): Needle => ({
  word,
  anywhere,
  lastDigits: DIGITS.test(word) ? (phoneKey(word) ?? word) : undefined,
});

/** The words of a query. Digits with nothing else are one number, however spaced. */
export function parseQuery(query: string): Needle[] {
  const words = query
    .split(WORD_BREAKS)
    .map(text => wordsOf({ text }, fold).join(''))
    .filter(Boolean);
  const joined = words.join('');
  return (DIGITS.test(joined) ? [joined] : words).map(word =>
    needleFor(word, word.length >= FEWEST_LETTERS_INSIDE || isUnspaced(word)),
  );
}
