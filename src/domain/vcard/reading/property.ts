import { Problem } from '../../problem';
import { splitText, unescapeText } from '../escaping';
import type { Notice } from '../types';
import type { ContentLine } from './cardSplitter';
import {
  decodeLeniently,
  decodeStrictly,
  detach,
  undoBase64,
  undoQuotedPrintable,
} from './decoding';
import type { Head } from './head';

export interface Property {
  head: Head;
  /** Text with the escapes of vCard 3.0, or base64 where `isBinary`. */
  value: string;
}

// Anything beyond ASCII, and the ESC with which ISO-2022-JP leaves it.
const NEEDS_DECODING = /[^ -~\t\n\r]/;
const MEDIA = /^(PHOTO|LOGO|SOUND|KEY|X-.*)$/;

/** An exact value is taken as it stands: not trimmed, translated or judged. */
export const isExact = ({ head }: Property) => head.exactValue !== undefined;

/** Old phones write names and notes in base64 too. */
export const isBinary = (head: Head) =>
  head.encoding === 'base64' && MEDIA.test(head.name);

export function textOf({ head, value }: Property): string {
  const text = unescapeText(value);
  return head.exactValue === undefined ? text.trim() : text;
}

export function partsOf(property: Property, separator: ';' | ',' = ';') {
  const parts = splitText(property.value, separator);
  if (isExact(property)) return parts;
  for (let i = 0; i < parts.length; i++) parts[i] &&= parts[i].trim();
  return parts;
}

/**
 * A line's value as text. Text in another charset than the file names is refused,
 * since a guess would spoil names without a sign. Android cuts quoted-printable
 * text in the middle of a character, which costs that character and a notice.
 */
export function decodeValue(
  { head, bytes: line, lineNumber }: ContentLine,
  isUtf16: boolean,
  notices: Notice[],
): string {
  let bytes = head ? line.slice(head.length) : line;
  if (head?.exactValue !== undefined) return head.exactValue;
  if (head?.encoding === 'base64') {
    if (isBinary(head)) return bytes;
    bytes = undoBase64(bytes);
  } else if (head?.encoding) {
    bytes = undoQuotedPrintable(bytes);
  }
  // Saving a file as UTF-16 leaves its CHARSET parameters behind.
  const charset = isUtf16 && !head?.encoding ? undefined : head?.charset;
  let text = NEEDS_DECODING.test(bytes)
    ? decodeStrictly(bytes, charset)
    : detach(bytes);
  if (text === undefined) {
    if (!head?.encoding || !charset) {
      throw new Problem('vcardUnreadableText', { line: lineNumber });
    }
    notices.push({ kind: 'damagedText', property: head.name });
    text = decodeLeniently(bytes, charset);
  }
  return head?.encoding ? text.replace(/\r\n?/g, '\n') : text;
}
