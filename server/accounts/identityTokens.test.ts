import { createRemoteJWKSet, exportJWK, UnsecuredJWT, decodeJwt } from 'jose';
import { createTokenIssuer } from '../../dev/backend/tokenIssuer';
import { expectRefusal, useBackend } from '../test/backend';
import { createClient } from '../test/client';
import { useMockApi } from '../test/mockApi';

let issuer;
const keyServer = useMockApi();
const backend = useBackend(async () => {
  issuer = await createTokenIssuer();
  return { identityKeys: issuer.identityKeys };
});
const present = async token => backend.guest.post('/auth/session', await token);

describe.each(['apple', 'google'])('a token from %s', provider => {
  it('opens one account for one person, also on two first sign-ins at once', async () => {
    const [first, again, other] = await Promise.all(
      ['ana', 'ana', 'ben'].map(login =>
        present(issuer.issue(provider, login)),
      ),
    );
    expect([first.status, again.status]).toEqual([201, 201]);
    expect(again.body.uid).toBe(first.body.uid);
    expect(other.body.uid).not.toBe(first.body.uid);
  });

  it.each([
    ['expired', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['without an expiry', { exp: undefined }],
    ['for another app', { aud: 'com.example.other' }],
    ['from another issuer', { iss: 'https://example.com' }],
    ['about nobody', { sub: undefined }],
  ])('is refused when %s', async (_name, claims) => {
    await expectRefusal(
      present(issuer.issue(provider, 'ana', claims)),
      'invalidIdentity',
    );
  });

  it('is refused when another key signed it, or none', async () => {
    const token = await backend.dev.issueToken(provider, 'ana');
    const unsigned = new UnsecuredJWT(decodeJwt(token.idToken)).encode();
    for (const idToken of [token.idToken, unsigned, 'nonsense']) {
      await expectRefusal(present({ ...token, idToken }), 'invalidIdentity');
    }
  });

  it('works once, however its signature is spelled', async () => {
    const token = await issuer.issue(provider, 'ana');
    const respelled = token.idToken.replace(/.$/, last =>
      String.fromCharCode(last.charCodeAt(0) + 1),
    );
    expect((await present(token)).status).toBe(201);
    await expectRefusal(present(token), 'invalidIdentity');
    await expectRefusal(
      present({ ...token, idToken: respelled }),
      'invalidIdentity',
    );
  });
});

it("refuses Apple's token with another nonce, or as Google's", async () => {
  const token = await issuer.issue('apple', 'ana');
  await expectRefusal(present({ ...token, nonce: 'other' }), 'invalidIdentity');
  await expectRefusal(
    present({ ...token, provider: 'google' }),
    'invalidIdentity',
  );
});

it("takes Google's short issuer, and joins no accounts by a token's address", async () => {
  const email = 'cara@example.com';
  const byCode = await present(backend.receiveCode(email));
  const byToken = await present(
    issuer.issue('google', email, { iss: 'accounts.google.com', email }),
  );
  expect(byToken.status).toBe(201);
  expect(byToken.body.uid).not.toBe(byCode.body.uid);
});

it('blames no token while the published keys cannot be fetched', async () => {
  const { keys, audiences } = issuer.identityKeys.google;
  const google = {
    audiences,
    keys: createRemoteJWKSet(new URL(keyServer.url)),
  };
  const guest = createClient(await backend.start({ identityKeys: { google } }));
  const token = await issuer.issue('google', 'ana');

  keyServer.reply = [500, {}];
  await expectRefusal(guest.post('/auth/session', token), 'unavailable');
  keyServer.reply = [200, { keys: [await exportJWK(keys())] }];
  expect((await guest.post('/auth/session', token)).status).toBe(201);
});
