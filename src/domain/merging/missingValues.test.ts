import fc from 'fast-check';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { card } from '../../../test/support/people';
import { CARD_FIELDS, makeCard } from '../contact/card';
import { missingValues } from './missingValues';

const phones = (...numbers) => numbers.map(number => ({ label: '', number }));
const wanted = card('Ana Ruiz', {
  phones: phones('+34 600 111 222', '911 555 666'),
  birthday: { month: 5, day: 9, year: 1980 },
  note: 'One\nTwo',
  photo: { kind: 'inline', base64: 'AAAA' },
});

test('what accounts do harmlessly is no loss', () => {
  const stored = {
    ...wanted,
    phones: phones('911-555-666', '+34600111222'),
    note: 'One\r\nTwo\r\n',
    photo: { kind: 'stored', recordId: 'r', fingerprint: 'f' },
  };
  expect(missingValues(wanted, stored)).toEqual([]);
});

test.each([
  ['phones', phones('600 111 222', '911 555 666')],
  ['birthday', { month: 5, day: 9 }],
  ['note', 'One\nTw'],
  ['familyName', 'Ru'],
])('a shortened value in %s is a loss', (field, value) => {
  expect(missingValues(wanted, { ...wanted, [field]: value })).toEqual([field]);
});

test('any dropped field is noticed', () => {
  fc.assert(
    fc.property(cardArbitrary, full => {
      const held = CARD_FIELDS.filter(
        field => [full[field] ?? []].flat().length > 0,
      );
      expect(missingValues(full, makeCard()).sort()).toEqual(held.sort());
      expect(missingValues(full, full)).toEqual([]);
    }),
  );
});
