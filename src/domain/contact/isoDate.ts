import type { PartialDate } from './types';

const pad = (number: number, length: number) =>
  number < 0 ? String(number) : String(number).padStart(length, '0');

/** ISO 8601: 1984-05-09, or --05-09 without a year. */
export const isoDate = ({ year, month, day }: PartialDate) =>
  `${year === undefined ? '-' : pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
