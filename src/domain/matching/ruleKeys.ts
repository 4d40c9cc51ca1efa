import { emailKey, nameKey, phoneKey } from '../contact/normalize';
import type { Card } from '../contact/types';

/** A card with the normalized values that the duplicate rules compare. */
export interface Keyed<Source extends Card = Card> {
  card: Source;
  /** '' for none. */
  name: string;
  /** The phones and emails that can match. */
  lines: string[];
}

/** The mark keeps an email made of digits from meeting a phone. */
const EMAIL_MARK = '@';

export const isEmailLine = (line: string) => line.startsWith(EMAIL_MARK);

export function emailLine(address: string) {
  const key = emailKey(address);
  return key === '' ? undefined : EMAIL_MARK + key;
}

export function withKeys<Source extends Card>(card: Source): Keyed<Source> {
  const lines: string[] = [];
  for (const { number } of card.phones) {
    const line = phoneKey(number);
    if (line) lines.push(line);
  }
  for (const { address } of card.emails) {
    const line = emailLine(address);
    if (line) lines.push(line);
  }
  return { card, name: nameKey(card), lines };
}
