import type { ListField } from '../contact/card';
import { collapseSpaces } from '../contact/normalize';
import type { Card, PartialDate } from '../contact/types';
import { holdsNumber, numberFullness, numberKey } from './numbers';

export type ListValue = Card[ListField][number];

const CASE_MATTERS = new Set(['url', 'userId', 'value']);

const foldedText = (text: string) =>
  collapseSpaces(text).normalize().toLowerCase();

export const isSameText = (a: string, b: string) =>
  a === b || foldedText(a) === foldedText(b);

/** What a value says, part by part, apart from its label. */
function partsOf(value: ListValue | PartialDate): string[] {
  return Object.entries('date' in value ? value.date : value)
    .filter(([name, part]) => name !== 'label' && (part || part === 0))
    .map(([name, part]) => {
      const tidy = CASE_MATTERS.has(name) ? collapseSpaces : foldedText;
      return `${name}:${tidy(String(part))}`;
    });
}

/** Whether `kept` says all that `other` says, as a date does that adds the year. */
export function holds<Value extends ListValue | PartialDate>(
  kept: Value,
  other: Value,
) {
  if ('number' in kept && 'number' in other) {
    return holdsNumber(kept.number, other.number);
  }
  const known = partsOf(kept);
  return partsOf(other).every(part => known.includes(part));
}

/** Only values with the same key need comparing: a merged chain can hold a thousand numbers. */
export function lineKey(value: ListValue) {
  if ('number' in value) return numberKey(value.number);
  return 'address' in value ? foldedText(value.address) : '';
}

export const fullness = (value: ListValue) =>
  'number' in value ? numberFullness(value.number) : partsOf(value).length;
