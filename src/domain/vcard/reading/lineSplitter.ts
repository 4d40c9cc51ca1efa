import {
  getBOMEncoding,
  isomorphicDecode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

/** A vCard starts with ASCII, so UTF-16 shows in its first two bytes. */
function utf16DecoderFor(start: Uint8Array) {
  const encoding =
    start[0] === 0
      ? 'utf-16be'
      : start[1] === 0
        ? 'utf-16le'
        : getBOMEncoding(start);
  return encoding && encoding !== 'utf-8' ? new TextDecoder(encoding) : null;
}

/** Hermes splits at a fixed text many times faster than at a pattern. */
function linesOf(text: string) {
  const lines = text.split('\r\n');
  const rest = lines.join('');
  if (!rest.includes('\n') && !rest.includes('\r')) return lines;
  return lines
    .join('\n')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .split('\n');
}

/**
 * Cuts bytes into lines at LF, CR, CRLF and the CRCRLF of old iPhones. A line has
 * one character for each byte, since each property may name its own charset and
 * some exporters fold in the middle of a character. UTF-16 becomes UTF-8 first.
 */
export function createLineSplitter(onLine: (line: string) => void) {
  let utf16: ReturnType<typeof utf16DecoderFor> | undefined;
  let firstByte: Uint8Array | undefined;
  let unfinished = '';
  /** Carriage returns at the end of a chunk, whose line feed may be yet to come. */
  let returns = '';

  function split(text: string) {
    const lines = linesOf(text);
    const last = lines.length - 1;
    lines[0] = unfinished + lines[0];
    unfinished = lines[last];
    for (let i = 0; i < last; i++) onLine(lines[i]);
  }

  return {
    isUtf16: () => !!utf16,
    push(chunk: Uint8Array) {
      let bytes = firstByte ? Uint8Array.from([...firstByte, ...chunk]) : chunk;
      if (utf16 === undefined) {
        firstByte = bytes.length < 2 ? bytes : undefined;
        if (firstByte) return;
        utf16 = utf16DecoderFor(bytes);
      }
      if (utf16) bytes = utf8fromString(utf16.decode(bytes, { stream: true }));
      const text = returns + isomorphicDecode(bytes);
      returns = text.endsWith('\r\r')
        ? '\r\r'
        : text.endsWith('\r')
          ? '\r'
          : '';
      split(text.slice(0, text.length - returns.length));
    },
    unfinishedLength: () => unfinished.length,
    /** Hands on what follows the last line end, and returns it too. */
    end() {
      onLine(unfinished);
      return unfinished;
    },
  };
}
