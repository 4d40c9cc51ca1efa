import { MIME, type Columns, type DataRow } from './types';

const groupOf = (row: DataRow) =>
  row.mimetype === MIME.membership ? row.data1 : undefined;

export const groupsIn = (rows: readonly DataRow[]) =>
  rows.map(groupOf).filter(id => id !== undefined);

/** The rows to add and drop so that a record is in just the wanted groups. */
export function membershipChanges(
  rows: readonly DataRow[],
  wanted = groupsIn(rows),
) {
  const held = groupsIn(rows);
  return {
    joined: [...new Set(wanted)]
      .filter(id => !held.includes(id))
      .map((data1): Columns => ({ mimetype: MIME.membership, data1 })),
    left: rows.filter(row => {
      const id = groupOf(row);
      return id !== undefined && !wanted.includes(id);
    }),
  };
}
