import type { PartialDate } from '../contact/types';

/** The leap year that Apple writes for a date that has none. */
export const OMITTED_YEAR = 1604;

const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const SEPARATED = /^(\d{4}|-)[-/.](\d\d?)[-/.](\d\d?)(?:$|Z|[T ]\d)/;
const COMPACT = /^(\d{4}|--)(\d\d)(\d\d)(?:$|Z|T\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})$/;
const ANY_NUMBERS = /^(-?\d+|-)-(\d+)-(\d+)$/;

const standsForNoYear = (year?: number) => year === 0 || year === OMITTED_YEAR;

const isDayOfYear = ({ month, day }: PartialDate) =>
  day >= 1 && day <= (DAYS_IN_MONTH[month - 1] ?? 0);

/** Whether `parseDate` gives this date back. Phones hold others too. */
export const isOrdinaryDate = (date: PartialDate) =>
  isDayOfYear(date) &&
  (date.year === undefined ||
    (date.year > 0 && date.year <= 9999 && date.year !== OMITTED_YEAR));

function yearFirst(match: RegExpExecArray | null): PartialDate | undefined {
  if (!match) return undefined;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  return Number.isNaN(year) ? { month, day } : { month, day, year };
}

/** 03/04/1990 is March in some countries and April in others, so it is not guessed. */
function yearLast(match: RegExpExecArray | null): PartialDate | undefined {
  if (!match) return undefined;
  const first = Number(match[1]);
  const second = Number(match[3]);
  const year = Number(match[4]);
  if (second > 12) return { month: first, day: second, year };
  const isDayFirst = first > 12 || first === second || match[2] === '.';
  return isDayFirst ? { month: second, day: first, year } : undefined;
}

export const parseExactDate = (text: string) =>
  yearFirst(ANY_NUMBERS.exec(text));

export function parseDate(
  text: string,
  omittedYear?: string,
): PartialDate | undefined {
  const date =
    yearFirst(SEPARATED.exec(text) ?? COMPACT.exec(text)) ??
    yearLast(YEAR_LAST.exec(text));
  if (!date || !isDayOfYear(date)) return undefined;
  return standsForNoYear(date.year) || date.year === Number(omittedYear)
    ? { month: date.month, day: date.day }
    : date;
}
