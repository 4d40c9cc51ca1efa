import type { Marks } from '../contact/marks';
import { oncePerContact } from '../contact/oncePerContact';
import {
  refKeys,
  refName,
  refPrint,
  type PersonRef,
} from '../contact/personRef';
import type { ContactRecord } from '../contact/types';
import type { BatchSummary } from './plan';

const NAMES_IN_SUMMARY = 3;
const LONGEST_NAME = 80;

/** Enough of a record to find it under another id, and to tell if it was edited. */
export interface Trace {
  id: string;
  containerId: string;
  name: string;
  /** Normalized phones and emails. */
  keys: string[];
  print: string;
  photoPrint?: string;
}

/** Someone whom the batch touches, or their namesake, as they were before it. */
export interface Person {
  contactId: string;
  marks: Marks;
  traces: Trace[];
}

export interface JournalStep {
  name: string;
  /** A create has no `before`, and a made-up id until its outcome is known. */
  writes: {
    before?: ContactRecord;
    after: Trace;
    marks?: Marks;
    onlyMarks?: boolean;
  }[];
  /** As planned, until the outcome tells which of them stayed. */
  deletes: readonly ContactRecord[];
  /** Sources that stayed beside their copy. */
  kept?: readonly ContactRecord[];
}

export interface StepOutcome {
  /** For each write, the record as it read back. Null if the write left nothing. */
  written: (Trace | null)[];
  deletedIds: string[];
  done: boolean;
}

export type BatchFacts = Omit<BatchSummary, 'state' | 'done' | 'names'>;

/** Each intent is on the disk before its writes start. Its outcome follows later. */
export type JournalEntry =
  | { type: 'start'; version: 1; batch: BatchFacts; groupIds: string[] }
  | { type: 'intent'; people: Person[]; steps: JournalStep[] }
  | { type: 'outcome'; steps: StepOutcome[] }
  | { type: 'summary'; summary: BatchSummary };

/** What a batch's entries add up to. */
export interface Journal {
  batch: BatchFacts;
  /** The groups that there were before it. */
  groupIds: string[];
  people: Person[];
  /** Only the writes and deletes that happened. */
  steps: JournalStep[];
  /** Steps that may or may not have happened. */
  pending: JournalStep[];
  done: number;
  /** Undefined until the batch has ended. */
  state?: BatchSummary['state'];
}

// A batch traces a card when it plans, reads back, and looks for it again.
const printOf = oncePerContact(refPrint);

export const traceOf = ({
  id,
  containerId,
  card,
}: Pick<ContactRecord, 'id' | 'containerId' | 'card'>): Trace => ({
  id,
  containerId,
  name: refName(card),
  keys: refKeys(card),
  print: printOf(card),
  photoPrint:
    card.photo?.kind === 'stored' ? card.photo.fingerprint : undefined,
});

export const refToTrace = ({ id, name, keys, print }: Trace): PersonRef => ({
  contactId: id,
  recordIds: [id],
  name,
  keys,
  prints: [print],
});

export function differsFrom(trace: Trace, record: ContactRecord) {
  const { print, photoPrint } = traceOf(record);
  return (
    print !== trace.print || photoPrint !== (trace.photoPrint ?? photoPrint)
  );
}

/** The records that a step changed, deleted or copied, as they were. */
export const formerRecords = ({ writes, deletes, kept = [] }: JournalStep) => [
  ...writes.flatMap(write => write.before ?? []),
  ...deletes,
  ...kept,
];

export const writtenBy = (step: JournalStep) =>
  step.writes.map(({ after }) => after);

export const emptyJournal = (
  batch: BatchFacts,
  groupIds: string[],
): Journal => ({
  batch,
  groupIds,
  people: [],
  steps: [],
  pending: [],
  done: 0,
});

export function addEntry(journal: Journal, entry: JournalEntry) {
  if (entry.type === 'intent') {
    for (const person of entry.people) journal.people.push(person);
    journal.pending = entry.steps;
  } else if (entry.type === 'outcome') {
    journal.pending.forEach((step, position) => {
      const { written, deletedIds, done } = entry.steps[position];
      const writes = step.writes.flatMap((write, index) => {
        const after = written[index];
        return after ? { ...write, after } : [];
      });
      const deletes = step.deletes.filter(({ id }) => deletedIds.includes(id));
      if (writes.length + deletes.length > 0) {
        const kept = step.deletes
          .filter(({ id }) => !deletedIds.includes(id))
          .concat(step.kept ?? []);
        journal.steps.push({ ...step, writes, deletes, kept });
      }
      if (done) journal.done++;
    });
    journal.pending = [];
  } else if (entry.type === 'summary') {
    journal.state = entry.summary.state;
  }
}

export const summaryOf = (
  { batch, done, steps }: Journal,
  state: BatchSummary['state'],
): BatchSummary => ({
  ...batch,
  state,
  done,
  names: steps
    .slice(0, NAMES_IN_SUMMARY)
    .map(({ name }) => [...name].slice(0, LONGEST_NAME).join('')),
});
