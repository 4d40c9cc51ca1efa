import type { Card, Contact } from '../contact/types';
import { mergeCards } from './mergeCards';

/** One card with all that a contact's linked records hold. */
export function wholeCard({ records }: Contact): Card {
  if (records.length === 1) return records[0].card;
  const [first, ...linked] = records.map(record => record.card);
  return mergeCards(first, linked).card;
}
