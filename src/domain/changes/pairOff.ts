import { addTo } from '../matching/collections';

const ITEMS_PER_STEP = 64;

interface Pairing<Before, After> {
  pairs: [Before, After][];
  deleted: readonly Before[];
  added: readonly After[];
}

/**
 * Finds who is who in two versions of a list, in steps. Each rule in turn gives
 * keys to the items that are still single, and two that share a key become a pair.
 */
export function* pairOff<Item, Before extends Item, After extends Item>(
  before: readonly Before[],
  after: readonly After[],
  rules: readonly ((item: Item) => readonly string[])[],
): Generator<void, Pairing<Before, After>> {
  const pairs: [Before, After][] = [];
  const taken = new Set<After>();
  let deleted = before;
  let added = after;
  let work = 0;

  for (const keysOf of rules) {
    if (deleted.length === 0 || added.length === 0) break;
    // Filled backwards, so that popping pairs equals in their order.
    const waiting = new Map<string, After[]>();
    for (const item of [...added].reverse()) {
      for (const key of keysOf(item)) addTo(waiting, key, item);
      if (++work % ITEMS_PER_STEP === 0) yield;
    }

    const single: Before[] = [];
    for (const item of deleted) {
      const partner = takeFirst(keysOf(item), waiting, taken);
      if (partner) pairs.push([item, partner]);
      else single.push(item);
      if (++work % ITEMS_PER_STEP === 0) yield;
    }
    deleted = single;
    added = added.filter(item => !taken.has(item));
  }
  return { pairs, deleted, added };
}

function takeFirst<Item>(
  keys: readonly string[],
  waiting: Map<string, Item[]>,
  taken: Set<Item>,
) {
  for (const key of keys) {
    const queue = waiting.get(key);
    for (let item = queue?.pop(); item; item = queue?.pop()) {
      if (taken.has(item)) continue;
      taken.add(item);
      return item;
    }
  }
  return undefined;
}
