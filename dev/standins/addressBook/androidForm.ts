import { containerIdOf } from '../../../src/services/addressBook/android/accounts';
import {
  MIME,
  type AndroidContainer,
  type AndroidOperation,
  type AndroidRecord,
  type DataRow,
} from '../../../src/services/addressBook/android/types';
import { fingerprintOf, patched, type PhoneForm } from './PhoneForm';
import type { Draft } from './recordStore';

const BINDER_BYTES = 1024 * 1024;
const REFUSED_OPERATION_COUNT = 500;

interface Body {
  version: number;
  rows: DataRow[];
}

const account = (details: Partial<AndroidContainer>): AndroidContainer => ({
  isDefault: false,
  isSim: false,
  ...details,
});

const local = account({});
const cloud = account({
  type: 'com.google',
  name: 'Google',
  supportsUploading: true,
  isDefault: true,
});
const work = account({
  type: 'com.google.android.gm.exchange',
  name: 'Exchange',
  supportsUploading: true,
});
const readOnly = account({
  type: 'org.example.messenger',
  name: 'Messenger',
  supportsUploading: false,
});
const sim = account({ type: 'com.android.sim', name: 'SIM', isSim: true });

const containers = [local, cloud, work, readOnly, sim];
const containersById = new Map(
  containers.map(each => [containerIdOf(each), each]),
);

function checkLimits(operations: readonly AndroidOperation[]) {
  if (operations.length >= REFUSED_OPERATION_COUNT) {
    throw new Error(
      'Too many content provider operations between yield points',
    );
  }
  let bytes = 0;
  for (const { values = {}, photo } of operations) {
    bytes += 2 * JSON.stringify(values).length;
    if (photo && !photo.shrinkToPixels) bytes += photo.base64.length * 0.75;
  }
  if (bytes > BINDER_BYTES) throw new Error('TransactionTooLargeException');
}

function applyToRawContact(
  draft: Draft<Body>,
  { action, id = '', values = {} }: AndroidOperation,
) {
  const starred = values.starred === '1';
  if (action === 'insert') {
    const containerId = containerIdOf({
      type: values.account_type ?? undefined,
      name: values.account_name ?? undefined,
    });
    const newId = draft.add(containerId, { version: 1, rows: [] });
    if (starred) draft.change(newId, { starred });
    return newId;
  }
  if (action === 'link') {
    const first = draft.get(values.raw_contact_id1 ?? '');
    const linkKey = first.linkKey ?? `link ${first.id}`;
    for (const each of [first.id, id]) draft.change(each, { linkKey });
  } else if (action === 'delete') draft.remove(id);
  else if (action === 'update') draft.change(id, { starred });
  else if (String(draft.get(id).body.version) !== values.version) {
    throw new Error(`The raw contact ${id} has another version`);
  }
  return id;
}

/** A row's id starts with its record's, which saves an index. That id may have changed. */
const rowsUnder = (recordId: string, { rows }: Body) =>
  rows.map(row =>
    row._id.startsWith(`${recordId}.`)
      ? row
      : { ...row, _id: row._id.replace(/^\d+/, recordId) },
  );

function applyToRow(
  draft: Draft<Body>,
  { action, id, values, photo }: AndroidOperation,
  newRecordId?: string,
) {
  const rowId =
    id ?? `${newRecordId ?? values?.raw_contact_id}.${draft.newId()}`;
  const [recordId] = rowId.split('.');
  const { body } = draft.get(recordId);
  const rows = rowsUnder(recordId, body);
  if (action === 'insert') rows.push({ _id: rowId, mimetype: '' });
  const index = rows.findIndex(row => row._id === rowId);
  if (index < 0) throw new Error(`No row has the id ${rowId}`);
  if (action === 'delete') {
    const [row] = rows.splice(index, 1);
    if (row.mimetype === MIME.photo) draft.setPhoto(recordId, null);
  } else {
    rows[index] = patched(rows[index], {
      ...values,
      raw_contact_id: undefined,
    });
  }
  if (photo) {
    rows[index].data15 = fingerprintOf(photo.base64);
    draft.setPhoto(recordId, photo.base64);
  }
  draft.change(recordId, { body: { version: body.version + 1, rows } });
  return rowId;
}

/** Plays Android's contacts provider. */
export const androidForm: PhoneForm<Body, AndroidOperation> = {
  accounts: {
    local: containerIdOf(local),
    cloud: containerIdOf(cloud),
    work: containerIdOf(work),
    readOnly: containerIdOf(readOnly),
    sim: containerIdOf(sim),
  },
  containers,
  present: (
    { id, containerId, starred = false, body },
    linked,
  ): AndroidRecord => ({
    id,
    contactId: `c${linked[0].id}`,
    account: containersById.get(containerId) ?? local,
    starred,
    version: String(body.version),
    rows: rowsUnder(id, body),
  }),
  apply(draft, operations) {
    checkLimits(operations);
    const ids: string[] = [];
    for (const operation of operations) {
      ids.push(
        operation.table === 'data'
          ? applyToRow(draft, operation, ids[operation.rawContactIndex ?? -1])
          : applyToRawContact(draft, operation),
      );
    }
    return ids;
  },
};
