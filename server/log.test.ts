import { useBackend } from './test/backend';
import { makeCard } from './test/cards';
import { signIn } from './test/client';

const backend = useBackend(() => ({
  stores: {
    google: {
      lookUp: token => Promise.reject(new Error(`GET\n    at ${token}`)),
    },
  },
}));

it('logs requests and failures with no contact data, address or token', async () => {
  const user = await signIn(backend.url);
  const identity = await backend.dev.issueToken('apple', 'Zebulon');
  const proof = await backend.receiveCode('zebulon@example.com');

  await backend.guest.post('/auth/session', {
    ...identity,
    provider: 'google',
  });
  await user.post('/me/purchases', { store: 'google', token: 'Zebulon' });
  await user.upload([makeCard('Zebulon')]);
  await user.upload([Buffer.from('Zebulon, +34 600 111 222')]);
  await user.get(`/backups/Zebulon?token=${user.token}`);
  await user.get('/Zebulon');
  // PostgreSQL quotes the row that breaks a constraint.
  await backend.sql("ALTER TABLE identities ADD CHECK (provider <> 'email')");
  const failed = await user.post('/me/emails', proof);
  await user.get('/health');

  expect(backend.logLines.map(line => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        method: 'PUT',
        route: '/backups/:id',
        status: 201,
      }),
      expect.objectContaining({ msg: 'store did not answer' }),
      expect.objectContaining({
        err: expect.objectContaining({ code: '23514' }),
      }),
    ]),
  );
  const told = backend.logLines.join() + failed.bytes;
  expect(told).not.toMatch(
    new RegExp(`zebulon|600 111|\\b${proof.code}\\b`, 'i'),
  );
  for (const secret of [user.token, identity.idToken, proof.challenge]) {
    expect(told).not.toContain(secret);
  }
});
