import { isMobileLabel } from '../contact/labels';
import { normalizeName, phoneDigits, phoneKey } from '../contact/normalize';
import type { Card, PartialDate } from '../contact/types';
import { readName, type Name } from './readName';
import { emailLine, type Keyed } from './ruleKeys';

/** What the cards of one person say about who they are. */
export interface Person<Source extends Card = Card> {
  cards: Keyed<Source>[];
  names: Name[];
  birthdays: PartialDate[];
  /** The normalized phones and emails that can match. */
  lines: Set<string>;
  /** Normalized values by their kind: mobiles, work emails, company and so on. */
  details: Map<string, Set<string>>;
}

const MOBILE = 'mobile';
const UNLABELLED_PHONE = 'phone:';
const NONE: ReadonlySet<string> = new Set();

export const mobilesOf = (person: Person) => person.details.get(MOBILE) ?? NONE;

/** Where no number is called a mobile, one without a label probably is. */
export const likelyMobilesOf = ({ details }: Person) =>
  details.get(MOBILE) ?? details.get(UNLABELLED_PHONE) ?? NONE;

export const fullNamesOf = (person: Person) =>
  person.names.flatMap(name => name.full ?? []);

function addDetail({ details }: Person, kind: string, value?: string) {
  if (value)
    details.set(kind, (details.get(kind) ?? new Set<string>()).add(value));
}

export const nobody = <Source extends Card>(): Person<Source> => ({
  cards: [],
  names: [],
  birthdays: [],
  lines: new Set(),
  details: new Map(),
});

export function personOf<Source extends Card>(keyed: Keyed<Source>) {
  const { card } = keyed;
  const name = readName(keyed);
  const person: Person<Source> = {
    cards: [keyed],
    names: name ? [name] : [],
    birthdays: card.birthday ? [card.birthday] : [],
    lines: new Set(keyed.lines),
    details: new Map(),
  };
  if (card.company) addDetail(person, 'company', normalizeName(card.company));
  for (const { label, number } of card.phones) {
    const kind = isMobileLabel(label)
      ? MOBILE
      : UNLABELLED_PHONE + (label === 'other' ? '' : label);
    addDetail(person, kind, phoneKey(number) ?? phoneDigits(number));
  }
  for (const { label, address } of card.emails) {
    addDetail(person, `email:${label}`, emailLine(address));
  }
  return person;
}

const isSameDate = (a: PartialDate, b: PartialDate) =>
  a.month === b.month && a.day === b.day && a.year === b.year;

/** Adds all that is known of `other` to `person`. */
export function absorb<Source extends Card>(
  person: Person<Source>,
  other: Person<Source>,
) {
  other.cards.forEach(card => person.cards.push(card));
  for (const name of other.names) {
    if (!person.names.some(({ key }) => key === name.key)) {
      person.names.push(name);
    }
  }
  for (const date of other.birthdays) {
    if (!person.birthdays.some(known => isSameDate(known, date))) {
      person.birthdays.push(date);
    }
  }
  other.lines.forEach(line => person.lines.add(line));
  other.details.forEach((values, kind) =>
    values.forEach(value => addDetail(person, kind, value)),
  );
  return person;
}
