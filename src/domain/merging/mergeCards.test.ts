import fc from 'fast-check';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { lookalikeCard } from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { LIST_FIELDS, NAME_FIELDS } from '../contact/card';
import { personName } from '../contact/names';
import { noteLine } from '../contact/noteLines';
import { mergeCards } from './mergeCards';
import { holdsName } from './mergeNames';
import { missingValues } from './missingValues';

const merged = (primary, ...others) => mergeCards(primary, others).card;
const withPhone = (number, label = '') =>
  card('', { phones: [{ label, number }] });

test.each([
  ['600111222', '+34 600 111 222'],
  ['020 7946 0000', '+44 (0)20 7946 0000'],
  ['8 912 345-67-89', '+7 912 345 67 89'],
  ['600111222', '0034600111222'],
  ['٦٠٠١١١٢٢٢', '+34600111222'],
  ['212 555 0100 ext. 12', '+1 212 555 0100,12'],
])('%s gives way to %s', (short, full) => {
  const { phones } = withPhone(full);
  expect(merged(withPhone(short), withPhone(full)).phones).toEqual(phones);
  expect(merged(withPhone(full), withPhone(short)).phones).toEqual(phones);
});

test.each([
  ['+34 600 111 222', '+33 600 111 222'],
  ['+1 212 555 0100 x12', '+1 212 555 0100 x13'],
  ['+1 212 555 0100 x12', '+1 212 555 0100'],
  ['(212) 555-0100', '(312) 555-0100'],
  ['1-800-FLOWERS', '1-800-CONTACT'],
  ['*100#', '100'],
  ['112', '911'],
])('%s and %s both stay', (a, b) => {
  expect(merged(withPhone(a), withPhone(b)).phones.map(p => p.number)).toEqual([
    a,
    b,
  ]);
});

test.each([
  ['', 'mobile', 'mobile', undefined],
  ['other', 'home', 'home', undefined],
  ['home', 'mobile', 'home', undefined],
  ['mobile', 'Boat', 'Boat', undefined],
  ['Boat', 'Cabin', 'Boat', 'Phone (Cabin): 600111222'],
])('of the labels "%s" and "%s", "%s" is kept', (a, b, label, note) => {
  const result = merged(withPhone('600111222', a), withPhone('600111222', b));
  expect([result.phones, result.note]).toEqual([
    [{ label, number: '600111222' }],
    note,
  ]);
});

test.each([
  ['Ana Ruiz', 'A. Ruiz', 'Ana Ruiz', undefined],
  ['A Ruiz', 'Ana Ruiz', 'A Ruiz', 'Other name: Ana Ruiz'],
  ['Jose Paz', 'José Paz', 'Jose Paz', 'Other name: José Paz'],
  ['', 'Ana Ruiz', 'Ana Ruiz', undefined],
  ['Ana', 'Ana Ruiz', 'Ana Ruiz', undefined],
  ['Mama', 'Ana Ruiz', 'Mama', 'Other name: Ana Ruiz'],
])('"%s" merged with "%s" is called "%s"', (a, b, name, note) => {
  const result = merged(card(a), card(b));
  expect([personName(result), result.note]).toEqual([name, note]);
});

test('fills empty fields, notes what loses, and tells where each value came from', () => {
  const birthday = { month: 5, day: 9 };
  const merge = mergeCards(
    card('Ana Ruiz', {
      company: 'Acme',
      birthday,
      note: 'Met in Vigo',
      mobile: '600111222',
    }),
    [
      card('Ana Ruiz', {
        company: 'ACME',
        jobTitle: 'Chef',
        birthday: { ...birthday, year: 1980 },
        mobile: '600333444',
      }),
      card('Ana Ruiz', {
        company: 'Initech',
        birthday: { month: 6, day: 1 },
        note: 'Vegan',
      }),
    ],
  );
  expect(merge).toMatchObject({
    card: {
      company: 'Acme',
      jobTitle: 'Chef',
      birthday: { year: 1980 },
      note: 'Met in Vigo\nVegan\nCompany: Initech\nBirthday: --06-01',
    },
    sources: { company: [0], jobTitle: [1], birthday: [1], phones: [0, 1] },
    keptOnlyInNote: [2],
  });
});

test('keeps the first photo and reports the cards with another', () => {
  const pictured = base64 => card('Ana', { photo: { kind: 'inline', base64 } });
  expect(
    mergeCards(card('Ana'), [
      pictured('AAAA'),
      pictured('BBBB'),
      pictured('AAAA'),
    ]),
  ).toMatchObject({
    card: { photo: { base64: 'AAAA' } },
    sources: { photo: [1] },
    otherPhotos: [2],
  });
});

describe('for any cards', () => {
  const groups = fc.oneof(
    ...[cardArbitrary, lookalikeCard].map(one =>
      fc.array(one, { minLength: 2, maxLength: 4 }),
    ),
  );
  const check = test => fc.assert(fc.property(groups, test), { numRuns: 300 });

  test('every value is in its field or in the note', () =>
    check(cards => {
      const result = merged(...cards);
      for (const source of cards) {
        for (const field of missingValues(source, result)) {
          if (!NAME_FIELDS.includes(field))
            expect(result.note).toContain(noteLine(field, source[field]));
          else if (!holdsName(result, source))
            expect(result.note).toContain(personName(source));
        }
      }
    }));

  test('the order of the others does not change the lists', () =>
    check(([primary, ...others]) => {
      const a = merged(primary, ...others);
      const b = merged(primary, ...others.reverse());
      const changed = [...missingValues(a, b), ...missingValues(b, a)];
      expect(changed.filter(field => LIST_FIELDS.includes(field))).toEqual([]);
    }));

  test('merging a card in again changes nothing', () =>
    check(cards => {
      const result = merged(...cards);
      for (const again of cards) expect(merged(result, again)).toEqual(result);
    }));
});
