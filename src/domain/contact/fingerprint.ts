import { CARD_FIELDS } from './card';
import type { Card } from './types';

/** A 53-bit hash for noticing changes. It is no defence against a forger. */
export function hashText(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x5bd1e995);
  }
  return ((high >>> 11) * 2 ** 32 + (low >>> 0)).toString(36);
}

/** Text that is equal for equal values, whatever the order of their keys. */
export function valueKey(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value) ?? '';
  }
  if (Array.isArray(value)) return value.map(valueKey).join();
  const parts = Object.entries(value)
    .filter(([, part]) => part !== undefined)
    .map(([key, part]) => `${key}:${valueKey(part)}`);
  return `{${parts.sort().join()}}`;
}

/** Changes when any field does. A stored photo counts by its fingerprint. */
export function hashCard(card: Card): string {
  const { photo } = card;
  const picture = photo?.kind === 'stored' ? photo.fingerprint : photo?.base64;
  return hashText(
    CARD_FIELDS.map(field =>
      field === 'photo' ? picture : valueKey(card[field]),
    ).join('\n'),
  );
}
