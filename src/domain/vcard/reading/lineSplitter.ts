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
    const { length } = text;
    let start = 0;
    let feed = -1;
    let back = -1;
    for (;;) {
      if (feed < start) feed = text.indexOf('\n', start);
      if (feed < 0) feed = Infinity;
      if (back < start) back = text.indexOf('\r', start);
      if (back < 0) back = Infinity;
      const end = back < feed ? back : feed;
      if (end > length) break;
      const line = text.slice(start, end);
      onLine(start === 0 ? unfinished + line : line);
      unfinished = '';
      const endsAtFeed =
        feed <= end + 1 || (feed === end + 2 && text[end + 1] === '\r');
      start = (endsAtFeed ? feed : end) + 1;
    }
    unfinished += text.slice(start);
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
