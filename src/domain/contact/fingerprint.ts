import { CARD_FIELDS } from './card';
import type { Card, Photo } from './types';

// Hermes would look up the global and its method at each call.
const { imul } = Math;

/** A 53-bit hash for noticing changes. It is no defence against a forger. */
export function hashText(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    low = imul(low ^ code, 0x01000193);
    high = imul(high ^ (high >>> 15) ^ code, 0x5bd1e995);
  }
  return ((high >>> 11) * 2 ** 32 + (low >>> 0)).toString(36);
}

/** Text that is equal for equal values, whatever the order of their keys. */
export function valueKey(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value) ?? '';
  }
  if (Array.isArray(value)) return value.map(valueKey).join();
  let parts = '';
  for (const key of Object.keys(value).sort()) {
    const part = (value as Record<string, unknown>)[key];
    if (part !== undefined) parts += `${parts && ','}${key}:${valueKey(part)}`;
  }
  return `{${parts}}`;
}

export const photoKey = (photo?: Photo) =>
  photo?.kind === 'stored' ? photo.fingerprint : photo?.base64;

/** Changes when any field does. */
export function cardKey(card: Card): string {
  let text = '';
  for (let i = 0; i < CARD_FIELDS.length; i++) {
    const field = CARD_FIELDS[i];
    const value = field === 'photo' ? photoKey(card.photo) : card[field];
    if (value === undefined || (Array.isArray(value) && !value.length))
      continue;
    text += `\n${i}${valueKey(value)}`;
  }
  return text;
}

export const hashCard = (card: Card) => hashText(cardKey(card));
