import { toAsciiDigits } from '../contact/normalize';
import { keysFor } from '../keypad/layouts';

const SHORTEST_FULL_NUMBER = 7;

// Spaces, brackets, dots, dashes and the invisible marks of pasted numbers.
const PUNCTUATION =
  /[\s().\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc-]/g;
const VANITY_NUMBER = /^\+?\d{3,7}[A-Z]{3}[A-Z\d]*$/;
const EXTENSION =
  /[,;]*(?:ext\p{L}*|x|poste|int|dw|durchwahl|ramal|tst|dahili|доб|内線|内线|分機|分机|转|轉|내선|שלוחה|تحويلة)[:=]?(?=\d+#?$)/iu;
// The 0 of "+44 (0)20" is dialled only without the country code.
const TRUNK_ZERO = /^(\D*\+\d{1,3})\s*\(0\)/;
const CALLER_ID_PREFIX = /^(?:[*#]\d+#|\*(?:67|82)(?=\+?\d{7}))/;

/** A slash ends an area code in "030/123456", and a whole number before a second one. */
function firstOfSeveral(text: string): string {
  let number = '';
  for (const part of text.split('/')) {
    if (
      number.length >= SHORTEST_FULL_NUMBER &&
      part.length >= SHORTEST_FULL_NUMBER
    )
      break;
    number += part;
  }
  return number;
}

/**
 * What the phone dials for a number as someone typed it: digits, +, * and #,
 * with a comma for a pause and a semicolon for a wait. An extension follows a
 * pause. Other words end the number. '' when there is nothing to dial.
 */
export function dialString(typed: string): string {
  const text = toAsciiDigits(typed.normalize('NFKC'))
    .trim()
    .replace(/[\r\n][^]*/, '')
    .replace(TRUNK_ZERO, '$1')
    .replace(PUNCTUATION, '')
    .replace(EXTENSION, ',');
  if (VANITY_NUMBER.test(text)) return text.replace(/[A-Z]/g, keysFor);
  const paused = text.replace(
    /([\d#])([pw]+)(?=\d)/gi,
    (_, before, marks: string) =>
      before + marks.replace(/p/gi, ',').replace(/w/gi, ';'),
  );
  const [dialable = ''] =
    /(?:[*#]\d+#?(?=\+))?[+*#]*\d[\d*#,;/]*/.exec(paused) ?? [];
  return firstOfSeveral(dialable);
}

/** The line itself, for a text or FaceTime: no service code, pause or extension. */
export const lineNumber = (typed: string): string =>
  /^\+?\d+/.exec(dialString(typed).replace(CALLER_ID_PREFIX, ''))?.[0] ?? '';
