// RFC 2425, section 5.8.1. The space that opens a continuation counts too.
const MAX_OCTETS = 75;
const FOLD = '\r\n ';
const NOT_ASCII = /[^ -~]/;

export function foldAscii(line: string): string {
  if (line.length <= MAX_OCTETS) return line;
  const pieces = [line.slice(0, MAX_OCTETS)];
  for (let at = MAX_OCTETS; at < line.length; at += MAX_OCTETS - 1) {
    pieces.push(line.slice(at, at + MAX_OCTETS - 1));
  }
  return pieces.join(FOLD);
}

/** Folds at 75 octets of UTF-8, between characters. */
export function fold(line: string): string {
  const { length } = line;
  if (length * 3 <= MAX_OCTETS) return line;
  if (!NOT_ASCII.test(line)) return foldAscii(line);
  let folded = '';
  let start = 0;
  let octets = 0;
  for (let at = 0; at < length; at++) {
    const code = line.charCodeAt(at);
    const isPair = code >= 0xd800 && code < 0xdc00;
    const size = code < 0x80 ? 1 : code < 0x800 ? 2 : isPair ? 4 : 3;
    if (octets + size > MAX_OCTETS) {
      folded += line.slice(start, at) + FOLD;
      start = at;
      octets = 1;
    }
    octets += size;
    if (isPair) at++;
  }
  return folded + line.slice(start);
}
