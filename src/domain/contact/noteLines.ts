import type { ListField, TextField } from './card';
import type { Label } from './labels';
import type { CalendarDate, Card, PartialDate } from './types';

/** What a note line can hold: a single field's value, or one entry of a list. */
export type NoteValues = Record<TextField | 'name', string> & {
  [Field in ListField]: Card[Field][number];
} & { isCompany: true; birthday: PartialDate; calendarBirthday: CalendarDate };

const listed = (parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(', ');

/** A line for a value that the model has no field for at all. */
export const captionedLine = (caption: string, label: Label, value: string) =>
  `${label ? `${caption} (${label})` : caption}: ${value}`;

const captioned = (caption: string) => (text: string) =>
  captionedLine(caption, '', text);

const padded = (number: number, width: number) =>
  String(number).padStart(width, '0');

/** ISO 8601: 1984-05-09, or --05-09 without a year. */
export const isoDate = ({ year, month, day }: PartialDate) =>
  `${year === undefined ? '-' : padded(year, 4)}-${padded(month, 2)}-${padded(day, 2)}`;

// The captions stay the same in every language: they are stored in people's
// cards, where a line that is already there must be recognized later.
const WRITERS: {
  [Field in keyof NoteValues]: (value: NoteValues[Field]) => string;
} = {
  name: captioned('Other name'),
  namePrefix: captioned('Name prefix'),
  givenName: captioned('Given name'),
  middleName: captioned('Middle name'),
  familyName: captioned('Family name'),
  nameSuffix: captioned('Name suffix'),
  previousFamilyName: captioned('Previous family name'),
  nickname: captioned('Nickname'),
  phoneticGivenName: captioned('Phonetic given name'),
  phoneticMiddleName: captioned('Phonetic middle name'),
  phoneticFamilyName: captioned('Phonetic family name'),
  company: captioned('Company'),
  phoneticCompany: captioned('Phonetic company'),
  department: captioned('Department'),
  jobTitle: captioned('Job title'),
  note: text => text,
  isCompany: () => 'Kind: company',
  birthday: date => captionedLine('Birthday', '', isoDate(date)),
  calendarBirthday: date =>
    captionedLine(
      'Birthday',
      date.calendar,
      listed([
        isoDate(date),
        date.isLeapMonth && 'leap month',
        date.era !== undefined && `era ${date.era}`,
      ]),
    ),
  phones: ({ label, number }) => captionedLine('Phone', label, number),
  emails: ({ label, address }) => captionedLine('Email', label, address),
  addresses: address =>
    captionedLine(
      'Address',
      address.label,
      listed([addressText(address), address.countryCode]),
    ),
  urls: ({ label, url }) => captionedLine('Website', label, url),
  dates: ({ label, date }) => captionedLine('Date', label, isoDate(date)),
  relations: ({ label, name }) => captionedLine('Relation', label, name),
  messaging: ({ label, service, username }) =>
    captionedLine(service || 'Messaging', label, username),
  socialProfiles: ({ label, service, username, url, userId }) =>
    captionedLine(service || 'Profile', label, listed([username, url, userId])),
  extras: ({ name, value }) => captionedLine(name, '', value),
};

/** An address on one line, from its smallest part to its country. */
export const addressText = (address: Card['addresses'][number]) =>
  listed([
    address.poBox,
    address.street,
    address.neighborhood,
    address.city,
    address.district,
    address.region,
    address.postalCode,
    address.country,
  ]);

/** A value with no field to go to, in words: "Job title: Chef". A note stays as it is. */
export const noteLine = <Field extends keyof NoteValues>(
  field: Field,
  value: NoteValues[Field],
): string => WRITERS[field](value);

/** The card with those lines at the end of its note that it does not hold yet. */
export function withNoteLines(card: Card, lines: readonly string[]): Card {
  let { note } = card;
  for (const added of lines) {
    if (added === '' || `\n${note ?? ''}\n`.includes(`\n${added}\n`)) continue;
    note = note === undefined ? added : `${note}\n${added}`;
  }
  return note === card.note ? card : { ...card, note };
}
