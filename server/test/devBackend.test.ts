import { once } from 'node:events';
import { createServer } from 'node:net';
import { startDevBackend } from '../../dev/backend';
import { phoneApiUrl } from '../../dev/backend/controls';
import { expectRefusal, useBackend } from './backend';
import { makeCards } from './cards';
import { createClient, signIn, subscribe } from './client';

const backend = useBackend();

it.each([
  ['failure', 'internal'],
  ['401', 'signedOut'],
  ['403', 'subscriptionRequired'],
])(
  'applies the %s switch to one phone or one account only',
  async (fault, code) => {
    const user = await subscribe(backend.url);
    const phone = createClient(
      phoneApiUrl(backend.url, `phone ${fault}`),
      user.token,
    );
    const path = `/backups/${(await phone.upload(makeCards(1))).body.id}`;

    await backend.dev.setSwitches(`phone ${fault}`, { fault });
    await expectRefusal(phone.get(path), code);
    expect((await user.get(path)).status).toBe(200);

    await backend.dev.setSwitches(user.uid, { fault });
    expect(await backend.dev.readSwitches(user.uid)).toEqual({
      fault,
      delayMs: 0,
    });
    await expectRefusal(user.get(path), code);
    await expectRefusal((await subscribe(backend.url)).get(path), 'notFound');
  },
);

it('holds a stalled request until the switch is turned off', async () => {
  const user = await signIn(backend.url);
  await backend.dev.setSwitches(user.uid, { fault: 'stall' });
  const upload = user.upload(makeCards(1));
  await (await signIn(backend.url)).upload(makeCards(1));
  expect(await backend.countRows('backups', user.uid)).toBe(0);
  await backend.dev.setSwitches(user.uid, {});
  expect((await upload).status).toBe(201);
});

it.each([
  ['http://localhost:5173', 204, 'http://localhost:5173'],
  ['http://localhost.example.com', 403, null],
])('answers a page at %s with %s', async (Origin, status, allowed) => {
  const answer = await backend.guest.send('OPTIONS', '/dev/tokens', undefined, {
    Origin,
  });
  expect(answer.status).toBe(status);
  expect(answer.headers.get('Access-Control-Allow-Origin')).toBe(allowed);
});

it('says what to set when PostgreSQL cannot be reached', async () => {
  const hangsUp = createServer(socket => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(hangsUp, 'listening');
  const databaseUrl = `postgres://me@127.0.0.1:${hangsUp.address().port}/tidykin`;
  await expect(startDevBackend({ databaseUrl })).rejects.toThrow(
    'set DATABASE_URL',
  );
  hangsUp.close();
});
