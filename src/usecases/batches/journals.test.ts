import { readFileSync } from 'node:fs';
import { addDays } from 'date-fns';
import { everyone } from '../../../test/support/batchPlans';
import { everythingOn } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import { namesOn, startCore, testPhone } from '../../../test/support/testPhone';
import { planDelete } from '../../domain/batches/planDelete';
import { leaveBatch, listBatches } from './journals';
import { runBatch } from './runBatch';
import { undoBatch } from './undoBatch';

const FOLDER = '/documents/journals';

async function deletedThree(failingWrite = 0) {
  const contacts = ['Ana', 'Bo', 'Cy'].map(name => person(name));
  const { core, phone } = await testPhone({ contacts });
  phone.contacts.failWrite(failingWrite);
  const { id } = await runBatch(core, planDelete(everyone(core)));
  const [{ path }] = await phone.files.list(FOLDER);
  return { phone, id, path, text: await phone.files.readText(path) };
}

test('the offer to restore stands until it is answered', async () => {
  const { phone, id } = await deletedThree(3);
  const core = await startCore(phone);
  expect(await listBatches(core)).toMatchObject([
    { state: 'stopped', done: 2, total: 3, names: ['Ana', 'Bo'] },
  ]);
  await leaveBatch(core, id);
  expect(await listBatches(await startCore(phone))).toMatchObject([
    { state: 'left' },
  ]);
});

test('a torn last line costs nothing', async () => {
  const { phone, id, path, text } = await deletedThree();
  await phone.files.writeText(path, text.slice(0, text.lastIndexOf('\n') - 9));
  const core = await startCore(phone);
  expect(await listBatches(core)).toMatchObject([{ done: 3 }]);
  await undoBatch(core, id);
  expect(namesOn(core)).toEqual(['Ana', 'Bo', 'Cy']);
});

test('a damaged journal is set aside and reported', async () => {
  const { phone, id, path, text } = await deletedThree();
  const damaged = text.replace('"name":"Bo"', '"name":???');
  await phone.files.writeText(path, damaged);
  const core = await startCore(phone);
  await expect(undoBatch(core, id)).rejects.toMatchObject({ code: 'noUndo' });
  expect(await phone.files.readText(`${path}.damaged`)).toBe(damaged);
  expect(core.damagedRecords.getState()).toEqual(['journal']);
  expect(await listBatches(core)).toEqual([]);
});

test('journals are kept for 30 days', async () => {
  const { phone } = await deletedThree();
  const core = await startCore(phone);
  const today = core.services.clock.now();
  const now = jest.spyOn(core.services.clock, 'now');
  now.mockReturnValue(addDays(today, 29));
  expect(await listBatches(core)).toHaveLength(1);
  now.mockReturnValue(addDays(today, 31));
  expect(await listBatches(core)).toEqual([]);
  expect(await phone.files.list(FOLDER)).toEqual([]);
});

test('a version 1 journal of a move that a kill cut short still opens', async () => {
  const text = readFileSync('test/fixtures/journal-v1.jsonl', 'utf8');
  const { id } = JSON.parse(text.trim().split('\n')[0]).entries[0].batch;
  const { core, phone } = await testPhone({
    contacts: [
      person('Ana Ruiz', { mobile: '600111222' }),
      person('Bo Lind', { account: 'local' }),
      person('Bo Lind'),
    ],
  });
  await phone.files.writeText(`${FOLDER}/${id}.jsonl`, text);
  expect(await listBatches(core)).toMatchObject([
    { state: 'stopped', done: 1, total: 2 },
  ]);
  await undoBatch(core, id);
  const containerId = phone.contacts.accounts.local;
  expect((await everythingOn(phone)).records).toMatchObject([
    { name: 'Bo Lind', containerId },
    { name: 'Ana Ruiz', containerId, favorite: { order: 0 } },
  ]);
});

test('a version 1 journal that lists a kept card still brings it back', async () => {
  const text = readFileSync('test/fixtures/journal-v1-kept.jsonl', 'utf8');
  const { id } = JSON.parse(text.trim().split('\n')[0]).entries[0].batch;
  const merged = { mobile: '600111222', email: 'ana@example.com' };
  const { core, phone } = await testPhone({
    contacts: [person('Ana Ruiz', merged)],
  });
  await phone.files.writeText(`${FOLDER}/${id}.jsonl`, text);
  await undoBatch(core, id);
  expect(namesOn(core)).toEqual(['Ana Ruiz', 'Mum']);
});
