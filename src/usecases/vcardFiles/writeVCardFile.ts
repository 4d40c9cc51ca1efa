import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { displayName } from '../../domain/contact/names';
import type { Card } from '../../domain/contact/types';
import { Problem } from '../../domain/problem';
import {
  cardTooLarge,
  checkFileLimits,
  MAX_CARD_BYTES,
} from '../../domain/vcard/limits';
import type { CardEntry } from '../../domain/vcard/types';
import { writeVCard } from '../../domain/vcard/writer';
import type { AddressBook } from '../../services/addressBook/AddressBook';
import type { Files } from '../../services/Files';
import { createPacer, type JobOptions } from '../../services/pacing';

const CHUNK_CHARACTERS = 128 * 1024;

type PhotoSource = Pick<AddressBook, 'readPhoto'>;

export interface WrittenFile {
  count: number;
  sizeBytes: number;
  /** The file from start to end, as `verifyVCardFile` checks it. */
  chunks: { sizeBytes: number; checksum: number }[];
}

interface WriteOptions extends JobOptions {
  /** How many entries there are, for progress, when they are not an array. */
  total?: number;
  writeCard?(entry: CardEntry): string;
}

async function withPhoto(photos: PhotoSource, card: Card, recordId: string) {
  const unreadable = (cause?: unknown) => {
    throw new Problem(
      'vcardPhotoUnreadable',
      { name: displayName(card) },
      { cause },
    );
  };
  const base64 =
    (await photos.readPhoto(recordId).catch(unreadable)) || unreadable();
  return { ...card, photo: { kind: 'inline', base64 } } satisfies Card;
}

function checkCardSize(text: string) {
  const mayBeTooLarge = text.length * 3 > MAX_CARD_BYTES;
  if (mayBeTooLarge && utf8fromString(text).length > MAX_CARD_BYTES) {
    throw cardTooLarge();
  }
}

/**
 * Streams cards to a file, holding one photo at a time. Progress counts cards.
 * A write that fails or is cancelled removes what it wrote.
 */
export async function writeVCardFile(
  files: Files,
  addressBook: PhotoSource,
  path: string,
  entries: Iterable<CardEntry>,
  job: WriteOptions = {},
): Promise<WrittenFile> {
  const { writeCard = writeVCard } = job;
  const total = job.total ?? (Array.isArray(entries) ? entries.length : 0);
  const pace = createPacer(job.signal);
  const written: WrittenFile = { count: 0, sizeBytes: 0, chunks: [] };
  let pending = '';

  async function flush() {
    const bytes = utf8fromString(pending);
    written.sizeBytes += bytes.length;
    written.chunks.push({ sizeBytes: bytes.length, checksum: crc32(bytes) });
    checkFileLimits(written.count, written.sizeBytes);
    await files.appendText(path, pending);
    pending = '';
    const done = written.count;
    job.onProgress?.({ done, total: Math.max(done, total) });
  }

  try {
    await files.writeText(path, '');
    for (let entry of entries) {
      const pause = pace();
      if (pause) await pause;
      const { card } = entry;
      if (card.photo?.kind === 'stored') {
        const { recordId } = card.photo;
        entry = {
          ...entry,
          card: await withPhoto(addressBook, card, recordId),
        };
      }
      const text = writeCard(entry);
      checkCardSize(text);
      pending += text;
      written.count++;
      if (pending.length >= CHUNK_CHARACTERS) await flush();
    }
    if (pending !== '') await flush();
    return written;
  } catch (error) {
    // The first failure is the one to report.
    await files.remove(path).catch(() => {});
    throw error;
  }
}
