import { isoDate } from '../../contact/isoDate';
import type { Label } from '../../contact/labels';
import type { CalendarDate } from '../../contact/types';
import { parseDate, parseExactDate } from '../dates';
import { CALENDAR_BIRTHDAY } from '../ownNames';
import {
  add,
  keepAsExtra,
  labelOf,
  notify,
  type Draft,
  type PropertyReader,
  type PropertyReaders,
} from './draft';
import { underVendorNames } from './listFields';
import { isExact, partsOf, textOf, type Property } from './property';

function keepUnreadable(draft: Draft, property: Property) {
  notify(draft, 'unreadableDate', property);
  keepAsExtra(draft, property);
}

function dateOf(draft: Draft, property: Property) {
  const text = textOf(property);
  const date = isExact(property)
    ? parseExactDate(text)
    : parseDate(text, property.head.parameters.get('X-APPLE-OMIT-YEAR'));
  if (!date) keepUnreadable(draft, property);
  return date;
}

const labeledDate =
  (label?: Label): PropertyReader =>
  (draft, property) => {
    const date = dateOf(draft, property);
    if (!date) return;
    add(draft, 'dates', { label: label ?? labelOf(draft, property), date });
  };

const readBirthday: PropertyReader = (draft, property) => {
  const { card } = draft;
  const date = dateOf(draft, property);
  if (!date) return;
  if (!card.birthday) card.birthday = date;
  else if (isoDate(card.birthday) !== isoDate(date)) {
    keepAsExtra(draft, property);
  }
};

const readCalendarBirthday: PropertyReader = (draft, property) => {
  const [calendar, day = '', era, leap] = partsOf(property);
  const date = parseExactDate(day);
  if (!date || draft.card.calendarBirthday) {
    return keepUnreadable(draft, property);
  }
  const birthday: CalendarDate = { ...date, calendar };
  if (era && Number.isInteger(Number(era))) birthday.era = Number(era);
  if (leap) birthday.isLeapMonth = leap === 'true';
  draft.card.calendarBirthday = birthday;
};

export const DATE_READERS: PropertyReaders = {
  BDAY: readBirthday,
  ANNIVERSARY: labeledDate('anniversary'),
  ...underVendorNames('ANNIVERSARY', labeledDate('anniversary')),
  'X-ABDATE': labeledDate(),
  [CALENDAR_BIRTHDAY]: readCalendarBirthday,
};
