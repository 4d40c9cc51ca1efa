export function addTo<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  const list = lists.get(key);
  if (!list) lists.set(key, [item]);
  // A card may hold one number twice.
  else if (list[list.length - 1] !== item) list.push(item);
}

export function indexBy<Key, Item>(
  items: Iterable<Item>,
  keysOf: (item: Item) => Iterable<Key>,
) {
  const index = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) addTo(index, key, item);
  }
  return index;
}

export function pairsOf<Item>(items: readonly Item[]) {
  const pairs: [Item, Item][] = [];
  for (let i = 0; i < items.length; i++) {
    for (let j = i + 1; j < items.length; j++) pairs.push([items[i], items[j]]);
  }
  return pairs;
}

export function some<Item>(
  items: Iterable<Item>,
  test: (item: Item) => boolean,
) {
  for (const item of items) if (test(item)) return true;
  return false;
}

/** Takes the time of the smaller set. */
export const inBoth = <Item>(
  a: ReadonlySet<Item>,
  b: ReadonlySet<Item>,
): Item[] =>
  a.size > b.size ? inBoth(b, a) : [...a].filter(item => b.has(item));

/** Disjoint sets of the numbers below `size`. A set's root is its lowest number. */
export function createUnionFind(size: number) {
  /** How far below each number its parent is. All start as roots, at 0. */
  const drops = new Int32Array(size);

  function find(member: number) {
    let at = member;
    while (drops[at] !== 0) {
      // Pointing at the grandparent halves the path.
      drops[at] += drops[at - drops[at]];
      at -= drops[at];
    }
    return at;
  }

  /** False when the two were in one set already. */
  function unite(a: number, b: number) {
    const rootA = find(a);
    const rootB = find(b);
    if (rootA < rootB) drops[rootB] = rootB - rootA;
    else drops[rootA] = rootA - rootB;
    return rootA !== rootB;
  }

  return { find, unite };
}
