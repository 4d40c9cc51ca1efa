import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createBackupCatalog } from '../repositories/backupCatalog';
import { createBackupWatch } from '../repositories/backupWatch';
import { createChangeSnapshot } from '../repositories/changeSnapshot';
import type { RecordHost } from '../repositories/storedRecord';
import type { Progress } from '../services/pacing';

export interface BackupProgress extends Progress {
  /** Each counts from zero: records, then contacts, then bytes. */
  stage: 'reading' | 'writing' | 'verifying';
}

export interface BackupStatus {
  /** The catalog has been compared with the folder. */
  listed: boolean;
  /** "Back up now", while it runs. */
  run?: { progress: BackupProgress; cancel(): void };
  /** Contacts added, changed or deleted since the last backup, when that is known. */
  changedCount?: number;
  /** Why Save every change failed the last time it ran. */
  autoSaveError?: unknown;
  backgroundDenied: boolean;
}

export const createBackupState = (host: RecordHost) => ({
  catalog: createBackupCatalog(host),
  snapshot: createChangeSnapshot(host),
  watch: createBackupWatch(host),
  status: createStore<BackupStatus>(() => ({
    listed: false,
    backgroundDenied: false,
  })),
  /**
   * Guards the folder, the snapshot and the watch. Batches take it while they
   * hold the write lock, so its holder must never wait for that one.
   */
  lock: new Mutex(),
});
