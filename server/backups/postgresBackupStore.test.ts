import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { POOL_SIZE } from '../database/pool';
import {
  expectDownload,
  expectRefusal,
  until,
  useBackend,
} from '../test/backend';
import { makeCards } from '../test/cards';
import { createClient, signIn, subscribe } from '../test/client';
import { holdUploads } from '../test/holdUploads';
import { measureAlikeBackups } from '../test/alikeBackups';

const backend = useBackend();
let secondUrl, user, viaSecond;
beforeAll(async () => {
  secondUrl = await backend.start();
});
beforeEach(async () => {
  user = await subscribe(backend.url);
  viaSecond = createClient(secondUrl, user.token);
});
const storedChunks = () => backend.countRows('chunks', user.uid);

/** Sends a first card and waits until the server has begun to read it. */
async function beginReceiving(cards) {
  const metered = "FROM rate_limits WHERE key LIKE 'uploadMegabytes%'";
  await backend.sql(`DELETE ${metered}`);
  const upload = user.beginUpload(cards.length);
  upload.body.write(cards[0]);
  await until(async () => (await backend.sql(`SELECT ${metered}`)).length);
  return upload;
}

it('keeps 100 alike backups in at most twice the room of one', async () => {
  await backend.sql('TRUNCATE backups, chunks');
  const room = await measureAlikeBackups(backend.database.url, user, 300);
  expect(room.hundred).toBeLessThan(2 * room.one);
  expect(await storedChunks()).toBe(399);
});

it('holds exactly the cards in use after any uploads and deletes, racing on two servers', async () => {
  const cards = makeCards(8);
  const book = fc.array(fc.constantFrom(...cards), { maxLength: 12 });
  const steps = fc.array(fc.tuple(book, fc.nat(4)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      await user.delete('/me/data');
      const kept = new Map();
      for (const [chosen, victimPlace] of sequence) {
        const victim = [...kept.keys()][victimPlace] ?? randomUUID();
        const [{ body }] = await Promise.all([
          user.upload(chosen),
          viaSecond.delete(`/backups/${victim}`),
        ]);
        kept.set(body.id, chosen).delete(victim);
      }
      for (const [id, chosen] of kept)
        await expectDownload(viaSecond, id, chosen);
      expect(await storedChunks()).toBe(
        new Set([...kept.values()].flat()).size,
      );
    }),
    { numRuns: 15 },
  );
});

it('stores one upload sent to two servers once', async () => {
  const [id, cards] = [randomUUID(), makeCards(200)];
  const answers = await Promise.all(
    [user, viaSecond].map(via => via.upload(cards, { id })),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 201]);
  expect(await storedChunks()).toBe(200);
});

describe('a delete that arrives while an upload reuses its cards', () => {
  async function race(deletePath) {
    const cards = makeCards(20);
    const old = (await user.upload(cards)).body;
    const hold = await holdUploads(backend);
    const upload = user.upload(cards.slice(5));
    await hold.untilWaiting(1);
    const deletion = viaSecond.delete(deletePath(old.id));
    await hold.untilWaiting(2);
    await hold.release();
    expect((await deletion).status).toBe(204);
    return { id: (await upload).body.id, cards: cards.slice(5) };
  }

  it('takes none that the upload needs', async () => {
    const { id, cards } = await race(oldId => `/backups/${oldId}`);
    await expectDownload(user, id, cards);
    expect(await storedChunks()).toBe(15);
  });

  it.each(['/me/data', '/me'])(
    'leaves nothing when it is for %s',
    async path => {
      await race(() => path);
      expect(await backend.countRows('backups', user.uid)).toBe(0);
      expect(await storedChunks()).toBe(0);
    },
  );
});

it('refuses an upload whose account was deleted while it arrived', async () => {
  const cards = makeCards(2);
  const upload = await beginReceiving(cards);
  await viaSecond.delete('/me');
  upload.body.end(cards[1]);
  await expectRefusal(upload.answer, 'signedOut');
  expect(await storedChunks()).toBe(0);
});

it('keeps nothing of an upload that the phone gave up, even after its last card', async () => {
  const upload = await beginReceiving(makeCards(1));
  backend.logLines.length = 0;
  upload.body.destroy();
  await until(() => backend.logLines.join().includes('request cut off'));
  expect(await user.list()).toEqual([]);
  expect(backend.logLines.join()).not.toContain('The server failed');
});

it('breaks off a download whose backup is deleted, and never ends it with other cards', async () => {
  const { id } = (await user.upload(makeCards(40, 500_000))).body;
  const unread = await user.open('GET', `/backups/${id}`);
  expect((await viaSecond.delete(`/backups/${id}`)).status).toBe(204);
  await viaSecond.upload(makeCards(40, 500_000), { id });
  await expect(unread.arrayBuffer()).rejects.toThrow('terminated');
});

it('serves everyone while more uploads dawdle than it has connections', async () => {
  const cards = makeCards(2);
  const slow = Array.from({ length: 2 * POOL_SIZE }, () => user.beginUpload(2));
  slow.forEach(upload => upload.body.write(cards[0]));

  for (const phone of [await signIn(backend.url), user]) {
    expect((await phone.upload(cards)).status).toBe(201);
  }
  slow.forEach(upload => upload.body.end(cards[1]));
  for (const upload of slow) expect((await upload.answer).status).toBe(201);
});

it('outlives a database connection that dies in mid-upload', async () => {
  const [id, cards] = [randomUUID(), makeCards(5)];
  const hold = await holdUploads(backend);
  const upload = user.upload(cards, { id });
  await hold.untilWaiting(1);
  const [{ pid }] = await hold.waiters();
  await backend.sql('SELECT pg_terminate_backend($1)', [pid]);
  await expectRefusal(upload, 'internal');
  await hold.release();

  expect(await storedChunks()).toBe(0);
  expect((await user.upload(cards, { id })).status).toBe(201);
});
