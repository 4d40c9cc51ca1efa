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
  /** What `detailsOf` has worked out so far. Most people differ by name, and need none. */
  known: { details: Details; cardCount: number } | undefined;
}

/** Normalized values by their kind: mobiles, work emails, company and so on. */
type Details = Map<string, Set<string>>;

const MOBILE = 'mobile';
const UNLABELLED_PHONE = 'phone:';
const NONE: ReadonlySet<string> = new Set();

function addDetails(details: Details, { company, phones, emails }: Card) {
  function add(kind: string, value?: string) {
    if (value)
      details.set(kind, (details.get(kind) ?? new Set<string>()).add(value));
  }
  if (company) add('company', normalizeName(company));
  for (const { label, number } of phones) {
    const kind = isMobileLabel(label)
      ? MOBILE
      : UNLABELLED_PHONE + (label === 'other' ? '' : label);
    add(kind, phoneKey(number) ?? phoneDigits(number));
  }
  for (const { label, address } of emails) {
    add(`email:${label}`, emailLine(address));
  }
}

export function detailsOf(person: Person): Details {
  const known = (person.known ??= { details: new Map(), cardCount: 0 });
  while (known.cardCount < person.cards.length) {
    addDetails(known.details, person.cards[known.cardCount++].card);
  }
  return known.details;
}

export const mobilesOf = (person: Person) =>
  detailsOf(person).get(MOBILE) ?? NONE;

/** Where no number is called a mobile, one without a label probably is. */
export function likelyMobilesOf(person: Person) {
  const details = detailsOf(person);
  return details.get(MOBILE) ?? details.get(UNLABELLED_PHONE) ?? NONE;
}

export const fullNamesOf = (person: Person) =>
  person.names.flatMap(name => name.full ?? []);

export const nobody = <Source extends Card>(): Person<Source> => ({
  cards: [],
  names: [],
  birthdays: [],
  lines: new Set(),
  known: undefined,
});

export function personOf<Source extends Card>(
  keyed: Keyed<Source>,
): Person<Source> {
  const { birthday } = keyed.card;
  const name = readName(keyed);
  return {
    cards: [keyed],
    names: name ? [name] : [],
    birthdays: birthday ? [birthday] : [],
    lines: new Set(keyed.lines),
    known: undefined,
  };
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
  return person;
}
