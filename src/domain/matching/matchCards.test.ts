import fc from 'fast-check';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import {
  finish,
  lookalikeCard,
  numbered,
} from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { findDuplicateSets } from './duplicateSets';
import { matchCards } from './matchCards';

const match = (file, phone) => finish(matchCards(file, numbered(phone)));
const outcomes = (file, phone) =>
  match(file, phone).map(found => found.contact?.id ?? found.kind);

const mobile = '+34 600 111 222';
const ana = card('Ana Ruiz', { mobile });
const landline = { phones: [{ label: 'home', number: '911555666' }] };
const books = fc.array(fc.oneof(lookalikeCard, lookalikeCard, cardArbitrary));

test('an empty phone gets every card, duplicates too', () => {
  expect(outcomes([ana, ana], [])).toEqual(['missing', 'missing']);
});

test('sorts cards into missing, already here and maybe someone else', () => {
  const file = [
    card('Bo Chen'),
    ana,
    card('A Ruiz', { mobile }),
    card('Ana Ruiz', { mobile: '600333444' }),
    card('Ada Ruiz'),
  ];
  expect(match(file, [ana])).toMatchObject([
    { kind: 'missing' },
    { kind: 'alreadyHere', contact: { id: '0' }, isIdentical: true },
    { kind: 'alreadyHere', contact: { id: '0' }, isIdentical: false },
    {
      kind: 'maybeSomeoneElse',
      contacts: [{ id: '0' }],
      doubts: ['differentMobiles'],
    },
    { kind: 'maybeSomeoneElse', doubts: ['similarNameOnly'] },
  ]);
});

test('a deleted twin is not mistaken for the one who is left', () => {
  const twins = [card('Ada Twin', landline), card('Ben Twin', landline)];
  expect(outcomes(twins, [twins[0]])).toEqual(['0', 'maybeSomeoneElse']);
});

test('two people in the file never both replace one contact', () => {
  const file = [ana, card('Ana Ruiz', { mobile: '600333444' })];
  expect(outcomes(file, [card('Ana Ruiz')])).toEqual([
    'maybeSomeoneElse',
    'maybeSomeoneElse',
  ]);
});

test('nameless and empty cards are recognized, and photos count by presence', () => {
  const inline = { kind: 'inline', base64: 'AAAA' };
  const stored = { kind: 'stored', recordId: 'r', fingerprint: 'f' };
  const file = [
    card(''),
    card('', { photo: inline }),
    card('', { note: 'Hi' }),
  ];
  expect(outcomes(file, [card('', { photo: stored }), card('')])).toEqual([
    '1',
    '0',
    'missing',
  ]);
});

test('cards pair off with contacts before any share one', () => {
  const email = 'ana@x.example';
  expect(outcomes([ana, ana, ana], [ana, ana])).toEqual(['0', '1', '1']);
  expect(
    outcomes(
      [
        card('Ana Ruiz', { mobile, email, note: 'Old' }),
        { ...ana, note: 'Old' },
      ],
      [ana, card('Ana Ruiz', { mobile, email })],
    ),
  ).toEqual(['1', '0']);
  expect(
    outcomes([{ ...ana, note: 'Old' }, ana], [ana, card('A Ruiz', { mobile })]),
  ).toEqual(['1', '0']);
});

test('a card is missing just when no contact is identical or joined to it by a rule', () => {
  fc.assert(
    fc.property(books, books, (file, phone) => {
      match(file, phone).forEach((found, at) => {
        if (found.isIdentical) return;
        const isJoined = phone.some(
          other =>
            finish(findDuplicateSets(numbered([file[at], other]))).length > 0,
        );
        expect(found.kind !== 'missing').toBe(isJoined);
      });
    }),
  );
});

test('restoring twice adds nothing the second time', () => {
  const toAdd = (file, phone) =>
    match(file, phone).flatMap(({ kind }, at) =>
      kind === 'alreadyHere' ? [] : file[at],
    );
  fc.assert(
    fc.property(books, books, (file, phone) => {
      expect(toAdd(file, [...phone, ...toAdd(file, phone)])).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
