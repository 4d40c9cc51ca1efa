import { fold, GAP, remembering } from '../search/spelling';

/** The letters of keys 0 to 9. */
type Layout = readonly string[];

const fromTwo = (...keys: string[]): Layout => ['', '', ...keys];

// ITU-T E.161.
// prettier-ignore
const LATIN = fromTwo('abc', 'def', 'ghi', 'jkl', 'mno', 'pqrs', 'tuv', 'wxyz');
// prettier-ignore
const CYRILLIC = fromTwo('абвг', 'дежз', 'ийкл', 'мноп', 'рсту', 'фхцч', 'шщъы', 'ьэюя');
const UKRAINIAN_EXTRAS = fromTwo('ґ', 'є', 'ії');
const GREEK = fromTwo('αβγ', 'δεζ', 'ηθι', 'κλμ', 'νξο', 'πρσ', 'τυφ', 'χψω');
const HEBREW = fromTwo(
  'דהו', // 2
  'אבג', // 3
  'מנ', // 4
  'יכל', // 5
  'זחט', // 6
  'רשת', // 7
  'צק', // 8
  'סעפ', // 9
);
const HEBREW_FINALS = fromTwo(
  '', // 2
  '', // 3
  'םן', // 4
  'ך', // 5
  '', // 6
  '', // 7
  'ץ', // 8
  'ף', // 9
);
const ARABIC = fromTwo(
  'بةتث', // 2
  'اء', // 3
  'سشصض', // 4
  'دذرز', // 5
  'جحخ', // 6
  'نهوي', // 7
  'فقكلم', // 8
  'طظعغ', // 9
);
const ARABIC_EXTRAS = fromTwo(
  'پ', // 2
  'ؤئى', // 3
  '', // 4
  'ژ', // 5
  'چ', // 6
  '', // 7
  'گ', // 8
);
// Cheonjiin, Korea's national layout. Keys 1 to 3 hold vowel strokes.
// prettier-ignore
const HANGUL = ['ㅇㅁ', '', '', '', 'ㄱㅋ', 'ㄴㄹ', 'ㄷㅌ', 'ㅂㅍ', 'ㅅㅎ', 'ㅈㅊ'];
const HANGUL_DOUBLES = ['', '', '', '', 'ㄲ', '', 'ㄸ', 'ㅃ', 'ㅆ', 'ㅉ'];

/** One row of the syllabary a key, led by the kana that names the row. */
export const KANA_ROWS: Layout = [
  'わゐゑをんゎー',
  'あいうえおぁぃぅぇぉ',
  'かきくけこゕゖ',
  'さしすせそ',
  'たちつてとっ',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'やゆよゃゅょ',
  'らりるれろ',
];

const KEY_BY_LETTER = new Map(
  [
    '0123456789'.split(''),
    LATIN,
    CYRILLIC,
    UKRAINIAN_EXTRAS,
    GREEK,
    HEBREW,
    HEBREW_FINALS,
    ARABIC,
    ARABIC_EXTRAS,
    HANGUL,
    HANGUL_DOUBLES,
    KANA_ROWS,
  ].flatMap(layout =>
    layout.flatMap((letters, key) =>
      // NFKC turns a Hangul consonant into the form that starts a syllable.
      Array.from(letters.normalize('NFKC'), l => [l, String(key)] as const),
    ),
  ),
);

const HANGUL_SYLLABLE = /[\uac00-\ud7a3]/;

/** The keys that type a character. A Hangul syllable takes its first consonant's. */
export const keysFor = remembering(char => {
  const letters = fold(char);
  if (letters === GAP) return GAP;
  const typed = HANGUL_SYLLABLE.test(char) ? [letters[0]] : letters.split('');
  return (
    KEY_BY_LETTER.get(char) ??
    typed.map(letter => KEY_BY_LETTER.get(letter) ?? '').join('')
  );
});

const PRINTED: Record<string, Layout | undefined> = {
  ru: CYRILLIC,
  he: HEBREW,
  // Non-joiners keep the letters from reading as a word.
  ar: ARABIC.map(letters => letters.split('').join('\u200c')),
  ko: HANGUL,
  ja: KANA_ROWS.map(row => row[0]),
};

/** What a key shows under its digit: Latin letters, and the language's own. */
export const lettersOnKey = (key: string, language: string) => ({
  latin: LATIN[Number(key)]?.toUpperCase() ?? '',
  local: PRINTED[language]?.[Number(key)]?.toUpperCase() ?? '',
});
