import { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../api/client';
import {
  createAccountRepository,
  createSessionKeychain,
} from '../repositories/account';
import type { RecordHost } from '../repositories/storedRecord';
import type { PurchaseProof } from '../services/Billing';
import type { Progress } from '../services/pacing';
import type { Services } from '../services/Services';

interface QueueStatus {
  running?: { id: string; progress: Progress; cancel(): void };
  /** Why uploads are waiting. */
  obstacle?: unknown;
}

export const createCloudState = (host: RecordHost, services: Services) => ({
  api: createApiClient(services),
  account: createAccountRepository(host),
  session: createSessionKeychain(services.secrets),
  // Offline, a call should fail and say so. By default it would pause unseen.
  queryClient: new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  }),
  queue: createStore<QueueStatus>(() => ({})),
  /** Paid for, but not yet known to the server. By token. */
  unclaimed: new Map<string, PurchaseProof>(),
  /** Held by whoever uploads, or needs uploads to stand still. */
  uploadLock: new Mutex(),
  /** Keeps a listing of the cloud from bringing back what a delete removed. */
  listLock: new Mutex(),
});

/** The query that lists an account's cloud backups, and with no uid, anyone's. */
export const cloudListKey = (...uid: [string?]) => ['cloudBackups', ...uid];
