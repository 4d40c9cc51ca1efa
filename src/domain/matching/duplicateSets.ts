import { emailKey, nameKey, phoneKey } from '../contact/normalize';
import type { Contact } from '../contact/types';
import { createUnionFind } from './collections';
import { findSimilarNames } from './similarNames';
import { stretch, visit, type Steps } from './steps';
import { RULES, type DuplicateSet, type Rule } from './types';

/** Contacts, by position, that one rule joins. */
interface Link {
  rule: Rule;
  holders: number[];
}

/** Adds a link to `links` for each value that more than one contact holds. */
function createValueIndex(rule: Rule, links: Link[]) {
  const firstHolders = new Map<string, number>();
  const shared = new Map<string, number[]>();

  function add(key: string | undefined, at: number) {
    if (!key) return;
    const first = firstHolders.get(key);
    if (first === undefined) firstHolders.set(key, at);
    else if (first !== at) {
      let holders = shared.get(key);
      if (!holders) {
        shared.set(key, (holders = [first]));
        links.push({ rule, holders });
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
    links.push({
      rule: 'similarName',
      holders: [holders[other], holders[name]],
    });
  });
}

function* gatherSets(
  contacts: readonly Contact[],
  links: readonly Link[],
): Steps<DuplicateSet[]> {
  const { find, unite } = createUnionFind(contacts.length);
  const byRoot = new Map<number, DuplicateSet>();
  const sets: DuplicateSet[] = [];

  function join({ holders }: Link) {
    for (let i = 1; i < holders.length; i++) unite(holders[0], holders[i]);
  }

  function addLink({ rule, holders }: Link) {
    const root = find(holders[0]);
    let set = byRoot.get(root);
    if (!set) {
      set = { id: contacts[root].id, contacts: [], rules: [], links: [] };
      byRoot.set(root, set);
    }
    const { rules } = set;
    if (!rules.includes(rule)) {
      set.rules = RULES.filter(met => met === rule || rules.includes(met));
    }
    set.links.push(holders.map(at => contacts[at]));
  }

  function addContact(contact: Contact, at: number) {
    const set = byRoot.get(find(at));
    if (set?.contacts.push(contact) === 1) sets.push(set);
  }

  yield* stretch(0, 20, visit(links, join));
  yield* stretch(20, 70, visit(links, addLink));
  yield* stretch(70, 100, visit(contacts, addContact));
  return sets;
}

/** Joins every two contacts with an equal or similar name, or a phone or email in common. */
export function* findDuplicateSets(
  contacts: readonly Contact[],
): Steps<DuplicateSet[]> {
  const links: Link[] = [];
  const byName = createValueIndex('name', links);
  const byPhone = createValueIndex('phone', links);
  const byEmail = createValueIndex('email', links);

  function addValues(contact: Contact, at: number) {
    const { phones, emails } = contact;
    byName.add(nameKey(contact), at);
    for (let i = 0; i < phones.length; i++) {
      byPhone.add(phoneKey(phones[i].number), at);
    }
    for (let i = 0; i < emails.length; i++) {
      byEmail.add(emailKey(emails[i].address), at);
    }
  }

  yield* stretch(0, 40, visit(contacts, addValues));
  yield* stretch(40, 90, linkSimilarNames(byName.firstHolders, links));
  return yield* stretch(90, 100, gatherSets(contacts, links));
}
