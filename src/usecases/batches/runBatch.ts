import { v7 as timeOrderedId } from 'uuid';
import { summaryOf } from '../../domain/batches/journal';
import {
  onlyMarks,
  type BatchResult,
  type Exception,
  type Plan,
  type Step,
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

/**
 * Steps that only add go together. The first to write to an account goes alone,
 * since iOS shows that an account is read-only only by refusing.
 */
function inTurns(steps: readonly Step[], triedAccounts: Set<string>) {
  const turns: Step[][] = [];
  let shared: Step[] = [];
  for (const step of steps) {
    const canShare =
      step.deletes.length === 0 &&
      step.writes.every(write =>
        write.type === 'create'
          ? triedAccounts.has(write.containerId)
          : onlyMarks(write),
      );
    if (!canShare || shared.length === CARDS_PER_WRITE) shared = [];
    if (!canShare) turns.push([step]);
    else if (shared.push(step) === 1) turns.push(shared);
    for (const write of step.writes) {
      if (write.type === 'create') triedAccounts.add(write.containerId);
    }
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
    const triedAccounts = new Set<string>();
    let handled = 0;
    let failedStep: Step | undefined;
    async function run(some: readonly Step[]) {
      for (const turn of inTurns(some, triedAccounts)) {
        onProgress?.({ done: handled, total: steps.length });
        await pace();
        const noted = await runTurn(turn).catch(error => {
          if (turn.length === 1) [failedStep] = turn;
          throw error;
        });
        exceptions.push(...noted);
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
      const summary = summaryOf(open.journal, 'stopped');
      return { ...summary, exceptions, error, failedStep };
    }
  });
