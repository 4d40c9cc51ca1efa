import {
  createPersonFinder,
  refName,
  refTo,
  type PersonRef,
} from '../contact/personRef';
import type { Contact } from '../contact/types';
import { indexBy, pairsOf } from './collections';
import type { DifferentPair } from './types';

export interface DecidedCard extends PersonRef {
  /** Who stands in for the card while it is gone, nearest first. An undo brings it back. */
  mergedInto: PersonRef[];
}

/** The user's answer "Different people", with the cards of each person. */
export interface Decision {
  id: string;
  decidedAt: string;
  people: DecidedCard[][];
}

/** The contact that each card of a decision is today. A card that is gone has none. */
type Whereabouts = ReadonlyMap<DecidedCard, Contact>;

const holdsRecordOf = (contact: Contact, ref: PersonRef) =>
  contact.records.some(({ id }) => ref.recordIds.includes(id));

export function* locateDecided(
  decisions: readonly Decision[],
  byId: ReadonlyMap<string, Contact>,
): Generator<void, Whereabouts> {
  const find = createPersonFinder(byId);
  const whereabouts = new Map<DecidedCard, Contact>();
  let byName: Map<string, Contact[]> | undefined;

  function findOther(ref: PersonRef, taken: ReadonlySet<Contact>) {
    const found = find(ref);
    if (!found || !taken.has(found)) return found;
    byName ??= indexBy(byId.values(), contact => [refName(contact)]);
    const free = (byName.get(ref.name) ?? []).filter(one => !taken.has(one));
    return createPersonFinder(new Map(free.map(one => [one.id, one])))(ref);
  }

  for (const { people } of decisions) {
    // These cards look alike, so none may be taken for one that is already placed.
    const taken = new Set<Contact>();
    const place = (card: DecidedCard, contact: Contact) => {
      whereabouts.set(card, contact);
      taken.add(contact);
    };
    const cards = people.flat();
    for (const card of cards) {
      const contact = find(card);
      if (contact && holdsRecordOf(contact, card)) place(card, contact);
    }
    for (const card of cards.filter(one => !whereabouts.has(one))) {
      const contact = [card, ...card.mergedInto]
        .map(ref => findOther(ref, taken))
        .find(Boolean);
      if (contact) place(card, contact);
    }
    yield;
  }
  return whereabouts;
}

/** Each person's contacts. People who are no longer on the phone are left out. */
export const peopleOf = ({ people }: Decision, whereabouts: Whereabouts) =>
  people
    .map(cards => cards.flatMap(card => whereabouts.get(card) ?? []))
    .filter(contacts => contacts.length > 0);

export const differentPairs = (
  decisions: readonly Decision[],
  whereabouts: Whereabouts,
): DifferentPair[] =>
  decisions
    .flatMap(decision => pairsOf(peopleOf(decision, whereabouts)))
    .flatMap(([ours, theirs]) =>
      ours.flatMap(a => theirs.map(b => [a.id, b.id] as const)),
    );

/** Returns the same array when no card has changed. */
export function changeCards(
  decisions: Decision[],
  change: (card: DecidedCard) => DecidedCard,
) {
  const changed = decisions.map(decision => ({
    ...decision,
    people: decision.people.map(cards => cards.map(change)),
  }));
  return JSON.stringify(changed) === JSON.stringify(decisions)
    ? decisions
    : changed;
}

/** Today's ids, names and numbers. A merged card stays as it was, for an undo to match. */
export const refreshed = (card: DecidedCard, contact?: Contact): DecidedCard =>
  contact && (card.mergedInto.length === 0 || holdsRecordOf(contact, card))
    ? { ...card, ...refTo(contact) }
    : card;
