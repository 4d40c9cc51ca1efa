import { refName } from '../contact/personRef';
import type { Contact, Container } from '../contact/types';
import { addTo } from '../matching/collections';
import { matchCards, type CardMatch } from '../matching/matchCards';
import { stretch, visit } from '../matching/steps';
import { canBePrimary } from '../merging/choosePrimary';
import { missingValues } from '../merging/missingValues';
import { wholeCard } from '../merging/wholeCard';
import { isSameAccount } from './accounts';
import type { Doubtful, FileCard } from './types';

/**
 * Divides a file's cards into the missing, the doubtful, and those of each contact.
 * `stubPhotos` has the photo keys of the contacts that Replace cannot write to.
 */
export function* divideCards(
  entries: readonly FileCard[],
  contacts: readonly Contact[],
  containers: readonly Container[],
  stubPhotos: ReadonlyMap<Contact, string | undefined>,
) {
  // A SIM's or a messenger's entry is no reason to leave out a fuller card.
  const whole: Contact[] = [];
  const stubs = new Map<string, Contact[]>();
  function sort(contact: Contact) {
    if (canBePrimary(contact, containers)) whole.push(contact);
    else addTo(stubs, refName(contact), contact);
  }

  function stubMatch(
    { card, accounts, photoKey }: FileCard,
    match: CardMatch,
  ): CardMatch {
    const isItsSource = ({ containerId }: Contact) =>
      containers.some(
        home =>
          home.id === containerId &&
          accounts?.some(each => isSameAccount(each, home)),
      );
    const contact = stubs
      .get(refName(card))
      ?.find(
        stub =>
          (match.kind !== 'alreadyHere' || isItsSource(stub)) &&
          (!photoKey || photoKey === stubPhotos.get(stub)) &&
          missingValues(card, wholeCard(stub)).length === 0,
      );
    return contact
      ? { kind: 'alreadyHere', contact, isIdentical: true }
      : match;
  }

  const missing: FileCard[] = [];
  const doubtful: Doubtful[] = [];
  const found = new Map<Contact, { cards: FileCard[]; sameDetails: boolean }>();
  function place(plain: CardMatch, at: number) {
    const entry = entries[at];
    const match = stubs.size > 0 ? stubMatch(entry, plain) : plain;
    if (match.kind === 'missing') {
      missing.push(entry);
    } else if (match.kind === 'maybeSomeoneElse') {
      const { contacts: lookalikes, doubts } = match;
      doubtful.push({ ...entry, lookalikes, doubts });
    } else {
      const own = found.get(match.contact) ?? { cards: [], sameDetails: true };
      own.cards.push(entry);
      own.sameDetails &&= match.isIdentical;
      found.set(match.contact, own);
    }
  }

  yield* stretch(0, 5, visit(contacts, sort));
  const cards = entries.map(({ card }) => card);
  const matches = yield* stretch(5, 95, matchCards(cards, whole));
  yield* stretch(95, 100, visit(matches, place));
  return { missing, doubtful, found };
}
