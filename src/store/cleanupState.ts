import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Contact } from '../domain/contact/types';
import type { Decision } from '../domain/matching/decisions';
import type { DifferentPair, ReviewItem, Rule } from '../domain/matching/types';
import { createDifferentPeopleRepository } from '../repositories/differentPeople';
import type { RecordHost } from '../repositories/storedRecord';
import type { Progress } from '../services/pacing';
import type { BookState } from './bookStore';

export type SetList = Rule | 'clear' | 'doubtful';
export type RemovalList = 'noName' | 'noPhoneOrEmail';

/** All that a scan depends on. */
export interface ScanInput {
  book: BookState;
  decisions: readonly Decision[];
}

export interface Findings extends ScanInput {
  pairs: DifferentPair[];
  sets: Record<SetList, ReviewItem[]>;
  removable: Record<RemovalList, Contact[]>;
}

interface ScanState {
  /** Of the last scan that finished. */
  findings?: Findings;
  /** A scan that was left halfway, for the next screen to carry on. */
  unfinished?: ScanInput & { steps: Generator<Progress | void, Findings> };
}

export const createCleanupState = (host: RecordHost) => ({
  differentPeople: createDifferentPeopleRepository(host),
  scan: createStore<ScanState>(() => ({})),
  scanLock: new Mutex(),
});
