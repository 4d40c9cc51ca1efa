import { randomBytes, randomUUID } from 'node:crypto';

/** A card unlike any other. Its photo is random, and so packs as badly as a JPEG. */
export function makeCard(name: string = randomUUID(), photoBytes = 0): Buffer {
  const photo = randomBytes(photoBytes)
    .toString('base64')
    .replace(/.{74}/g, '$&\r\n ');
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${name};;;;`,
    `FN:${name}`,
    'TEL;TYPE=CELL:+34 600 111 222',
    ...(photo ? [`PHOTO;ENCODING=b;TYPE=JPEG:${photo}`] : []),
    'END:VCARD\r\n',
  ];
  return Buffer.from(lines.join('\r\n'));
}

export const makeCards = (count: number, photoBytes = 0) =>
  Array.from({ length: count }, () => makeCard(undefined, photoBytes));
