import { v7 as timeOrderedId } from 'uuid';
import { summaryOf } from '../../domain/batches/journal';
import type {
  BatchResult,
  Exception,
  Plan,
  Step,
} from '../../domain/batches/plan';
import {
  journalFolder,
  type OpenJournal,
} from '../../repositories/journalFolder';
import { createPacer } from '../../services/pacing';
import type { BatchProgress } from '../../store/batchState';
import type { Core } from '../../store/core';
import { backUp } from '../backups/backUp';
import { rereadRecords } from '../book/readBook';
import { passMarks } from './batchMarks';
import { findRecords } from './findRecords';
import { saveState, settle, withJournals } from './journals';
import { createStepRunner } from './runSteps';
import { CARDS_PER_WRITE, requireLeaveToDelete } from './writeCards';

/** Batches that are given the same review share the first one's backup. Starts as `{}`. */
export interface Review {
  backupId?: string;
}

export interface BatchOptions {
  review?: Review;
  onProgress?(progress: BatchProgress): void;
}

const onlyCreates = ({ writes, deletes }: Step) =>
  deletes.length === 0 && writes.every(write => write.type === 'create');

/** Each step by itself, except that steps which only create go together. */
function inTurns(steps: readonly Step[]) {
  const turns: Step[][] = [];
  for (const step of steps) {
    const last = turns.at(-1);
    const hasRoom = last && last.length < CARDS_PER_WRITE;
    if (hasRoom && onlyCreates(last[0]) && onlyCreates(step)) last.push(step);
    else turns.push([step]);
  }
  return turns;
}

async function beginJournal(core: Core, { kind, steps }: Plan) {
  const { files, clock } = core.services;
  const groups = await core.groups.load();
  const id = timeOrderedId();
  return journalFolder(files).begin(
    { id, kind, startedAt: clock.now().toISOString(), total: steps.length },
    groups.map(group => group.id),
  );
}

async function finish(core: Core, open: OpenJournal) {
  const { journal } = open;
  const touched = journal.steps.flatMap(({ writes, deletes }) => [
    ...writes.map(write => write.after.id),
    ...deletes.map(record => record.id),
  ]);
  await rereadRecords(core, touched);
  await passMarks(core, journal, await findRecords(core, journal));
  return saveState(core, open, 'finished');
}

/**
 * Runs a plan after a backup, so that it can be undone. It rejects only if it could
 * not start; a later failure gives a `stopped` result.
 */
export const runBatch = (
  core: Core,
  plan: Plan,
  { review = {}, onProgress }: BatchOptions = {},
): Promise<BatchResult> =>
  withJournals(core, async () => {
    const { steps } = plan;
    if (!('feed' in steps) && steps.some(step => step.deletes.length > 0)) {
      await requireLeaveToDelete(core);
    }
    review.backupId ??= (await backUp(core, { kind: 'auto', onProgress })).id;

    const open = await beginJournal(core, plan);
    const runTurn = await createStepRunner(core, open);
    const pace = createPacer();
    const exceptions: Exception[] = [];
    let handled = 0;
    async function run(some: readonly Step[]) {
      for (const turn of inTurns(some)) {
        onProgress?.({ done: handled, total: steps.length });
        await pace();
        exceptions.push(...(await runTurn(turn)));
        handled += turn.length;
      }
    }

    core.batches.unsettled.add(open.journal.batch.id);
    try {
      await ('feed' in steps ? steps.feed(run) : run(steps));
      return { ...(await finish(core, open)), exceptions };
    } catch (error) {
      // If this fails too, it is tried again before the journal is next used.
      await settle(core, open).catch(() => {});
      return { ...summaryOf(open.journal, 'stopped'), exceptions, error };
    }
  });
