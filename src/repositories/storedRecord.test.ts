import { z } from 'zod';
import { createStandInPhone } from '../../dev/standins/phone';
import { createStoredRecord } from './storedRecord';

async function setUp() {
  const phone = await createStandInPhone();
  const { storage, clock } = phone.services;
  const onDamaged = jest.fn();
  const open = () =>
    createStoredRecord(
      { storage, clock, onDamaged },
      { name: 'notes', version: 1, schema: z.string(), empty: '' },
    );
  return { phone, storage, onDamaged, open };
}

test('a value far over Android’s row limit comes back, and so does a short one after it', async () => {
  const { open } = await setUp();
  const long = 'a😀語'.repeat(600_000);
  await open().update(() => long);
  expect((await open().load()) === long).toBe(true);
  await open().update(() => 'short');
  expect(await open().load()).toBe('short');
});

test('overlapping updates all count', async () => {
  const { open } = await setUp();
  const record = open();
  await Promise.all(
    [...'abc'].map(letter => record.update(text => text + letter)),
  );
  expect(await open().load()).toBe('abc');
});

test.each([
  '{"version":1,"val',
  '{"version":1,"value":7}',
  '{"version":2,"value":"newer"}',
])('the unreadable record %s is set aside and reported', async damaged => {
  const { storage, onDamaged, open } = await setUp();
  await storage.setMany({ 'notes#0': damaged });
  await open().update(() => 'fresh');
  expect(onDamaged.mock.calls).toEqual([['notes']]);
  expect(
    Object.values(await storage.getMany(await storage.getAllKeys())),
  ).toContain(damaged);
});

test('a read that fails overwrites nothing', async () => {
  const { storage, open } = await setUp();
  await open().update(() => 'kept');
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('busy'));
  const record = open();
  await expect(record.update(() => '')).rejects.toThrow('busy');
  expect(await record.load()).toBe('kept');
});

test('a failed save is reported and changes nothing', async () => {
  const { phone, open } = await setUp();
  const record = open();
  await record.update(() => 'kept');
  phone.files.setFreeBytes(0);
  await expect(record.update(() => 'lost')).rejects.toThrow('saveFailed');
  expect(record.getState()).toBe('kept');
});
