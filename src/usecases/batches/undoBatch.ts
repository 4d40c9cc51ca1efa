import { traceOf, type Journal } from '../../domain/batches/journal';
import { homeOf, type Located } from '../../domain/batches/locate';
import type { BatchResult, Exception } from '../../domain/batches/plan';
import {
  planUndoStep,
  type PutBack,
  type UndoStep,
} from '../../domain/batches/planUndo';
import type { CardField } from '../../domain/contact/card';
import type { Card } from '../../domain/contact/types';
import { Problem } from '../../domain/problem';
import type { OpenJournal } from '../../repositories/journalFolder';
import { createPacer, mapPaced } from '../../services/pacing';
import type { BatchProgress } from '../../store/batchState';
import type { Core } from '../../store/core';
import { backUp } from '../backups/backUp';
import { readBook, rereadRecords } from '../book/readBook';
import { returnMarks } from './batchMarks';
import { findRecords } from './findRecords';
import { openJournal, saveState, withJournals } from './journals';
import {
  CARDS_PER_WRITE,
  deleteRecords,
  requireLeaveToDelete,
  writeCards,
  type CardOperation,
} from './writeCards';

interface UndoOptions {
  /** Asked first if some contacts were edited since. A no rejects with `cancelled`. */
  confirmEdited?(cards: Card[]): Promise<boolean>;
  onProgress?(progress: BatchProgress): void;
}

async function planUndo(core: Core, journal: Journal) {
  const found = await findRecords(core, journal);
  const steps = await mapPaced(journal.steps, one => planUndoStep(one, found));
  return { found, steps };
}

async function operationOf(
  core: Core,
  open: OpenJournal,
  { before, now }: PutBack,
): Promise<CardOperation> {
  const { systemStarred } = before;
  const card = { ...before.card };
  if (now && traceOf(now).photoPrint === traceOf(before).photoPrint) {
    card.photo = now.card.photo;
  } else if (card.photo) {
    card.photo = { kind: 'inline', base64: await open.readPhoto(before.id) };
  }
  if (now) return { type: 'update', record: now, card, systemStarred };
  const { containers } = core.book.getState();
  const containerId = homeOf(before.containerId, containers);
  return { type: 'create', containerId, card, systemStarred };
}

/** Like a batch, it takes nothing away until what replaces it has been read back. */
async function carryOut(
  core: Core,
  open: OpenJournal,
  { found, steps }: { found: Located; steps: UndoStep[] },
  { onProgress }: UndoOptions,
) {
  const pace = createPacer();
  const total = steps.reduce(
    (sum, { restores, reverts, removals }) =>
      sum + restores.length + reverts.length + removals.length,
    0,
  );
  let done = 0;
  async function inPages<Item>(items: Item[], job: (page: Item[]) => unknown) {
    for (let start = 0; start < items.length; start += CARDS_PER_WRITE) {
      onProgress?.({ done, total });
      await pace();
      const page = items.slice(start, start + CARDS_PER_WRITE);
      await job(page);
      done += page.length;
    }
  }

  const written: Located = new Map();
  const dropped = new Map<PutBack, CardField[]>();
  async function putBack(page: PutBack[]) {
    const operations = page.map(each => operationOf(core, open, each));
    const readBack = await writeCards(core, await Promise.all(operations));
    page.forEach((each, index) => {
      written.set(each.before.id, readBack[index].record);
      dropped.set(each, readBack[index].dropped);
    });
  }

  await inPages(
    steps.flatMap(step => step.restores),
    putBack,
  );
  const exceptions: Exception[] = [];
  const whole: UndoStep[] = [];
  for (const step of steps) {
    const { name, restores, reverts, removals } = step;
    const fields = [...new Set(restores.flatMap(r => dropped.get(r) ?? []))];
    const reason = reverts.length + removals.length ? 'kept' : 'incomplete';
    if (fields.length > 0) exceptions.push({ name, reason, fields });
    else whole.push(step);
  }
  await inPages(
    whole.flatMap(step => step.reverts),
    putBack,
  );

  const located = new Map([...found, ...written]);
  await rereadRecords(
    core,
    Array.from(written.values(), ({ id }) => id),
  );
  // Before the removals, so that a kill cannot leave a star without its card.
  await returnMarks(core, open.journal, found, located);

  const removedIds = whole.flatMap(step => step.removals).map(({ id }) => id);
  await inPages(removedIds, ids => deleteRecords(core, ids));
  await rereadRecords(core, removedIds);
  return exceptions;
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
      const exceptions = await carryOut(core, open, plan, options);
      return { ...(await saveState(core, open, 'undone')), exceptions };
    } catch (error) {
      // A failed read shows in the book's own state.
      await readBook(core).catch(() => {});
      return { ...unfinished, exceptions: [], error };
    }
  });
