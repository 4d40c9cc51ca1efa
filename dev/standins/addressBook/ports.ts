import type { Access } from '../../../src/services/addressBook/AddressBook';
import type { AddressBookPort } from '../../../src/services/addressBook/AddressBookPort';
import type { PhonePlatform } from '../../../src/services/Device';
import type { PhoneForm } from './PhoneForm';
import type { Draft, RecordStore, StoredRecord } from './recordStore';

/** What the stand-in's ports and its controls share. */
export interface Phone {
  platform: PhonePlatform;
  form: PhoneForm;
  store: RecordStore;
  settings: { access: Access; promptAnswer: Access; notesAvailable: boolean };
  counters: {
    pagesRead: number;
    recordsRead: number;
    photosRead: number;
    writes: number;
  };
  faults: { writesUntilFailure: number; cutNextRead: boolean };
  listeners: Set<() => void>;
}

/** The address book as the system and the accounts' own apps reach it: nothing is refused. */
export function createSystemPort({
  form,
  store,
  listeners,
}: Phone): AddressBookPort {
  const writable = { supportsUploading: true };
  return {
    getAccess: async () => 'granted',
    canAccessNotes: async () => true,
    listContainers: async () =>
      form.containers.map(each => ({ ...each, ...writable })),
    listRecordIds: async () => idsOf(store.all()),
    listLinkedIds: async ids => idsOf(store.find(ids)),
    readRecords: async ids =>
      store.find(ids).map(record => ({
        ...form.present(record, [record], true),
        account: writable,
      })),
    readPhoto: async id => (await store.readPhoto(id)) ?? null,
    apply: operations =>
      store.transact(draft => form.apply(draft, operations, true)),
    onChange(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const idsOf = (records: StoredRecord[]) => records.map(record => record.id);

/** The native module as the app meets it, with permissions, faults and counters. */
export function createAppPort(
  phone: Phone,
  onWritten: (recordIds: string[]) => Promise<void>,
): AddressBookPort {
  const { platform, form, store, settings, counters, faults } = phone;

  function checkAccess() {
    if (settings.access !== 'granted' && settings.access !== 'limited') {
      throw new Error('The app has no access to contacts');
    }
  }

  // Under limited access, the user has picked every other record.
  function visible(records: StoredRecord[]) {
    checkAccess();
    return settings.access === 'limited'
      ? records.filter(record => record.madeByApp || record.place % 2 === 0)
      : records;
  }

  function guarded(draft: Draft, touched: Set<string>): Draft {
    function touch(id: string) {
      // Android's provider refuses nothing: there the app has to hold back by itself.
      if (
        platform === 'ios' &&
        draft.get(id).containerId === form.accounts.readOnly
      ) {
        throw new Error('Error Domain=CNErrorDomain Code=207 (not writable)');
      }
      touched.add(id);
      return id;
    }
    return {
      ...draft,
      add(containerId, body) {
        const id = touch(draft.add(containerId, body));
        draft.change(id, { madeByApp: true });
        return id;
      },
      change: (id, changes) => draft.change(touch(id), changes),
      remove: id => draft.remove(touch(id)),
    };
  }

  const system = createSystemPort(phone);
  // The record that a cut read lists and then does not hand over.
  let withheldId: string | undefined;
  return {
    async getAccess() {
      const { access } = settings;
      const isWithheld = access === 'denied' || access === 'undetermined';
      return platform === 'android' && isWithheld ? 'notGranted' : access;
    },
    canAccessNotes: async () => settings.notesAvailable,
    async listContainers() {
      checkAccess();
      return form.containers;
    },
    async listRecordIds() {
      const ids = idsOf(visible(store.all()));
      withheldId = faults.cutNextRead ? ids[ids.length - 1] : undefined;
      faults.cutNextRead = false;
      return ids;
    },
    listLinkedIds: async ids =>
      idsOf(visible(store.find(ids).flatMap(store.linkedTo))),
    async readRecords(ids) {
      const records = visible(store.find(ids.filter(id => id !== withheldId)));
      counters.pagesRead++;
      counters.recordsRead += records.length;
      return records.map(record =>
        form.present(record, store.linkedTo(record), settings.notesAvailable),
      );
    },
    async readPhoto(id) {
      checkAccess();
      counters.photosRead++;
      return system.readPhoto(id);
    },
    async apply(operations) {
      checkAccess();
      counters.writes++;
      if (--faults.writesUntilFailure === 0)
        throw new Error('This write was set to fail');
      const touched = new Set<string>();
      const ids = await store.transact(draft =>
        form.apply(
          guarded(draft, touched),
          operations,
          settings.notesAvailable,
        ),
      );
      await onWritten([...touched]);
      return ids;
    },
    onChange: system.onChange,
  };
}
