import type { ListField, TextField } from './card';
import { isoDate } from './isoDate';
import type { Label } from './labels';
import {
  standardCaptions,
  withStandardCaption,
  type CaptionKey,
  type Captions,
} from './noteCaptions';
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

const captioned = (key: CaptionKey) => (text: string, captions: Captions) =>
  captionedLine(captions(key), '', text);

// A merge notes a name whole, so its parts have only standard captions.
const namePart = (caption: string) => (text: string) =>
  captionedLine(caption, '', text);

const WRITERS: {
  [Field in keyof NoteValues]: (
    value: NoteValues[Field],
    captions: Captions,
  ) => string;
} = {
  name: captioned('otherName'),
  namePrefix: namePart('Name prefix'),
  givenName: namePart('Given name'),
  middleName: namePart('Middle name'),
  familyName: namePart('Family name'),
  nameSuffix: namePart('Name suffix'),
  previousFamilyName: captioned('previousFamilyName'),
  nickname: captioned('nickname'),
  phoneticGivenName: captioned('phoneticGivenName'),
  phoneticMiddleName: captioned('phoneticMiddleName'),
  phoneticFamilyName: captioned('phoneticFamilyName'),
  company: captioned('company'),
  phoneticCompany: captioned('phoneticCompany'),
  department: captioned('department'),
  jobTitle: captioned('jobTitle'),
  note: text => text,
  isCompany: (_, captions) => captions('isCompany'),
  birthday: (date, captions) =>
    captionedLine(captions('birthday'), '', isoDate(date)),
  calendarBirthday: (date, captions) =>
    captionedLine(
      captions('birthday'),
      date.calendar,
      listed([
        isoDate(date),
        date.isLeapMonth && 'leap month',
        date.era !== undefined && `era ${date.era}`,
      ]),
    ),
  phones: ({ label, number }, captions) =>
    captionedLine(captions('phones'), label, number),
  emails: ({ label, address }, captions) =>
    captionedLine(captions('emails'), label, address),
  addresses: (address, captions) =>
    captionedLine(
      captions('addresses'),
      address.label,
      listed([addressText(address), address.countryCode]),
    ),
  urls: ({ label, url }, captions) =>
    captionedLine(captions('urls'), label, url),
  dates: ({ label, date }, captions) =>
    captionedLine(captions('dates'), label, isoDate(date)),
  relations: ({ label, name }, captions) =>
    captionedLine(captions('relations'), label, name),
  messaging: ({ label, service, username }, captions) =>
    captionedLine(service || captions('messaging'), label, username),
  socialProfiles: ({ label, service, username, url, userId }, captions) =>
    captionedLine(
      service || captions('socialProfiles'),
      label,
      listed([username, url, userId]),
    ),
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
  captions = standardCaptions,
): string => WRITERS[field](value, captions);

const comparable = (text: string) =>
  `${text.split('\n').map(withStandardCaption).join('\n')}\n`;

/** The card with those lines at the end of its note that it does not hold yet, in any language. */
export function withNoteLines(card: Card, lines: readonly string[]): Card {
  if (lines.length === 0) return card;
  let { note } = card;
  let held = `\n${note === undefined ? '' : comparable(note)}`;
  for (const added of lines) {
    const said = comparable(added);
    if (added === '' || held.includes(`\n${said}`)) continue;
    held += said;
    note = note === undefined ? added : `${note}\n${added}`;
  }
  return note === card.note ? card : { ...card, note };
}
