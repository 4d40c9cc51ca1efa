import { startOfISOWeek, subDays, subHours } from 'date-fns';
import fc from 'fast-check';
import { backupsToThin } from './thinning';

const now = new Date(2027, 5, 15, 12);

const backupAged = (hours, fields = {}) => ({
  createdAt: subHours(now, hours).toISOString(),
  kind: 'auto' as const,
  contactCount: 5,
  partial: false,
  withoutNotes: false,
  pinned: false,
  damaged: false,
  ...fields,
});

const rarely = fc.nat(5).map(number => number === 0);
const histories = fc
  .array(
    fc.tuple(
      fc.integer({ min: 80 * 24, max: 120 * 24 }),
      fc.record({
        kind: fc.constantFrom('auto', 'auto', 'manual'),
        partial: rarely,
        pinned: rarely,
      }),
    ),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map(all =>
    all.sort(([a], [b]) => a - b).map(([age, rest]) => backupAged(age, rest)),
  );

const weekOf = backup => startOfISOWeek(backup.createdAt).getTime();
const isOld = backup => new Date(backup.createdAt) < subDays(now, 90);

function thinned(history) {
  const removed = new Set(backupsToThin(history, now));
  return history.filter(backup => !removed.has(backup));
}

const forAll = check => fc.assert(fc.property(histories, check));

it('never removes a manual, pinned or recent backup, nor the newest', () =>
  forAll(history => {
    for (const backup of backupsToThin(history, now)) {
      expect(backup).toMatchObject({ kind: 'auto', pinned: false });
      expect(isOld(backup)).toBe(true);
      expect(backup).not.toBe(history[0]);
    }
  }));

it('leaves each old week at most one ordinary auto backup', () =>
  forAll(history => {
    const weeks = thinned(history)
      .slice(1)
      .filter(each => each.kind === 'auto' && isOld(each) && !each.pinned)
      .map(weekOf);
    expect(new Set(weeks).size).toBe(weeks.length);
  }));

it('leaves a backup in every week that had one, and a whole one if it had that', () =>
  forAll(history => {
    for (const counts of [() => true, backup => !backup.partial]) {
      expect(new Set(thinned(history).filter(counts).map(weekOf))).toEqual(
        new Set(history.filter(counts).map(weekOf)),
      );
    }
  }));

it('removes nothing the second time', () =>
  forAll(history => {
    expect(backupsToThin(thinned(history), now)).toEqual([]);
  }));

it('keeps the last backup of a week, unless that one is empty', () => {
  const [empty, last, first] = [0, 5, 5].map((contactCount, hour) =>
    backupAged(100 * 24 + hour, { contactCount }),
  );
  expect(backupsToThin([backupAged(1), empty, last, first], now)).toEqual([
    empty,
    first,
  ]);
});
