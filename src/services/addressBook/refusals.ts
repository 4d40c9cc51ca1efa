import type { ContactRecord, Container } from '../../domain/contact/types';
import type { WriteOperation } from './AddressBook';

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

    /** Learns from a failed save, if only one record or account can be to blame. */
    async learn(
      error: unknown,
      operations: readonly WriteOperation[],
      read: (ids: string[]) => Promise<ContactRecord[]>,
    ) {
      const isAccount = String(error).includes(ACCOUNT_REFUSED);
      if (!isAccount && !String(error).includes(RECORD_REFUSED)) return;
      const targets: { id?: string; containerId: string }[] = [];
      for (const operation of operations) {
        if (operation.type === 'create') targets.push(operation);
        else if (operation.type === 'update') targets.push(operation.record);
        else targets.push(...(await read([operation.recordId])));
      }
      const [suspect, ...others] = new Set(
        targets.map(target => (isAccount ? target.containerId : target.id)),
      );
      if (suspect && others.length === 0) refusedIds.add(suspect);
    },
  };
}
