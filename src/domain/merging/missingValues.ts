import {
  LIST_FIELDS,
  TEXT_FIELDS,
  type CardField,
  type TextField,
} from '../contact/card';
import { collapseSpaces } from '../contact/normalize';
import type { Card } from '../contact/types';
import { holds, isSameText, lineKey, type ListValue } from './values';

function lacksText(field: TextField, wanted = '', actual = '') {
  if (wanted.trim() === '' || isSameText(wanted, actual)) return false;
  if (field !== 'note') return true;
  const kept = collapseSpaces(actual);
  return wanted
    .split(/[\r\n]/)
    .some(line => !kept.includes(collapseSpaces(line)));
}

function lacksEntry(
  wanted: readonly ListValue[],
  actual: readonly ListValue[],
) {
  const keys = actual.map(lineKey);
  return wanted.some(value => {
    const key = lineKey(value);
    return !actual.some((kept, at) => keys[at] === key && holds(kept, value));
  });
}

/**
 * The fields of `wanted` with a value that `actual` lacks. Accounts reorder lists,
 * rename labels, repunctuate numbers, change line ends and re-encode photos: none
 * of that counts.
 */
export function missingValues(wanted: Card, actual: Card): CardField[] {
  return [
    ...TEXT_FIELDS.filter(field =>
      lacksText(field, wanted[field], actual[field]),
    ),
    ...(['isCompany', 'photo'] as const).filter(
      field => wanted[field] && !actual[field],
    ),
    ...(['birthday', 'calendarBirthday'] as const).filter(field => {
      const [date, kept] = [wanted[field], actual[field]];
      return date && !(kept && holds(kept, date));
    }),
    ...LIST_FIELDS.filter(field => lacksEntry(wanted[field], actual[field])),
  ];
}
