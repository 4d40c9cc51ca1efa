import { pairOff } from './pairOff';

const MANY = 10;
const MANY_IN_A_SMALL_BOOK = 3;
const LARGE_SHARE = 0.2;

/** What is remembered of a contact in order to notice changes. */
export interface Print {
  id: string;
  /** Of all that a backup holds of the contact. */
  hash: string;
  /** Of the name, phones and emails. */
  person: string;
}

/**
 * Counts the contacts that were added, changed or deleted, in steps. An id
 * comes last as evidence, because a resync hands out new ones.
 */
export function* comparePrints(
  before: readonly Print[],
  after: readonly Print[],
) {
  const { pairs, deleted, added } = yield* pairOff(before, after, [
    ({ hash }: Print) => [hash],
    ({ person }) => [person],
    ({ id }) => [id],
  ]);
  const changed = pairs.filter(([was, is]) => was.hash !== is.hash);
  return {
    addedOrChanged: added.length + changed.length,
    deleted: deleted.map(print => print.person),
  };
}

/** Too many gone to be everyday tidying. */
export const isMassLoss = (gone: number, outOf: number) =>
  gone >= MANY || (gone >= MANY_IN_A_SMALL_BOOK && gone >= outOf * LARGE_SHARE);
