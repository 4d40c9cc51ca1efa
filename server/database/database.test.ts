import { readFileSync } from 'node:fs';
import { startDevBackend } from '../../dev/backend';
import { createThrowawayDatabase, runSql } from '../../dev/backend/database';
import firstRelease from '../../test/fixtures/database-v1.json';
import { createLog } from '../log';
import { expectRefusal } from '../test/backend';
import { createClient, signIn } from '../test/client';
import { migrate } from './migrate';
import { createPool } from './pool';
import { sweepExpired } from './sweep';

const log = createLog('silent');
let database, backend;
beforeEach(async () => {
  database = await createThrowawayDatabase();
});
afterEach(async () => {
  await backend?.close();
  await database.drop();
});

const count = async table =>
  (await runSql(database.url, `SELECT FROM ${table}`)).length;

async function openFirstRelease() {
  await runSql(
    database.url,
    readFileSync('test/fixtures/database-v1.sql', 'utf8'),
  );
  backend = await startDevBackend({
    databaseUrl: database.url,
    overrides: { stores: {}, log },
  });
  return createClient(backend.url, firstRelease.token);
}

it("opens the first release's database, and goes on sharing its cards", async () => {
  const user = await openFirstRelease();
  expect((await user.get('/me')).body).toMatchObject(firstRelease.me);
  expect((await signIn(backend.url, 'ana')).uid).toBe(firstRelease.me.uid);

  const chunks = await count('chunks');
  for (const { file, ...backup } of firstRelease.backups) {
    expect(await user.list()).toContainEqual(backup);
    expect(String((await user.get(`/backups/${backup.id}`)).bytes)).toBe(file);
    const again = await user.upload([Buffer.from(file)], {
      contactCount: backup.contactCount,
    });
    expect(again.status).toBe(201);
  }
  expect(await count('chunks')).toBe(chunks);
});

it('lets servers that start together migrate one database', async () => {
  await Promise.all([1, 2, 3].map(() => migrate(database.url)));
  expect(await count('accounts')).toBe(0);
});

it('sweeps away only what has expired', async () => {
  await openFirstRelease();
  const pool = createPool(database.url, log);
  await pool.query('UPDATE email_codes SET expires_at = now()');
  await sweepExpired(pool).finally(() => pool.end());
  expect([await count('email_codes'), await count('sessions')]).toEqual([0, 1]);
});

it('reports ill health once the database is gone', async () => {
  const user = await openFirstRelease();
  await database.drop();
  await expectRefusal(user.get('/health'), 'unavailable');
});
