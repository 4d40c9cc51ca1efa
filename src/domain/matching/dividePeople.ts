import type { Contact } from '../contact/types';
import { addTo, createUnionFind, indexBy } from './collections';
import type { KeptApart } from './differentPeople';
import { differences, isPersonal, type SharedLines } from './doubts';
import { absorb, fullNamesOf, nobody, personOf, type Person } from './person';
import { stretch, visit, type Steps } from './steps';

type Member = Person<Contact>;
type Fits = (a: Member, b: Member) => boolean;
type KeysOf = (person: Member) => string[];

/** Untangling compares every two. A larger knot is left to the user. */
const LARGEST_KNOT = 48;

/** The one person that all are, unless something tells two of them apart. */
function uniteAll(members: readonly Member[], fits: Fits) {
  const united = absorb(nobody(), members[0]);
  for (let i = 1; i < members.length; i++) {
    if (!fits(united, members[i])) return undefined;
    absorb(united, members[i]);
  }
  return united;
}

/** Joins what can be joined in a knot of several people. Whoever fits two joins neither. */
function untangle(knot: readonly Member[], keysOf: KeysOf, fits: Fits) {
  const holders = indexBy(knot, keysOf);
  const partners = new Map<Member, Member[]>();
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
  const groups = indexBy(knot, member => [find(knot.indexOf(member))]);
  return [...groups.values()].flatMap(group => uniteAll(group, fits) ?? group);
}

/** Joins the members that have a key in common and that nothing tells apart. */
function* joinBy(
  members: readonly Member[],
  keysOf: KeysOf,
  fits: Fits,
): Steps<Member[]> {
  const { find, unite } = createUnionFind(members.length);
  const lastHolders = new Map<string, number>();
  function link(member: Member, at: number) {
    for (const key of keysOf(member)) {
      unite(at, lastHolders.get(key) ?? at);
      lastHolders.set(key, at);
    }
  }
  yield* stretch(0, 50, visit(members, link));

  const knots = new Map<number, Member[]>();
  members.forEach((member, at) => addTo(knots, find(at), member));
  const people: Member[] = [];
  function join(knot: Member[]) {
    const united = knot.length === 1 ? knot[0] : uniteAll(knot, fits);
    if (united) people.push(united);
    else if (knot.length > LARGEST_KNOT) knot.forEach(one => people.push(one));
    else people.push(...untangle(knot, keysOf, fits));
  }
  yield* stretch(50, 100, visit([...knots.values()], join));
  return people;
}

/** Divides the contacts of a set into the people that they plainly are. */
export function* dividePeople(
  contacts: readonly Contact[],
  keptApart: KeptApart,
): Steps<{ people: Member[]; shared: SharedLines }> {
  const cards: Member[] = [];
  const holders = new Map<string, Member[]>();
  function read(contact: Contact) {
    const person = personOf(contact);
    cards.push(person);
    person.lines.forEach(line => addTo(holders, line, person));
  }
  yield* stretch(0, 50, visit(contacts, read));

  const shared = new Set<string>();
  holders.forEach((all, line) => isPersonal(all) || shared.add(line));
  const personalLines: KeysOf = ({ lines }) =>
    [...lines].filter(line => !shared.has(line));
  const fits: Fits = (a, b) =>
    differences(a, b, shared).length === 0 && !keptApart(a.cards, b.cards);

  // Lines go first: they tell whose card it is where a name alone fits two people.
  const byLine = yield* stretch(50, 80, joinBy(cards, personalLines, fits));
  if (byLine.length === 1) return { people: byLine, shared };
  const people = yield* stretch(80, 100, joinBy(byLine, fullNamesOf, fits));
  return { people, shared };
}
