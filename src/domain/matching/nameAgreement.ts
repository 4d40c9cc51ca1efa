import { distance } from 'fastest-levenshtein';
import { hasBothParts, type Name } from './readName';

/** A `loose` likeness counts only when the cards' mobile numbers vouch for it. */
type Likeness = 'agree' | 'loose' | 'unlike';

/** Paul and Paula, Александр and Александра, אריאל and אריאלה, سمير and سميرة. */
const GENDER_ENDING = /[aeoаяהתةه]$/;
/** Иванова beside Иванов, Kowalska beside Kowalski. */
const FEMININE_FAMILY_NAME = /[aа]$/;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;

/** Two letters that changed places count as one slip. */
function countTypos(a: string, b: string) {
  const isTooShort = Math.max(a.length, b.length) < SHORTEST_WITH_TYPO;
  // "Flat 1012" is not "Flat 1013".
  if (isTooShort || /\d/.test(a + b)) return Infinity;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const swapped = a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2);
  return swapped === b ? 1 : distance(a, b);
}

const isInitialOf = (a: string, b: string) =>
  a.length === 1 && a === b[0] && !/\d/.test(a);

function compareGivenWords(a: string, b: string, syllabic: boolean): Likeness {
  if (a === b) return 'agree';
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (isInitialOf(short, long)) return syllabic ? 'loose' : 'agree';
  // Jenny is not Benny, and Mark is not Mary.
  if (syllabic || a[0] !== b[0]) return 'unlike';
  const endsAlike =
    short === long.slice(0, -1)
      ? !GENDER_ENDING.test(long)
      : short.slice(-1) === long.slice(-1);
  const allowed = short.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
  return endsAlike && countTypos(a, b) <= allowed ? 'loose' : 'unlike';
}

const weakest = (all: Likeness[]): Likeness =>
  all.includes('unlike') ? 'unlike' : all.includes('loose') ? 'loose' : 'agree';

const strongest = (all: Likeness[]): Likeness =>
  all.includes('agree') ? 'agree' : all.includes('loose') ? 'loose' : 'unlike';

/** Word by word from the first, so that José is not María José. */
function compareGiven(a: string[], b: string[], syllabic: boolean): Likeness {
  if (a.join('') === b.join('')) return 'agree';
  return weakest(
    a
      .slice(0, b.length)
      .map((word, i) => compareGivenWords(word, b[i], syllabic)),
  );
}

function compareFamily(a: string[], b: string[], syllabic: boolean): Likeness {
  const isPartOf = (part: string[], whole: string[]) =>
    part.every(word =>
      whole.some(
        other => word === other || (!syllabic && isInitialOf(word, other)),
      ),
    );
  const [textA, textB] = [a.join(''), b.join('')];
  if (textA === textB || isPartOf(a, b) || isPartOf(b, a)) {
    return 'agree';
  }
  const typos = syllabic ? Infinity : countTypos(textA, textB);
  if (typos > 2) return 'unlike';
  const maybeSpouses =
    FEMININE_FAMILY_NAME.test(textA) !== FEMININE_FAMILY_NAME.test(textB);
  return typos === 1 && textA[0] === textB[0] && !maybeSpouses
    ? 'agree'
    : 'loose';
}

/** A name typed into one field may be a given name, a family name or both. */
function compareLoneWords(words: string[], other: Name, syllabic: boolean) {
  if (words.every(word => other.family.includes(word))) return 'agree';
  return strongest(
    other.given.map((_, last) =>
      weakest([
        compareGiven(words.slice(0, last + 1), other.given, syllabic),
        compareFamily(words.slice(last + 1), other.family, syllabic),
      ]),
    ),
  );
}

function compareParts(a: Name, b: Name, syllabic: boolean): Likeness {
  const against = (name: Name, given: string[], family: string[]) =>
    weakest([
      compareGiven(name.given, given, syllabic),
      compareFamily(name.family, family, syllabic),
    ]);
  const straight = against(a, b.given, b.family);
  if (straight !== 'unlike') return straight;
  // Swapped, and changed in some other way as well.
  const swapped = strongest([
    against(a, b.family, b.given),
    against(b, a.family, a.given),
  ]);
  return weakest([swapped, 'loose']);
}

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

  const syllabic = a.isSyllabic || b.isSyllabic;
  if (hasBothParts(a) && hasBothParts(b)) return compareParts(a, b, syllabic);
  const onlyFamiliesMeet =
    Math.min(a.given.length, b.given.length) === 0 &&
    Math.min(a.family.length, b.family.length) > 0;
  const byFamily = onlyFamiliesMeet
    ? compareFamily(a.family, b.family, syllabic)
    : 'unlike';
  if (byFamily !== 'unlike') return byFamily;
  if (hasBothParts(a)) return compareLoneWords(wordsB, a, syllabic);
  if (hasBothParts(b)) return compareLoneWords(wordsA, b, syllabic);
  return compareGiven(wordsA, wordsB, syllabic);
}
