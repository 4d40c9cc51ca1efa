import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { listen } from '../http/listen';
import { expectRefusal, useBackend } from '../test/backend';
import { createClient } from '../test/client';

const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let apple, calls, answer, login;

function grant({ body: { code } }, response) {
  if (code) response.json({ refresh_token: `refresh-${code}` });
  else response.end();
}

const backend = useBackend(async () => {
  const mock = express().use(express.urlencoded(), (request, response) => {
    calls.push({ route: `${request.method} ${request.path}`, ...request.body });
    answer(request, response);
  });
  apple = await listen(mock, '127.0.0.1', 0);
  return {
    appleClient: {
      url: `http://127.0.0.1:${apple.port}`,
      clientId: 'com.tidykin',
      teamId: 'OURTEAM123',
      keyId: 'OURKEY1234',
      key: keys.privateKey,
    },
  };
});
afterAll(() => apple.close(0));
beforeEach(() => {
  [calls, answer, login] = [[], grant, randomUUID()];
  backend.logLines.length = 0;
});

async function openSession(proof) {
  const { status, body } = await backend.guest.post('/auth/session', proof);
  expect(status).toBe(201);
  return { ...body, ...createClient(backend.url, body.token) };
}

const appleProof = async authorizationCode => ({
  ...(await backend.dev.issueToken('apple', login)),
  authorizationCode,
});
const signIn = async code => openSession(await appleProof(code));

async function deleteAccount(user) {
  expect((await user.delete('/me')).status).toBe(204);
  expect(await backend.countRows('identities', user.uid)).toBe(0);
}

it('trades the code at sign-in, and revokes the grant with the account', async () => {
  const user = await signIn('one');
  await user.delete('/me/data');
  expect(calls).toHaveLength(1);
  await deleteAccount(user);

  const us = { client_id: 'com.tidykin', client_secret: expect.any(String) };
  expect(calls).toEqual([
    {
      route: 'POST /auth/token',
      ...us,
      grant_type: 'authorization_code',
      code: 'one',
    },
    {
      route: 'POST /auth/revoke',
      ...us,
      token: 'refresh-one',
      token_type_hint: 'refresh_token',
    },
  ]);
  for (const call of calls) {
    const secret = await jwtVerify(call.client_secret, keys.publicKey, {
      issuer: 'OURTEAM123',
      subject: 'com.tidykin',
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    });
    expect(secret.protectedHeader).toEqual({ alg: 'ES256', kid: 'OURKEY1234' });
  }
});

it('revokes only its own grant, also from a phone signed in by e-mail', async () => {
  await signIn('other');
  login = randomUUID();
  const iPhone = await signIn('own');
  await iPhone.post('/me/emails', await backend.receiveCode('a@example.com'));
  await deleteAccount(
    await openSession(await backend.receiveCode('a@example.com')),
  );
  expect(calls.flatMap(call => call.token ?? [])).toEqual(['refresh-own']);
});

it('sends Apple nothing without a code, or for a refused sign-in', async () => {
  await deleteAccount(await signIn(undefined));
  const proof = { ...(await appleProof('one')), nonce: 'wrong' };
  await expectRefusal(
    backend.guest.post('/auth/session', proof),
    'invalidIdentity',
  );
  expect(calls).toEqual([]);
});

it.each([
  ['hangs up', request => request.socket.destroy()],
  ['is silent', () => {}],
  ['is down', (_, response) => response.status(503).send('<html>')],
  [
    'refuses',
    ({ body }, response) =>
      response.status(400).json({ error: 'invalid_client', ...body }),
  ],
])(
  'signs in and deletes while Apple %s, and logs no token',
  async (_, fault) => {
    await signIn('first-code');
    answer = fault;
    await deleteAccount(await signIn('second-code'));

    expect(calls.at(-1).token).toBe('refresh-first-code');
    const log = backend.logLines.join();
    expect(log).toMatch(/grant not kept.*grant not revoked/s);
    expect(log).not.toMatch(/first-code|second-code/);
    for (const call of calls) expect(log).not.toContain(call.client_secret);
  },
);
