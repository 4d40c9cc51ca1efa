import fc from 'fast-check';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { everyFieldCard } from '../../../test/support/everyFieldCard';
import { person } from '../../../test/support/people';
import { testPhone } from '../../../test/support/testPhone';
import { fieldChanges } from '../../domain/changes/compareCards';
import { displayName } from '../../domain/contact/names';
import { readBook } from '../book/readBook';
import { backUp } from './backUp';
import { compareWithToday, readSavedCards } from './openBackup';

async function after(change, setup) {
  const { core, phone, recordIds } = await testPhone(setup);
  const backup = await backUp(core, { kind: 'manual' });
  await change(phone.contacts, recordIds);
  await phone.contacts.changeIds();
  await readBook(core);
  return compareWithToday(core, await readSavedCards(core, backup));
}

const namesOf = versions => versions.map(({ card }) => displayName(card));

it('finds no difference in an untouched book, whatever it holds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('ios', 'android'),
      fc.array(cardArbitrary, { maxLength: 4 }),
      async (platform, cards) => {
        const contacts = [everyFieldCard, ...cards].map(card => ({ card }));
        expect(await after(() => {}, { platform, contacts })).toEqual({
          deleted: [],
          changed: [],
          added: [],
        });
      },
    ),
    { numRuns: 30 },
  ));

it('tells who was deleted, added and changed, and which values', async () => {
  const home = { label: 'home', number: '910000000' };
  const mobile = number => ({ label: 'mobile', number });
  const { deleted, added, changed } = await after(
    async (book, [ana, bob]) => {
      await book.edit(ana, card => ({
        ...card,
        company: 'Acme',
        phones: [home, mobile('600999999')],
      }));
      await book.remove([bob]);
      await book.add([person('Cleo Stone', { phones: [home] })]);
    },
    {
      contacts: [
        person('Ana Ruiz', { phones: [home, mobile('600111222')] }),
        person('Bob Stone', { phones: [home, mobile('600333444')] }),
      ],
    },
  );
  expect(deleted).toMatchObject([{ position: 1, card: { givenName: 'Bob' } }]);
  expect(namesOf(added)).toEqual(['Cleo Stone']);
  expect(
    changed.flatMap(({ was, now }) => fieldChanges(was, now)),
  ).toMatchObject([
    { field: 'company', now: { company: 'Acme' } },
    {
      field: 'phones',
      was: { phones: [mobile('600111222')] },
      now: { phones: [mobile('600999999')] },
    },
  ]);
});

it('follows a new name and a new photo', async () => {
  const { changed } = await after(
    (book, [id]) =>
      book.edit(id, card => ({
        ...card,
        familyName: 'Vega',
        photo: { kind: 'inline', base64: '/9j/AAAA' },
      })),
    {
      contacts: [
        person('Ana Ruiz', {
          mobile: '600111222',
          photo: everyFieldCard.photo,
        }),
      ],
    },
  );
  const [{ was, now }] = changed;
  expect(fieldChanges(was, now).map(({ field }) => field)).toEqual([
    'familyName',
    'photo',
  ]);
});

it('knows which of two namesakes is gone', async () => {
  const { deleted, changed } = await after(
    async (book, [first, second]) => {
      await book.remove([first]);
      await book.edit(second, card => ({ ...card, note: 'Plumber' }));
    },
    {
      contacts: ['600111222', '600333444'].map(mobile =>
        person('Sam Lee', { mobile }),
      ),
    },
  );
  expect(deleted).toMatchObject([{ position: 0 }]);
  expect(changed).toMatchObject([{ was: { position: 1 } }]);
});
