import { YEARLY_PRODUCT_ID as productId } from '../config/release';
import { createBilling } from './billing';

const purchase = (token, rest = {}) => ({
  token,
  productId,
  current: true,
  paid: true,
  finished: true,
  ...rest,
});

function setUp(platform, purchases = [], answer = undefined) {
  const events = {};
  const store = {
    getPurchases: jest.fn(async () => purchases),
    purchase: async () => answer,
    sync: async () => purchases.push(purchase('restored')),
    onPurchasesChanged(listener) {
      events.changed = listener;
      return { remove: () => delete events.changed };
    },
  };
  const onForeground = listener => {
    events.foreground = listener;
    return () => delete events.foreground;
  };
  const billing = createBilling(store, { platform, onForeground });
  return { billing, events, store };
}

const buy = (platform, answer, purchases) =>
  setUp(platform, purchases, answer).billing.purchase(productId, 'uid');

test.each([
  ['ios', 'success', 'apple'],
  ['android', '0', 'google'],
])('a purchase on %s gives its proof', async (platform, code, store) => {
  expect(await buy(platform, { code, purchase: purchase('t') })).toEqual({
    status: 'purchased',
    proof: { store, token: 't' },
  });
});

test.each([
  ['ios', { code: 'pending' }, 'pending'],
  ['ios', { code: 'userCancelled' }, 'cancelled'],
  ['ios', { code: 'purchaseNotAllowed' }, 'refused'],
  [
    'android',
    { code: '0', purchase: purchase('t', { paid: false }) },
    'pending',
  ],
  ['android', { code: '1' }, 'cancelled'],
  ['android', { code: '3' }, 'refused'],
  ['android', { code: '7' }, 'refused'],
])('on %s, %j is %s', async (platform, answer, status) => {
  expect(await buy(platform, answer)).toEqual({ status });
});

test.each(['networkError', '-1', '2', '12'])('%s rejects', async code => {
  await expect(buy('android', { code })).rejects.toThrow('not be reached');
});

test('buying what is already owned gives the earlier proof', async () => {
  const outcome = await buy('android', { code: '7' }, [purchase('earlier')]);
  expect(outcome.proof.token).toBe('earlier');
});

test('unpaid, ended and other purchases entitle to nothing', async () => {
  const { billing } = setUp('ios', [
    purchase('a', { paid: false }),
    purchase('b', { current: false }),
    purchase('c', { productId: 'other' }),
  ]);
  expect(await billing.getEntitlement()).toEqual({ active: false, productId });
});

test('a subscription in its grace period is active', async () => {
  const { billing } = setUp('ios', [purchase('t', { expiresAtMs: 1000 })]);
  expect(await billing.getEntitlement()).toMatchObject({
    active: true,
    expiresAt: '1970-01-01T00:00:01.000Z',
  });
});

test('restoring asks the store first', async () => {
  const { proof } = await setUp('ios').billing.restorePurchases();
  expect(proof.token).toBe('restored');
});

test('a paid purchase is reported until it is finished', async () => {
  const late = purchase('late', { paid: false, finished: false });
  const left = purchase('left', { finished: false });
  const { billing, events, store } = setUp('android', [late, left]);
  const tokens = [];
  const stop = billing.onPurchase(proof => tokens.push(proof.token));
  await new Promise(setImmediate);
  expect(tokens).toEqual(['left']);

  left.finished = late.paid = true;
  store.getPurchases.mockRejectedValueOnce(new Error('unreachable'));
  await events.changed();
  await events.foreground();
  expect(tokens).toEqual(['left', 'late']);

  stop();
  expect(events).toEqual({});
});
