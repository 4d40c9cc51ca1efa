import { traceOf, writtenBy, type Journal } from '../../domain/batches/journal';
import type { BatchResult } from '../../domain/batches/plan';
import { planUndoStep } from '../../domain/batches/planUndo';
import type { Card } from '../../domain/contact/types';
import { Problem } from '../../domain/problem';
import { mapPaced } from '../../services/pacing';
import type { BatchProgress } from '../../store/batchState';
import type { Core } from '../../store/core';
import { backUp } from '../backups/backUp';
import { readBook } from '../book/readBook';
import { findRecords } from './findRecords';
import { openJournal, saveState, withJournals } from './journals';
import { requireLeaveToDelete } from './writeCards';
import { writeUndo } from './writeUndo';

interface UndoOptions {
  /** Asked first if some contacts were edited since. A no rejects with `cancelled`. */
  confirmEdited?(cards: Card[]): Promise<boolean>;
  onProgress?(progress: BatchProgress): void;
}

async function printsMergedSince(core: Core, { batch }: Journal) {
  const prints = new Set<string>();
  for (const { id, kind, state } of core.batches.recent.getState() ?? []) {
    if (id <= batch.id || kind !== 'merge' || state === 'undone') continue;
    const later = await openJournal(core, id);
    for (const step of later?.journal.steps ?? []) {
      const traces = writtenBy(step).concat(step.deletes.map(traceOf));
      for (const { print } of traces) prints.add(print);
    }
  }
  return prints;
}

async function planUndo(core: Core, journal: Journal) {
  const found = await findRecords(core, journal);
  const merged = await printsMergedSince(core, journal);
  const steps = await mapPaced(journal.steps, one =>
    planUndoStep(one, found, merged),
  );
  return { found, steps };
}

/**
 * Puts back the records that a batch touched and removes those that it made. It goes
 * by what is on the phone, so one that a failure or a kill has left `undoing` can
 * simply be run again.
 */
export const undoBatch = (
  core: Core,
  id: string,
  options: UndoOptions = {},
): Promise<BatchResult> =>
  withJournals(core, async () => {
    const { confirmEdited, onProgress } = options;
    const open = await openJournal(core, id);
    if (!open || open.journal.state === 'undone') throw new Problem('noUndo');
    await readBook(core);
    let plan = await planUndo(core, open.journal);
    if (plan.steps.some(step => step.removals.length > 0)) {
      await requireLeaveToDelete(core);
    }

    const edited = plan.steps.flatMap(step => step.edited).map(r => r.card);
    if (edited.length > 0 && (await confirmEdited?.(edited)) === false) {
      throw new Problem('cancelled');
    }
    if (edited.length > 0 || plan.steps.some(step => step.guessed)) {
      await backUp(core, { kind: 'auto', onProgress });
      plan = await planUndo(core, open.journal);
    }

    const unfinished = await saveState(core, open, 'undoing');
    try {
      const exceptions = await writeUndo(core, open, plan, options);
      return { ...(await saveState(core, open, 'undone')), exceptions };
    } catch (error) {
      // A failed read shows in the book's own state.
      await readBook(core).catch(() => {});
      return { ...unfinished, exceptions: [], error };
    }
  });
