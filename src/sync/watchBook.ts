import type { Core } from '../store/core';
import { readBook } from '../usecases/book/readBook';

// An account that syncs fires many change events in a row.
const SETTLE_MS = 600;

/** A failure shows in the book's own state, so there is nothing to throw. */
export const refreshBook = (core: Core) =>
  readBook(core, { forScreen: true }).then(
    () => {},
    () => {},
  );

/** Reads the address book now, when it changes, and when the app comes back. */
export function watchBook(core: Core) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queued = false;

  async function refreshWhenQuiet() {
    if (queued) return;
    queued = true;
    await core.readLock.waitForUnlock();
    await core.writeLock.waitForUnlock();
    queued = false;
    clearTimeout(timer);
    await refreshBook(core);
  }

  core.services.addressBook.onChange(() => {
    clearTimeout(timer);
    timer = setTimeout(refreshWhenQuiet, SETTLE_MS);
  });
  core.services.device.onForeground(refreshWhenQuiet);
  return refreshBook(core);
}
