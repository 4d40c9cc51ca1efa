import fc from 'fast-check';
import { allPairsSets } from '../../../test/support/allPairsSets';
import {
  finish,
  lookalikeCard,
  numbered,
} from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { findDuplicateSets } from './duplicateSets';
import { rulesBetween } from './evidence';

const setsOf = cards => finish(findDuplicateSets(numbered(cards)));

test.each([
  [
    'case, accents and spaces',
    card('José Ruiz'),
    card('JOSE  ruiz '),
    ['name'],
  ],
  ['two edits', card('Mama'), card('Papa'), ['similarName']],
  ['three edits', card('Anna Lee'), card('Anka Liu'), []],
  ['names under four letters', card('Bob'), card('Bobb'), []],
  ['a voicing mark', card('かな'), card('がな'), []],
  ['Hangul syllables, not their letters', card('민수'), card('민석'), []],
  ['no names', card(''), card(''), []],
  [
    'the last nine digits',
    card('', { mobile: '+34 600 111 222' }),
    card('', { mobile: '600111222' }),
    ['phone'],
  ],
  [
    'five digits',
    card('', { mobile: '12345' }),
    card('', { mobile: '12345' }),
    [],
  ],
  [
    'a name and an email',
    card('Al', { email: ' AL@x.example' }),
    card('Al', { email: 'al@x.example' }),
    ['name', 'email'],
  ],
])('the rules on %s', (_, a, b, rules) => {
  expect(setsOf([a, b])).toHaveLength(Math.min(rules.length, 1));
  expect(
    setsOf([a, b]).flatMap(({ members }) =>
      rulesBetween(members.map(one => [one])),
    ),
  ).toEqual(rules);
});

test('a card that holds a number twice is no set', () => {
  const phone = { label: '', number: '600111222' };
  expect(setsOf([card('Ana', { phones: [phone, phone] })])).toEqual([]);
});

test('gives the sets that comparing all pairs gives', () => {
  const text = (letters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), maxLength });
  const sparseCard = fc
    .tuple(text('aÁbc 김', 10), text('01 ', 12), text('aAbcd ', 4))
    .map(([name, mobile, email]) => card(name, { mobile, email }));
  const books = fc.oneof(
    fc.array(sparseCard, { minLength: 20, maxLength: 60 }),
    fc.array(lookalikeCard),
  );
  fc.assert(
    fc.property(books, cards => {
      expect(
        setsOf(cards).map(set => set.members.map(one => one.card.id)),
      ).toEqual(allPairsSets(numbered(cards)));
    }),
    { numRuns: 300 },
  );
});
