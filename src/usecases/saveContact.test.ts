import { card, person } from '../../test/support/people';
import { testPhone } from '../../test/support/testPhone';
import { contactFormSchema, formOf } from '../domain/editing/contactForm';
import { addContact, editContact } from './saveContact';

async function openForm(contacts) {
  const { core, phone, recordIds } = await testPhone({
    platform: 'android',
    contacts,
  });
  const [contact] = core.book.getState().contacts;
  const form = formOf(contact);
  async function save(changes) {
    await editContact(core, contact, form, { ...form, ...changes });
    return core.book.getState().contacts[0].records.map(record => record.card);
  }
  return { phone, recordIds, form, save };
}

const linked = [
  person('Ana Ruiz', { mobile: '600111222', linkKey: 'ana' }),
  person('A Ruiz', {
    email: 'ana@work.example',
    company: 'Acme',
    account: 'work',
    linkKey: 'ana',
  }),
];

test('an edit goes to the record that holds the value, a new value to the first', async () => {
  const { form, save } = await openForm(linked);
  const cards = await save({
    company: 'Globex',
    jobTitle: 'Chef',
    emails: [
      { ...form.emails[0], value: 'ana@globex.example' },
      { label: 'home', value: 'ana@home.example' },
    ],
  });
  expect(cards).toEqual([
    card('Ana Ruiz', {
      mobile: '600111222',
      email: 'ana@home.example',
      jobTitle: 'Chef',
    }),
    card('A Ruiz', { email: 'ana@globex.example', company: 'Globex' }),
  ]);
});

test('what another app changed while the form was open is kept', async () => {
  const { phone, recordIds, save } = await openForm(linked.slice(0, 1));
  const added = { label: 'home', number: '910555010' };
  await phone.contacts.edit(recordIds[0], old => ({
    ...old,
    familyName: 'Soto',
    phones: [...old.phones, added],
  }));
  expect(await save({ givenName: 'Anita', phones: [] })).toEqual([
    card('Anita Soto', { phones: [added] }),
  ]);
});

test('removing one of two equal numbers leaves the other', async () => {
  const number = { label: 'home', number: '910555010' };
  const { form, save } = await openForm([
    person('Ana', { phones: [number, number] }),
  ]);
  expect(await save({ phones: form.phones.slice(1) })).toEqual([
    card('Ana', { phones: [number] }),
  ]);
});

test('an unchanged form writes nothing, and a deleted contact is reported', async () => {
  const { phone, save } = await openForm(linked);
  await save({});
  expect(phone.contacts.counters.writes).toBe(0);
  await phone.contacts.clear();
  await expect(save({ company: 'Globex' })).rejects.toThrow('contactGone');
});

test('a typed value that the account drops is reported', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Ana', { account: 'work' })],
  });
  phone.contacts.dropFields('work', ['birthday']);
  const [ana] = core.book.getState().contacts;
  const typed = {
    ...formOf(ana),
    birthday: { day: '9', month: '5', year: '' },
  };
  expect(await editContact(core, ana, formOf(ana), typed)).toEqual({
    dropped: ['birthday'],
  });
  expect(await addContact(core, ana.containerId, typed)).toMatchObject({
    dropped: ['birthday'],
  });
});

test('an odd value that the card already had does not block saving', () => {
  const form = formOf(
    card('Ana', {
      email: 'ask her',
      mobile: 'none',
      birthday: { year: 1700, month: 1, day: 1 },
    }),
  );
  expect(
    contactFormSchema(form, new Date()).safeParse({ ...form, company: 'Acme' })
      .success,
  ).toBe(true);
});
