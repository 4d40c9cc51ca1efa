import type { Contact, Container } from '../contact/types';
import { addTo, pairsOf } from './collections';
import { describeGroup } from './describeGroup';
import type { KeptApart } from './differentPeople';
import { dividePeople } from './dividePeople';
import type { Keyed } from './ruleKeys';
import { stretch, visit, type Steps } from './steps';
import type { DuplicateSet, ReviewItem } from './types';

/** The cards of one person. */
type Member = Keyed<Contact>[];

/** A household fits in one item; an office is dealt out over several. */
const MOST_PEOPLE_AN_ITEM = 6;
const ITEMS_PER_STEP = 8;

/** Like names sit together, and each run starts with the last of the one before. */
function* shortRuns(people: Member[]): Steps<Member[][]> {
  const byName = new Map<string, Member[]>();
  yield* visit(people, one => addTo(byName, one[0].name, one));
  const sorted = [...byName.keys()]
    .sort()
    .flatMap(key => byName.get(key) ?? []);
  const runs: Member[][] = [];
  for (let at = 0; at < sorted.length - 1; at += MOST_PEOPLE_AN_ITEM - 1) {
    runs.push(sorted.slice(at, at + MOST_PEOPLE_AN_ITEM));
  }
  return runs;
}

/** Small groups of people whom a rule joins directly, none inside an earlier one. */
function* doubtfulGroups(
  { links }: DuplicateSet,
  people: readonly Member[],
  keptApart: KeptApart<Keyed<Contact>>,
): Steps<Member[][]> {
  if (people.length === 1) return [];
  const owners = new Map<Keyed, Member>();
  for (const person of people)
    for (const card of person) owners.set(card, person);
  const groups: Member[][] = [];
  const groupsWith = new Map<Member, Member[][]>();

  function add(group: Member[]) {
    const isCovered = groupsWith
      .get(group[0])
      ?.some(earlier => group.every(person => earlier.includes(person)));
    if (isCovered) return;
    groups.push(group);
    group.forEach(person => addTo(groupsWith, person, group));
  }

  function addRun(run: Member[]) {
    const pairs = pairsOf(run);
    const open = pairs.filter(([a, b]) => !keptApart(a, b));
    if (open.length === pairs.length) add(run);
    else open.forEach(add);
  }

  const crowds: Member[][] = [];
  yield* visit(links, holders => {
    const linked = [
      ...new Set(holders.map(card => owners.get(card) ?? [card])),
    ];
    if (linked.length > MOST_PEOPLE_AN_ITEM) crowds.push(linked);
    else if (linked.length > 1) addRun(linked);
  });
  for (const crowd of crowds) {
    const runs = yield* stretch(100, 100, shortRuns(crowd));
    yield* stretch(100, 100, visit(runs, addRun));
    yield { done: 1, total: 1 };
  }
  return groups;
}

/** An item for each person with several cards, then those for people who may be one. */
export function* reviewItemsOf(
  set: DuplicateSet,
  containers: readonly Container[],
  keptApart: KeptApart<Keyed<Contact>>,
): Steps<ReviewItem[]> {
  const division = dividePeople(set.members, keptApart);
  const { people, shared } = yield* stretch(0, 30, division);
  const doubtful = yield* stretch(
    30,
    40,
    doubtfulGroups(set, people, keptApart),
  );
  const items: ReviewItem[] = [];
  const describe = (group: Member[]) =>
    items.push(describeGroup(group, shared, containers));
  const groups = people
    .filter(person => person.length > 1)
    .map(person => [person])
    .concat(doubtful);
  yield* stretch(40, 100, visit(groups, describe, ITEMS_PER_STEP));
  return items;
}
