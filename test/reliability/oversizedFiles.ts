import {
  MAX_CARD_BYTES,
  MAX_CARDS,
  MAX_FILE_BYTES,
} from '../../src/domain/vcard/limits';

const MEGABYTE = 1024 * 1024;
const SMALL_CARD =
  'BEGIN:VCARD\r\nN:Ruiz;Ana\r\nTEL:600111222\r\nEND:VCARD\r\n';

/** A file of `start` and then `repeated`, over and over, up to its size. */
interface OversizedFile {
  start: string;
  repeated: string;
  sizeBytes: number;
  problem: string;
  /** It must be refused before more than this has been read. */
  withinBytes: number;
}

const endless = (
  repeated: string,
  problem: string,
  limitBytes: number,
): OversizedFile => ({
  start: '',
  repeated,
  sizeBytes: MAX_FILE_BYTES,
  problem,
  withinBytes: limitBytes + MEGABYTE,
});

const endlessCard = (start: string, repeated: string): OversizedFile => ({
  ...endless(repeated, 'vcardCardTooLarge', MAX_CARD_BYTES),
  start: `BEGIN:VCARD\r\nVERSION:2.1\r\n${start}`,
});

export const OVERSIZED_FILES: Record<string, OversizedFile> = {
  'a file past the size limit': {
    ...endless(SMALL_CARD, 'vcardTooLarge', 0),
    sizeBytes: MAX_FILE_BYTES + 1,
  },
  'too many cards': endless(
    SMALL_CARD,
    'vcardTooManyCards',
    MAX_CARDS * SMALL_CARD.length,
  ),
  'a large file that is no vCard': endless(
    'name,phone\r\n',
    'notVCard',
    MEGABYTE,
  ),
  'a line without an end': endlessCard('NOTE:', 'a'),
  'a photo without an end': endlessCard(
    'PHOTO;ENCODING=b:',
    `${'A'.repeat(74)}\r\n `,
  ),
  'a line folded at every letter': endlessCard('NOTE:', 'a\n '),
  'soft breaks without an end': endlessCard('NOTE;QUOTED-PRINTABLE:', '=41=\n'),
  'too many properties': endlessCard('', 'TEL:1\n'),
  'too many parameters': endlessCard('', `TEL${';A'.repeat(19_000)}:1\n`),
  'cards nested without an end': endlessCard('', 'AGENT:\nBEGIN:VCARD\n'),
};
