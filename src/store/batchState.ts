import { createStore } from 'zustand/vanilla';
import type {
  BatchKind,
  BatchResult,
  BatchSummary,
} from '../domain/batches/plan';
import type { Contact } from '../domain/contact/types';
import type { Progress } from '../services/pacing';
import type { BackupProgress } from './backupState';

export interface BatchProgress extends Progress {
  /** Set while the backup that comes first is under way. */
  stage?: BackupProgress['stage'];
}

interface BatchDisplay {
  running?: { job: BatchKind | 'undo'; progress?: BatchProgress };
  /** A result that takes more than a toast to tell. */
  report?: BatchResult;
}

export const createBatchState = () => ({
  /** Newest first. Undefined until the journals have been listed. */
  recent: createStore<readonly BatchSummary[] | undefined>(() => undefined),
  /** The ids of journals that do not end in a summary yet. */
  unsettled: new Set<string>(),
  /** The normalized name of each of a contact's records. */
  names: new WeakMap<Contact, string[]>(),
  display: createStore<BatchDisplay>(() => ({})),
});
