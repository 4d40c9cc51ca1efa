import type { Contact } from '../contact/types';
import type { Plan } from './plan';

export const canDelete = (contact: Contact) =>
  contact.records.some(record => !record.readOnly);

export const planDelete = (contacts: readonly Contact[]): Plan => ({
  kind: 'delete',
  steps: contacts.map(contact => ({
    contacts: [contact],
    writes: [],
    deletes: contact.records,
  })),
});
