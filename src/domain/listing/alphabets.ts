import { KANA_ROWS } from '../keypad/layouts';
import { fold, GAP, remembering, type Speller } from '../search/spelling';

/** The section of names that start with a digit or in an alphabet not listed here. */
const OTHER_SECTION = '#';
/** The section of Han names that have no reading. They sort by radical and strokes. */
const HAN_SECTION = '字';

// In the order of the Unicode root collation.
const SCRIPTS = {
  latin: /[A-Z\u00c0-\u024f]/,
  greek: /[\u0391-\u03a9]/,
  cyrillic: /[\u0400-\u04ff]/,
  hebrew: /[\u05d0-\u05ea]/,
  arabic: /[\u0621-\u06d3]/,
  hangul: /[\u3131-\u314e]/,
  kana: /[\u3041-\u3096]/,
  han: /[\u3400-\u9fff]/,
};

type Script = keyof typeof SCRIPTS;

const OWN_SCRIPTS: Record<string, Script[] | undefined> = {
  ru: ['cyrillic'],
  he: ['hebrew'],
  ar: ['arabic'],
  ko: ['hangul'],
  ja: ['kana', 'han'],
};

/** Follows a letter to make a new one that sorts after all its words. */
const NEXT = '\uffff';

type Tailoring = Record<string, string | undefined>;

// Short i is a letter of its own. Hebrew final letters and small kana are not.
const EVERYWHERE: Tailoring = {
  й: 'и' + NEXT,
  ...pairs('ךםןףץ', 'כמנפצ'),
  ...pairs('ぁぃぅぇぉっゃゅょゎ', 'あいうえおつやゆよわ'),
  ...pairs('ァィゥェォッャュョヮ', 'あいうえおつやゆよわ'),
};

/** Letters that a language does not file under the letter that they look like. */
const TAILORINGS: Record<string, Tailoring | undefined> = {
  es: { ñ: 'n' + NEXT },
  tr: {
    ç: 'c' + NEXT,
    ğ: 'g' + NEXT,
    I: 'h' + NEXT,
    ı: 'h' + NEXT,
    ö: 'o' + NEXT,
    ş: 's' + NEXT,
    ü: 'u' + NEXT,
  },
};

const FIRST_HANGUL_SYLLABLE = 0xac00;
const SYLLABLES_PER_CONSONANT = 588;
// In Unicode's order, with each double consonant under its single one.
const HANGUL_SECTIONS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';
const NOT_SORTED = /[^\p{L}\p{N} ]/gu;

function pairs(from: string, to: string): Tailoring {
  return Object.fromEntries(Array.from(from, (letter, i) => [letter, to[i]]));
}

const hangulSection = (char: string): string | undefined =>
  HANGUL_SECTIONS[
    Math.floor(
      (char.charCodeAt(0) - FIRST_HANGUL_SYLLABLE) / SYLLABLES_PER_CONSONANT,
    )
  ];

export const scriptOf = (section: string) =>
  (Object.keys(SCRIPTS) as Script[]).find(name => SCRIPTS[name].test(section));

export const hasHan = (text: string) => SCRIPTS.han.test(text);

/** How one language orders and files names. */
export function createAlphabet(language: string) {
  const tailoring = { ...EVERYWHERE, ...TAILORINGS[language] };
  const ownScripts: Script[] = [...(OWN_SCRIPTS[language] ?? []), 'latin'];

  const weigh: Speller = remembering(
    char =>
      tailoring[char] ??
      tailoring[char.toLowerCase()] ??
      // Hangul syllables are already in dictionary order.
      (hangulSection(char) ? char : fold(char).replace(NOT_SORTED, '')),
  );

  const sectionOf: Speller = remembering(char => {
    const [letter, next] = weigh(char);
    if (next === NEXT) return char.toUpperCase();
    if (letter === 'i' && language === 'tr') return 'İ';
    if (hasHan(letter)) return HAN_SECTION;
    const section =
      hangulSection(letter) ??
      KANA_ROWS.find(row => row.includes(letter))?.[0] ??
      letter.toUpperCase();
    return scriptOf(section) ? section : OTHER_SECTION;
  });

  return {
    /** The language's own scripts and Latin, which every language's users read. */
    ownScripts,
    scripts: [...new Set([...ownScripts, ...Object.keys(SCRIPTS), undefined])],
    /** Keys compare with `<`, which is far quicker than a Collator on a phone. */
    file(name: string) {
      let key = '';
      let section = OTHER_SECTION;
      for (let i = 0; i < name.length; i++) {
        const weight = weigh(name[i]);
        if (key === '' && (weight === '' || weight === GAP)) continue;
        if (key === '') section = sectionOf(name[i]);
        key += weight;
      }
      return { key, section };
    },
  };
}
