import { photoKey } from '../../domain/contact/fingerprint';
import type { Card, Container, Photo } from '../../domain/contact/types';
import { holdsWholeCards } from '../../domain/merging/choosePrimary';
import { Problem } from '../../domain/problem';
import type { PhonePlatform } from '../Device';
import { pagesOf } from '../pagesOf';
import type { AddressBook, WriteOperation } from './AddressBook';
import type {
  AddressBookPort,
  AddressBookSystem,
  PhoneMapping,
  PreparedWrite,
} from './AddressBookPort';
import { androidMapping } from './android/androidMapping';
import { iosMapping } from './ios/iosMapping';
import { rebaseCard } from './rebaseCard';
import { createRefusals } from './refusals';

// Maps within a frame or two on Hermes, and is far below SQLite's 999 variables a query.
const PAGE_SIZE = 200;

/** Android names a default account only from version 13 on, and only once the user has picked one. */
function withDefault(containers: Container[]) {
  const usable = containers.filter(holdsWholeCards);
  const chosen =
    usable.find(each => each.isDefault) ??
    usable.find(each => each.type === 'cloud') ??
    usable[0];
  return containers.map(each => ({ ...each, isDefault: each === chosen }));
}

interface Parts {
  platform: PhonePlatform;
  port: AddressBookPort;
  system: AddressBookSystem;
}

export function createAddressBook({
  platform,
  port,
  system,
}: Parts): AddressBook {
  const mapping: PhoneMapping =
    platform === 'ios' ? iosMapping : androidMapping;
  const refusals = createRefusals();

  async function getAccess() {
    const access = await port.getAccess();
    if (access !== 'notGranted') return access;
    return (await system.wasAccessRefused?.()) ? 'denied' : 'undetermined';
  }

  // Linked records must come in the same order each time: the first one's name shows.
  async function readPage(ids: readonly string[]) {
    const records = (await port.readRecords(ids))
      .map(mapping.toRecord)
      .map(refusals.markRecord);
    const byId = new Map(records.map(record => [record.id, record]));
    return ids.map(id => byId.get(id)).filter(record => record !== undefined);
  }

  // A restored card is fitted for its preview, its journal and its write.
  const fittedCards = new WeakSet<Card>();

  function fit(card: Card): Card {
    if (fittedCards.has(card)) return card;
    const fields = mapping.fit(card);
    const fitted = card.photo ? { ...fields, photo: card.photo } : fields;
    fittedCards.add(fitted);
    return fitted;
  }

  async function bytesOf(photo: Photo) {
    if (photo.kind === 'inline') return photo.base64;
    const base64 = await port.readPhoto(photo.recordId);
    if (!base64) throw new Error(`The photo of ${photo.recordId} is gone`);
    return base64;
  }

  async function prepare(
    operation: WriteOperation,
  ): Promise<PreparedWrite<object>> {
    if (operation.type === 'delete') return operation;
    const wanted = fit(operation.card);
    if (operation.type === 'create') {
      const photo = wanted.photo && (await bytesOf(wanted.photo));
      return { ...operation, card: wanted, photo };
    }
    const { record, ...update } = operation;
    const [current] = await port.readRecords([record.id]);
    if (!current) throw new Error(`The record ${record.id} is gone`);
    const held = mapping.toRecord(current).card;
    const card = rebaseCard(record.card, wanted, held);
    if (photoKey(card.photo) === photoKey(held.photo)) {
      return { ...update, current, card };
    }
    const photo = card.photo ? await bytesOf(card.photo) : '';
    return { ...update, current, card, photo };
  }

  async function apply(
    operations: readonly WriteOperation[],
  ): Promise<string[]> {
    if (operations.length === 0) return [];
    try {
      return await mapping.write(
        port,
        await Promise.all(operations.map(prepare)),
      );
    } catch (cause) {
      await refusals.learn(cause, operations, readPage, apply);
      throw new Problem('writeFailed', {}, { cause });
    }
  }

  return {
    getAccess,
    async requestAccess() {
      await system.promptForAccess();
      return getAccess();
    },
    canAccessNotes: () => port.canAccessNotes(),
    listContainers: async () =>
      withDefault(
        (await port.listContainers())
          .map(mapping.toContainer)
          .map(refusals.markAccount),
      ),
    async readAll(onPage) {
      const ids = await port.listRecordIds();
      const readIds: string[] = [];
      for (const page of pagesOf(ids, PAGE_SIZE)) {
        const records = await readPage(page);
        for (const { id } of records) readIds.push(id);
        await onPage(records, ids.length);
      }
      if (readIds.length === ids.length) return;
      // A record may be missing only because it was deleted during the read.
      const read = new Set(readIds);
      const remaining = await port.listRecordIds();
      if (remaining.some(id => !read.has(id))) throw new Problem('shortRead');
    },
    async readRecords(recordIds) {
      const ids = new Set<string>();
      for (const page of pagesOf(recordIds, PAGE_SIZE)) {
        for (const id of await port.listLinkedIds(page)) ids.add(id);
      }
      const records = [];
      for (const page of pagesOf([...ids], PAGE_SIZE))
        records.push(...(await readPage(page)));
      if (records.length < ids.size) throw new Problem('shortRead');
      return records;
    },
    readPhoto: async recordId => (await port.readPhoto(recordId)) ?? undefined,
    thumbnailUri: async contact =>
      contact.photo && system.thumbnailUri(contact),
    fit,
    apply,
    async link(recordIds) {
      const operations = mapping.linking(recordIds);
      if (operations.length === 0) return;
      await port.apply(operations).catch(cause => {
        throw new Problem('writeFailed', {}, { cause });
      });
    },
    onChange(listener) {
      const subscription = port.onChange(listener);
      return () => subscription.remove();
    },
    openSystemForm: contact => system.openForm(contact),
  };
}
