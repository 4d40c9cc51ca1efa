import { differenceInCalendarDays, getDaysInMonth } from 'date-fns';
import type { PartialDate } from './types';

/** 29 February falls on the 28th in a year that has no such day. */
function occurrenceIn(year: number, { month, day }: PartialDate): Date {
  const lastDay = getDaysInMonth(new Date(year, month - 1));
  return new Date(year, month - 1, Math.min(day, lastDay));
}

/** Calendar days until the next birthday: 0 on the day itself. */
export function daysUntilBirthday(birthday: PartialDate, today: Date): number {
  const daysUntil = (year: number) =>
    differenceInCalendarDays(occurrenceIn(year, birthday), today);
  const thisYear = daysUntil(today.getFullYear());
  return thisYear >= 0 ? thisYear : daysUntil(today.getFullYear() + 1);
}
