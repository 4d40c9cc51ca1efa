import { addTo } from '../matching/collections';
import { LIST_FIELDS, NAME_FIELDS, SINGLE_FIELDS } from './card';
import { valueKey } from './fingerprint';
import { personName } from './names';
import type { Card, Contact, ContactRecord } from './types';

const nameFields = new Set<string>(NAME_FIELDS);

function addLinkedCard(shown: Card, linked: Card): Card {
  const united = { ...shown };
  // A name is taken whole: parts of two spellings would make a third.
  const hasName = personName(shown) !== '';
  for (const field of SINGLE_FIELDS) {
    if (shown[field] !== undefined || linked[field] === undefined) continue;
    if (hasName && nameFields.has(field)) continue;
    Object.assign(united, { [field]: linked[field] });
  }
  for (const field of LIST_FIELDS) {
    const known = new Set(shown[field].map(valueKey));
    const added = linked[field].filter(value => !known.has(valueKey(value)));
    if (added.length > 0) {
      Object.assign(united, { [field]: [...shown[field], ...added] });
    }
  }
  return united;
}

// With the spread first, V8 would give each contact a hidden class of its own.
const contactOf = (card: Card, records: readonly ContactRecord[]): Contact => ({
  id: records[0].contactId,
  containerId: records[0].containerId,
  records,
  ...card,
});

/**
 * The contact that linked records show as. Where they disagree on a single
 * field the first record's value shows; the others stay in `records`.
 */
export function linkRecords(linked: readonly ContactRecord[]): Contact {
  // Nearly every contact has one record, and this runs for each at every start.
  if (linked.length === 1) return contactOf(linked[0].card, linked);
  const records = [...linked].sort(
    (a, b) => Number(a.readOnly) - Number(b.readOnly),
  );
  const shown = records.map(record => record.card).reduce(addLinkedCard);
  return contactOf(shown, records);
}

/** Records by the id of the contact they belong to, in the order first met. */
export function recordsByContact(records: Iterable<ContactRecord>) {
  const byContact = new Map<string, ContactRecord[]>();
  for (const record of records) addTo(byContact, record.contactId, record);
  return byContact;
}

export const contactsOf = (records: Iterable<ContactRecord>): Contact[] =>
  Array.from(recordsByContact(records).values(), linkRecords);
