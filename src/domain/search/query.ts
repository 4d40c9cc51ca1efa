import { needleFor, type Needle } from './entry';
import { fold, wordsOf } from './spelling';

const WORD_BREAKS = /[\s,;、，،]+/;
// One or two letters are inside too many words to mean anything, but one kana
// or Han character is a syllable, and those scripts leave no gaps.
const FEWEST_LETTERS_INSIDE = 3;
const UNSPACED_SCRIPT = /[\u2600-\udfff]/;

/** The words of a query. Digits with nothing else are one number, however spaced. */
export function parseQuery(query: string): Needle[] {
  const words = query
    .split(WORD_BREAKS)
    .map(text => wordsOf({ text }, fold).join(''))
    .filter(Boolean);
  const joined = words.join('');
  return (/^\d+$/.test(joined) ? [joined] : words).map(word =>
    needleFor(
      word,
      word.length >= FEWEST_LETTERS_INSIDE || UNSPACED_SCRIPT.test(word),
    ),
  );
}
