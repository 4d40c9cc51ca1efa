import { indexBy } from '../matching/collections';
import { identicalKey } from '../matching/identicalKey';
import { hashText } from './fingerprint';
import { displayName } from './names';
import { emailKey, normalizeName, phoneDigits, phoneKey } from './normalize';
import type { Card, Contact } from './types';

/** A contact's id, with enough beside it to find the person when the id changes. */
export interface PersonRef {
  contactId: string;
  recordIds: string[];
  name: string;
  /** Normalized phones and emails. */
  keys: string[];
  /** A hash of each record's card, which tells it from its look-alikes. */
  prints?: string[];
}

export const refName = (card: Card) => normalizeName(displayName(card));

export const refKeys = (card: Card) =>
  [
    ...card.phones.map(({ number }) => phoneKey(number) ?? phoneDigits(number)),
    ...card.emails.map(({ address }) => emailKey(address)),
  ].filter(Boolean);

export const refPrint = (card: Card) => hashText(identicalKey(card));

const printsOf = ({ records }: Contact) =>
  records.map(record => refPrint(record.card)).sort();

export const refTo = (contact: Contact): PersonRef => ({
  contactId: contact.id,
  recordIds: contact.records.map(record => record.id),
  name: refName(contact),
  keys: refKeys(contact),
  prints: printsOf(contact),
});

// Which of its linked records names a contact can change from one read to the next.
const namesOf = (contact: Contact) =>
  contact.records.length === 1
    ? [refName(contact)]
    : new Set([contact, ...contact.records.map(one => one.card)].map(refName));

const hasNamelessCard = ({ records }: Contact) =>
  records.some(({ card }) => !displayName({ ...card, phones: [], emails: [] }));

/**
 * Finds whom a reference means in today's address book, or nobody. In a part of the
 * book the person may only be hidden, so there a look-alike never stands in.
 */
export function createPersonFinder(
  byId: ReadonlyMap<string, Contact>,
  isWholeBook = true,
) {
  // Built on first need: on most days every id still holds.
  let byRecord: Map<string, Contact[]> | undefined;
  let byName: Map<string, Contact[]> | undefined;

  const inCommon = ({ keys, prints }: PersonRef, contact: Contact) =>
    refKeys(contact).filter(key => keys.includes(key)).length +
    printsOf(contact).filter(print => prints?.includes(print)).length;
  const resembles = (ref: PersonRef, contact: Contact) =>
    refName(contact) === ref.name || inCommon(ref, contact) > 0;

  function holderOfRecords({ contactId, recordIds }: PersonRef) {
    const sameId = byId.get(contactId);
    if (sameId?.records.some(({ id }) => recordIds.includes(id))) return sameId;
    byRecord ??= indexBy(byId.values(), c => c.records.map(({ id }) => id));
    return recordIds.flatMap(id => byRecord?.get(id) ?? []).at(0);
  }

  // A name alone could be a namesake, and a number alone someone on the same line.
  function sameDetails(ref: PersonRef, holder?: Contact) {
    byName ??= indexBy(byId.values(), namesOf);
    const namesakes = byName.get(ref.name) ?? [];
    const { prints = [] } = ref;
    const identical = namesakes.find(
      one => printsOf(one).join() === prints.join(),
    );
    // A card without a name goes by its number or email, so one edit changes both.
    const mayBeEdited = holder && [holder, ...namesakes].every(hasNamelessCard);
    if (identical || mayBeEdited || !isWholeBook) return identical;
    return namesakes
      .filter(contact => inCommon(ref, contact) > 0)
      .sort(
        (a, b) =>
          inCommon(ref, b) - inCommon(ref, a) ||
          refKeys(a).length - refKeys(b).length,
      )
      .at(0);
  }

  return (ref: PersonRef): Contact | undefined => {
    const holder = holderOfRecords(ref);
    if (holder && resembles(ref, holder)) return holder;
    // Android numbers its records afresh after a reset, so an id can be reused.
    return sameDetails(ref, holder) ?? holder;
  };
}
