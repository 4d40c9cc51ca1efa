import {
  cardTooLarge,
  MAX_CARD_BYTES,
  MAX_CARD_PIECES,
  MAX_CARD_VALUES,
} from '../limits';
import { createHeadParser, NO_HEAD, type Head } from './head';
import type { Property } from './property';

// Files that were joined end to end have a byte order mark before any card.
const BEGIN = /^(?:\xef\xbb\xbf)*([ \t]*)BEGIN[ \t]*:[ \t]*VCARD([ \t]*)$/i;
const END = /^END[ \t]*:[ \t]*VCARD/i;
const BLANK = /^(?:\xef\xbb\xbf)?\s*$/;
// After a soft break a space is text, unless it would split a character or a CRLF.
const FOLDED_ESCAPE = /^[ \t](?==(?:[89AB]|0A))/i;

/**
 * Joins folded lines and gathers them into cards. Text between cards is passed over.
 * Every card comes in the same array, since Hermes is slow to grow a new one.
 */
export function createCardSplitter(
  onCard: (properties: readonly Property[], hasEnd: boolean) => void,
) {
  const parseHead = createHeadParser();
  const seen = { otherText: false, endWithoutBegin: false };
  let lineNumber = 0;
  let isInCard = false;
  const properties: Property[] = [];
  let propertyCount = 0;
  let cardBytes = 0;
  let cardPieces = 0;
  /** How many cards are open within this one: vCard 2.1 nests an AGENT's. */
  let depth = 0;
  /** Space around BEGIN. While every line has it too, it is not part of the text. */
  let indent = '';
  let padding = '';
  let open: Property | undefined;
  let awaitsColon = false;
  let afterSoftBreak = false;

  function headOf(line: string) {
    const head = parseHead(line);
    cardPieces += head.pieces;
    return head;
  }

  function begin(spaceBefore: string, spaceAfter: string) {
    isInCard = true;
    propertyCount = cardBytes = cardPieces = 0;
    indent = spaceBefore;
    padding = spaceAfter;
  }

  function lookForBegin(line: string) {
    if (line === 'BEGIN:VCARD') return begin('', '');
    const margins = BEGIN.exec(line);
    if (margins) return begin(margins[1], margins[2]);
    seen.otherText ||= !BLANK.test(line);
    seen.endWithoutBegin ||= END.test(line);
  }

  function finish(hasEnd: boolean) {
    isInCard = false;
    open = undefined;
    properties.length = propertyCount;
    onCard(properties, hasEnd);
  }

  function withoutMargins(line: string) {
    if (line.trim() === '') return '';
    if (!line.startsWith(indent)) indent = '';
    if (!line.endsWith(padding)) padding = '';
    return line.slice(indent.length, line.length - padding.length);
  }

  /** Takes off the = with which quoted-printable says that the next line goes on. */
  function withoutSoftBreak(head: Head, piece: string) {
    afterSoftBreak =
      head.encoding === 'quotedPrintable' && piece.trimEnd().endsWith('=');
    return afterSoftBreak ? piece.trimEnd().slice(0, -1) : piece;
  }

  function append(to: Property, piece: string) {
    // A head may be folded too. Parsing it at every fold would take quadratic time.
    if (awaitsColon && piece.includes(':')) {
      to.head = headOf(to.bytes + piece);
      awaitsColon = false;
    }
    to.bytes += withoutSoftBreak(to.head, piece);
  }

  /** Handles a line that is not a property of this card. False for any other. */
  function takeStructure(head: Head, line: string) {
    const isEnd = END.test(line);
    const isBegin = BEGIN.test(line);
    if (open && (depth > 0 || (isBegin && open.head.name === 'AGENT'))) {
      depth += Number(isBegin) - Number(isEnd);
      open.bytes += `\n${line}`;
    } else if (isEnd || isBegin) {
      if (isEnd || propertyCount > 0) finish(isEnd);
      lookForBegin(line.replace(END, '').trimStart());
    } else if (head === NO_HEAD && open?.head.encoding === 'base64') {
      open.bytes += line;
    } else {
      if (head.name === 'AGENT' && BEGIN.test(line.slice(head.length))) depth++;
      return false;
    }
    return true;
  }

  function startProperty(line: string) {
    if (open?.head === NO_HEAD) open.head = headOf(open.bytes);
    if (line === 'END:VCARD' && depth === 0) return finish(true);
    // Only version 2.1 changes how a card is read.
    if (!open && line === 'VERSION:3.0') return;
    const head = headOf(line);
    if ((head.mayBeStructure || depth > 0) && takeStructure(head, line)) return;
    awaitsColon = head === NO_HEAD;
    const bytes = head.encoding ? withoutSoftBreak(head, line) : line;
    open = { head, bytes, lineNumber, value: '' };
    properties[propertyCount] = open;
    if (++propertyCount > MAX_CARD_VALUES) throw cardTooLarge();
  }

  function addLine(physical: string) {
    lineNumber++;
    if (!isInCard) return lookForBegin(physical);
    cardBytes += physical.length + 1;
    if (cardBytes > MAX_CARD_BYTES || ++cardPieces > MAX_CARD_PIECES) {
      throw cardTooLarge();
    }
    const line = indent || padding ? withoutMargins(physical) : physical;
    if (open && afterSoftBreak) {
      return append(open, line.replace(FOLDED_ESCAPE, ''));
    }
    if (!line) return;
    const first = line[0];
    if (first !== ' ' && first !== '\t') startProperty(line);
    else if (open) append(open, line.slice(1));
    else if (line.trim() !== '') startProperty(line.trimStart());
  }

  return {
    addLine,
    isInCard: () => isInCard,
    isCutOff: () => isInCard || seen.endWithoutBegin,
    hasOtherText: () => seen.otherText,
  };
}
