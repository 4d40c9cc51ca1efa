import { makeCard } from '../../../domain/contact/card';
import {
  captionedLine,
  noteLine,
  withNoteLines,
} from '../../../domain/contact/noteLines';
import type { Card } from '../../../domain/contact/types';
import { BIRTHDAY_TYPE, parseEventDate } from './events';
import { EVENTS, LIST_KINDS } from './listKinds';
import {
  singleKindOf,
  type SingleFields,
  type SingleKind,
} from './singleKinds';
import { MIME, type DataRow } from './types';

/** What a row, or one column of it, holds beyond the card's fields. It reads as part of the note. */
export interface Surplus {
  row: DataRow;
  column?: string;
  lines: string[];
}

const LISTS_BY_MIME = new Map(LIST_KINDS.map(kind => [kind.mimetype, kind]));

const OFFICE_COLUMNS = Object.entries({
  data6: 'Job description',
  data7: 'Stock symbol',
  data9: 'Office',
});

const linesOf = (fields: SingleFields) =>
  Object.entries(fields).map(([field, value]) =>
    noteLine(field as keyof SingleFields, value),
  );

/** The line for a row that the user typed and that no field can hold. */
function strayLine(row: DataRow): string | undefined {
  const { mimetype, data1, data2 } = row;
  if (mimetype === MIME.googleCustomField) {
    return data2 && captionedLine(data1 || 'Custom field', '', data2);
  }
  if (!data1) return undefined;
  if (mimetype === MIME.sip) return captionedLine('SIP', '', data1);
  if (mimetype !== MIME.event || parseEventDate(data1)) return undefined;
  return data2 === BIRTHDAY_TYPE
    ? captionedLine('Birthday', '', data1)
    : captionedLine('Date', EVENTS.labelOf(row), data1);
}

/** The card, without its photo, that a raw contact's rows make. */
export function readRows(rows: readonly DataRow[]): {
  card: Card;
  surplus: Surplus[];
} {
  const card = makeCard();
  const surplus: Surplus[] = [];
  const taken: SingleKind[] = [];
  for (const row of rows) {
    const single = singleKindOf(row);
    const fields = single?.read(row);
    const list = single ? undefined : LISTS_BY_MIME.get(row.mimetype);
    const entry = list?.read(row);
    if (list && entry) {
      const lists: Record<typeof list.field, readonly object[]> = card;
      lists[list.field] = lists[list.field].concat(entry);
    } else if (!single || !fields) {
      const line = strayLine(row);
      if (line) surplus.push({ row, lines: [line] });
    } else if (taken.includes(single)) {
      surplus.push({ row, lines: linesOf(fields) });
    } else {
      taken.push(single);
      Object.assign(card, fields);
    }
    if (row.mimetype !== MIME.organization) continue;
    for (const [column, caption] of OFFICE_COLUMNS) {
      const text = row[column];
      if (text)
        surplus.push({
          row,
          column,
          lines: [captionedLine(caption, '', text)],
        });
    }
  }
  return { card: withSurplus(card, surplus), surplus };
}

export const withSurplus = (card: Card, surplus: readonly Surplus[]) =>
  surplus.reduce((noted, { lines }) => withNoteLines(noted, lines), card);
