import { LIST_FIELDS, TEXT_FIELDS } from '../contact/card';
import { valueKey } from '../contact/fingerprint';
import { collapseSpaces } from '../contact/normalize';
import type { Card } from '../contact/types';
import type { ListValue } from '../merging/values';

function entryKey(value: ListValue) {
  if ('address' in value) return `${value.label}:${value.address}`;
  return 'number' in value
    ? `${value.label}:${value.number.replace(/[\s.()/-]/g, '')}`
    : valueKey(value);
}

/**
 * Equal for identical cards, also after an account has reordered their lists,
 * repunctuated their numbers or re-encoded their photos.
 */
export function identicalKey(card: Card) {
  let key = `${Boolean(card.photo)}\0${card.isCompany}`;
  for (const field of TEXT_FIELDS) {
    if (card[field]) key += `\0${field}:${collapseSpaces(card[field])}`;
  }
  for (const field of ['birthday', 'calendarBirthday'] as const) {
    if (card[field]) key += `\0${field}:${valueKey(card[field])}`;
  }
  for (const field of LIST_FIELDS) {
    if (card[field].length === 0) continue;
    key += `\0${field}:${card[field].map(entryKey).sort().join('\0')}`;
  }
  return key;
}
