import { removeDiacritics, toAsciiDigits } from '../contact/normalize';

/** What one UTF-16 unit is typed as: '' for an accent, GAP for punctuation. */
export type Speller = (char: string) => string;

export const GAP = ' ';

const SEPARATORS = /[\p{P}\p{Z}\p{Cc}\p{Sm}\p{Sk}\u02bb\u02bc]/gu;
// Direction marks, joiners and the Arabic stretching stroke.
const UNSEEN = /[\p{Cf}\u0640]/u;
const KATAKANA = /[\u30a1-\u30f6]/;
const KATAKANA_TO_HIRAGANA = -0x60;
const FIRST_HANGUL_FINAL = 0x11a8;

// A consonant just typed sits under the last syllable until a vowel follows,
// so a final consonant must equal the initial one. In Unicode's order.
const HANGUL_FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ');

/** Letters that people type as another, although Unicode does not take them apart. */
// prettier-ignore
const PLAIN_FORMS: Record<string, string | undefined> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ı: 'i', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla
  '\u0629': '\u0647', // teh marbuta
  '\u0649': '\u064a', // alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
};

function plainForm(letter: string): string {
  const code = letter.charCodeAt(0);
  return KATAKANA.test(letter)
    ? String.fromCharCode(code + KATAKANA_TO_HIRAGANA)
    : (PLAIN_FORMS[letter] ??
        HANGUL_FINALS[code - FIRST_HANGUL_FINAL] ??
        letter);
}

/** Works each answer out once: a whole book asks few different questions. */
export function remembering(spell: Speller): Speller {
  const known = new Map<string, string>();
  return char => {
    let letters = known.get(char);
    if (letters === undefined) known.set(char, (letters = spell(char)));
    return letters;
  };
}

/** Drops case, accents and width. Hangul becomes its letters, katakana hiragana. */
export const fold = remembering(char => {
  if (UNSEEN.test(char)) return '';
  const bare = removeDiacritics(char.normalize('NFKC').toLowerCase());
  const letters = toAsciiDigits(bare).normalize('NFD').split('').map(plainForm);
  return bare && (letters.join('').replace(SEPARATORS, '') || GAP);
});

/** It holds Han, kana, Hangul or emoji, which are written without gaps. */
export const isUnspaced = (text: string) => /[\u2600-\udfff]/.test(text);

const isHanOrHangul = (code: number) => code >= 0x3400 && code <= 0xd7a3;

/** A text, and how each of its UTF-16 units is read where that is not as written. */
export interface Reading {
  text: string;
  sounds?: readonly string[];
}

export function lettersAt(
  { text, sounds }: Reading,
  offset: number,
  spell: Speller,
): string {
  return sounds
    ? sounds[offset].split('').map(spell).join('')
    : spell(text[offset]);
}

/** The words as they are typed. A Han character or Hangul syllable is a word. */
export function wordsOf(reading: Reading, spell: Speller): string[] {
  const { text } = reading;
  const words: string[] = [];
  let word = '';
  for (let offset = 0; offset < text.length; offset++) {
    const letters = lettersAt(reading, offset, spell);
    if (letters !== GAP && !isHanOrHangul(text.charCodeAt(offset))) {
      word += letters;
      continue;
    }
    if (word) words.push(word);
    if (letters && letters !== GAP) words.push(letters);
    word = '';
  }
  if (word) words.push(word);
  return words;
}

export const initialsOf = (words: readonly string[]) =>
  words.map(word => word[0]).join('');
