import { canDelete } from '../batches/planDelete';
import type { Card, Contact, Container } from '../contact/types';
import { keepApart } from './differentPeople';
import { findDuplicateSets } from './duplicateSets';
import { reviewItemsOf } from './reviewItems';
import type { Keyed } from './ruleKeys';
import { stretch, visit, type Steps } from './steps';
import type { DifferentPair, ReviewItem } from './types';

interface Scan {
  /** No contact is in two clear items. One that needs a look may share contacts with any. */
  items: ReviewItem[];
  /** Contact ids. */
  noName: string[];
  noPhoneOrEmail: string[];
}

export const isClear = (item: ReviewItem) =>
  item.people.length === 1 && item.doubts.length === 0;

const isBlank = (text?: string) => !text?.trim();

const hasNoName = (card: Card) =>
  isBlank(card.givenName) && isBlank(card.familyName) && isBlank(card.company);

const hasNoPhoneOrEmail = ({ phones, emails }: Card) =>
  phones.every(phone => isBlank(phone.number)) &&
  emails.every(email => isBlank(email.address));

/** All that Cleanup shows. */
export function* scanContacts(
  contacts: readonly Contact[],
  containers: readonly Container[],
  differentPairs: readonly DifferentPair[],
): Steps<Scan> {
  const scan: Scan = { items: [], noName: [], noPhoneOrEmail: [] };
  const writable: Contact[] = [];
  function sort(contact: Contact) {
    // A messenger's own contacts are neither duplicates to merge nor ours to delete.
    if (!canDelete(contact)) return;
    writable.push(contact);
    if (hasNoName(contact)) scan.noName.push(contact.id);
    if (hasNoPhoneOrEmail(contact)) scan.noPhoneOrEmail.push(contact.id);
  }
  yield* stretch(0, 2, visit(contacts, sort));
  const sets = yield* stretch(2, 30, findDuplicateSets(writable));

  const keptApart = keepApart(
    differentPairs,
    ({ card }: Keyed<Contact>) => card.id,
  );
  const cardCount = sets.reduce((sum, set) => sum + set.members.length, 0);
  let percent = 30;
  for (const set of sets) {
    const from = percent;
    percent = Math.min(100, from + (70 * set.members.length) / cardCount);
    const review = reviewItemsOf(set, containers, keptApart);
    const items = yield* stretch(from, percent, review);
    items.forEach(item => scan.items.push(item));
    yield { done: percent, total: 100 };
  }
  return scan;
}
