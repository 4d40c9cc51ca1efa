import {
  LIST_FIELDS,
  makeCard,
  NAME_FIELDS,
  SINGLE_FIELDS,
  type CardField,
} from '../contact/card';
import { valueKey } from '../contact/fingerprint';
import type { Card } from '../contact/types';
import { identicalKey } from '../matching/identicalKey';
import { mergeCards } from '../merging/mergeCards';

const APART = new Set<CardField>([...NAME_FIELDS, 'note', 'photo']);

/** Fields that are written together: parts of two names would make a third. */
const SINGLE_VALUES: readonly (readonly CardField[])[] = [
  NAME_FIELDS,
  ...SINGLE_FIELDS.filter(field => !APART.has(field)).map(field => [field]),
];

export const partOf = (
  card: Card,
  fields: readonly CardField[],
): Partial<Card> =>
  Object.fromEntries(fields.map(field => [field, card[field]]));

/** Whether a card has these values, in their fields or in its note. */
function covers(card: Card, part: Partial<Card>) {
  const keyWith = (others: Card[]) =>
    identicalKey(mergeCards(card, others).card);
  return keyWith([makeCard(part)]) === keyWith([]);
}

/** A linked record's card without the values that `wanted` no longer has. */
function narrowed(card: Card, wanted: Card): Card {
  const { note } = card;
  const result = { ...card, note: covers(wanted, { note }) ? note : undefined };
  for (const fields of SINGLE_VALUES) {
    if (covers(wanted, partOf(card, fields))) continue;
    Object.assign(result, partOf(wanted, fields));
  }
  for (const field of LIST_FIELDS) {
    const kept = card[field].filter(value =>
      covers(wanted, { [field]: [value] }),
    );
    Object.assign(result, { [field]: kept });
  }
  return result;
}

/** The card's note, less the lines that it gains again when it is united with the others. */
function ownNote(card: Card, others: readonly Card[], held = '') {
  const all = [{ ...card, note: undefined }, ...others];
  const gained = all.flatMap(
    first => mergeCards(first, all).card.note?.split('\n') ?? [],
  );
  const isOwn = (line: string) =>
    !line || !gained.includes(line) || held.split('\n').includes(line);
  return card.note?.split('\n').filter(isOwn).join('\n').trim() || undefined;
}

/**
 * Shares a card out among linked records' cards, which keep their photos. Each
 * keeps the values that are still wanted, and the main one takes the new values.
 */
export function spreadCard(
  wanted: Card,
  [main, ...linked]: readonly Card[],
  mainShowsFirst: boolean,
): Card[] {
  const result = { ...wanted, photo: main.photo };
  if (linked.length === 0) return [result];
  const others = linked.map(card => narrowed(card, wanted));

  for (const fields of SINGLE_VALUES) {
    const own = partOf(main, fields);
    const key = valueKey(partOf(wanted, fields));
    const mayStay = mainShowsFirst
      ? fields.every(field => main[field] === undefined)
      : covers(wanted, own);
    if (
      mayStay &&
      others.some(card => valueKey(partOf(card, fields)) === key)
    ) {
      Object.assign(result, own);
    }
  }
  for (const field of LIST_FIELDS) {
    const own = wanted[field].filter(value => {
      const holds = (card: Card) =>
        card[field].map(valueKey).includes(valueKey(value));
      return holds(main) || !others.some(holds);
    });
    Object.assign(result, { [field]: own });
  }
  return [{ ...result, note: ownNote(result, others, main.note) }, ...others];
}
