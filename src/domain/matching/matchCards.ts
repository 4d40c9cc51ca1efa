import type { Card, Contact } from '../contact/types';
import { wholeCard } from '../merging/wholeCard';
import { addTo, inBoth, indexBy } from './collections';
import { dividePeople } from './dividePeople';
import { doubtsAbout, type SharedLines } from './doubts';
import { identicalKey } from './identicalKey';
import { indexLookalikes } from './lookalikes';
import { fullNamesOf, personOf } from './person';
import { withKeys, type Keyed } from './ruleKeys';
import { stretch, visit, type Steps } from './steps';
import type { Doubt } from './types';

/** Where a card of a file stands to the address book. */
export type CardMatch =
  | { kind: 'missing' }
  /** `isIdentical` compares photos only by their presence. */
  | { kind: 'alreadyHere'; contact: Contact; isIdentical: boolean }
  | { kind: 'maybeSomeoneElse'; contacts: Contact[]; doubts: Doubt[] };

type Matches = (Extract<CardMatch, { kind: 'alreadyHere' }> | undefined)[];

const CARDS_PER_STEP = 32;

/** Offers for a key a contact that no card has yet, or else the last one. */
function createOffers(index: Map<string, Contact[]>, taken: Set<Contact>) {
  const passed = new Map<string, number>();
  return (key: string): Contact | undefined => {
    const holders = index.get(key) ?? [];
    let at = passed.get(key) ?? 0;
    while (at < holders.length - 1 && taken.has(holders[at])) at++;
    if (at > 0) passed.set(key, at);
    return holders[at];
  };
}

function* matchIdentical(
  cards: readonly Card[],
  contacts: readonly Contact[],
  taken: Set<Contact>,
): Steps<Matches> {
  const index = new Map<string, Contact[]>();
  const offer = createOffers(index, taken);
  const matches: Matches = [];

  function add(contact: Contact) {
    // The system may have linked a restored card to another record since.
    const forms = contact.records.map(record => record.card);
    for (const card of new Set([wholeCard(contact), ...forms])) {
      addTo(index, identicalKey(card), contact);
    }
  }

  function match(card: Card) {
    const contact = offer(identicalKey(card));
    if (contact) taken.add(contact);
    matches.push(
      contact && { kind: 'alreadyHere', contact, isIdentical: true },
    );
  }

  yield* stretch(0, 50, visit(contacts, add, CARDS_PER_STEP));
  yield* stretch(50, 100, visit(cards, match, CARDS_PER_STEP));
  return matches;
}

/** Among one person's contacts, finds a card its own: a free one, with the most in common. */
function createPairing(
  contacts: readonly Contact[],
  shared: SharedLines,
  taken: Set<Contact>,
) {
  function keysOf(card: Card) {
    const person = personOf(withKeys(card));
    const lines = [...person.lines].filter(line => !shared.has(line));
    return new Set([...lines, ...fullNamesOf(person)]);
  }
  const offer = createOffers(indexBy(contacts, keysOf), taken);

  return (card: Card): Contact | undefined => {
    const keys = keysOf(card);
    const common = (contact: Contact) => inBoth(keys, keysOf(contact)).length;
    return [...keys]
      .flatMap(key => offer(key) ?? [])
      .sort(
        (a, b) =>
          Number(taken.has(a)) - Number(taken.has(b)) || common(b) - common(a),
      )[0];
  };
}

/** One match for each card of a file, in order. Cards never match each other. */
export function* matchCards(
  cards: readonly Card[],
  contacts: readonly Contact[],
): Steps<CardMatch[]> {
  if (contacts.length === 0) return cards.map(() => ({ kind: 'missing' }));
  const taken = new Set<Contact>();
  const identical = yield* stretch(
    0,
    30,
    matchIdentical(cards, contacts, taken),
  );
  if (identical.every(match => match !== undefined)) return identical;

  const onPhone = new Map<Card, Keyed<Contact>>();
  const open = new Map<Card, Keyed>();
  // The file's cards are divided too: they may show that a line is a family's,
  // or that a contact fits two people. A card's identical contact takes its place in
  // the file's order, so that restoring the file does not change the division.
  const everyone = new Set<Keyed>();
  function addContact(contact: Contact) {
    const keyed = withKeys(contact);
    onPhone.set(contact, keyed);
    if (!taken.has(contact)) everyone.add(keyed);
  }
  function addCard(card: Card, at: number) {
    const standIn = identical[at] && onPhone.get(identical[at].contact);
    const keyed = standIn ?? open.get(card) ?? withKeys(card);
    if (!standIn) open.set(card, keyed);
    everyone.add(keyed);
  }
  yield* stretch(30, 38, visit(contacts, addContact));
  yield* stretch(38, 40, visit(cards, addCard));
  const division = dividePeople([...everyone], () => false);
  const { people, shared } = yield* stretch(40, 60, division);
  const lookalikesOf = yield* stretch(
    60,
    78,
    indexLookalikes([...open.values()], [...onPhone.values()]),
  );

  const pairings = new Map<Card, ReturnType<typeof createPairing>>();
  function addPairing(person: Keyed[]) {
    if (!person.some(({ card }) => open.has(card))) return;
    const own = person.flatMap(({ card }) => onPhone.get(card)?.card ?? []);
    if (own.length === 0) return;
    const pair = createPairing(own, shared, taken);
    person.forEach(({ card }) => pairings.set(card, pair));
  }
  yield* stretch(78, 80, visit(people, addPairing));

  function match(card: Card): CardMatch {
    const contact = pairings.get(card)?.(card);
    if (contact) {
      taken.add(contact);
      return { kind: 'alreadyHere', contact, isIdentical: false };
    }
    const keyed = withKeys(card);
    const lookalikes = lookalikesOf(keyed);
    if (lookalikes.length === 0) return { kind: 'missing' };
    const person = personOf(keyed);
    const doubts = lookalikes.flatMap(other =>
      doubtsAbout(person, personOf(other), shared),
    );
    return {
      kind: 'maybeSomeoneElse',
      contacts: lookalikes.map(other => other.card),
      doubts: [...new Set(doubts)],
    };
  }

  const matches: CardMatch[] = [];
  const add = (card: Card, at: number) =>
    matches.push(identical[at] ?? match(card));
  yield* stretch(80, 100, visit(cards, add, CARDS_PER_STEP));
  return matches;
}
