import { randomUUID } from 'node:crypto';
import { meSchema } from '../../src/api/schemas';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import { expectDownload, expectRefusal, useBackend } from '../test/backend';
import { makeCards } from '../test/cards';
import { createClient, signIn, subscribe } from '../test/client';

const backend = useBackend();
let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const addEmail = async user =>
  user.post('/me/emails', await backend.receiveCode(email));

async function signInByEmail() {
  const { body } = await backend.guest.post(
    '/auth/session',
    await backend.receiveCode(email),
  );
  return { ...body, ...createClient(backend.url, body.token) };
}

it("opens an iPhone's backups and subscription anywhere through an added address", async () => {
  const iPhone = await subscribe(backend.url);
  const cards = makeCards(3);
  const { id } = (await iPhone.upload(cards)).body;
  await addEmail(iPhone);

  expect(meSchema.parse((await addEmail(iPhone)).body)).toMatchObject({
    uid: iPhone.uid,
    providers: ['apple', 'email'],
    emails: [email],
    entitlement: { active: true, productId: YEARLY_PRODUCT_ID },
  });
  await expectDownload(await signInByEmail(), id, cards);
});

it('adds no address without its code', async () => {
  const user = await signIn(backend.url);
  await expectRefusal(
    user.post('/me/emails', { challenge: 'x', code: '123456' }),
    'codeExpired',
  );
});

it('takes an address from an empty account', async () => {
  const tooEarly = await signInByEmail();
  const user = await signIn(backend.url);
  expect((await addEmail(user)).body.emails).toEqual([email]);
  await expectRefusal(tooEarly.get('/me'), 'signedOut');
  expect((await signInByEmail()).uid).toBe(user.uid);
});

it.each([
  ['a backup', holder => holder.upload(makeCards(1))],
  [
    'a subscription',
    async holder => {
      const { proof } = await backend.dev
        .storeAccount('google', email)
        .buy(holder.uid);
      await holder.post('/me/purchases', proof);
    },
  ],
  ['another way to sign in', async () => addEmail(await signIn(backend.url))],
])('leaves an address with an account that has %s', async (_name, fill) => {
  await fill(await signInByEmail());
  const { uid } = await signInByEmail();
  await expectRefusal(addEmail(await signIn(backend.url)), 'emailTaken');
  expect((await signInByEmail()).uid).toBe(uid);
});

it('deletes every row of an account, and starts afresh on the next sign-in', async () => {
  const user = await subscribe(backend.url);
  await addEmail(user);
  await user.upload(makeCards(2));

  expect((await user.delete('/me')).status).toBe(204);
  for (const table of [
    'accounts',
    'identities',
    'sessions',
    'purchases',
    'backups',
    'chunks',
  ]) {
    expect(await backend.countRows(table, user.uid)).toBe(0);
  }
  await expectRefusal(user.get('/me'), 'signedOut');
  expect((await signInByEmail()).uid).not.toBe(user.uid);
});
