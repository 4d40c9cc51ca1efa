import { addTo } from './collections';
import type { DifferentPair, ReviewItem } from './types';

type Cards = readonly { id: string }[];

/** Whether the user called a card of one side and a card of the other different people. */
export type KeptApart = (a: Cards, b: Cards) => boolean;

export function keepApart(pairs: readonly DifferentPair[]): KeptApart {
  const others = new Map<string, string[]>();
  for (const [a, b] of pairs) {
    addTo(others, a, b);
    addTo(others, b, a);
  }
  return function keptApart(a, b): boolean {
    if (a.length > b.length) return keptApart(b, a);
    return a.some(({ id }) =>
      others.get(id)?.some(other => b.some(card => card.id === other)),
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
  const keptApart = keepApart(differentPairs);
  const groups = new Map<string, { id: string }[]>();

  function groupOf(id: string) {
    const group = groups.get(id) ?? [{ id }];
    groups.set(id, group);
    return group;
  }

  function join([first, ...rest]: readonly string[]) {
    for (const id of rest) {
      const [a, b] = [groupOf(first), groupOf(id)];
      if (a === b || keptApart(a, b)) continue;
      const [large, small] = a.length < b.length ? [b, a] : [a, b];
      for (const card of small) {
        large.push(card);
        groups.set(card.id, large);
      }
    }
  }

  // Cards that are plainly one person must not end on two sides.
  items.forEach(item => item.people.forEach(join));
  items.forEach(item => join(item.contactIds));
  return [...new Set(groups.values())]
    .filter(group => group.length > 1)
    .map(group => group.map(card => card.id));
}
