import type { PartialDate } from '../../../domain/contact/types';

/** Event.TYPE_BIRTHDAY. */
export const BIRTHDAY_TYPE = '3';

const ISO_DAY =
  /^(?:(\d{4})-?|--)(0[1-9]|1[0-2])-?(0[1-9]|[12]\d|3[01])(?:[T ]\d.*)?$/;
// What accounts put in place of a year that is not known. 1604 is Apple's.
const NO_YEAR = [undefined, '0000', '1604'];

/** An event's date is free text. Only forms that cannot be misread become dates. */
export function parseEventDate(text = ''): PartialDate | undefined {
  const match = ISO_DAY.exec(text.trim());
  if (!match) return undefined;
  const month = Number(match[2]);
  const day = Number(match[3]);
  return NO_YEAR.includes(match[1])
    ? { month, day }
    : { year: Number(match[1]), month, day };
}
