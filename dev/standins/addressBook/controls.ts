import { makeCard, type CardField } from '../../../src/domain/contact/card';
import type { Card } from '../../../src/domain/contact/types';
import type { Access } from '../../../src/services/addressBook/AddressBook';
import type { AddressBookSystem } from '../../../src/services/addressBook/AddressBookPort';
import { createAddressBook } from '../../../src/services/addressBook/createAddressBook';
import type { Accounts } from './PhoneForm';
import { createSystemPort, type Phone } from './ports';

const ADDED_AT_ONCE = 250;

/** A role, such as 'work', or a container id. */
type Account = keyof Accounts | (string & {});

export interface NewRecord {
  card: Card;
  /** The cloud account, unless given. An iPhone keeps a SIM's cards in its own storage. */
  account?: Account;
  /** Records with the same key are linked. */
  linkKey?: string;
  systemStarred?: boolean;
}

/** Plays the system, the user outside the app, and whatever can go wrong. */
export function createControls(
  phone: Phone,
  system: AddressBookSystem,
  saveSettings: (changes: Partial<Phone['settings']>) => Promise<void>,
) {
  const { platform, form, store, faults } = phone;
  const systemApp = createAddressBook({
    platform,
    port: createSystemPort(phone),
    system,
  });
  const idsByRole = new Map(
    Object.entries({ sim: form.accounts.local, ...form.accounts }),
  );
  const containerIdOf = (account: Account = 'cloud') =>
    idsByRole.get(account) ?? account;
  const droppedFields = new Map<string, readonly CardField[]>();
  let writeHook: (() => unknown) | undefined;

  const announce = () => [...phone.listeners].forEach(listener => listener());

  async function rewrite(recordId: string, change: (card: Card) => Card) {
    const [record] = await systemApp.readRecords([recordId]);
    if (!record) throw new Error(`No record has the id ${recordId}`);
    await systemApp.apply([
      { type: 'update', record, card: change(record.card) },
    ]);
  }

  async function addSome(entries: readonly NewRecord[]) {
    const ids = await systemApp.apply(
      entries.map(({ card, account }) => ({
        type: 'create',
        containerId: containerIdOf(account),
        card,
      })),
    );
    await store.transact(draft =>
      entries.forEach(({ linkKey, systemStarred: starred }, index) => {
        if (linkKey || starred) draft.change(ids[index], { linkKey, starred });
      }),
    );
    return ids;
  }

  async function remove(recordIds: readonly string[]) {
    await store.transact(draft => recordIds.forEach(draft.remove));
    announce();
  }

  async function onAppWrite(recordIds: string[]) {
    for (const { id, containerId } of store.find(recordIds)) {
      const emptied = droppedFields
        .get(containerId)
        ?.map(field => [field, makeCard()[field]]);
      if (emptied)
        await rewrite(id, card => ({
          ...card,
          ...Object.fromEntries(emptied),
        }));
    }
    announce();
    await writeHook?.();
  }

  const controls = {
    accounts: form.accounts,
    /** The access, the prompt's answer and whether notes are available, as they are now. */
    settings: phone.settings as Readonly<Phone['settings']>,
    /** What the app has asked of the native module so far. Failed writes count too. */
    counters: phone.counters,
    /** Gives the new records' ids, in order. */
    async add(entries: readonly NewRecord[]) {
      const ids: string[] = [];
      while (ids.length < entries.length) {
        ids.push(
          ...(await addSome(
            entries.slice(ids.length, ids.length + ADDED_AT_ONCE),
          )),
        );
      }
      announce();
      return ids;
    },
    async edit(recordId: string, change: (card: Card) => Card) {
      await rewrite(recordId, change);
      announce();
    },
    remove,
    clear: () => remove(store.all().map(record => record.id)),
    /** Gives every record and contact a new id, as an account that syncs afresh does. */
    async changeIds() {
      await store.transact(draft =>
        store
          .all()
          .forEach(({ id }) => draft.change(id, { id: draft.newId() })),
      );
      announce();
    },
    /** Limited access shows every other record, and those that the app made. */
    setAccess: (access: Access) => saveSettings({ access }),
    setPromptAnswer: (promptAnswer: Access) => saveSettings({ promptAnswer }),
    /** Only an iPhone can be without notes. */
    setNotesAvailable: (available: boolean) =>
      saveSettings({ notesAvailable: available || platform === 'android' }),
    /** Fails the nth write from now, counting from 1. With 0, none fails. */
    failWrite(nth: number) {
      faults.writesUntilFailure = nth;
    },
    /** Runs after each of the app's writes is stored. The app waits for it: one that never settles is a kill. */
    afterWrite(hook?: () => unknown) {
      writeHook = hook;
    },
    /** The next read of the whole book comes up one record short. */
    cutNextRead() {
      faults.cutNextRead = true;
    },
    /** From now on the account silently drops these fields from what the app writes. */
    dropFields(account: Account, fields: readonly CardField[]) {
      droppedFields.set(containerIdOf(account), fields);
    },
  };
  return { controls, onAppWrite };
}
