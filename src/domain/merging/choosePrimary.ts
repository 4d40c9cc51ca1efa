import { LIST_FIELDS, SINGLE_FIELDS } from '../contact/card';
import type { Card, Contact, Container } from '../contact/types';
import { nameFullness } from './mergeNames';

const countValues = (card: Card) =>
  SINGLE_FIELDS.filter(field => card[field] !== undefined).length +
  LIST_FIELDS.reduce((count, field) => count + card[field].length, 0);

/** A SIM keeps only a name and a number. */
export const holdsWholeCards = ({ readOnly, isSim }: Container) =>
  !readOnly && !isSim;

const homesOf = ({ records }: Contact, containers: readonly Container[]) =>
  containers.filter(
    account =>
      holdsWholeCards(account) &&
      records.some(
        record => !record.readOnly && record.containerId === account.id,
      ),
  );

export const canBePrimary = (
  contact: Contact,
  containers: readonly Container[],
) => homesOf(contact, containers).length > 0;

/**
 * The fullest card in a syncing account, else the fullest; of equals, the one with
 * the fuller name. Undefined when all are read-only or on a SIM.
 */
export function choosePrimary(
  contacts: readonly Contact[],
  containers: readonly Container[],
): Contact | undefined {
  const ranked = contacts
    .filter(contact => canBePrimary(contact, containers))
    .map(contact => ({
      contact,
      syncs: homesOf(contact, containers).some(home => home.type !== 'local'),
      values: countValues(contact),
      name: nameFullness(contact),
    }))
    .sort(
      (a, b) =>
        Number(b.syncs) - Number(a.syncs) ||
        b.values - a.values ||
        b.name - a.name,
    );
  return ranked[0]?.contact;
}
