import fc from 'fast-check';
import { createStandInAddressBook } from '../../../dev/standins/addressBook';
import { createMemoryDisk } from '../../../dev/standins/disk';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { everyFieldCard } from '../../../test/support/everyFieldCard';
import { CARD_FIELDS, LIST_FIELDS, makeCard } from '../../domain/contact/card';
import { valueKey } from '../../domain/contact/fingerprint';
import { personName } from '../../domain/contact/names';
import { noteLine } from '../../domain/contact/noteLines';

describe.each(['ios', 'android'])('on %s', platform => {
  let book, controls;
  beforeEach(async () => {
    ({ addressBook: book, controls } = await createStandInAddressBook({
      platform,
      disk: createMemoryDisk(),
    }));
  });

  const read = async id => (await book.readRecords([id]))[0];
  const write = async operation => read((await book.apply([operation]))[0]);
  const create = card =>
    write({ type: 'create', containerId: controls.accounts.local, card });
  const update = (record, card) => write({ type: 'update', record, card });
  const withBytes = async ({ id, card }) => ({
    ...card,
    photo: card.photo && { kind: 'inline', base64: await book.readPhoto(id) },
  });

  test('a contact with every field survives phone → model → phone', async () => {
    const first = await create(everyFieldCard);
    const second = await create(first.card);
    expect(await withBytes(second)).toEqual(await withBytes(first));

    const moved = {
      ios: ['note', 'addresses', 'extras'],
      android: [
        'note',
        'isCompany',
        'calendarBirthday',
        'addresses',
        'socialProfiles',
        'extras',
      ],
    }[platform];
    const card = await withBytes(second);
    expect(
      CARD_FIELDS.filter(
        field => valueKey(card[field]) !== valueKey(everyFieldCard[field]),
      ),
    ).toEqual(moved);
    expect(card.note.startsWith(everyFieldCard.note)).toBe(true);
    expect(card.note).toContain('\nX-CALL-SIGN: SM7ZOE');
  });

  test('a new card reads back as its fit, and fitting twice changes nothing', () =>
    fc.assert(
      fc.asyncProperty(cardArbitrary, async card => {
        const fitted = book.fit(card);
        expect(await withBytes(await create(card))).toEqual(fitted);
        expect(book.fit(fitted)).toStrictEqual(fitted);
      }),
    ));

  test('fitting keeps each value in its field or in the note', () => {
    fc.assert(
      fc.property(cardArbitrary, card => {
        const fitted = book.fit(card);
        for (const field of CARD_FIELDS) {
          if (field === 'isCompany' && !personName(card)) continue;
          const kept = [fitted[field]].flat().map(valueKey);
          for (const value of [card[field] ?? []].flat()) {
            if (!kept.includes(valueKey(value)))
              expect(fitted.note).toContain(noteLine(field, value));
          }
        }
      }),
    );
  });

  test('an update reads back as its fit, in its order', () =>
    fc.assert(
      fc.asyncProperty(
        cardArbitrary,
        cardArbitrary,
        fc.gen(),
        async (before, other, pick) => {
          const record = await create(before);
          const card = { ...other };
          for (const field of LIST_FIELDS) {
            card[field] = pick(fc.shuffledSubarray, [
              ...record.card[field],
              ...other[field],
            ]);
          }
          expect(await withBytes(await update(record, card))).toEqual(
            book.fit(card),
          );
        },
      ),
    ));

  test('an update leaves alone what was changed elsewhere since the read', async () => {
    const [home, work, boat, car] = ['home', 'work', 'Boat', 'car'].map(
      (label, index) => ({ label, number: `555010${index}` }),
    );
    const record = await create(
      makeCard({ givenName: 'Ana', phones: [home, work] }),
    );
    await controls.edit(record.id, card => ({
      ...card,
      company: 'Acme',
      phones: [home, boat],
    }));
    const { card } = await update(record, {
      ...record.card,
      givenName: 'Anna',
      phones: [home, work, car],
    });
    expect(card).toEqual(
      makeCard({
        givenName: 'Anna',
        company: 'Acme',
        phones: [home, car, boat],
      }),
    );
  });

  test('a birthday in a calendar that the phone lacks goes into the note', () => {
    const calendarBirthday = { calendar: 'dangi', month: 3, day: 4 };
    expect(book.fit(makeCard({ calendarBirthday }))).toEqual(
      makeCard({ note: 'Birthday (dangi): --03-04' }),
    );
  });
});
