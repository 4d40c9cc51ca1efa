import isEqual from 'fast-deep-equal';
import type { ReadBack } from '../../domain/batches/checks';
import { onlyMarks } from '../../domain/batches/plan';
import { missingValues } from '../../domain/merging/missingValues';
import { Problem } from '../../domain/problem';
import type { WriteOperation } from '../../services/addressBook/AddressBook';
import type { Core } from '../../store/core';

/** Few enough to map within a frame or two on Hermes, and to hold with their photos. */
export const CARDS_PER_WRITE = 50;

export type CardOperation = Exclude<WriteOperation, { type: 'delete' }>;

export async function readById({ services }: Core, ids: readonly string[]) {
  const records = await services.addressBook.readRecords(ids);
  return new Map(records.map(record => [record.id, record]));
}

export const writesNothing = (operation: CardOperation) =>
  onlyMarks(operation) &&
  operation.systemStarred === undefined &&
  !operation.systemGroups;

/** Writes cards and reads each one back. */
export async function writeCards(
  core: Core,
  operations: readonly CardOperation[],
): Promise<ReadBack[]> {
  const { addressBook } = core.services;
  const needed = operations.filter(each => !writesNothing(each));
  const writtenIds = await addressBook.apply(needed);
  const ids = operations.map(each =>
    each.type === 'update' ? each.record.id : writtenIds[needed.indexOf(each)],
  );
  const stored = await readById(core, ids);
  return operations.map(({ card }, index) => {
    const record = stored.get(ids[index]);
    if (!record) throw new Problem('writeFailed');
    // Most cards come back as they went, and keep all that was derived from them.
    if (isEqual(card, record.card)) {
      return { record: { ...record, card }, dropped: [] };
    }
    const dropped = missingValues(addressBook.fit(card), record.card);
    return { record, dropped };
  });
}

export const deleteRecords = ({ services }: Core, ids: readonly string[]) =>
  services.addressBook.apply(
    ids.map(recordId => ({ type: 'delete', recordId })),
  );

/** A build that cannot read notes would delete them unseen, so the user must agree first. */
export async function requireLeaveToDelete({ services, settings }: Core) {
  if (await services.addressBook.canAccessNotes()) return;
  const { noteLossAccepted } = await settings.load();
  if (!noteLossAccepted) throw new Problem('notesUnreadable');
}
