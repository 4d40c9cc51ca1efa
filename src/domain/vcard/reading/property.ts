import { Problem } from '../../problem';
import { splitText, unescapeText } from '../escaping';
import type { Notice } from '../types';
import {
  decodeLeniently,
  decodeStrictly,
  undoBase64,
  undoQuotedPrintable,
} from './decoding';
import type { Head } from './head';

export interface Property {
  head: Head;
  /** The whole line, unfolded, with one character for each byte. */
  bytes: string;
  lineNumber: number;
  /** Once the card is whole: trimmed text with the escapes of vCard 3.0, or base64 if the head is binary. */
  value: string;
}

/** An exact value is taken as it stands: not trimmed, translated or judged. */
export const isExact = ({ head }: Property) => head.exactValue !== undefined;

export function textOf(property: Property): string {
  const { value } = property;
  if (!value.includes('\\')) return value;
  return isExact(property) ? unescapeText(value) : unescapeText(value).trim();
}

export function partsOf(property: Property, separator: ';' | ',' = ';') {
  const { value } = property;
  // Most names end in three empty parts, and splitting is slow on Hermes.
  const isPadded =
    separator === ';' && value.endsWith(';;;') && !value.endsWith('\\;;;');
  const parts = splitText(isPadded ? value.slice(0, -3) : value, separator);
  if (value.includes(' ') && !isExact(property)) {
    for (let i = 0; i < parts.length; i++) parts[i] &&= parts[i].trim();
  }
  return parts;
}

/**
 * A property's value as text. Text in another charset than the file names is refused,
 * since a guess would spoil names without a sign. Android cuts quoted-printable
 * text in the middle of a character, which costs that character and a notice.
 */
export function decodeValue(
  { head, bytes: line, lineNumber }: Property,
  isUtf16: boolean,
  notices: Notice[],
): string {
  if (head.exactValue !== undefined) return head.exactValue;
  const { encoding } = head;
  let bytes = line.slice(head.length);
  if (head.isBinary) return bytes.trim();
  if (encoding === 'base64') bytes = undoBase64(bytes);
  else if (encoding) bytes = undoQuotedPrintable(bytes);
  // Saving a file as UTF-16 leaves its CHARSET parameters behind.
  const charset = isUtf16 && !encoding ? undefined : head.charset;
  let text = decodeStrictly(bytes, charset);
  if (text === undefined) {
    if (!encoding || !head.parameters.has('CHARSET')) {
      throw new Problem('vcardUnreadableText', { line: lineNumber });
    }
    notices.push({ kind: 'damagedText', property: head.name });
    text = decodeLeniently(bytes, charset);
  }
  // Fixed-width exports pad their values with NUL.
  if (text[text.length - 1] === '\0') text = text.replaceAll('\0', '');
  return (encoding ? text.replace(/\r\n?/g, '\n') : text).trim();
}
