import { clear, createStore, delMany, get, setMany } from 'idb-keyval';
import type { Disk } from '../standins/disk';

/** A disk in IndexedDB, so that a phone survives a reload. */
export function createBrowserDisk(
  name: string,
): Disk & { erase(): Promise<void> } {
  const store = createStore(name, 'disk');
  return {
    get: key => get(key, store),
    setMany: entries => setMany(entries, store),
    removeMany: keys => delMany(keys, store),
    erase: () => clear(store),
  };
}
