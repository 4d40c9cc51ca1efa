import type { AddressBookPort, PreparedWrite } from '../AddressBookPort';
import { accountOf, containerIdOf, isReadOnly } from './accounts';
import { membershipChanges } from './memberships';
import { rowChanges, rowsOf } from './rowChanges';
import { intoTransactions, photoForBinder } from './transactions';
import {
  MIME,
  type AndroidContainer,
  type AndroidOperation,
  type AndroidRecord,
  type Columns,
} from './types';

type Port = AddressBookPort<AndroidContainer, AndroidRecord, AndroidOperation>;
type Write = PreparedWrite<AndroidRecord>;

const deleteRecord = (id: string): AndroidOperation => ({
  action: 'delete',
  table: 'raw_contacts',
  id,
});

function insertRows(rows: Columns[], photo?: string, recordId?: string) {
  const insert = (row: Columns): AndroidOperation => ({
    action: 'insert',
    table: 'data',
    values: { ...row, raw_contact_id: recordId },
  });
  const inserts = rows.map(insert);
  if (photo)
    inserts.push({
      ...insert({ mimetype: MIME.photo }),
      photo: photoForBinder(photo),
    });
  return inserts;
}

/** The first operation is always on the raw contact, and so gives its id. */
function operationsOf(write: Write): AndroidOperation[] {
  if (write.type === 'delete') return [deleteRecord(write.recordId)];
  const starred = write.systemStarred ? '1' : '0';
  if (write.type === 'create') {
    const { type = null, name = null } = accountOf(write.containerId);
    const { joined } = membershipChanges([], write.systemGroups);
    return [
      {
        action: 'insert',
        table: 'raw_contacts',
        values: { account_type: type, account_name: name, starred },
      },
      ...insertRows([...rowsOf(write.card), ...joined], write.photo),
    ];
  }
  const { id, version, rows } = write.current;
  const { inserted, updated, deleted } = rowChanges(rows, write.card);
  const { joined, left } = membershipChanges(rows, write.systemGroups);
  const operations: AndroidOperation[] = [
    { action: 'assert', table: 'raw_contacts', id, values: { version } },
  ];
  for (const row of rows) {
    const values = updated.get(row);
    if (values)
      operations.push({ action: 'update', table: 'data', id: row._id, values });
    if (
      deleted.has(row) ||
      left.includes(row) ||
      (row.mimetype === MIME.photo && write.photo !== undefined)
    ) {
      operations.push({ action: 'delete', table: 'data', id: row._id });
    }
  }
  operations.push(...insertRows([...inserted, ...joined], write.photo, id));
  // Last, since taking a star off also deletes the row of the account's Starred group.
  if (write.systemStarred === !write.current.starred) {
    operations.push({
      action: 'update',
      table: 'raw_contacts',
      id,
      values: { starred },
    });
  }
  return operations;
}

/**
 * The provider accepts a write to a messenger's record, or to an account that is
 * no longer on the phone, and the next sync then throws it away.
 */
async function refuseUnwritable(port: Port, writes: readonly Write[]) {
  const targets = new Set(
    writes.flatMap(w => (w.type === 'create' ? w.containerId : [])),
  );
  const doomed = writes.flatMap(w => (w.type === 'delete' ? w.recordId : []));
  const records = writes.flatMap(w => (w.type === 'update' ? w.current : []));
  if (doomed.length > 0) records.push(...(await port.readRecords(doomed)));
  for (const account of targets.size > 0 ? await port.listContainers() : []) {
    if (!isReadOnly(account)) targets.delete(containerIdOf(account));
  }
  if (targets.size > 0 || records.some(({ account }) => isReadOnly(account))) {
    throw new Error('The account is read-only or gone');
  }
}

export async function writeRecords(port: Port, writes: readonly Write[]) {
  await refuseUnwritable(port, writes);
  const steps = writes.map(write => ({
    type: write.type,
    operations: operationsOf(write),
    id: '',
  }));
  // Should they need several transactions, nothing is deleted until all else is written.
  const ordered = ['create', 'update', 'delete'].flatMap(type =>
    steps.filter(step => step.type === type),
  );
  let canTakeBack = true;
  try {
    for (const transaction of intoTransactions(ordered)) {
      const batch: AndroidOperation[] = [];
      const starts = transaction.map(({ type, operations }) => {
        const start = batch.length;
        for (const operation of operations) {
          if (type === 'create' && operation.table === 'data')
            operation.rawContactIndex = start;
          batch.push(operation);
        }
        return start;
      });
      const ids = await port.apply(batch);
      transaction.forEach((step, index) => {
        step.id = ids[starts[index]];
        canTakeBack &&= step.type === 'create';
      });
    }
  } catch (error) {
    // Once a record has been changed or deleted, a new one may hold the only copy.
    const made = canTakeBack ? steps.filter(step => step.id) : [];
    await writeRecords(
      port,
      made.map(({ id }) => ({ type: 'delete', recordId: id })),
    );
    throw error;
  }
  return steps.map(step => step.id);
}
