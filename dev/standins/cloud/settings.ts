import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type {
  PurchaseOutcome,
  PurchaseProof,
} from '../../../src/services/Billing';
import type { Disk } from '../disk';

const KEY = 'cloud';

interface Settings {
  /** The scope of this phone's switches in the backend. */
  phoneName: string;
  /** The Apple ID or Google account, for signing in and for the store. */
  login: string;
  cancelsSignIn: boolean;
  storeAnswer: PurchaseOutcome['status'] | 'unreachable';
  /** How fast files travel. 0 is as fast as they can. */
  bytesPerSecond: number;
  /** The uid on a purchase that waits for approval. */
  pendingFor?: string;
  unfinished?: PurchaseProof;
}

export type CloudSettings = Awaited<ReturnType<typeof openCloudSettings>>;

/** What Apple or Google know about this phone. It outlives a restart of the app. */
export async function openCloudSettings(disk: Disk) {
  const stored = await disk.get<Settings>(KEY);
  const settings = createStore<Settings>(() => ({
    phoneName: uuid(),
    login: 'alex',
    cancelsSignIn: false,
    storeAnswer: 'purchased',
    bytesPerSecond: 0,
    ...stored,
  }));
  const save = () => disk.setMany([[KEY, settings.getState()]]);
  settings.subscribe(save);
  await save();
  return settings;
}
