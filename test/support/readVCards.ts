import { createVCardReader } from '../../src/domain/vcard/reader';

/** Reads a whole file that is already in memory. */
export function readVCards(bytes: Uint8Array) {
  const reader = createVCardReader();
  const first = reader.push(bytes);
  const { entries, cutOff } = reader.end();
  return { entries: first.concat(entries), cutOff };
}
