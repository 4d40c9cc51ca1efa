import type { CardField } from '../contact/card';
import type { Marks } from '../contact/marks';
import type { Card, Contact, ContactRecord } from '../contact/types';

export const BATCH_KINDS = ['merge', 'delete', 'move', 'restore'] as const;

export type BatchKind = (typeof BATCH_KINDS)[number];

type CardWrite = {
  card: Card;
  /** Given to the card beside the marks that it has or inherits. */
  marks?: Marks;
} & (
  | { type: 'create'; containerId: string }
  | { type: 'update'; record: ContactRecord }
);

/** An update to the record's own card writes nothing: it only gives marks. */
export const onlyMarks = (write: CardWrite) =>
  write.type === 'update' && write.card === write.record.card;

/**
 * One unit of "n of m done". A contact that loses a record passes its star, groups
 * and first-seen date to the step's first write. No two steps share a contact.
 */
export interface Step {
  /** As previewed. If one has changed since, the step is skipped. */
  contacts: readonly Contact[];
  writes: readonly CardWrite[];
  /** Records of `contacts`. A read-only one stays, and the result says so. */
  deletes: readonly ContactRecord[];
  /** Records that give values to the writes, and stay. */
  kept?: readonly ContactRecord[];
}

/** Steps that are too large to hold all at once. */
export interface StepStream {
  length: number;
  /** Hands over a few steps at a time, and awaits `run` before it loads more. */
  feed(run: (steps: readonly Step[]) => Promise<void>): Promise<unknown>;
}

export interface Plan {
  kind: BatchKind;
  steps: readonly Step[] | StepStream;
}

/** `left`: the user has declined the offer to restore. */
export const BATCH_STATES = [
  'finished',
  'stopped',
  'left',
  'undoing',
  'undone',
] as const;

export interface BatchSummary {
  id: string;
  kind: BatchKind;
  startedAt: string;
  state: (typeof BATCH_STATES)[number];
  done: number;
  total: number;
  /** The first few people that it touched. */
  names: string[];
}

export const awaitsAnswer = ({ state }: BatchSummary) =>
  state === 'stopped' || state === 'undoing';

/** Why a contact did not end up as planned. */
export interface Exception {
  name: string;
  /** With `kept` the source stayed; with `incomplete` there was none to keep. */
  reason: 'changed' | 'readOnly' | 'kept' | 'incomplete';
  /** What the account did not store. */
  fields?: CardField[];
}

export interface BatchResult extends BatchSummary {
  exceptions: Exception[];
  /** What stopped it. */
  error?: unknown;
  /** The step that it stopped at, unless several were being written together. */
  failedStep?: Step;
}
