import type { Card, Contact, Container } from '../contact/types';
import { keepApart } from './differentPeople';
import { findDuplicateSets } from './duplicateSets';
import { reviewItemsOf } from './reviewItems';
import { stretch, type Steps } from './steps';
import type { DifferentPair, ReviewItem } from './types';

export interface Scan {
  /** No contact is in two clear items. One that needs a look may share contacts with any. */
  items: ReviewItem[];
  /** Contact ids. */
  noName: string[];
  noPhoneOrEmail: string[];
}

export const isClear = (item: ReviewItem) => item.doubts.length === 0;

const isBlank = (text?: string) => !text?.trim();

const hasNoName = (card: Card) =>
  isBlank(card.givenName) && isBlank(card.familyName) && isBlank(card.company);

const hasNoPhoneOrEmail = ({ phones, emails }: Card) =>
  phones.every(phone => isBlank(phone.number)) &&
  emails.every(email => isBlank(email.address));

/** A messenger's own contacts are neither duplicates to merge nor ours to delete. */
const isWritable = (contact: Contact) =>
  contact.records.some(record => !record.readOnly);

/** All that Cleanup shows. */
export function* scanContacts(
  contacts: readonly Contact[],
  containers: readonly Container[],
  differentPairs: readonly DifferentPair[],
): Steps<Scan> {
  const writable = contacts.filter(isWritable);
  const sets = yield* stretch(0, 30, findDuplicateSets(writable));

  const keptApart = keepApart(differentPairs);
  const cardCount = sets.reduce((sum, set) => sum + set.contacts.length, 0);
  const items: ReviewItem[][] = [];
  let percent = 30;
  for (const set of sets) {
    const from = percent;
    percent = Math.min(100, from + (70 * set.contacts.length) / cardCount);
    const review = reviewItemsOf(set, containers, keptApart);
    items.push(yield* stretch(from, percent, review));
  }

  return {
    items: items.flat(),
    noName: writable.filter(hasNoName).map(({ id }) => id),
    noPhoneOrEmail: writable.filter(hasNoPhoneOrEmail).map(({ id }) => id),
  };
}
