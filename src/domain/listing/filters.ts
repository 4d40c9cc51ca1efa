import { startOfDay, sub, type Duration } from 'date-fns';
import { daysUntilBirthday } from '../contact/birthday';
import { normalizeName } from '../contact/normalize';
import type { Card } from '../contact/types';
import { remembering } from '../search/spelling';

const UPCOMING_BIRTHDAY_DAYS = 30;

/** How far before today each period starts. */
const PERIOD_LENGTHS = {
  today: {},
  week: { days: 6 },
  month: { days: 29 },
  quarter: { months: 3 },
  year: { years: 1 },
} satisfies Record<string, Duration>;

type CreatedPeriod = keyof typeof PERIOD_LENGTHS;

export const CREATED_PERIODS = Object.keys(PERIOD_LENGTHS) as CreatedPeriod[];

export type ValueField = 'company' | 'jobTitle';

export interface Filters {
  company?: string;
  jobTitle?: string;
  upcomingBirthday?: boolean;
  created?: CreatedPeriod;
}

interface FilterContext<Item> {
  now: Date;
  /** Milliseconds since 1970. Undefined for a contact that was there at install. */
  createdAt(card: Item): number | undefined;
}

interface ValueCount {
  /** The value as `normalizeName` has it. */
  key: string;
  value: string;
  count: number;
}

function soonestBirthdaysFirst<Item extends Card>(
  cards: readonly Item[],
  now: Date,
): Item[] {
  const daysByDate: Record<string, number> = {};
  const byDays: Item[][] = [];
  cards.forEach(card => {
    if (!card.birthday) return;
    const date = `${card.birthday.month}-${card.birthday.day}`;
    const days = (daysByDate[date] ??= daysUntilBirthday(card.birthday, now));
    if (days <= UPCOMING_BIRTHDAY_DAYS) (byDays[days] ??= []).push(card);
  });
  return byDays.flat();
}

/** The cards that pass every filter: by next birthday under that filter, else in order. */
export function applyFilters<Item extends Card>(
  cards: readonly Item[],
  filters: Filters,
  { now, createdAt }: FilterContext<Item>,
): readonly Item[] {
  let passed = cards;
  for (const field of ['company', 'jobTitle'] as const) {
    const wanted = filters[field];
    if (!wanted) continue;
    const keyOf = remembering(normalizeName);
    const key = keyOf(wanted);
    passed = passed.filter(card => keyOf(card[field] ?? '') === key);
  }
  if (filters.created) {
    const since = sub(
      startOfDay(now),
      PERIOD_LENGTHS[filters.created],
    ).getTime();
    passed = passed.filter(card => (createdAt(card) ?? -Infinity) >= since);
  }
  return filters.upcomingBirthday ? soonestBirthdaysFirst(passed, now) : passed;
}

/** A field's values, the commonest first. Case, accents and spacing make no new value. */
export function countValues(
  cards: readonly Card[],
  field: ValueField,
): ValueCount[] {
  const keyOf = remembering(normalizeName);
  const counts = new Map<string, ValueCount>();
  cards.forEach(({ [field]: value = '' }) => {
    const key = keyOf(value);
    const counted = counts.get(key);
    if (counted) counted.count++;
    else if (key) counts.set(key, { key, value: value.trim(), count: 1 });
  });
  return [...counts.values()].sort(
    (a, b) => b.count - a.count || (a.key < b.key ? -1 : 1),
  );
}
