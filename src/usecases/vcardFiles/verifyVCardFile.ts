import { crc32 } from '@exodus/bytes/crc.js';
import { Problem } from '../../domain/problem';
import type { Files } from '../../services/Files';
import { createPacer, type JobOptions } from '../../services/pacing';
import type { WrittenFile } from './writeVCardFile';

/**
 * Reads the whole file back, and rejects with the problem `vcardNotAsWritten`
 * unless its size and every checksum agree. Progress counts bytes.
 */
export async function verifyVCardFile(
  files: Files,
  path: string,
  written: WrittenFile,
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  const total = written.sizeBytes;
  if ((await files.size(path)) !== total)
    throw new Problem('vcardNotAsWritten');
  const pace = createPacer(signal);
  let done = 0;
  for (const { sizeBytes, checksum } of written.chunks) {
    await pace();
    const bytes = await files.readBytes(path, done, sizeBytes);
    if (crc32(bytes) !== checksum) throw new Problem('vcardNotAsWritten');
    done += sizeBytes;
    onProgress?.({ done, total });
  }
}
