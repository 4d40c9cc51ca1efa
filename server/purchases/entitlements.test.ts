import { randomUUID } from 'node:crypto';
import { expectRefusal, useBackend } from '../test/backend';
import { makeCards } from '../test/cards';
import { signIn, subscribe } from '../test/client';

const isActive = async user => (await user.get('/me')).body.entitlement.active;

async function restore(user) {
  const { id } = (await user.upload(makeCards(1))).body;
  return user.get(`/backups/${id}`);
}

describe('with the local stores', () => {
  const backend = useBackend();

  it('follows lapses, renewals and refunds with no word from the app', async () => {
    const user = await subscribe(backend.url);
    for (const [event, status] of [
      ['read', 200],
      ['lapse', 403],
      ['renew', 200],
      ['refund', 403],
    ]) {
      await user.storeAccount[event]();
      expect((await restore(user)).status).toBe(status);
      expect(await isActive(user)).toBe(status === 200);
    }
  });

  it("takes nothing on the client's word", async () => {
    const user = await signIn(backend.url);
    const claim = { store: 'apple', token: '999999', active: true };
    await expectRefusal(user.post('/me/purchases', claim), 'invalidPurchase');
    await expectRefusal(
      user.post('/me/purchases', { ...claim, token: '1/../2' }),
      'invalidRequest',
    );
    await expectRefusal(restore(user), 'subscriptionRequired');
  });

  it('gives a purchase to its buyer, whoever hands it in first', async () => {
    const [buyer, other] = [
      await signIn(backend.url),
      await signIn(backend.url),
    ];
    const { proof } = await backend.dev
      .storeAccount('google', 'buyer')
      .buy(buyer.uid);
    await expectRefusal(other.post('/me/purchases', proof), 'purchaseTaken');
    expect([await isActive(buyer), await isActive(other)]).toEqual([
      true,
      false,
    ]);
  });

  it("lets exactly one account take over a deleted account's purchase", async () => {
    const gone = await subscribe(backend.url);
    await gone.delete('/me');
    const heirs = [await signIn(backend.url), await signIn(backend.url)];
    const answers = await Promise.all(
      heirs.map(heir => heir.post('/me/purchases', gone.proof)),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
    expect((await Promise.all(heirs.map(isActive))).sort()).toEqual([
      false,
      true,
    ]);
  });

  it('moves a lapsed subscription that is bought again for another account', async () => {
    const [before, after] = [
      await subscribe(backend.url),
      await signIn(backend.url),
    ];
    await before.storeAccount.lapse();
    const { proof } = await before.storeAccount.buy(after.uid);
    expect(await isActive(before)).toBe(false);
    expect((await after.post('/me/purchases', proof)).body.active).toBe(true);
  });
});

describe('with a store that is asked once a minute', () => {
  const lookUp = jest.fn();
  const backend = useBackend(() => ({
    stores: { google: { lookUp } },
    storeRecheckSeconds: undefined,
  }));
  const minutePasses = () =>
    backend.sql(
      "UPDATE purchases SET checked_at = checked_at - interval '1 minute'",
    );
  const paid = id => ({
    id,
    active: true,
    expiresAt: new Date(Date.now() + 1e9),
  });
  const handIn = (phone, token) =>
    phone.post('/me/purchases', { store: 'google', token });

  let user, token;
  beforeEach(async () => {
    lookUp.mockReset().mockImplementation(async id => paid(id));
    [user, token] = [await signIn(backend.url), randomUUID()];
    await handIn(user, token);
  });

  it('sees a refund after that minute', async () => {
    lookUp.mockResolvedValue({ ...paid(token), active: false });
    expect(await isActive(user)).toBe(true);
    expect(lookUp).toHaveBeenCalledTimes(1);
    await minutePasses();
    expect(await isActive(user)).toBe(false);
  });

  it('trusts the last answer through an outage, up to its expiry', async () => {
    lookUp.mockRejectedValue(new Error('down'));
    await minutePasses();
    expect((await restore(user)).status).toBe(200);
    await expectRefusal(handIn(user, 'another'), 'unavailable');

    await backend.sql('UPDATE purchases SET expires_at = now()');
    await expectRefusal(restore(user), 'unavailable');
  });

  it('reports no lapse until the store can say whether it renewed', async () => {
    lookUp.mockRejectedValue(new Error('down'));
    await minutePasses();
    await backend.sql('UPDATE purchases SET expires_at = now()');
    expect(await isActive(user)).toBe(true);

    lookUp.mockResolvedValue({ id: token, active: false });
    expect(await isActive(user)).toBe(false);
  });

  it('keeps the date of a subscription that the store has forgotten', async () => {
    lookUp.mockResolvedValue(undefined);
    await minutePasses();
    expect((await user.get('/me')).body.entitlement).toMatchObject({
      active: false,
      expiresAt: expect.any(String),
    });
  });

  it('drops a subscription when the store answers with another in its place', async () => {
    lookUp.mockResolvedValue({ ...paid(randomUUID()), active: false });
    await minutePasses();
    expect(await isActive(user)).toBe(false);
  });

  it('counts a replaced purchase token no longer', async () => {
    const other = await signIn(backend.url);
    lookUp.mockResolvedValueOnce({ ...paid('newer'), replaces: token });
    expect((await handIn(other, 'newer')).body.active).toBe(true);
    expect((await handIn(user, token)).body.active).toBe(false);
  });
});
