import type { Card, Contact } from '../contact/types';
import { wholeCard } from '../merging/wholeCard';
import { addTo, inBoth, indexBy } from './collections';
import { dividePeople } from './dividePeople';
import { doubtsAbout, type SharedLines } from './doubts';
import { identicalKey } from './identicalKey';
import { indexLookalikes } from './lookalikes';
import { fullNamesOf, personOf } from './person';
import { stretch, visit, type Steps } from './steps';
import type { Doubt } from './types';

/** Where a card of a file stands to the address book. */
export type CardMatch =
  | { kind: 'missing' }
  /** `isIdentical` compares photos only by their presence. */
  | { kind: 'alreadyHere'; contact: Contact; isIdentical: boolean }
  | { kind: 'maybeSomeoneElse'; contacts: Contact[]; doubts: Doubt[] };

type Matches = (CardMatch | undefined)[];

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
    const person = personOf(card);
    const lines = [...person.lines].filter(line => !shared.has(line));
    return new Set([...lines, ...fullNamesOf(person)]);
  }
  let offer: ReturnType<typeof createOffers> | undefined;

  return (card: Card): Contact | undefined => {
    offer ??= createOffers(indexBy(contacts, keysOf), taken);
    const keys = keysOf(card);
    const common = (contact: Contact) => inBoth(keys, keysOf(contact)).length;
    return [...keys]
      .flatMap(key => offer?.(key) ?? [])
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
  const open = cards.filter((_, at) => !identical[at]);
  if (open.length === 0) return identical.flatMap(match => match ?? []);

  // The file's cards are divided too: they may show that a line is a family's,
  // or that a contact fits two people. A card's identical contact takes its place in
  // the file's order, so that restoring the file does not change the division.
  const everyone = new Set<Card>(contacts.filter(one => !taken.has(one)));
  identical.forEach((match, at) =>
    everyone.add(match?.kind === 'alreadyHere' ? match.contact : cards[at]),
  );
  const division = dividePeople([...everyone], () => false);
  const { people, shared } = yield* stretch(30, 60, division);
  const lookalikesOf = yield* stretch(60, 80, indexLookalikes(open, contacts));

  const isOpen = new Set(open);
  const isContact = (card: Card): card is Contact => !isOpen.has(card);
  const pairings = new Map<Card, ReturnType<typeof createPairing>>();
  for (const person of people) {
    if (person.cards.length === 1) continue;
    const pair = createPairing(person.cards.filter(isContact), shared, taken);
    person.cards.forEach(card => pairings.set(card, pair));
  }

  function match(card: Card): CardMatch {
    const contact = pairings.get(card)?.(card);
    if (contact) {
      taken.add(contact);
      return { kind: 'alreadyHere', contact, isIdentical: false };
    }
    const lookalikes = lookalikesOf(card);
    if (lookalikes.length === 0) return { kind: 'missing' };
    const doubts = lookalikes.flatMap(other =>
      doubtsAbout(personOf(card), personOf(other), shared),
    );
    return {
      kind: 'maybeSomeoneElse',
      contacts: lookalikes,
      doubts: [...new Set(doubts)],
    };
  }

  const matches: CardMatch[] = [];
  const add = (card: Card, at: number) =>
    matches.push(identical[at] ?? match(card));
  yield* stretch(80, 100, visit(cards, add, CARDS_PER_STEP));
  return matches;
}
