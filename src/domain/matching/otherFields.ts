import { CARD_FIELDS, NAME_FIELDS, type CardField } from '../contact/card';
import { displayName } from '../contact/names';
import type { Card } from '../contact/types';

const SHOWN_AS_NAME = new Set<CardField>([...NAME_FIELDS, 'isCompany']);

/** The fields in which a card holds more than what a list calls it. */
export function otherFields(card: Card): CardField[] {
  const shown = displayName(card);
  const rest: Card = {
    ...card,
    phones: card.phones.filter(({ number }) => number !== shown),
    emails: card.emails.filter(({ address }) => address !== shown),
  };
  return CARD_FIELDS.filter(field => {
    const value = rest[field];
    if (SHOWN_AS_NAME.has(field) || value === shown) return false;
    return Array.isArray(value) ? value.length > 0 : value !== undefined;
  });
}
