import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  isomorphicDecode,
  isomorphicEncode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { Problem } from '../../problem';

// V8 keeps a slice of this length or more as a view into the string it came from.
const SHORTEST_VIEW = 13;
// Includes the ESC with which ISO-2022-JP leaves ASCII.
const BEYOND_ASCII = /[^ -~\t\n\r]/;

/** A copy of a slice, so that keeping it does not keep its whole chunk of the file. */
export const detach = (slice: string) =>
  slice.length < SHORTEST_VIEW ? slice : (' ' + slice).slice(1);

export const undoQuotedPrintable = (text: string) =>
  text.replace(/=([0-9a-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

/** Text that is not base64 after all stays as it is. */
export function undoBase64(text: string) {
  try {
    return isomorphicDecode(fromBase64(text.replace(/\s+/g, '')));
  } catch {
    return text;
  }
}

/** Bytes that the charset lacks become U+FFFD. */
export const decodeLeniently = (bytes: string, charset = 'utf-8') =>
  new TextDecoder(charset).decode(isomorphicEncode(bytes));

/** The text of a string of bytes, or undefined if they are not in this charset. */
export function decodeStrictly(bytes: string, charset: string | undefined) {
  try {
    // The engine's own UTF-8 decoder. With the library's, a backup takes a quarter longer to read.
    if (!charset) return decodeURIComponent(escape(bytes));
    if (!BEYOND_ASCII.test(bytes)) return detach(bytes);
    return new TextDecoder(charset, { fatal: true }).decode(
      isomorphicEncode(bytes),
    );
  } catch (error) {
    if (!(error instanceof RangeError && charset)) return undefined;
    throw new Problem('vcardUnknownCharset', { charset: charset.slice(0, 40) });
  }
}
