import { Refusal } from '../refusal';

// Bytes are read as Latin-1, where one character is one byte.
const BETWEEN_CARDS = /[ \t\r\n\xef\xbb\xbf]*/y;
const BEGIN_LINE = /BEGIN:VCARD(?=\r?\n)/iy;
const BOUNDARY_LINE = /\n(?:(BEGIN)|END):VCARD[\r\n]/gi;
const LONGEST_MARK = '\nBEGIN:VCARD\r\n'.length;

const notVCard = (message: string) => new Refusal('notVCard', message);

function matchAt(pattern: RegExp, text: string, position: number) {
  pattern.lastIndex = position;
  return pattern.exec(text);
}

/**
 * Finds where cards start in a stream, holding only a few bytes of it. Between
 * cards it allows blank space and byte order marks, and it reads no property.
 */
export function createCardScanner() {
  const cardStarts: number[] = [];
  let insideCard = false;
  let undecided = '';
  let undecidedOffset = 0;

  function scan(more: string) {
    const text = undecided + more;
    let position = 0;
    for (;;) {
      if (insideCard) {
        const boundary = matchAt(BOUNDARY_LINE, text, position);
        if (!boundary) {
          position = Math.max(position, text.length - LONGEST_MARK);
          break;
        }
        if (boundary[1]) throw notVCard('A card starts inside another.');
        position = BOUNDARY_LINE.lastIndex;
      } else {
        matchAt(BETWEEN_CARDS, text, position);
        position = BETWEEN_CARDS.lastIndex;
        if (text.length - position < LONGEST_MARK) break;
        if (!matchAt(BEGIN_LINE, text, position)) {
          throw notVCard('The body holds text that is no vCard.');
        }
        cardStarts.push(undecidedOffset + position);
        position = BEGIN_LINE.lastIndex;
      }
      insideCard = !insideCard;
    }
    undecided = text.slice(position);
    undecidedOffset += position;
  }

  return {
    cardStarts,
    write: (bytes: Buffer) => scan(bytes.toString('latin1')),
    end() {
      scan('\n');
      if (insideCard || undecided)
        throw notVCard('The body does not end with END:VCARD.');
    },
  };
}
