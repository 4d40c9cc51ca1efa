import type { ContactRecord, Container } from '../../domain/contact/types';
import type { AddressBook, WriteOperation } from './AddressBook';

// CNErrorCodeRecordNotWritable and CNErrorCodeParentContainerNotWritable, as NSError describes them.
const RECORD_REFUSED = 'CNErrorDomain Code=206';
const ACCOUNT_REFUSED = 'CNErrorDomain Code=207';

/** iOS has no read-only flag, so what it has once refused counts as read-only from then on. */
export function createRefusals() {
  const refusedIds = new Set<string>();
  return {
    markAccount: (account: Container) =>
      refusedIds.has(account.id) ? { ...account, readOnly: true } : account,

    markRecord: (record: ContactRecord) =>
      refusedIds.has(record.id) || refusedIds.has(record.containerId)
        ? { ...record, readOnly: true }
        : record,

    /** Learns from a failed save. If several could be to blame, each is saved as it is. */
    async learn(
      error: unknown,
      operations: readonly WriteOperation[],
      read: (ids: string[]) => Promise<ContactRecord[]>,
      apply: AddressBook['apply'],
    ) {
      const isAccount = String(error).includes(ACCOUNT_REFUSED);
      if (!isAccount && !String(error).includes(RECORD_REFUSED)) return;
      const records: ContactRecord[] = [];
      const blamed = new Set<string | undefined>();
      for (const operation of operations) {
        if (operation.type === 'create') {
          blamed.add(isAccount ? operation.containerId : undefined);
        } else if (operation.type === 'update') records.push(operation.record);
        else records.push(...(await read([operation.recordId])));
      }
      const suspects = new Map(
        records.map(record => [
          isAccount ? record.containerId : record.id,
          record,
        ]),
      );
      const [suspect, ...others] = new Set([...blamed, ...suspects.keys()]);
      if (others.length > 0) {
        for (const record of suspects.values()) {
          await apply([{ type: 'update', record, card: record.card }]).catch(
            () => {},
          );
        }
      } else if (suspect) refusedIds.add(suspect);
    },
  };
}
