import { addDays } from 'date-fns';
import fc from 'fast-check';
import { daysUntilBirthday } from './birthday';

const leapDay = { month: 2, day: 29, year: 1992 };

test.each([
  ['today, late in the evening', { month: 6, day: 1 }, '2027-06-01T23:59', 0],
  ['in ten days', { month: 6, day: 11 }, '2027-06-01T09:00', 10],
  ['after New Year', { month: 1, day: 2 }, '2026-12-30T09:00', 3],
  ['yesterday', { month: 5, day: 31 }, '2026-06-01T09:00', 364],
  ['29 February, in an ordinary year', leapDay, '2027-02-28T09:00', 0],
  ['29 February, in a leap year', leapDay, '2028-02-28T09:00', 1],
  ['29 February, just missed', leapDay, '2027-03-01T09:00', 365],
])('a birthday %s', (_, birthday, today, days) => {
  expect(daysUntilBirthday(birthday, new Date(today))).toBe(days);
});

test('counting the days leads to the birthday, within a year', () => {
  const birthdays = fc.record({
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
  });
  const days = fc.date({
    min: new Date(2000, 0),
    max: new Date(2100, 0),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(birthdays, days, (birthday, today) => {
      const count = daysUntilBirthday(birthday, today);
      const next = addDays(today, count);
      expect({ month: next.getMonth() + 1, day: next.getDate() }).toEqual(
        birthday,
      );
      expect(count).toBeGreaterThanOrEqual(0);
      expect(count).toBeLessThanOrEqual(365);
    }),
  );
});
