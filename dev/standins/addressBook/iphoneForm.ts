import {
  CONTAINER_TYPE,
  type IosContainer,
  type IosOperation,
  type IosRecord,
} from '../../../src/services/addressBook/ios/types';
import { fingerprintOf, patched, type PhoneForm } from './PhoneForm';
import type { Draft } from './recordStore';

type Body = Pick<IosRecord, 'values' | 'imageFingerprint'>;

const accounts = {
  local: '_local:ABAccount',
  cloud: 'icloud:ABAccount',
  work: 'exchange:ABAccount',
  readOnly: 'directory:ABAccount',
};

const containers: IosContainer[] = [
  { identifier: accounts.local, name: '', type: CONTAINER_TYPE.local },
  { identifier: accounts.cloud, name: 'Card', type: CONTAINER_TYPE.cardDav },
  {
    identifier: accounts.work,
    name: 'Contacts',
    type: CONTAINER_TYPE.exchange,
  },
  {
    identifier: accounts.readOnly,
    name: 'Directory',
    type: CONTAINER_TYPE.cardDav,
  },
].map(each => ({ ...each, isDefault: each.identifier === accounts.cloud }));

function save(draft: Draft<Body>, operation: IosOperation, withNotes: boolean) {
  if (operation.action === 'delete') {
    draft.remove(operation.identifier);
    return operation.identifier;
  }
  if (!withNotes && operation.values.note !== undefined) {
    throw new Error('CNErrorCodeUnauthorizedKeys');
  }
  const id =
    operation.action === 'add'
      ? draft.add(operation.containerIdentifier, { values: {} })
      : operation.identifier;
  const record = draft.get(id);
  if (!containers.some(each => each.identifier === record.containerId)) {
    throw new Error('CNErrorCodeParentRecordDoesNotExist');
  }
  const body = {
    ...record.body,
    values: { ...record.body.values, ...operation.values },
  };
  for (const [key, entries] of Object.entries(operation.values)) {
    if (!Array.isArray(entries)) continue;
    Object.assign(body.values, {
      [key]: entries.map(entry => ({ identifier: draft.newId(), ...entry })),
    });
  }
  const { imageData } = operation;
  if (imageData !== undefined) {
    draft.setPhoto(id, imageData);
    body.imageFingerprint = imageData ? fingerprintOf(imageData) : undefined;
  }
  draft.change(id, { body });
  return id;
}

/** Plays CNContactStore. */
export const iphoneForm: PhoneForm<Body, IosOperation> = {
  accounts,
  containers,
  present: ({ id, containerId, body }, linked, withNotes): IosRecord => ({
    identifier: id,
    // Linked cards show under an identifier that is none of theirs.
    unifiedIdentifier: linked.length > 1 ? `unified-${linked[0].id}` : id,
    containerIdentifier: containerId,
    imageFingerprint: body.imageFingerprint,
    values: withNotes ? body.values : patched(body.values, { note: null }),
  }),
  apply: (draft, operations, withNotes) =>
    operations.map(operation => save(draft, operation, withNotes)),
};
