import { randomUUID } from 'node:crypto';
import { flushUploads } from '../../src/sync/uploadQueue';
import { backUp } from '../../src/usecases/backups/backUp';
import { backupFile, deleteBackup } from '../../src/usecases/backups/catalog';
import {
  deleteCloudBackup,
  deleteCloudData,
} from '../../src/usecases/cloud/deleteFromCloud';
import { signOut } from '../../src/usecases/cloud/session';
import { subscribe } from '../../src/usecases/cloud/subscription';
import { cancelUpload, uploadBackup } from '../../src/usecases/cloud/uploads';
import { startCore } from '../../test/support/testPhone';
import { failure, usePhones } from './appPhone';
import { until, useBackend } from './backend';

const backend = useBackend();
const startPhone = usePhones(backend);
const stored = uid => backend.countRows('backups', uid);

async function beginSlowUpload(app) {
  const backup = await app.backUp();
  app.slowTo(30, backup);
  const outcome = uploadBackup(app.core, backup).catch(error => error.code);
  await app.reaches('uploading', backup);
  return { backup, outcome };
}

test('an upload made offline outlives a restart and goes with the connection', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  app.setOnline(false);
  expect(await uploadBackup(app.core, backup)).toBe('waiting');
  await app.restart();
  expect(app.stateOf(backup)).toBe('failed');
  expect(await stored(app.uid)).toBe(0);

  app.setOnline(true);
  await app.reaches('synced', backup);
  expect(await stored(app.uid)).toBe(1);
});

test('an upload cut by a kill is sent again at the next start', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  jest
    .spyOn(app.phone.services.transfers, 'upload')
    .mockImplementationOnce(() => new Promise(() => {}));
  app.setPatience(1000);
  uploadBackup(app.core, backup);
  await until(() => app.phone.services.transfers.upload.mock.calls.length);
  expect(app.stateOf(backup)).toBe('uploading');

  await app.restart();
  await app.reaches('synced', backup);
  expect(await stored(app.uid)).toBe(1);
});

test('a slow upload that keeps moving outlasts the timeout', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  const seen = new Set();
  app.core.cloud.queue.subscribe(({ running }) =>
    seen.add(running?.progress.done),
  );
  app.setPatience(3000);
  app.slowTo(5, backup);
  expect(await uploadBackup(app.core, backup)).toBe('uploaded');
  expect(seen.size).toBeGreaterThan(35);
});

test.each([
  ['stall', 'timedOut'],
  ['failure', 'internal'],
])('after a %s the upload waits, and goes later', async (fault, kind) => {
  const app = await startPhone();
  const backup = await app.backUp();
  if (fault === 'stall') app.setPatience(300);
  await app.setSwitches({ fault });
  expect(await uploadBackup(app.core, backup)).toBe('waiting');
  expect(app.stateOf(backup)).toBe('failed');
  expect(app.core.cloud.queue.getState().obstacle).toMatchObject(
    failure(kind, true),
  );

  app.setPatience(undefined);
  await app.setSwitches({});
  app.phone.system.returnToApp();
  await app.reaches('synced', backup);
});

test('a failed upload is retried by itself, after ever longer pauses', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await app.setSwitches({ fault: 'failure' });
  await uploadBackup(app.core, backup);
  const [retry] = timers.mock.calls.findLast(([, ms]) => ms === 15_000);
  await retry();
  expect(timers).toHaveBeenCalledWith(retry, 30_000);
  expect(app.stateOf(backup)).toBe('failed');

  await app.setSwitches({});
  await retry();
  expect(app.stateOf(backup)).toBe('synced');
  timers.mockRestore();
});

test('after a 401 the queue waits for the same account', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  await backend.sql('DELETE FROM sessions WHERE uid = $1', [app.uid]);
  await expect(uploadBackup(app.core, backup)).rejects.toMatchObject(
    failure('signedOut'),
  );
  expect(app.account().expired).toBe(true);
  expect(app.stateOf(backup)).toBe('failed');

  await app.signIn();
  await app.reaches('synced', backup);
  expect(app.account().expired).toBe(false);
});

test.each([
  ['a sign-out', signOut],
  ['an expired session', () => {}],
])('nothing passes to another account after %s', async (_, leave) => {
  const app = await startPhone();
  const first = app.uid;
  await subscribe(app.core);
  const sent = await app.uploadOne();
  await backend.sql('DELETE FROM sessions WHERE uid = $1', [first]);
  const waiting = await app.backUp('auto');
  await flushUploads(app.core);
  await app.core.cloud.uploadLock.waitForUnlock();
  await app.reaches('failed', waiting);

  await leave(app.core);
  const second = await app.signIn(randomUUID());
  await subscribe(app.core);
  await app.restart();
  await flushUploads(app.core);
  expect([sent, waiting].map(app.stateOf)).toEqual(['local', 'local']);
  expect([await stored(first), await stored(second)]).toEqual([1, 0]);

  await signOut(app.core);
  await app.signIn();
  await app.reaches('synced', sent);
});

test('only automatic backups made while subscribed upload by themselves', async () => {
  const app = await startPhone();
  const before = await app.backUp('auto');
  await flushUploads(app.core);
  await subscribe(app.core);
  const manual = await app.backUp();
  await app.reaches('synced', await app.backUp('auto'));
  await app.store.lapse();
  const after = await app.backUp('auto');
  await flushUploads(app.core);

  expect([before, manual, after].map(app.stateOf)).toEqual(
    Array(3).fill('local'),
  );
  expect(await stored(app.uid)).toBe(1);
});

test('a connection lost while signing in again leaves automatic backups queuing', async () => {
  const app = await startPhone();
  await subscribe(app.core);
  const { api } = app.core.cloud;
  const { as } = api;
  const dropped = jest.spyOn(api, 'as').mockImplementation(token => ({
    ...as(token),
    me: () => Promise.reject(new Error('The connection dropped.')),
  }));
  await app.signIn();
  app.setOnline(false);
  const backup = await app.backUp('auto');
  await flushUploads(app.core);
  expect(app.stateOf(backup)).toBe('failed');

  dropped.mockRestore();
  app.setOnline(true);
  await app.reaches('synced', backup);
});

test('a background run uploads with no watchers', async () => {
  const app = await startPhone();
  await subscribe(app.core);
  app.kill();
  const headless = await startCore(app.phone);
  await backUp(headless, { kind: 'auto' });
  await flushUploads(headless);
  expect(await stored(app.uid)).toBe(1);
});

test('a file that the server refuses leaves the queue, with the reason', async () => {
  const app = await startPhone();
  const backup = await app.backUp();
  const { path } = backupFile(app.core, backup);
  await app.phone.files.writeText(path, 'x'.repeat(backup.sizeBytes));
  const upload = jest.spyOn(app.phone.services.transfers, 'upload');
  await expect(uploadBackup(app.core, backup)).rejects.toMatchObject({
    code: 'uploadDamaged',
  });
  await app.restart();
  await flushUploads(app.core);

  expect(upload).toHaveBeenCalledTimes(1);
  expect(app.stateOf(backup)).toBe('local');
  expect(app.account().refusals).toEqual({ [backup.id]: 'notVCard' });
});

test.each([
  ['cancelling it', cancelUpload],
  ['deleting the backup', deleteBackup],
  ['signing out', signOut],
  ['deleting cloud data', deleteCloudData],
])('%s stops a running upload for good', async (_, stop) => {
  const app = await startPhone();
  const { backup, outcome } = await beginSlowUpload(app);
  await stop(app.core, backup);
  expect(await outcome).toBe('cancelled');
  await flushUploads(app.core);
  expect(app.stateOf(backup) ?? 'local').toBe('local');
  expect(await stored(app.uid)).toBe(0);
});

test('a backup deleted on another phone stops showing as in the cloud', async () => {
  const app = await startPhone();
  await subscribe(app.core);
  const kept = await app.uploadOne();
  const deleted = await app.backUp('auto');
  await app.reaches('synced', deleted);
  const other = await startPhone({ login: app.login });
  await deleteCloudBackup(other.core, deleted.id);

  app.phone.system.returnToApp();
  await app.reaches('local', deleted);
  await flushUploads(app.core);
  expect(app.stateOf(kept)).toBe('synced');
  expect(await stored(app.uid)).toBe(1);
});
