import fc from 'fast-check';
import { LIST_FIELDS, TEXT_FIELDS } from '../../src/domain/contact/card';
import { STANDARD_LABELS } from '../../src/domain/contact/labels';
import type { Card } from '../../src/domain/contact/types';
import { TINY_JPEG } from './everyFieldCard';

const WORDS = [
  ...['Ana', 'Ruiz', "O'Neil", 'Zoë', 'Jose\u0301', 'İpek', 'Straße', '42'],
  ...['Наталья', 'محمد', 'נועה', '山田', 'がく', '김민수', '𠮷', '👩‍👩‍👧'],
];
const MARKS = [
  ...[',', ';', ':', '\\', '\\n', '"', '=', '=D0', '%20', '^', '(', '-'],
  'END:VCARD',
];

/** Never empty, and never with space at an end. */
const textWith = (gaps: string[]) =>
  fc
    .array(
      fc.tuple(
        fc.oneof(
          { weight: 3, arbitrary: fc.constantFrom(...WORDS) },
          fc.constantFrom(...MARKS),
        ),
        fc.constantFrom(...gaps),
      ),
      { minLength: 1, maxLength: 4 },
    )
    .map(parts => parts.flat().join('').trim());

const text = textWith([' ', '']);
const lines = textWith([' ', '', '\n', '\n\n']);
const label = fc.oneof(fc.constantFrom('', ...STANDARD_LABELS), text);
const handle = fc.stringMatching(/^[a-z][a-z0-9._]{0,8}$/);
const url = handle.map(path => `https://example.org/${path}?a=1,2;b`);
const service = fc.oneof(fc.constantFrom('Skype', 'Jabber', 'Twitter'), text);

const shape = <Shape extends object, Required extends keyof Shape>(
  fields: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
  requiredKeys = Object.keys(fields) as Required[],
) => fc.record(fields, { requiredKeys, noNullPrototype: true });

const few = <Value>(value: fc.Arbitrary<Value>) =>
  fc.array(value, { maxLength: 3 });

const month = fc.integer({ min: 1, max: 12 });
const day = fc.integer({ min: 1, max: 28 });
const date = fc.oneof(
  {
    weight: 9,
    arbitrary: shape(
      { month, day, year: fc.integer({ min: 1900, max: 2030 }) },
      ['month', 'day'],
    ),
  },
  fc.constant({ month: 2, day: 29 }),
);

const address = shape(
  {
    label,
    poBox: text,
    street: lines,
    neighborhood: text,
    city: text,
    district: text,
    region: text,
    postalCode: text,
    country: text,
    countryCode: fc.constantFrom('us', 'jp', 'il'),
  },
  ['label'],
).filter(({ label, countryCode, ...parts }) => Object.keys(parts).length > 0);

/** Cards with any of the fields, in many scripts and with awkward punctuation. */
export const cardArbitrary: fc.Arbitrary<Card> = shape(
  {
    ...Object.fromEntries(TEXT_FIELDS.map(field => [field, text])),
    note: lines,
    isCompany: fc.constant(true as const),
    phones: few(
      shape({
        label,
        number: fc.stringMatching(/^\+?[0-9]{2,3}[ -]?[0-9]{3,9}(,[0-9]{2})?$/),
      }),
    ),
    emails: few(
      shape({ label, address: handle.map(name => `${name}@example.org`) }),
    ),
    addresses: few(address),
    urls: few(shape({ label, url })),
    dates: few(shape({ label, date })),
    relations: few(shape({ label, name: text })),
    messaging: few(shape({ label, service, username: handle })),
    socialProfiles: few(
      shape({ label, service, username: handle, url, userId: handle }, [
        'label',
        'service',
        'username',
      ]),
    ),
    extras: few(
      shape({ name: fc.constantFrom('GENDER', 'TZ', 'X-PET'), value: text }),
    ),
    birthday: date,
    calendarBirthday: shape(
      {
        calendar: fc.constantFrom('chinese', 'hebrew', 'islamic-civil'),
        month,
        day,
        year: fc.integer({ min: 1, max: 60 }),
        era: fc.integer({ min: 0, max: 78 }),
        isLeapMonth: fc.constant(true),
      },
      ['calendar', 'month', 'day'],
    ),
    photo: fc.constant({ kind: 'inline' as const, base64: TINY_JPEG }),
  },
  [...LIST_FIELDS],
);
