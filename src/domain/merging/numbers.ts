import { phoneDigits, phoneKey, toAsciiDigits } from '../contact/normalize';

/** An extension, a pause, a service code or letters to dial, and all after it. */
const TAIL = /[\p{L},;*#][^]*/u;
const EXTENSION_MARK = /^[,;]*(extension|ext|x)?/;
/** What is dialled before a number at home: 0 in most countries, 8 in Russia. */
const TRUNK_PREFIX = /^(0|8(?=\d{10}$))/;

function readNumber(number: string) {
  const text = toAsciiDigits(number).toLowerCase();
  const head = text.replace(TAIL, '');
  const isInternational = /^\D*([+＋]|00)/.test(head);
  const digits = isInternational
    ? phoneDigits(head.replace('(0)', '')).replace(/^00/, '')
    : phoneDigits(head);
  const tail = text
    .slice(head.length)
    .replace(/[\s.:=()-]/g, '')
    .replace(EXTENSION_MARK, '');
  return { isInternational, digits, tail };
}

/** Whether `kept` dials the same line as `other`, and says at least as much. */
export function holdsNumber(kept: string, other: string) {
  if (kept === other) return true;
  const [long, short] = [readNumber(kept), readNumber(other)];
  if (long.tail !== short.tail) return false;
  if (long.digits === short.digits) return long.digits + long.tail !== '';
  const key = phoneKey(long.digits);
  return (
    !short.isInternational &&
    key !== undefined &&
    key === phoneKey(short.digits) &&
    long.digits.endsWith(short.digits.replace(TRUNK_PREFIX, ''))
  );
}

/** Equal for two numbers if one can hold the other. */
export function numberKey(number: string) {
  const { digits } = readNumber(number);
  return phoneKey(digits) ?? digits;
}

/** A country code counts for more than any digits. */
export function numberFullness(number: string) {
  const { isInternational, digits } = readNumber(number);
  return digits.length + (isInternational ? 100 : 0);
}
