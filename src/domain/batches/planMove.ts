import type { Contact, Container } from '../contact/types';
import { holdsWholeCards } from '../merging/choosePrimary';
import type { Plan } from './plan';

/** The contact's records that a move can take out of an account. */
export const movableRecords = (contact: Contact, sourceId: string) =>
  contact.records.filter(
    record => record.containerId === sourceId && !record.readOnly,
  );

export const moveTargets = (accounts: readonly Container[], sourceId: string) =>
  accounts.filter(
    account => account.id !== sourceId && holdsWholeCards(account),
  );

export const planMove = (
  contacts: readonly Contact[],
  sourceId: string,
  targetId: string,
): Plan => ({
  kind: 'move',
  steps: contacts.flatMap(contact => {
    const deletes = movableRecords(contact, sourceId);
    const writes = deletes.map(({ card }) => ({
      type: 'create' as const,
      containerId: targetId,
      card,
    }));
    return deletes.length > 0 ? { contacts: [contact], writes, deletes } : [];
  }),
});
