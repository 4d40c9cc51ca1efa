import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startInbox } from '../dev/backend/inbox';
import {
  expectDownload,
  expectRefusal,
  until,
  useBackend,
} from './test/backend';
import { makeCards } from './test/cards';
import { createClient, subscribe } from './test/client';
import { holdUploads } from './test/holdUploads';
import { startServerProcess } from './test/serverProcess';

const backend = useBackend();
const folder = mkdtempSync(path.join(tmpdir(), 'tidykin-test-'));
let server, inbox;

async function start(env = {}) {
  server = await startServerProcess({
    DATABASE_URL: backend.database.url,
    SMTP_URL: inbox.smtpUrl,
    TMPDIR: folder,
    ...env,
  });
  return server.url;
}

beforeAll(async () => {
  inbox = await startInbox();
});
afterEach(() => server?.stop('SIGKILL'));
afterAll(async () => {
  await inbox.close();
  rmSync(folder, { recursive: true });
});

it('does not start on faulty settings', async () => {
  await expect(start({ SMTP_URL: '' })).rejects.toThrow(
    /Exit 1.*SMTP_URL: must be set/s,
  );
});

it('signs in by e-mail, and knows no test login or development route', async () => {
  const guest = createClient(await start());
  expect((await guest.get('/health')).body).toEqual({ status: 'ok' });

  const { challenge } = (
    await guest.post('/auth/code', { email: 'a@example.com' })
  ).body;
  const proof = { provider: 'email', challenge, code: inbox.read()[0].code };
  expect((await guest.post('/auth/session', proof)).status).toBe(201);

  const testToken = await backend.dev.issueToken('google', 'ana');
  await expectRefusal(
    guest.post('/auth/session', testToken),
    'invalidIdentity',
  );
  await expectRefusal(guest.post('/dev/tokens', {}), 'notFound');
});

it('leaves nothing of uploads when it is killed, and takes them again', async () => {
  const user = await subscribe(backend.url);
  const doomed = createClient(await start(), user.token);
  const cards = makeCards(200, 8000);

  const arriving = doomed.beginUpload(cards.length);
  arriving.body.write(Buffer.concat(cards.slice(0, 100)));
  const hold = await holdUploads(backend);
  const beingWritten = doomed.beginUpload(cards.length);
  beingWritten.body.end(Buffer.concat(cards));
  await hold.untilWaiting(1);
  await server.stop('SIGKILL');
  await hold.release();

  expect([await arriving.answer, await beingWritten.answer]).toEqual([{}, {}]);
  expect(await user.list()).toEqual([]);
  expect(await backend.countRows('chunks', user.uid)).toBe(0);
  expect(readdirSync(folder).filter(name => name.includes('upload'))).toEqual(
    [],
  );

  expect((await user.upload(cards, { id: beingWritten.id })).status).toBe(201);
  await expectDownload(user, beingWritten.id, cards);
});

it('finishes a running upload before it stops', async () => {
  const user = await subscribe(backend.url);
  const leaving = createClient(await start(), user.token);
  const cards = makeCards(5);

  const hold = await holdUploads(backend);
  const upload = leaving.upload(cards);
  await hold.untilWaiting(1);
  const exitCode = server.stop('SIGTERM');
  await until(() => server.log.some(line => line.msg === 'stopping'));
  await hold.release();

  await expectDownload(user, (await upload).body.id, cards);
  expect(await exitCode).toBe(0);
});
