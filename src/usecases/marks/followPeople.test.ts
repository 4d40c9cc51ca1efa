import { card, person } from '../../../test/support/people';
import {
  contactNamed,
  namesOn,
  testPhone,
} from '../../../test/support/testPhone';
import { createdAt } from '../../repositories/firstSeen';
import { createCore } from '../../store/core';
import { readBook } from '../book/readBook';
import { readMarks } from './readMarks';

const landline = [{ label: 'home', number: '910555010' }];
const contacts = [
  person('Ada Twin', { phones: landline, star: 0, groups: ['Family'] }),
  person('Ben Twin', { phones: landline }),
  person('Cy Lee', { mobile: '600111222' }),
  person('Di Moss', { mobile: '600333444', star: 1, groups: ['Family'] }),
];

async function marked(core) {
  await readBook(core);
  const marksOf = await readMarks(core);
  return namesOn(core).filter(name => {
    const { favorite, groups } = marksOf(contactNamed(core, name).id);
    expect(groups.length).toBe(favorite ? 1 : 0);
    return favorite;
  });
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test('stars and groups follow a rename and then a changed id', async () => {
    const { core, phone, recordIds } = await testPhone({ platform, contacts });
    await phone.contacts.edit(recordIds[3], () =>
      card('Diana Park', { mobile: '600999888' }),
    );
    await readBook(core);
    await phone.contacts.changeIds();
    expect(await marked(core)).toEqual(['Ada Twin', 'Diana Park']);
  });

  test('they stay on a linked record when the one that gave the name is deleted', async () => {
    const mike = person('Mike Hale', { mobile: '600111222' });
    const { core, phone, recordIds } = await testPhone({
      platform,
      contacts: [
        { ...mike, linkKey: 'one' },
        {
          ...person('Ana Ruiz', { star: 0, groups: ['Family'] }),
          linkKey: 'one',
        },
        mike,
      ],
    });
    await phone.contacts.remove([recordIds[0]]);
    expect(await marked(core)).toEqual(['Ana Ruiz']);
  });

  test('they pass to no twin or namesake, and return with the person', async () => {
    const { core, phone, recordIds } = await testPhone({ platform, contacts });
    await phone.contacts.remove([recordIds[0], recordIds[3]]);
    await phone.contacts.add([person('Di Moss', { mobile: '611000000' })]);
    expect(await marked(core)).toEqual([]);
    await phone.contacts.add([contacts[0]]);
    expect(await marked(core)).toEqual(['Ada Twin']);
  });

  test.each([
    [
      'a namesake on the same number',
      person('Mike', { phones: landline, jobTitle: 'Son' }),
      person('Mike', { phones: landline, jobTitle: 'Father', star: 0 }),
    ],
    [
      'a namesake, when neither has a number',
      person('Mike', { note: 'Plumber' }),
      person('Mike', { note: 'Cousin', star: 0 }),
    ],
    [
      'another card without a name',
      person('', { note: 'Door code' }),
      person('', { note: 'Locker', star: 0 }),
    ],
  ])('a star does not slip to %s', async (_, other, starred) => {
    const { core, phone } = await testPhone({
      platform,
      contacts: [other, starred],
    });
    await phone.contacts.setAccess('limited');
    await readBook(core);
    await phone.contacts.setAccess('granted');
    await phone.contacts.changeIds();
    const [, { id }] = (await readBook(core)).contacts;
    expect(core.favorites.getState()).toMatchObject([{ contactId: id }]);
  });

  test('they stay on a card without a name when its number is changed', async () => {
    const { core, phone, recordIds } = await testPhone({
      platform,
      contacts: [
        person('', { phones: landline, note: 'Door code' }),
        person('', { phones: landline, star: 0, groups: ['Family'] }),
      ],
    });
    await phone.contacts.edit(recordIds[1], () =>
      card('', { mobile: '600999888' }),
    );
    expect(await marked(core)).toEqual(['600999888']);
  });

  test('they follow linked records that come back in another order', async () => {
    const linked = [
      person('Di Moss', {
        linkKey: 'di',
        star: 0,
        groups: ['Family'],
      }),
      person('Diana', { jobTitle: 'Chef', linkKey: 'di' }),
    ];
    const { core, phone } = await testPhone({ platform, contacts: linked });
    await phone.contacts.clear();
    await phone.contacts.add([...linked].reverse());
    expect(await marked(core)).toEqual(['Diana']);
  });

  test('a failed, refused, limited or empty read loses none', async () => {
    const { core, phone } = await testPhone({ platform, contacts });
    jest
      .spyOn(phone.services.addressBook, 'readAll')
      .mockRejectedValueOnce(new Error('died'));
    await expect(readBook(core)).rejects.toThrow('died');
    expect(namesOn(core)).toHaveLength(4);
    await phone.contacts.setAccess('denied');
    await expect(readBook(core)).rejects.toThrow('noAccess');
    await phone.contacts.setAccess('limited');
    await readBook(core);
    await phone.contacts.setAccess('granted');
    await phone.contacts.clear();
    await readBook(core);
    await phone.contacts.add(contacts);
    expect(await marked(core)).toEqual(['Ada Twin', 'Di Moss']);
  });
});

test('only contacts that come after the install count as created, also under new ids', async () => {
  const { core, phone } = await testPhone({ contacts });
  const created = () =>
    namesOn(core).map(name =>
      createdAt(core.firstSeen.getState(), contactNamed(core, name).id),
    );
  phone.system.setState({ clockOffsetMs: 86_400_000 });
  await phone.contacts.add([person('Eve New')]);
  await readBook(core);
  const before = created();
  expect(before).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
    expect.any(Number),
  ]);

  phone.system.setState({ clockOffsetMs: 9 * 86_400_000 });
  await phone.contacts.changeIds();
  await readBook(core);
  expect(created()).toEqual(before);
});

test('at a cold start the favorites are there before the address book is read', async () => {
  const { phone } = await testPhone({ contacts });
  const core = createCore(phone.services);
  await core.favorites.load();
  const early = await new Promise(resolve => {
    jest
      .spyOn(phone.services.addressBook, 'readAll')
      .mockImplementation(async () => resolve(namesOn(core)));
    readBook(core, { forScreen: true });
  });
  expect(early).toEqual(['Ada Twin', 'Di Moss']);
});
