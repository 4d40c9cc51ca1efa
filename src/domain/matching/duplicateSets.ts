import type { Contact } from '../contact/types';
import { createUnionFind } from './collections';
import { withKeys, type Keyed } from './ruleKeys';
import { findSimilarNames } from './similarNames';
import { stretch, visit, type Steps } from './steps';
import type { DuplicateSet } from './types';

/** Contacts, by position, that one rule joins. */
type Link = number[];

/** Adds a link to `links` for each value that more than one contact holds. */
function createValueIndex(links: Link[]) {
  const firstHolders = new Map<string, number>();
  const shared = new Map<string, Link>();

  function add(key: string, at: number) {
    const first = firstHolders.get(key);
    if (first === undefined) firstHolders.set(key, at);
    else if (first !== at) {
      let holders = shared.get(key);
      if (!holders) {
        shared.set(key, (holders = [first]));
        links.push(holders);
      }
      if (holders[holders.length - 1] !== at) holders.push(at);
    }
  }

  return { add, firstHolders };
}

/** Links enough pairs to join all similar names, and at most two pairs a name. */
function linkSimilarNames(firstHolders: Map<string, number>, links: Link[]) {
  const holders = Array.from(firstHolders.values());
  const chains = createUnionFind(holders.length);
  const pairCounts = new Int32Array(holders.length);
  return findSimilarNames(Array.from(firstHolders.keys()), (name, others) => {
    const other = others[others.length - 1];
    // Three spellings of a name give all three pairs, since any two may be one person.
    const hasRoom = pairCounts[name] < 2 && pairCounts[other] < 2;
    if (!chains.unite(name, other) && !hasRoom) return;
    pairCounts[name]++;
    pairCounts[other]++;
    links.push([holders[other], holders[name]]);
  });
}

function* gatherSets(
  everyone: readonly Keyed<Contact>[],
  links: readonly Link[],
): Steps<DuplicateSet[]> {
  const { find, unite } = createUnionFind(everyone.length);
  const byRoot = new Map<number, DuplicateSet>();
  const sets: DuplicateSet[] = [];

  function join(holders: Link) {
    for (let i = 1; i < holders.length; i++) unite(holders[0], holders[i]);
  }

  function addLink(holders: Link) {
    const root = find(holders[0]);
    let set = byRoot.get(root);
    if (!set) byRoot.set(root, (set = { members: [], links: [] }));
    set.links.push(holders.map(at => everyone[at]));
  }

  function addMember(member: Keyed<Contact>, at: number) {
    const set = byRoot.get(find(at));
    if (set?.members.push(member) === 1) sets.push(set);
  }

  yield* stretch(0, 20, visit(links, join));
  yield* stretch(20, 70, visit(links, addLink));
  yield* stretch(70, 100, visit(everyone, addMember));
  return sets;
}

/** Joins every two contacts with an equal or similar name, or a phone or email in common. */
export function* findDuplicateSets(
  contacts: readonly Contact[],
): Steps<DuplicateSet[]> {
  const everyone: Keyed<Contact>[] = [];
  const links: Link[] = [];
  const byName = createValueIndex(links);
  const byLine = createValueIndex(links);

  function addValues(contact: Contact, at: number) {
    const keyed = withKeys(contact);
    everyone.push(keyed);
    if (keyed.name) byName.add(keyed.name, at);
    for (const line of keyed.lines) byLine.add(line, at);
  }

  yield* stretch(0, 40, visit(contacts, addValues));
  yield* stretch(40, 90, linkSimilarNames(byName.firstHolders, links));
  return yield* stretch(90, 100, gatherSets(everyone, links));
}
