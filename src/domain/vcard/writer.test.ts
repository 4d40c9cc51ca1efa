import fc from 'fast-check';
import ICAL from 'ical.js';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import {
  everyFieldCard,
  TINY_JPEG,
} from '../../../test/support/everyFieldCard';
import { readVCards } from '../../../test/support/readVCards';
import { makeCard } from '../contact/card';
import { STANDARD_LABELS } from '../contact/labels';
import { MAX_CARD_VALUES } from './limits';
import { writeSharedVCard, writeVCard } from './writer';

const AWKWARD = [
  ...[
    ' ',
    '\t',
    '\n',
    '\r',
    '\0',
    '\x85',
    '\xa0',
    '\u2028',
    '\ufeff',
    '\ud83d',
  ],
  ...[
    '\\',
    '\\n',
    ',',
    ';',
    ':',
    '"',
    '=',
    '^n',
    '%u0041',
    '//',
    '😀',
    'é',
    'a',
  ],
  ...['\r\nEND:VCARD\r\n', 'BEGIN:VCARD', 'tel:', 'x-apple:', 'data:,', 'pref'],
  ...[
    'starred',
    'Home',
    '_$!<Car>!$_',
    'END',
    'FN',
    'UID',
    'GEO',
    'AGENT',
    'X-A',
  ],
];
const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 1 }),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' }),
);

/** The value with each of its texts replaced by the next from `texts`. */
function withTexts(value, texts) {
  if (typeof value === 'string') return texts.next().value;
  if (Array.isArray(value)) return value.map(item => withTexts(item, texts));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [
      key,
      key === 'photo' || key === 'type' ? part : withTexts(part, texts),
    ]),
  );
}

const marked = card => ({
  card,
  marks: {
    favorite: {
      order: 2,
      choices: { call: '+34 600,1', email: 'z@a.example' },
    },
    groups: [{ name: 'Crew' }, { name: 'Sails, rope' }],
  },
  accounts: [
    { type: 'cloud', name: 'iCloud' },
    { type: 'local', name: '' },
  ],
});
const anyEntry = fc.oneof(
  cardArbitrary.map(card => ({ card })),
  fc
    .tuple(cardArbitrary, fc.infiniteStream(anyText))
    .map(([card, texts]) => withTexts(marked(card), texts)),
);

function expectRoundTrip(entry) {
  expect(readVCards(Buffer.from(writeVCard(entry)))).toEqual({
    entries: [{ ...entry, position: 0, notices: [] }],
    cutOff: false,
  });
}

const linesOf = fields => writeVCard({ card: makeCard(fields) }).split('\r\n');

test('every field, mark and account is read back', () => {
  expectRoundTrip(marked(everyFieldCard));
});

test('any text is read back as it was', () => {
  fc.assert(fc.property(anyEntry, expectRoundTrip), { numRuns: 400 });
});

test.each([
  {},
  { nickname: ' Zo' },
  { givenName: ' ' },
  { givenName: ' ', company: 'Harbor' },
  { company: 'Harbor ', isCompany: true, familyName: 'Ruiz' },
  { phones: [{ label: '', number: '' }], addresses: [{ label: 'home' }] },
  { messaging: [{ label: '', service: '', username: '' }] },
  { socialProfiles: [{ label: 'work', service: '', username: '' }] },
  {
    extras: [
      { name: 'X-A', value: '' },
      { name: 'TITLE', value: 'Mate' },
    ],
  },
  { birthday: { year: 1604, month: 5, day: 9 } },
  { birthday: { month: 2, day: 31 } },
  { phones: STANDARD_LABELS.map(label => ({ label, number: '1' })) },
  { relations: STANDARD_LABELS.map(label => ({ label, name: 'Noa' })) },
])('a sparse or odd card is read back (%#)', fields => {
  expectRoundTrip({ card: makeCard(fields) });
});

test('lines have at most 75 octets of whole characters, and ical.js finds one card', () => {
  fc.assert(
    fc.property(anyEntry, entry => {
      const text = writeVCard(entry);
      const faulty = text
        .split('\r\n')
        .filter(
          line =>
            Buffer.byteLength(line) > 75 || /(?!\t)[\p{Cc}\p{Cs}]/u.test(line),
        );
      expect(faulty).toEqual([]);
      expect(ICAL.parse(text)).toEqual(['vcard', expect.any(Array), []]);
    }),
  );
});

test('ical.js reads the same values', () => {
  const card = ICAL.Component.fromString(writeVCard(marked(everyFieldCard)));
  const valueOf = name => card.getFirstProperty(name).toJSON().slice(3);
  expect(valueOf('n')).toEqual([
    ['Okafor-Lindqvist', 'Zoë', 'María', 'Dr.', 'Jr.'],
  ]);
  expect(valueOf('org')).toEqual([['Harbor & Pine, Ltd.', 'Charts; Tides']]);
  // vCard 3.0 escapes semicolons in all text, but ical.js undoes that only in parts.
  expect(valueOf('note')[0].replace('\\;', ';')).toBe(everyFieldCard.note);
  expect(valueOf('categories')).toEqual(['Crew', 'Sails, rope']);
  expect(valueOf('photo')).toEqual([TINY_JPEG]);
  expect(card.getAllProperties('tel')).toHaveLength(5);
});

test('custom labels and birthdays without a year take Apple’s forms', () => {
  expect(
    linesOf({
      givenName: 'Ana',
      phones: [{ label: 'Boat', number: '123456' }],
      birthday: { month: 5, day: 9 },
    }),
  ).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;Ana;;;',
    'FN:Ana',
    'item1.TEL:123456',
    'item1.X-ABLabel:Boat',
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09',
    'END:VCARD',
    '',
  ]);
});

test('a card that could not be read back is not written', () => {
  const phones = Array(MAX_CARD_VALUES).fill({ label: '', number: '1' });
  expect(() => linesOf({ phones })).toThrow('vcardCardTooLarge');
  expect(() => linesOf({ photo: { kind: 'stored' } })).toThrow('stored photo');
});

test('a shared card has no note and nothing of Tidykin’s own', () => {
  const text = writeSharedVCard(
    { ...everyFieldCard, nickname: ' Zo ' },
    'Crew',
  );
  const { note, calendarBirthday, ...card } = everyFieldCard;
  expect(text.replaceAll('\r\n ', '')).not.toMatch(/tidykin/i);
  expect(readVCards(Buffer.from(text)).entries).toEqual([
    { card, marks: { groups: [{ name: 'Crew' }] }, position: 0, notices: [] },
  ]);
});
