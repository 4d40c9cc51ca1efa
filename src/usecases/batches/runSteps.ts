import {
  admitStep,
  judgeStep,
  recordsOf,
  stepName,
  type ReadBack,
} from '../../domain/batches/checks';
import {
  formerRecords,
  traceOf,
  writtenBy,
  type JournalStep,
} from '../../domain/batches/journal';
import type { Exception, Step } from '../../domain/batches/plan';
import { inheritedGroups } from '../../domain/batches/systemGroups';
import { hasStarOrGroup } from '../../domain/contact/marks';
import { Problem } from '../../domain/problem';
import type { OpenJournal } from '../../repositories/journalFolder';
import type { Core } from '../../store/core';
import { readMarks } from '../marks/readMarks';
import { indexBook } from './findRecords';
import {
  deleteRecords,
  readById,
  requireLeaveToDelete,
  writeCards,
  writesNothing,
} from './writeCards';

function operationsOf({ writes, deletes }: Step) {
  const systemStarred = deletes.some(each => each.systemStarred) || undefined;
  return writes.map(write => {
    if (write.type === 'create') return { systemStarred, ...write };
    const { record } = write;
    const gained = inheritedGroups(record, deletes);
    const systemGroups =
      gained.length > 0 ? gained.concat(record.systemGroups ?? []) : undefined;
    return { ...write, systemStarred, systemGroups };
  });
}

/** Gives the function that runs some steps as one: check, journal, write, read back, delete. */
export async function createStepRunner(core: Core, open: OpenJournal) {
  const { addressBook } = core.services;
  const newlyInvolved = await indexBook(core);
  const marksOf = await readMarks(core);
  let plannedCount = 0;

  const journalStep = (step: Step): JournalStep => ({
    name: stepName(step),
    deletes: step.deletes,
    kept: step.kept,
    writes: operationsOf(step).map(write => {
      const { marks } = write;
      const card = addressBook.fit(write.card);
      if (write.type === 'update') {
        const before = write.record;
        const after = traceOf({ ...before, card });
        return { before, after, marks, onlyMarks: writesNothing(write) };
      }
      const id = `planned ${plannedCount++}`;
      return { after: traceOf({ ...write, id, card }), marks };
    }),
  });

  async function journalIntent(steps: JournalStep[]) {
    const people = newlyInvolved([
      ...steps.flatMap(formerRecords).map(traceOf),
      ...steps.flatMap(writtenBy),
    ]).map(({ id, records }) => ({
      contactId: id,
      marks: marksOf(id),
      traces: records.map(traceOf),
    }));

    const atRisk = steps.flatMap(step =>
      formerRecords({ ...step, writes: step.writes.filter(w => !w.onlyMarks) }),
    );
    for (const { id, card } of atRisk) {
      if (!card.photo) continue;
      const photo = await addressBook.readPhoto(id);
      if (!photo) throw new Problem('shortRead');
      await open.savePhoto(id, photo);
    }
    open.add({ type: 'intent', people, steps });
    await open.save();
  }

  /** Once its source is gone, only the journal can lead a star or group to a copy. */
  async function journalCopies(step: Step, readBack: readonly ReadBack[]) {
    const isCopy = step.writes.some(({ type }) => type === 'create');
    const isMarked = step.contacts.some(({ id }) =>
      hasStarOrGroup(marksOf(id)),
    );
    if (!isCopy || !isMarked) return;
    const intent = journalStep(step);
    const writes = intent.writes.map((write, at) => ({
      ...write,
      after: traceOf(readBack[at].record),
    }));
    open.add({ type: 'intent', people: [], steps: [{ ...intent, writes }] });
    await open.save();
  }

  return async (planned: readonly Step[]): Promise<Exception[]> => {
    const ids = planned.flatMap(recordsOf).map(record => record.id);
    const today = await readById(core, ids);
    const admissions = planned.map(step => admitStep(step, today));
    const steps = admissions.flatMap(each => each.admitted ?? []);
    const refusals = admissions.flatMap(each => each.exception ?? []);
    if (steps.length === 0) return refusals;
    if (steps.some(step => step.deletes.length > 0)) {
      await requireLeaveToDelete(core);
    }

    await journalIntent(steps.map(journalStep));
    const readBack = await writeCards(core, steps.flatMap(operationsOf));
    if (steps.length === 1) await journalCopies(steps[0], readBack);
    const verdicts = steps.map(step =>
      judgeStep(step, readBack.splice(0, step.writes.length)),
    );
    await deleteRecords(
      core,
      verdicts.flatMap(verdict => verdict.doomedIds),
    );
    open.add({ type: 'outcome', steps: verdicts.map(each => each.outcome) });
    return [...refusals, ...verdicts.flatMap(verdict => verdict.exceptions)];
  };
}
