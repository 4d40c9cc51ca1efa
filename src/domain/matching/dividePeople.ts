import type { Card } from '../contact/types';
import { addTo, createUnionFind, indexBy } from './collections';
import { differences, isPersonal, type SharedLines } from './doubts';
import { absorb, fullNamesOf, nobody, personOf, type Person } from './person';
import { bareName } from './readName';
import type { Keyed } from './ruleKeys';
import { stretch, visit, type Steps } from './steps';

type Fits<C extends Card> = (a: Person<C>, b: Person<C>) => boolean;
type KeysOf = (person: Person) => string[];

/** Untangling compares every two. A larger knot is left to the user. */
const LARGEST_KNOT = 48;

/** The one person that all are, unless something tells two of them apart. */
function uniteAll<C extends Card>(
  members: readonly Person<C>[],
  fits: Fits<C>,
) {
  const united = absorb(nobody<C>(), members[0]);
  for (let i = 1; i < members.length; i++) {
    if (!fits(united, members[i])) return undefined;
    absorb(united, members[i]);
  }
  return united;
}

/** Joins what can be joined in a knot of several people. Whoever fits two joins neither. */
function untangle<C extends Card>(
  knot: readonly Person<C>[],
  keysOf: KeysOf,
  fits: Fits<C>,
) {
  const holders = indexBy(knot, keysOf);
  const partners = new Map<Person<C>, Person<C>[]>();
  for (const member of knot) {
    const met = new Set(keysOf(member).flatMap(key => holders.get(key) ?? []));
    const fitting = [...met].filter(
      other => other !== member && fits(member, other),
    );
    if (uniteAll([member, ...fitting], fits)) partners.set(member, fitting);
  }

  const { find, unite } = createUnionFind(knot.length);
  partners.forEach((fitting, member) => {
    for (const other of fitting) {
      if (partners.has(other)) unite(knot.indexOf(member), knot.indexOf(other));
    }
  });
  // The fullest goes first: a card with both mobiles shows that they are one person's.
  const fullestFirst = [...knot].sort(
    (a, b) =>
      fullNamesOf(b).length - fullNamesOf(a).length ||
      b.lines.size - a.lines.size,
  );
  const groups = indexBy(fullestFirst, member => [find(knot.indexOf(member))]);
  return [...groups.values()].flatMap(group => uniteAll(group, fits) ?? group);
}

/** Joins the members that have a key in common and that nothing tells apart. */
function* joinBy<C extends Card>(
  members: readonly Person<C>[],
  keysOf: KeysOf,
  fits: Fits<C>,
): Steps<Person<C>[]> {
  const { find, unite } = createUnionFind(members.length);
  const lastHolders = new Map<string, number>();
  function link(member: Person<C>, at: number) {
    for (const key of keysOf(member)) {
      unite(at, lastHolders.get(key) ?? at);
      lastHolders.set(key, at);
    }
  }
  yield* stretch(0, 50, visit(members, link));

  const knots = new Map<number, Person<C>[]>();
  members.forEach((member, at) => addTo(knots, find(at), member));
  const people: Person<C>[] = [];
  function join(knot: Person<C>[]) {
    const united = knot.length === 1 ? knot[0] : uniteAll(knot, fits);
    if (united) people.push(united);
    else if (knot.length > LARGEST_KNOT) knot.forEach(one => people.push(one));
    else people.push(...untangle(knot, keysOf, fits));
  }
  yield* stretch(50, 100, visit([...knots.values()], join));
  return people;
}

/** Whether each card has a line, or may have its full name, in common with another. */
function* findRelated(cards: readonly Keyed[]): Steps<boolean[]> {
  const isRelated = cards.map(() => false);
  const firstHolders = new Map<string, number>();
  function hold(key: string, at: number) {
    const first = firstHolders.get(key);
    if (first === undefined) firstHolders.set(key, at);
    else isRelated[first] = isRelated[at] = true;
  }
  yield* visit(cards, (card, at) => {
    hold(bareName(card), at);
    for (const line of card.lines) hold(line, at);
  });
  return isRelated;
}

/** Divides cards into the people that they plainly are, and gives each one's cards. */
export function* dividePeople<C extends Card>(
  cards: readonly Keyed<C>[],
  keptApart: (a: Keyed<C>[], b: Keyed<C>[]) => boolean,
): Steps<{ people: Keyed<C>[][]; shared: SharedLines }> {
  // A large set is mostly a chain of similar names, whose cards need no closer look.
  const isRelated = yield* stretch(0, 20, findRelated(cards));
  const strangers: Keyed<C>[][] = [];
  const related: Person<C>[] = [];
  const holders = new Map<string, Person<C>[]>();
  function read(card: Keyed<C>, at: number) {
    if (!isRelated[at]) return strangers.push([card]);
    const person = personOf(card);
    related.push(person);
    person.lines.forEach(line => addTo(holders, line, person));
  }
  yield* stretch(20, 50, visit(cards, read));

  const shared = new Set<string>();
  const personal = new Map<Person, string[]>();
  holders.forEach((all, line) => {
    if (all.length === 1) return;
    if (isPersonal(all)) all.forEach(holder => addTo(personal, holder, line));
    else shared.add(line);
  });
  const personalLines: KeysOf = card => personal.get(card) ?? [];
  const fits: Fits<C> = (a, b) =>
    differences(a, b, shared).length === 0 && !keptApart(a.cards, b.cards);

  // Lines go first: they tell whose card it is where a name alone fits two people.
  const byLine = yield* stretch(50, 80, joinBy(related, personalLines, fits));
  const joined =
    byLine.length > 1
      ? yield* stretch(80, 100, joinBy(byLine, fullNamesOf, fits))
      : byLine;
  return { people: joined.map(one => one.cards).concat(strangers), shared };
}
