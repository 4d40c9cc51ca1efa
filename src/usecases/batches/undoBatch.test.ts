import fc from 'fast-check';
import {
  adding,
  everyone,
  merging,
  moving,
} from '../../../test/support/batchPlans';
import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { everythingOn } from '../../../test/support/killablePhone';
import { card, person } from '../../../test/support/people';
import { namesOn, testPhone } from '../../../test/support/testPhone';
import { planDelete } from '../../domain/batches/planDelete';
import { backupFile } from '../backups/catalog';
import { readBook } from '../book/readBook';
import { writeMarks } from '../marks/writeMarks';
import { runBatch } from './runBatch';
import { undoBatch } from './undoBatch';

const mobile = '600111222';
const ana = person('Ana Ruiz', { mobile, account: 'local' });

async function movedAna() {
  const { core, phone } = await testPhone({ contacts: [ana] });
  const { accounts } = phone.contacts;
  const { id } = await runBatch(core, moving(everyone(core)[0], accounts.work));
  return { core, phone, accounts, id };
}

test('any chain of batches unwinds to where it began, whenever ids change', () => {
  const contacts = [
    person('Ana Ruiz', {
      mobile,
      email: 'ana@example.com',
      star: 1,
      photo: { kind: 'inline', base64: TINY_JPEG },
    }),
    person('Ana Ruiz', {
      mobile,
      email: 'ana@acme.example',
      account: 'local',
      systemStarred: true,
    }),
    person('A Ruiz', { mobile, groups: ['Team'], account: 'work' }),
    person('Bo Lind', { star: 0, groups: ['Team', 'Choir'] }),
    person('Cy Park', { mobile }),
  ];
  const batch = fc.record({
    kind: fc.constantFrom('merge', 'delete', 'local', 'cloud', 'work'),
    first: fc.nat(),
    second: fc.nat(),
    changeIds: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom('ios', 'android'),
      fc.array(batch, { minLength: 1, maxLength: 4 }),
      async (platform, batches) => {
        const { core, phone } = await testPhone({ platform, contacts });
        const before = await everythingOn(phone);
        const ran = [];
        for (const { kind, first, second, changeIds } of batches) {
          const left = [...everyone(core)];
          const [one] = left.splice(first % left.length, 1);
          const plan =
            kind === 'merge'
              ? merging([one, left[second % left.length]])
              : kind === 'delete'
                ? planDelete([one])
                : moving(one, phone.contacts.accounts[kind]);
          ran.unshift({ ...(await runBatch(core, plan)), changeIds });
        }
        for (const { id, changeIds } of ran) {
          if (changeIds) await phone.contacts.changeIds();
          await undoBatch(core, id, { confirmEdited: async () => false });
        }
        expect(await everythingOn(phone)).toEqual(before);
      },
    ),
    { numRuns: 40 },
  );
}, 60_000);

test('two moves undone out of order leave one card', async () => {
  const { core, accounts, id } = await movedAna();
  const later = await runBatch(core, moving(everyone(core)[0], accounts.cloud));
  await undoBatch(core, id);
  expect(everyone(core)).toMatchObject([{ containerId: accounts.local }]);
  await undoBatch(core, later.id);
  expect(everyone(core)).toMatchObject([{ containerId: accounts.work }]);
  await expect(undoBatch(core, id)).rejects.toMatchObject({ code: 'noUndo' });
});

test('an edit since is named first, and backed up', async () => {
  const { core, phone, id } = await movedAna();
  await phone.contacts.edit(everyone(core)[0].records[0].id, moved => ({
    ...moved,
    company: 'Acme',
  }));
  const confirmEdited = jest
    .fn()
    .mockResolvedValueOnce(false)
    .mockResolvedValue(true);
  await expect(undoBatch(core, id, { confirmEdited })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(confirmEdited.mock.calls[0][0]).toMatchObject([{ givenName: 'Ana' }]);
  expect(everyone(core)).toMatchObject([{ company: 'Acme' }]);

  await undoBatch(core, id, { confirmEdited });
  expect(everyone(core).map(each => each.company)).toEqual([undefined]);
  const { path } = backupFile(core, core.backups.catalog.getState()[0]);
  expect(await phone.files.readText(path)).toContain('Acme');
});

test('a star that was given since stays with the person', async () => {
  const { core, phone, id } = await movedAna();
  const marks = { favorite: { order: 0 }, groups: [{ name: 'New' }] };
  await writeMarks(core, { add: [{ contact: everyone(core)[0], marks }] });
  await undoBatch(core, id);
  expect((await everythingOn(phone)).records).toMatchObject([
    { favorite: { order: 0 }, groups: ['New'] },
  ]);
});

test('a record whose account is gone goes to the default one', async () => {
  const { core, accounts, id } = await movedAna();
  const { addressBook } = core.services;
  const left = (await addressBook.listContainers()).filter(
    each => each.id !== accounts.local,
  );
  jest.spyOn(addressBook, 'listContainers').mockResolvedValue(left);
  await undoBatch(core, id);
  expect(everyone(core)).toMatchObject([{ containerId: accounts.cloud }]);
});

test('the moved card stays if its old account now drops a field', async () => {
  const { core, phone, id } = await movedAna();
  phone.contacts.dropFields('local', ['phones']);
  const { exceptions } = await undoBatch(core, id);
  expect(exceptions).toEqual([
    { name: 'Ana Ruiz', reason: 'kept', fields: ['phones'] },
  ]);
  expect(everyone(core).flatMap(each => each.phones)).toHaveLength(1);
});

test('a field that the account drops from a reverted card is named', async () => {
  const { core, phone } = await testPhone({
    contacts: [ana, person('Ana Ruiz', { email: 'ana@example.com' })],
  });
  const { id } = await runBatch(core, merging(everyone(core)));
  phone.contacts.dropFields('local', ['phones']);
  expect((await undoBatch(core, id)).exceptions).toEqual([
    { name: 'Ana Ruiz', reason: 'incomplete', fields: ['phones'] },
  ]);
});

test('a deleted contact that is already back is not doubled', async () => {
  const { core, phone } = await testPhone({ contacts: [ana] });
  const { id } = await runBatch(core, planDelete(everyone(core)));
  await phone.contacts.add([ana]);
  await undoBatch(core, id);
  expect(namesOn(core)).toEqual(['Ana Ruiz']);
});

test('a twin that was there before is not taken for an added card', async () => {
  const { core, phone, recordIds } = await testPhone({ contacts: [ana] });
  const step = adding(
    card('Ana Ruiz', { mobile }),
    phone.contacts.accounts.local,
  );
  const { id } = await runBatch(core, { kind: 'restore', steps: [step] });
  await phone.contacts.remove([everyone(core)[1].records[0].id]);
  await undoBatch(core, id);
  expect(everyone(core).map(each => each.records[0].id)).toEqual(recordIds);
});

test('an account’s own groups pass to the survivor, and back', async () => {
  const { core, phone } = await testPhone({ platform: 'android' });
  const containerId = phone.contacts.accounts.cloud;
  await core.services.addressBook.apply(
    ['7', '8'].map(id => ({
      type: 'create',
      containerId,
      card: ana.card,
      systemGroups: [id],
    })),
  );
  const groups = () => everyone(core).map(each => each.records[0].systemGroups);
  const { id } = await runBatch(core, merging((await readBook(core)).contacts));
  expect(groups()).toEqual([['7', '8']]);
  await undoBatch(core, id);
  expect(groups()).toEqual([['7'], ['8']]);
});
