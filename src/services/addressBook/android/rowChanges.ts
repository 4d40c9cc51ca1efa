import { makeCard } from '../../../domain/contact/card';
import { valueKey } from '../../../domain/contact/fingerprint';
import type { Card } from '../../../domain/contact/types';
import { filled } from '../filled';
import { LIST_KINDS, type ListKind } from './listKinds';
import { readRows, withSurplus, type Surplus } from './readRows';
import {
  NOTE,
  SINGLE_KINDS,
  singleKindOf,
  type SingleFields,
  type SingleKind,
} from './singleKinds';
import type { Columns, DataRow } from './types';

interface RowChanges {
  inserted: Columns[];
  /** Null clears a column. */
  updated: Map<DataRow, Record<string, string | null>>;
  deleted: Set<DataRow>;
}

/** The rows of a new raw contact, without its photo. */
export function rowsOf(card: Card): Columns[] {
  const rows: Columns[] = [];
  for (const kind of SINGLE_KINDS) {
    const columns = filled(kind.write(card));
    if (columns) rows.push(Object.assign(columns, kind.identity));
  }
  for (const { field, mimetype, write } of LIST_KINDS) {
    for (const entry of card[field])
      rows.push(Object.assign(write(entry), { mimetype }));
  }
  return rows;
}

function setColumns({ updated }: RowChanges, row: DataRow, columns: Columns) {
  for (const [column, text] of Object.entries(columns)) {
    if ((text ?? '') === (row[column] ?? '')) continue;
    updated.set(row, { ...updated.get(row), [column]: text ?? null });
  }
}

const rowsOfKind = (rows: readonly DataRow[], kind: SingleKind) =>
  rows.filter(row => singleKindOf(row) === kind);

function changeSingle(
  changes: RowChanges,
  rows: readonly DataRow[],
  kind: SingleKind,
  fields: SingleFields,
) {
  const own = rowsOfKind(rows, kind);
  const holding = own.filter(kind.read);
  const columns = kind.write(fields);
  if (!filled(columns)) {
    // A second row would take the place of the first. Its line stays in the note.
    for (const row of holding) changes.deleted.add(row);
    return;
  }
  // Sync adapters leave blank rows, and some upload only the first of a kind.
  const row = holding[0] ?? own.find(blank => !blank.data1);
  if (!row) changes.inserted.push({ ...columns, ...kind.identity });
  else if (valueKey(kind.read(row)) !== valueKey(kind.read(columns)))
    setColumns(changes, row, columns);
}

/**
 * Rows are read in the order of their ids. An entry keeps its row, or takes over
 * the row of one that went. Once a row has to be inserted, those that follow it
 * are inserted again with all of their columns, primary flags included.
 */
function changeList(
  changes: RowChanges,
  rows: readonly DataRow[],
  kind: ListKind,
  card: Card,
) {
  const { mimetype } = kind;
  const held = rows.filter(
    row => row.mimetype === mimetype && !singleKindOf(row) && kind.read(row),
  );
  const unclaimed: (string | undefined)[] = held.map(row =>
    valueKey(kind.read(row)),
  );
  const places = card[kind.field].map(entry => {
    const place = unclaimed.indexOf(valueKey(entry));
    if (place >= 0) unclaimed[place] = undefined;
    return place;
  });
  for (const row of held) changes.deleted.add(row);
  let next = 0;
  card[kind.field].forEach((entry, index) => {
    const place = places[index];
    if (place >= next) {
      changes.deleted.delete(held[place]);
      next = place + 1;
    } else if (place < 0 && unclaimed[next]) {
      changes.deleted.delete(held[next]);
      setColumns(changes, held[next++], kind.write(entry));
    } else {
      const columns = place < 0 ? kind.write(entry) : held[place];
      changes.inserted.push({ ...columns, mimetype, _id: undefined });
      next = held.length;
    }
  });
}

/** Writes as little as makes the note read as wanted, surplus lines included. */
function changeNote(
  changes: RowChanges,
  rows: readonly DataRow[],
  surplus: Surplus[],
  wanted?: string,
) {
  const shown = (note?: string) =>
    withSurplus(makeCard({ note }), surplus).note;
  if (shown(rowsOfKind(rows, NOTE).find(NOTE.read)?.data1) === wanted) return;
  const own = wanted?.slice(0, -`\n${shown() ?? ''}`.length);
  changeSingle(changes, rows, NOTE, {
    note: own && shown(own) === wanted ? own : wanted,
  });
}

/** What makes the rows read as the card. Rows that Tidykin does not read are never touched. */
export function rowChanges(rows: readonly DataRow[], card: Card): RowChanges {
  const changes: RowChanges = {
    inserted: [],
    updated: new Map(),
    deleted: new Set(),
  };
  for (const kind of SINGLE_KINDS) {
    if (kind !== NOTE) changeSingle(changes, rows, kind, card);
  }
  for (const kind of LIST_KINDS) changeList(changes, rows, kind, card);

  const stillNoted: Surplus[] = [];
  for (const surplus of readRows(rows).surplus) {
    const { row, column } = surplus;
    if (withSurplus(card, [surplus]) === card) stillNoted.push(surplus);
    else if (column) setColumns(changes, row, { [column]: undefined });
    else changes.deleted.add(row);
  }
  changeNote(
    changes,
    rows,
    stillNoted.filter(({ row }) => !changes.deleted.has(row)),
    card.note,
  );
  for (const row of changes.deleted) changes.updated.delete(row);
  return changes;
}
