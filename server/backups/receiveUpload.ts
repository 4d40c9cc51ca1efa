import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  isTooLarge,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_CARDS,
} from '../../src/api/schemas';
import { Refusal } from '../refusal';
import type { Upload } from './BackupStore';
import { createCardScanner } from './cardScanner';

export function checkUploadSize(sizeBytes: number, contactCount: number) {
  if (isTooLarge(sizeBytes, contactCount)) {
    throw new Refusal(
      'tooLarge',
      `A backup holds at most ${MAX_UPLOAD_BYTES} bytes and ${MAX_UPLOAD_CARDS} cards.`,
    );
  }
}

const countMismatch = () =>
  new Refusal(
    'countMismatch',
    'The number of cards differs from contactCount.',
  );

async function spool(
  body: AsyncIterable<Buffer>,
  contactCount: number,
  file: FileHandle,
): Promise<Upload> {
  const scanner = createCardScanner();
  const digest = createHash('sha256');
  let sizeBytes = 0;
  for await (const bytes of body) {
    sizeBytes += bytes.length;
    checkUploadSize(sizeBytes, contactCount);
    scanner.write(bytes);
    if (scanner.cardStarts.length > contactCount) throw countMismatch();
    digest.update(bytes);
    await file.appendFile(bytes);
  }
  scanner.end();
  if (scanner.cardStarts.length < contactCount) throw countMismatch();

  return {
    sizeBytes,
    sha256: digest.digest(),
    cardStarts: scanner.cardStarts,
    async read(start, length) {
      const bytes = Buffer.allocUnsafe(length);
      const { bytesRead } = await file.read(bytes, 0, length, start);
      if (bytesRead < length) throw new Error('The spool file is short.');
      return bytes;
    },
  };
}

/**
 * Checks a body as it arrives and holds it on disk for `use`, so that a slow
 * phone costs neither memory nor a database connection.
 */
export async function receiveUpload<T>(
  body: AsyncIterable<Buffer>,
  contactCount: number,
  use: (upload: Upload) => Promise<T>,
): Promise<T> {
  const name = path.join(tmpdir(), `tidykin-upload-${randomUUID()}`);
  const file = await open(name, 'ax+', 0o600);
  try {
    // A file without a name vanishes with the process, however that ends.
    await unlink(name);
    return await use(await spool(body, contactCount, file));
  } finally {
    await file.close();
  }
}
