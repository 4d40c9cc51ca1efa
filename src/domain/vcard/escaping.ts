import { cardTooLarge, MAX_CARD_VALUES } from './limits';

export const escapeText = (text: string) =>
  text.replace(/[\\,;\n]/g, found => (found === '\n' ? '\\n' : `\\${found}`));

/** Apple and Google also escape colons and quotes. Any other backslash is text. */
export const unescapeText = (text: string) =>
  text.replace(/\\([\\,;:"'nN])/g, (_, found: string) =>
    found === 'n' || found === 'N' ? '\n' : found,
  );

function endsInEscape(text: string) {
  let start = text.length;
  while (text[start - 1] === '\\') start--;
  return (text.length - start) % 2 === 1;
}

/** Splits at each separator that is not escaped, and unescapes the parts. */
export function splitText(text: string, separator: ';' | ','): string[] {
  const pieces = text.split(separator, MAX_CARD_VALUES + 1);
  if (pieces.length > MAX_CARD_VALUES) throw cardTooLarge();
  if (!text.includes('\\')) return pieces;
  const parts: string[] = [];
  let isOpen = false;
  for (const piece of pieces) {
    parts.push(isOpen ? parts.pop() + separator + piece : piece);
    isOpen = endsInEscape(piece);
  }
  return parts.map(part => (part.includes('\\') ? unescapeText(part) : part));
}

const UNSAFE_IN_PARAMETER =
  /[^ -~\xa1-\ud7ff\ue000-\uffff]|["%,:;\\^]|[^\S ]|^ | $/g;

/** vCard 3.0 has no escapes for parameters, so these are ours: `%u` and four hex digits. */
export const escapeParameter = (text: string) =>
  text.replace(
    UNSAFE_IN_PARAMETER,
    found => `%u${found.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export const unescapeParameter = (text: string) =>
  text.replace(/%u([0-9a-f]{4})/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
