import { LIST_FIELDS, SINGLE_FIELDS } from '../../domain/contact/card';
import { valueKey } from '../../domain/contact/fingerprint';
import type { Card } from '../../domain/contact/types';

type List = readonly unknown[];

const holds = (list: List, value: unknown) =>
  list.some(other => valueKey(other) === valueKey(value));

function rebaseList(read: List, wanted: List, current: List): List {
  if (valueKey(read) === valueKey(current)) return wanted;
  return [
    ...wanted.filter(value => holds(current, value) || !holds(read, value)),
    ...current.filter(value => !holds(read, value) && !holds(wanted, value)),
  ];
}

/**
 * The current card with the changes that lead from `read` to `wanted`, so that
 * what a sync or another app has changed in the meantime stays.
 */
export function rebaseCard(read: Card, wanted: Card, current: Card): Card {
  const card = { ...current };
  for (const field of SINGLE_FIELDS) {
    if (valueKey(read[field]) !== valueKey(wanted[field])) {
      Object.assign(card, { [field]: wanted[field] });
    }
  }
  for (const field of LIST_FIELDS) {
    Object.assign(card, {
      [field]: rebaseList(read[field], wanted[field], current[field]),
    });
  }
  return card;
}
