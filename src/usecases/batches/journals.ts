import { subDays } from 'date-fns';
import { summaryOf } from '../../domain/batches/journal';
import { pendingOutcomes } from '../../domain/batches/locate';
import { awaitsAnswer, type BatchSummary } from '../../domain/batches/plan';
import {
  journalFolder,
  type OpenJournal,
} from '../../repositories/journalFolder';
import type { Core } from '../../store/core';
import { readBook } from '../book/readBook';
import { passMarks } from './batchMarks';
import { findRecords } from './findRecords';

const DAYS_KEPT = 30;

const newestFirst = (a: BatchSummary, b: BatchSummary) =>
  a.id < b.id ? 1 : -1;

function relist({ batches }: Core, id: string, summary?: BatchSummary) {
  batches.recent.setState((listed = []) => {
    const others = listed.filter(batch => batch.id !== id);
    return summary ? [summary, ...others].sort(newestFirst) : others;
  }, true);
  batches.unsettled.delete(id);
}

/** Undefined for a journal that cannot be used, which then leaves the list. */
export async function openJournal(core: Core, id: string) {
  const open = await journalFolder(core.services.files).open(id);
  if (typeof open !== 'string') return open;
  if (open === 'damaged') {
    core.damagedRecords.setState(names => [...names, 'journal'], true);
  }
  relist(core, id);
  return undefined;
}

/** Ends a journal with its summary, on a line of its own for the list to read. */
export async function saveState(
  core: Core,
  open: OpenJournal,
  state: BatchSummary['state'],
) {
  await open.save();
  const summary = summaryOf(open.journal, state);
  open.add({ type: 'summary', summary });
  await open.save();
  relist(core, summary.id, summary);
  return summary;
}

/** Works out from the phone how far an interrupted batch got, and records that. */
export async function settle(core: Core, open: OpenJournal) {
  const { journal } = open;
  await readBook(core);
  if (journal.pending.length > 0) {
    const steps = pendingOutcomes(journal, await findRecords(core, journal));
    open.add({ type: 'outcome', steps });
  }
  await passMarks(core, journal, await findRecords(core, journal));
  await saveState(core, open, 'stopped');
}

async function catchUp(core: Core) {
  const { recent, unsettled } = core.batches;
  const folder = journalFolder(core.services.files);
  if (!recent.getState()) {
    const listed = await folder.list();
    for (const { id, summary } of listed) if (!summary) unsettled.add(id);
    const summaries = listed.flatMap(each => each.summary ?? []);
    recent.setState(summaries.sort(newestFirst), true);
  }
  for (const id of [...unsettled]) {
    const open = await openJournal(core, id);
    if (!open) continue;
    // A state is known if only a later summary was torn.
    const { state } = open.journal;
    await (state ? saveState(core, open, state) : settle(core, open));
  }
  const oldest = subDays(core.services.clock.now(), DAYS_KEPT).toISOString();
  for (const batch of recent.getState() ?? []) {
    if (batch.startedAt >= oldest || awaitsAnswer(batch)) continue;
    await folder.remove(batch.id);
    relist(core, batch.id);
  }
}

/** Runs a job under the write lock, once every earlier batch is accounted for. */
export const withJournals = <Result>(core: Core, job: () => Promise<Result>) =>
  core.writeLock.runExclusive(async () => {
    await catchUp(core);
    return job();
  });

/**
 * Waits for a running batch, and passes on the marks of one that was cut short. It
 * never rejects, since trouble with a journal is no reason to go without a backup.
 */
export const settleBatches = (core: Core) =>
  withJournals(core, async () => {}).catch(() => {});

/** The batches of the last 30 days, newest first. One that a kill cut short is `stopped`. */
export const listBatches = (core: Core) =>
  withJournals(core, async () => core.batches.recent.getState() ?? []);

/** Declines the offer to restore. The batch can still be undone later. */
export const leaveBatch = (core: Core, id: string) =>
  withJournals(core, async () => {
    const open = await openJournal(core, id);
    if (open) await saveState(core, open, 'left');
  });
