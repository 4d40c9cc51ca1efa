import { Problem } from '../problem';
import { cardTooLarge, checkFileLimits, MAX_CARD_BYTES } from './limits';
import { createCardSplitter } from './reading/cardSplitter';
import { createLineSplitter } from './reading/lineSplitter';
import { readCard } from './reading/readCard';
import type { Notice, ReadEntry, ReadSummary } from './types';

/** Enough for a mail's headers or a title before the first card. */
const MAX_PREAMBLE_BYTES = 1024 * 1024;
const UNFINISHED: Notice = { kind: 'unfinishedCard', property: 'END' };

/**
 * Reads vCard 2.1, 3.0 and 4.0 from chunks that may be cut anywhere, and holds no
 * more than one card. A file that must be refused throws a `Problem`.
 */
export function createVCardReader() {
  let finished: ReadEntry[] = [];
  let count = 0;
  let sizeBytes = 0;
  const cards = createCardSplitter((properties, hasEnd) => {
    const entry = readCard(properties, count++, lines.isUtf16());
    if (!hasEnd) entry.notices = [...entry.notices, UNFINISHED];
    finished.push(entry);
  });
  const lines = createLineSplitter(cards.addLine);

  function takeFinished() {
    checkFileLimits(count, sizeBytes);
    const entries = finished;
    finished = [];
    return entries;
  }

  return {
    /** The cards that this chunk completes. */
    push(chunk: Uint8Array): ReadEntry[] {
      sizeBytes += chunk.length;
      lines.push(chunk);
      if (count === 0 && !cards.isInCard() && sizeBytes > MAX_PREAMBLE_BYTES) {
        throw new Problem('notVCard');
      }
      if (lines.unfinishedLength() > MAX_CARD_BYTES) throw cardTooLarge();
      return takeFinished();
    },

    /** A blank file has no cards: it is the backup of an empty address book. */
    end(): ReadSummary & { entries: ReadEntry[] } {
      const lastLine = lines.end().trim().toUpperCase();
      const cutOff =
        cards.isCutOff() ||
        (lastLine !== '' && 'BEGIN:VCARD'.startsWith(lastLine));
      if (count === 0 && (cutOff || cards.hasOtherText())) {
        throw new Problem(cards.isCutOff() ? 'vcardNoWholeCard' : 'notVCard');
      }
      return { entries: takeFinished(), count, cutOff };
    },
  };
}
