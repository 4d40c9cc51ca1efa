import { createStandInAddressBook } from '../../../../dev/standins/addressBook';
import { createMemoryDisk } from '../../../../dev/standins/disk';
import { everyFieldCard } from '../../../../test/support/everyFieldCard';
import { changedValues, readValues } from './values';

async function phoneWithEveryField() {
  const phone = await createStandInAddressBook({
    platform: 'ios',
    disk: createMemoryDisk(),
  });
  const ids = await phone.controls.add([{ card: everyFieldCard }]);
  const read = async () => (await phone.addressBook.readRecords(ids))[0];
  async function change(fields) {
    const record = await read();
    await phone.addressBook.apply([
      { type: 'update', record, card: { ...record.card, ...fields } },
    ]);
  }
  return { ...phone, read, change };
}

test('accounts are named as people know them', async () => {
  const { addressBook } = await phoneWithEveryField();
  expect(await addressBook.listContainers()).toMatchObject([
    { name: '', type: 'local' },
    { name: 'iCloud', type: 'cloud', isDefault: true },
    { name: 'Exchange', type: 'exchange' },
    { name: 'Directory', readOnly: false },
  ]);
});

test('an update sends only what changed, and clears without null', async () => {
  const { port, change } = await phoneWithEveryField();
  const apply = jest.spyOn(port, 'apply');
  await change({ jobTitle: 'Pilot' });
  await change({
    nickname: undefined,
    birthday: undefined,
    urls: [],
    photo: undefined,
  });
  expect(
    apply.mock.calls.map(([[{ values, imageData }]]) => [values, imageData]),
  ).toEqual([
    [{ jobTitle: 'Pilot' }, undefined],
    [{ nickname: '', birthday: {}, urlAddresses: [] }, ''],
  ]);
});

test('entries that stay keep their identifier and their raw label', () => {
  const granny = {
    identifier: 'a',
    label: '_$!<Grandmother>!$_',
    value: 'Rosa',
  };
  const values = { contactRelations: [granny] };
  const card = readValues(values);
  expect(card.relations).toEqual([{ label: 'Grandmother', name: 'Rosa' }]);
  const relations = [{ label: 'father', name: 'Luis' }, ...card.relations];
  expect(changedValues(values, { ...card, relations })).toEqual({
    contactRelations: [{ label: '_$!<Father>!$_', value: 'Luis' }, granny],
  });
});

test('without the entitlement a note is neither read, written nor erased', async () => {
  const { addressBook, controls, read, change } = await phoneWithEveryField();
  const { note } = (await read()).card;
  await controls.setNotesAvailable(false);
  await change({ givenName: 'Zoe', note: 'Lost' });
  expect((await read()).card.note).toBeUndefined();
  expect(addressBook.fit(everyFieldCard).note).toBe(note);

  await controls.setNotesAvailable(true);
  expect((await read()).card).toMatchObject({ givenName: 'Zoe', note });
});
