import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createFavoritesRepository } from '../repositories/favorites';
import { createFirstSeenRepository } from '../repositories/firstSeen';
import { createGroupsRepository } from '../repositories/groups';
import { createSettingsRepository } from '../repositories/settings';
import type { RecordHost } from '../repositories/storedRecord';
import type { Services } from '../services/Services';
import { createBackupState } from './backupState';
import { createBatchState } from './batchState';
import { createBookStore } from './bookStore';
import { createCleanupState } from './cleanupState';
import { createCloudState } from './cloudState';

/** The services and all state of one running app. Every use case takes it first. */
export type Core = ReturnType<typeof createCore>;

export function createCore(services: Services) {
  const damagedRecords = createStore<string[]>(() => []);
  const host: RecordHost = {
    storage: services.storage,
    clock: services.clock,
    onDamaged: name => damagedRecords.setState(all => [...all, name], true),
  };
  return {
    services,
    book: createBookStore(),
    /** Keeps reads of the address book from overtaking each other. */
    readLock: new Mutex(),
    /** Held for the whole of an edit, a batch or a restore. */
    writeLock: new Mutex(),
    online: createStore<boolean>(() => true),
    damagedRecords,
    settings: createSettingsRepository(host),
    favorites: createFavoritesRepository(host),
    groups: createGroupsRepository(host),
    firstSeen: createFirstSeenRepository(host),
    backups: createBackupState(host),
    batches: createBatchState(),
    cleanup: createCleanupState(host),
    cloud: createCloudState(host, services),
  };
}
