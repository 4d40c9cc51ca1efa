import { person } from '../../../test/support/people';
import { testPhone } from '../../../test/support/testPhone';
import { readBook } from '../book/readBook';
import { scanBook } from './scanBook';

const ana = person('Ana Ruiz', { mobile: '600111222' });

test('a set shows in each section whose rule it meets, and counts once', async () => {
  const { core } = await testPhone({ contacts: [ana, ana] });
  const { clear, ...others } = (await scanBook(core)).sets;
  expect(clear).toHaveLength(1);
  expect(others).toEqual({
    name: clear,
    phone: clear,
    similarName: [],
    email: [],
    doubtful: [],
  });
  expect(core.settings.getState().lastScanAt).toBeDefined();
});

test('is repeated only when the book has changed', async () => {
  const { core, phone } = await testPhone({ contacts: [ana] });
  const first = await scanBook(core);
  await readBook(core);
  expect(await scanBook(core)).toBe(first);
  await phone.contacts.add([ana]);
  await readBook(core);
  expect((await scanBook(core)).sets.clear).toHaveLength(1);
});

test('carries on after it was cancelled', async () => {
  const { core } = await testPhone({ contacts: [ana, ana] });
  const job = new AbortController();
  job.abort();
  await expect(scanBook(core, job)).rejects.toMatchObject({
    code: 'cancelled',
  });
  const { steps } = core.cleanup.scan.getState().unfinished!;
  expect((await scanBook(core)).sets.clear).toHaveLength(1);
  expect(steps.next().done).toBe(true);
});

test('gives no findings after a failed read', async () => {
  const { core, phone } = await testPhone({ contacts: [ana, ana] });
  await scanBook(core);
  jest
    .spyOn(phone.services.addressBook, 'readAll')
    .mockRejectedValue(new Error('Busy'));
  await readBook(core).catch(() => {});
  await expect(scanBook(core)).rejects.toMatchObject({ code: 'shortRead' });
});
