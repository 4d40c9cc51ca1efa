import { Problem } from '../../domain/problem';
import { checkFileLimits } from '../../domain/vcard/limits';
import { createVCardReader } from '../../domain/vcard/reader';
import type { ReadEntry, ReadSummary } from '../../domain/vcard/types';
import type { Files } from '../../services/Files';
import { createPacer, type JobOptions } from '../../services/pacing';

const READ_BYTES = 256 * 1024;
/** About a hundred cards, which is a few milliseconds on Hermes. */
export const STEP_BYTES = 32 * 1024;

interface ReadOptions extends JobOptions {
  /** Gets the cards in file order. Reading waits for it. */
  onEntries(entries: ReadEntry[]): void | Promise<void>;
}

/** Streams a .vcf file's cards to `onEntries`. Progress counts bytes. */
export async function readVCardFile(
  files: Files,
  path: string,
  { onEntries, signal, onProgress }: ReadOptions,
): Promise<ReadSummary> {
  const total = await files.size(path);
  if (total === undefined) throw new Problem('vcardMissing');
  checkFileLimits(0, total);

  const pace = createPacer(signal);
  const reader = createVCardReader();
  for (let offset = 0; offset < total; offset += READ_BYTES) {
    const chunk = await files.readBytes(path, offset, READ_BYTES);
    for (let at = 0; at < chunk.length; at += STEP_BYTES) {
      await pace();
      const entries = reader.push(chunk.subarray(at, at + STEP_BYTES));
      if (entries.length > 0) await onEntries(entries);
    }
    onProgress?.({ done: offset + chunk.length, total });
  }
  const { entries, count, cutOff } = reader.end();
  if (entries.length > 0) await onEntries(entries);
  return { count, cutOff };
}
