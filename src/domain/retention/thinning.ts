import { startOfISOWeek, subDays } from 'date-fns';

const DAYS_KEPT_IN_FULL = 90;

interface RetainedBackup {
  createdAt: string;
  kind: 'manual' | 'auto';
  contactCount: number;
  partial: boolean;
  withoutNotes: boolean;
  pinned: boolean;
  damaged: boolean;
}

/** Lower is better. A week is not left to a backup that lacks what another holds. */
function flaw(backup: RetainedBackup) {
  if (backup.damaged || backup.contactCount === 0) return 3;
  if (backup.partial) return 2;
  return backup.withoutNotes ? 1 : 0;
}

/**
 * The auto backups to remove, so that beyond 90 days each week keeps one: its
 * last whole one. Manual and pinned backups and the newest of all always stay.
 */
export function backupsToThin<Backup extends RetainedBackup>(
  newestFirst: readonly Backup[],
  now: Date,
): Backup[] {
  const limit = subDays(now, DAYS_KEPT_IN_FULL).getTime();
  const old = newestFirst.filter(
    ({ kind, createdAt }) => kind === 'auto' && Date.parse(createdAt) < limit,
  );
  const bestByWeek = new Map<number, Backup>();
  for (const backup of old) {
    const week = startOfISOWeek(backup.createdAt).getTime();
    const best = bestByWeek.get(week);
    if (!best || flaw(backup) < flaw(best)) bestByWeek.set(week, backup);
  }
  const kept = new Set([newestFirst[0], ...bestByWeek.values()]);
  return old.filter(backup => !backup.pinned && !kept.has(backup));
}
