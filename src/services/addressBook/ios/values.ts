import {
  makeCard,
  TEXT_FIELDS,
  type TextField,
} from '../../../domain/contact/card';
import { valueKey } from '../../../domain/contact/fingerprint';
import type { CalendarDate, Card } from '../../../domain/contact/types';
import { inverted } from '../labelWords';
import { IOS_LISTS, readDate, type IosList } from './lists';
import type { IosTextKey, IosValues, LabeledValue } from './types';

/** CNContactType. */
const PERSON = 0;
const ORGANIZATION = 1;

const RENAMED: Partial<Record<TextField, IosTextKey>> = {
  company: 'organizationName',
  phoneticCompany: 'phoneticOrganizationName',
  department: 'departmentName',
};
const TEXT_KEYS = new Map<TextField, string>(
  TEXT_FIELDS.map(field => [field, RENAMED[field] ?? field]),
);
const FIELDS_BY_KEY = inverted(TEXT_KEYS);
const LISTS_BY_KEY = new Map<string, IosList>(
  IOS_LISTS.map(list => [list.key, list]),
);

function readCalendarDate(components: Partial<CalendarDate>) {
  const { calendar, era, isLeapMonth } = components;
  const day = readDate(components);
  if (!day || !calendar) return undefined;
  const date: CalendarDate = { calendar, ...day };
  if (era !== undefined) date.era = era;
  if (isLeapMonth) date.isLeapMonth = true;
  return date;
}

export function readValues(values: IosValues): Card {
  const card = makeCard();
  const lists: Record<IosList['field'], readonly unknown[]> = card;
  // Most cards use few of the keys, so only those are visited.
  for (const key in values) {
    const field = FIELDS_BY_KEY.get(key);
    const text = field && values[key as IosTextKey];
    if (text) card[field] = text;
    const list = LISTS_BY_KEY.get(key);
    const entries = list && values[list.key]?.map(list.read);
    if (!entries) continue;
    // A filtered array keeps room to grow, which would double a card's memory.
    lists[list.field] = entries.includes(undefined)
      ? entries.filter(Boolean)
      : entries;
  }
  if (values.contactType === ORGANIZATION) card.isCompany = true;
  const birthday = values.birthday && readDate(values.birthday);
  if (birthday) card.birthday = birthday;
  const lunar =
    values.nonGregorianBirthday &&
    readCalendarDate(values.nonGregorianBirthday);
  if (lunar) card.calendarBirthday = lunar;
  return card;
}

export function writeValues(card: Card): IosValues {
  const values: IosValues = {
    contactType: card.isCompany ? ORGANIZATION : PERSON,
  };
  TEXT_KEYS.forEach((key, field) => {
    if (card[field]) values[key as IosTextKey] = card[field];
  });
  for (const { field, key, write } of IOS_LISTS) {
    if (card[field].length > 0)
      Object.assign(values, { [key]: card[field].map(write) });
  }
  if (card.birthday) values.birthday = card.birthday;
  if (card.calendarBirthday)
    values.nonGregorianBirthday = card.calendarBirthday;
  return values;
}

/** Entries that stay keep their identifier, by which the Phone app's favorites know them. */
function keepingEntries(list: IosList, current: IosValues, card: Card) {
  const left: LabeledValue<unknown>[] = [...(current[list.key] ?? [])];
  const entries = card[list.field].map(entry => {
    const key = valueKey(entry);
    const index = left.findIndex(held => valueKey(list.read(held)) === key);
    return index < 0 ? list.write(entry) : left.splice(index, 1)[0];
  });
  return [...entries, ...left.filter(held => !list.read(held))];
}

/** The properties to set so that `current` reads as `card`. */
export function changedValues(current: IosValues, card: Card): IosValues {
  const before = writeValues(readValues(current));
  const after = writeValues(card);
  const keys = Object.keys({ ...before, ...after }) as (keyof IosValues)[];
  return Object.fromEntries(
    keys
      .filter(key => valueKey(before[key]) !== valueKey(after[key]))
      .map(key => {
        const list = LISTS_BY_KEY.get(key);
        const empty = FIELDS_BY_KEY.has(key) ? '' : {};
        return [
          key,
          list ? keepingEntries(list, current, card) : (after[key] ?? empty),
        ];
      }),
  );
}
