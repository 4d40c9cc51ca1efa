import { cardTooLarge, MAX_CARD_BYTES, MAX_CARD_VALUES } from '../limits';
import { createHeadParser, type Head } from './head';

/** A property's lines, joined but not yet decoded. */
export interface ContentLine {
  /** Undefined for a line that is no property. */
  head: Head | undefined;
  bytes: string;
  lineNumber: number;
}

const SPACE = 32;
const TAB = 9;
// Files that were joined end to end have a byte order mark before any card.
const BEGIN = /^(?:\xef\xbb\xbf)*([ \t]*)BEGIN[ \t]*:[ \t]*VCARD([ \t]*)$/i;
const END = /^END[ \t]*:[ \t]*VCARD/i;
const BLANK = /^(?:\xef\xbb\xbf)?\s*$/;
// After a soft break a space is text, unless it would split a character or a CRLF.
const FOLDED_ESCAPE = /^[ \t](?==(?:[89AB]|0A))/i;

/** Joins folded lines and gathers them into cards. Text between cards is passed over. */
export function createCardSplitter(
  onCard: (lines: ContentLine[], hasEnd: boolean) => void,
) {
  const headOf = createHeadParser();
  const seen = { text: false, endWithoutBegin: false };
  let lineNumber = 0;
  let card: ContentLine[] | undefined;
  let cardBytes = 0;
  /** How many cards are open within this one: vCard 2.1 nests an AGENT's. */
  let depth = 0;
  /** Space around BEGIN. While every line has it too, it is not part of the text. */
  let indent = '';
  let padding = '';
  let open: ContentLine | undefined;
  let isHeadOpen = false;
  let afterSoftBreak = false;

  function begin(line: string) {
    const margins = BEGIN.exec(line);
    seen.text ||= !BLANK.test(line);
    seen.endWithoutBegin ||= !margins && END.test(line);
    if (!margins) return;
    card = [];
    cardBytes = 0;
    indent = margins[1];
    padding = margins[2];
  }

  function finish(lines: ContentLine[], hasEnd: boolean) {
    card = open = undefined;
    for (const line of lines) line.head ??= headOf(line.bytes);
    onCard(lines, hasEnd);
  }

  function withoutMargins(line: string) {
    if (line.trim() === '') return '';
    if (!line.startsWith(indent)) indent = '';
    if (!line.endsWith(padding)) padding = '';
    return line.slice(indent.length, line.length - padding.length);
  }

  function append(to: ContentLine, piece: string) {
    if (isHeadOpen && piece.includes(':')) {
      to.head = headOf(to.bytes + piece);
      isHeadOpen = false;
    }
    afterSoftBreak =
      to.head?.encoding === 'quotedPrintable' && piece.trimEnd().endsWith('=');
    to.bytes += afterSoftBreak ? piece.trimEnd().slice(0, -1) : piece;
  }

  function startProperty(lines: ContentLine[], line: string) {
    const head = headOf(line);
    const isEnd = head?.name === 'END' && END.test(line);
    const isBegin = (!head || head.name === 'BEGIN') && BEGIN.test(line);
    if (open && (depth > 0 || (isBegin && open.head?.name === 'AGENT'))) {
      depth += Number(isBegin) - Number(isEnd);
      open.bytes += `\n${line}`;
    } else if (isEnd) {
      finish(lines, true);
      if (line !== 'END:VCARD') begin(line.replace(END, '').trimStart());
    } else if (isBegin) {
      if (lines.length > 0) finish(lines, false);
      begin(line);
    } else if (!head && open?.head?.encoding === 'base64') {
      open.bytes += line;
    } else {
      open = { head, bytes: '', lineNumber };
      isHeadOpen = false;
      append(open, line);
      isHeadOpen = !head;
      if (head?.name === 'AGENT' && BEGIN.test(line.slice(head.length)))
        depth++;
      if (lines.push(open) > MAX_CARD_VALUES) throw cardTooLarge();
    }
  }

  function addLine(physical: string) {
    lineNumber++;
    if (!card) return begin(physical);
    cardBytes += physical.length + 1;
    if (cardBytes > MAX_CARD_BYTES) throw cardTooLarge();
    const line = indent || padding ? withoutMargins(physical) : physical;
    if (open && afterSoftBreak) {
      return append(open, line.replace(FOLDED_ESCAPE, ''));
    }
    if (line === '') return;
    const first = line.charCodeAt(0);
    if (first !== SPACE && first !== TAB) startProperty(card, line);
    else if (open) append(open, line.slice(1));
    else if (line.trim() !== '') startProperty(card, line.trimStart());
  }

  return {
    addLine,
    isInCard: () => card !== undefined,
    isCutOff: () => card !== undefined || seen.endWithoutBegin,
    hasSeenText: () => seen.text,
  };
}
