export const MOST_EDITS = 2;

type Letters = ArrayLike<string>;

/** What two spellings have between their common start and their common end. */
interface Difference {
  start: number;
  endA: number;
  endB: number;
}

/** How many letters an edit takes from each spelling: changed, removed or added. */
const EDITS = [
  { a: 1, b: 1 },
  { a: 1, b: 0 },
  { a: 0, b: 1 },
];
const EDIT_PAIRS = EDITS.flatMap(head =>
  EDITS.map(tail => ({ head, tail, added: head.b + tail.b - head.a - tail.a })),
);

export function findDifference(a: Letters, b: Letters): Difference {
  let start = 0;
  let endA = a.length;
  let endB = b.length;
  while (start < endA && a[start] === b[start]) start++;
  while (start < endA && start < endB && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  return { start, endA, endB };
}

/** A difference starts and ends with an edit. These are the two, if equal letters lie between. */
export function outerEdits(
  a: Letters,
  b: Letters,
  { start, endA, endB }: Difference,
) {
  for (let i = 0; i < EDIT_PAIRS.length; i++) {
    const pair = EDIT_PAIRS[i];
    if (pair.added !== endB - endA) continue;
    const from = start + pair.head.a;
    const to = endA - pair.tail.a;
    const shift = pair.head.b - pair.head.a;
    let at = from;
    while (at < to && a[at] === b[at + shift]) at++;
    if (at === to && from < to) return pair;
  }
  return undefined;
}

/** Linear in the length, where the full distance is quadratic: a name may be a pasted page. */
export function areWithinTwoEdits(a: string, b: string) {
  const difference = findDifference(a, b);
  const { start, endA, endB } = difference;
  return (
    (endA - start <= MOST_EDITS && endB - start <= MOST_EDITS) ||
    outerEdits(a, b, difference) !== undefined
  );
}
