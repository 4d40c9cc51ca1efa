import { listBackups } from '../../src/usecases/backups/catalog';
import { listBatches } from '../../src/usecases/batches/journals';
import {
  debtOfBatch,
  followDebt,
  isAmong,
  lostByUndo,
  marksGained,
  type Debt,
} from './debts';
import type { Handset } from './handset';
import { byRestore, onANewPhone, type Recovery } from './recovery';
import { backedUpFacts, factsOf, look, missingFrom, type Fact } from './sight';

/** What a step is allowed to do. Whatever it does not name must stay on the phone. */
export interface Terms {
  /** The user asked for these to go. */
  removes?(fact: Fact): boolean;
  /** A batch may take these off the phone, as long as its Undo returns them. */
  displaces?(fact: Fact): boolean;
  adds?: Fact[];
  undoes?: { id: string; warned: boolean };
  isOutside?: boolean;
}

function expectNone(facts: Fact[], complaint: string) {
  if (facts.length === 0) return;
  throw new Error(`${complaint}: ${JSON.stringify(facts)}`);
}

export type Oracle = Awaited<ReturnType<typeof createOracle>>;

/**
 * Compares the phone before and after each step. It knows nothing of how the app
 * matches or merges, and looks only at copies, so that looking mends nothing.
 */
export async function createOracle(handset: Handset) {
  async function survey() {
    const copy = await handset.copy();
    return {
      ...(await look(copy)),
      batches: await listBatches(copy.core),
      backups: await listBackups(copy.core),
    };
  }
  let now = await survey();
  const debts = new Map<string, Debt>();

  async function recover(facts: Fact[], recovery: Recovery, name: string) {
    let missing = facts;
    if (missing.length === 0) return;
    for await (const sight of recovery(handset)) {
      missing = missingFrom(sight, missing);
      if (missing.length === 0) return;
    }
    expectNone(missing, `Not brought back by ${name}`);
  }

  async function check({
    removes,
    displaces,
    adds = [],
    undoes,
    isOutside,
  }: Terms) {
    const before = now;
    now = await survey();
    const known = [...before.batches, ...before.backups].map(({ id }) => id);
    const batch = now.batches.find(({ id }) => !known.includes(id));
    const backup = now.backups.find(({ id }) => !known.includes(id));
    expectNone(missingFrom(now, adds), 'Not saved');

    const had = factsOf(before.records, before.people);
    const isWanted = (fact: Fact) => !removes?.(fact);
    for (const debt of debts.values()) {
      followDebt(debt, before, now);
      // A group that is gone stays gone.
      debt.facts = debt.facts
        .filter(({ what, of }) => !of || now.lists.includes(what))
        .filter(isWanted);
      debt.expendable.push(...had.filter(fact => !isWanted(fact)));
      debt.absorbed = debt.absorbed.filter(isWanted);
      if (isOutside) debt.expendable.push(...marksGained(before, now));
    }

    let lost = missingFrom(now, had).filter(isWanted);
    if (batch) {
      const debt = debtOfBatch(batch, before, now);
      debts.set(batch.id, debt);
      lost = lost.filter(f => !(displaces?.(f) && isAmong(debt.facts, f)));
    }
    if (undoes) {
      const debt = debts.get(undoes.id)!;
      const open = [...debts.values()];
      lost = lostByUndo(open.slice(open.indexOf(debt)), lost, now);
      if (now.batches.some(b => b.id === undoes.id && b.state === 'undone')) {
        expectNone(missingFrom(now, debt.facts), 'Not put back by Undo');
        debts.delete(undoes.id);
      }
    }
    for (const { id, state } of now.batches) {
      if (state !== 'undoing') continue;
      // The app offers to finish it, which returns some marks and takes others off.
      const { facts, expendable } = debts.get(id)!;
      const inTransit = [...facts, ...expendable];
      lost = lost.filter(fact => !(fact.of && isAmong(inTransit, fact)));
    }
    if (undoes?.warned && backup) {
      debts.set(backup.id, {
        name: 'the backup before an Undo',
        facts: backedUpFacts(before).filter(fact => isAmong(lost, fact)),
        recovery: byRestore(backup),
        expendable: [],
        absorbed: [],
        kin: [],
      });
    } else {
      expectNone(lost, 'Lost');
    }

    if (backup?.kind === 'manual') {
      await recover(backedUpFacts(now), onANewPhone(backup), 'a new backup');
    }
    for (const { facts, recovery, name } of debts.values()) {
      await recover(missingFrom(now, facts), recovery, name);
    }
  }

  return { check, sight: () => now };
}
