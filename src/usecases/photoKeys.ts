import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Photo } from '../domain/contact/types';
import type { Core } from '../store/core';

/** Equal for equal photos, in a file or on the phone. */
export const photoKeyOf = (base64?: string) =>
  base64 && `${base64.length}:${crc32(utf8fromString(base64))}`;

// The photo of an unchanged contact is the same object, and is read only once.
const storedKeys = new WeakMap<Photo, string | undefined>();

export async function storedPhotoKey({ services }: Core, photo?: Photo) {
  if (photo?.kind !== 'stored') return undefined;
  if (!storedKeys.has(photo)) {
    const base64 = await services.addressBook.readPhoto(photo.recordId);
    storedKeys.set(photo, photoKeyOf(base64));
  }
  return storedKeys.get(photo);
}
