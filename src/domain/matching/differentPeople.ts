import { addTo } from './collections';
import type { DifferentPair, ReviewItem } from './types';

/** Whether the user called a card of one side and a card of the other different people. */
export type KeptApart<Item> = (
  a: readonly Item[],
  b: readonly Item[],
) => boolean;

export function keepApart<Item>(
  pairs: readonly DifferentPair[],
  idOf: (card: Item) => string,
): KeptApart<Item> {
  const others = new Map<string, string[]>();
  for (const [a, b] of pairs) {
    addTo(others, a, b);
    addTo(others, b, a);
  }
  return function keptApart(a, b): boolean {
    if (a.length > b.length) return keptApart(b, a);
    return a.some(ours =>
      others.get(idOf(ours))?.some(id => b.some(theirs => idOf(theirs) === id)),
    );
  };
}

/**
 * The contact ids that "merge every set" merges: each set whole, or in parts
 * where it holds different people. Those never meet, even through a third card.
 */
export function wholeSetGroups(
  items: readonly ReviewItem[],
  differentPairs: readonly DifferentPair[],
): string[][] {
  const keptApart = keepApart(differentPairs, (id: string) => id);
  const groups = new Map<string, string[]>();

  function groupOf(id: string) {
    const group = groups.get(id) ?? [id];
    groups.set(id, group);
    return group;
  }

  function join([first, ...rest]: readonly string[]) {
    for (const id of rest) {
      const [a, b] = [groupOf(first), groupOf(id)];
      if (a === b || keptApart(a, b)) continue;
      const [large, small] = a.length < b.length ? [b, a] : [a, b];
      for (const moved of small) {
        large.push(moved);
        groups.set(moved, large);
      }
    }
  }

  // Cards that are plainly one person must not end on two sides.
  items.forEach(item => item.people.forEach(join));
  items.forEach(item => join(item.contactIds));
  return [...new Set(groups.values())].filter(group => group.length > 1);
}
