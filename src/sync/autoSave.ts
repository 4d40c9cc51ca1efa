import type { BookState } from '../store/bookStore';
import type { Core } from '../store/core';
import { writeBackup } from '../usecases/backups/backUp';
import { markedBook } from '../usecases/backups/bookEntries';
import { thinBackups, withBackups } from '../usecases/backups/catalog';
import { expectGone } from '../usecases/backups/losses';
import { reviewChanges } from '../usecases/backups/reviewChanges';
import { settleBatches } from '../usecases/batches/journals';
import { readBook } from '../usecases/book/readBook';

const COUNT_DELAY_MS = 50;
// An account that syncs delivers its changes in several goes.
const SETTLE_MS = 2000;
// Someone who edits, stars or merges in the app usually goes on to the next.
const SETTLE_AFTER_OWN_CHANGE_MS = 15_000;

const isOn = (core: Core) => core.settings.getState().autoSave;

/** Compares the book, as last read, with the last backup, and may save it. */
async function check(core: Core, { save }: { save: boolean }) {
  const { backups, services } = core;
  await settleBatches(core);
  await withBackups(core, async () => {
    await core.readLock.waitForUnlock();
    if (core.book.getState().status !== 'ready') return;
    const book = await markedBook(core);
    const isUnsaved = await reviewChanges(core, book);
    if (!save || !isOn(core)) return;
    if (isUnsaved) await writeBackup(core, book, { kind: 'auto' });
    const checkedAt = services.clock.now().toISOString();
    await backups.watch.update(watch => ({ ...watch, checkedAt }));
    backups.status.setState({ autoSaveError: undefined });
  });
}

const reportTo = (core: Core) => (autoSaveError: unknown) =>
  core.backups.status.setState({ autoSaveError });

/** One run of Save every change with no screen. A failure shows in the status. */
export async function saveIfChanged(core: Core) {
  if (!isOn(core)) return;
  await core.writeLock.waitForUnlock();
  await readBook(core)
    .then(() => check(core, { save: true }))
    .catch(reportTo(core));
}

async function scheduleBackground(core: Core, task: () => Promise<void>) {
  const { background } = core.services;
  const answer = await (
    isOn(core) ? background.start(task) : background.stop()
  ).catch(() => 'denied');
  core.backups.status.setState({ backgroundDenied: answer === 'denied' });
}

/**
 * Follows every read of the address book: keeps the count of changes and the
 * losses current, and with Save every change on, saves once things have settled.
 */
export function startAutoSave(core: Core, backgroundTask: () => Promise<void>) {
  const report = reportTo(core);
  const checkIn = (ms: number, options: { save: boolean }) =>
    setTimeout(() => check(core, options).catch(report), ms);
  let countTimer: ReturnType<typeof checkIn> | undefined;
  let saveTimer: typeof countTimer;
  let saveAt = 0;

  function onChange(settleMs: number) {
    // One edit can change the book, the stars and the groups: count once.
    clearTimeout(countTimer);
    countTimer = checkIn(COUNT_DELAY_MS, { save: false });
    clearTimeout(saveTimer);
    if (!isOn(core)) return;
    saveAt = Math.max(saveAt, Date.now() + settleMs);
    saveTimer = checkIn(saveAt - Date.now(), { save: true });
  }

  function onBook(now: BookState, before: BookState) {
    const wasRead =
      now.reads > before.reads || now.contacts !== before.contacts;
    if (now.status !== 'ready' || !wasRead) return;
    if (!core.writeLock.isLocked()) return onChange(SETTLE_MS);
    const gone = before.contacts.filter(({ id }) => !now.byId.has(id));
    if (gone.length > 0) expectGone(core, gone).catch(report);
    onChange(SETTLE_AFTER_OWN_CHANGE_MS);
  }

  // During a read, marks only follow their people, and the book comes next.
  function onMarks() {
    if (!core.readLock.isLocked()) onChange(SETTLE_AFTER_OWN_CHANGE_MS);
  }

  core.book.subscribe(onBook);
  core.favorites.subscribe(onMarks);
  core.groups.subscribe(onMarks);
  core.services.device.onForeground(() => (saveAt = 0));
  core.settings.subscribe((now, before) => {
    if (now.autoSave === before.autoSave) return;
    saveAt = 0;
    onChange(0);
    scheduleBackground(core, backgroundTask);
  });
  if (isOn(core)) scheduleBackground(core, backgroundTask);
  withBackups(core, () => thinBackups(core)).catch(report);
}
