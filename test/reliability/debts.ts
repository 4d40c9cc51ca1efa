import type { BatchSummary } from '../../src/domain/batches/plan';
import { byUndo, type Recovery } from './recovery';
import {
  factsOf,
  missingFrom,
  STAR,
  tokensOf,
  type Fact,
  type SeenRecord,
  type Sight,
} from './sight';
import { GROUPS } from './tokens';

/** What the app has undertaken to bring back, and how. */
export interface Debt {
  name: string;
  facts: Fact[];
  recovery: Recovery;
  /** What a batch's Undo may take off the phone without asking. */
  expendable: Fact[];
  /** The values of which a merge left fewer copies, so that one stands for several. */
  absorbed: Fact[];
  /** The traits of each contact of linked records that a batch touched or copied. */
  kin: string[][];
}

export const isAmong = (facts: Fact[], { what, of }: Fact) =>
  facts.some(
    fact => fact.what === what && (!of || of.some(t => fact.of?.includes(t))),
  );

const copiesOf = (token: string, { records }: Sight) =>
  tokensOf(records).filter(each => each === token).length;

const multiplied = (from: Sight, to: Sight) =>
  factsOf(to.records, []).filter(
    ({ what }) => copiesOf(what, to) > copiesOf(what, from),
  );

const holderOf = ({ place }: SeenRecord, { people }: Sight) =>
  people.find(person => person.traits.has(place));

export const marksGained = (before: Sight, after: Sight) =>
  after.people.flatMap(({ records, traits, marks }) =>
    marks
      .filter(m => records.some(r => !holderOf(r, before)?.traits.has(m.what)))
      .map(({ what }) => ({ what, of: [...traits] })),
  );

/** Whom a restore added goes again with its Undo, and so does any mark given since. */
const restored = (before: Sight, after: Sight) => [
  ...multiplied(before, after),
  ...after.people
    .filter(({ records }) => !records.some(one => holderOf(one, before)))
    .flatMap(({ traits }) =>
      [STAR, ...GROUPS].map(what => ({ what, of: [...traits] })),
    ),
];

export function debtOfBatch(
  { id, kind }: BatchSummary,
  before: Sight,
  after: Sight,
): Debt {
  const key = ({ place, tokens }: SeenRecord) => [place, ...tokens].join();
  const unchanged = after.records.map(key);
  const touched = before.records.filter(one => !unchanged.includes(key(one)));
  const people = touched.flatMap(record => holderOf(record, before) ?? []);
  const copied =
    kind === 'move' ? multiplied(before, after).map(({ what }) => what) : [];
  const sources = before.people.filter(({ records }) =>
    records.some(({ tokens }) => tokens.every(token => copied.includes(token))),
  );
  return {
    name: `undoing a ${kind}`,
    facts: factsOf(touched, people),
    recovery: byUndo(id),
    expendable: [
      ...marksGained(before, after),
      ...(kind === 'restore' ? restored(before, after) : []),
    ],
    absorbed: kind === 'merge' ? multiplied(after, before) : [],
    kin: [...people, ...sources].flatMap(one =>
      one.records.length > 1 ? [[...one.traits]] : [],
    ),
  };
}

/** Keeps track of a debt's people as their records are edited and copied. */
export function followDebt(debt: Debt, before: Sight, after: Sight) {
  const follow = (traits: string[]) => {
    const isTheirs = (record: SeenRecord) =>
      holderOf(record, before)
        ? traits.includes(record.place)
        : record.tokens.some(token => traits.includes(token));
    const theirs = after.records.filter(isTheirs);
    const fresh = tokensOf(theirs).filter(one => copiesOf(one, before) === 0);
    return [...new Set([...traits, ...fresh, ...theirs.map(r => r.place)])];
  };
  const followed = ({ what, of }: Fact) => ({ what, of: of && follow(of) });
  debt.facts = debt.facts.map(followed);
  debt.expendable = debt.expendable.map(followed);
  debt.kin = debt.kin.map(follow);
}

/** What undoing the first of these debts' batches had no right to take. */
export function lostByUndo(
  [{ expendable, kin }, ...later]: Debt[],
  gone: Fact[],
  now: Sight,
) {
  // Linked records may come back apart, with their marks on only one of them.
  const withKin = ({ what, of }: Fact) => ({
    what,
    of: of?.concat(...kin.filter(traits => traits.some(t => of.includes(t)))),
  });
  const absorbed = later.flatMap(debt => debt.absorbed);
  const wanted = gone.filter(
    fact => !isAmong(expendable, fact) || isAmong(absorbed, fact),
  );
  return missingFrom(now, wanted.map(withKin));
}
