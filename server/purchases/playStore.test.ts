import { OAuth2Client } from 'google-auth-library';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import { useMockApi } from '../test/mockApi';
import { createPlayStore } from './playStore';

const play = useMockApi();

function lookUp(token) {
  const auth = new OAuth2Client({
    credentials: { access_token: 'access' },
    transporterOptions: { fetchImplementation: fetch },
  });
  return createPlayStore(auth, play.url, 'com.tidykin').lookUp(token);
}

const purchase = (state, productId = YEARLY_PRODUCT_ID) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  linkedPurchaseToken: 'older',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  lineItems: [{ productId, expiryTime: '2030-01-02T03:04:05.678901234Z' }],
});

it('asks with its credentials, and keeps the token inside one path segment', async () => {
  play.reply = [200, purchase('ACTIVE')];
  expect(await lookUp('a/../b?c')).toEqual({
    id: 'a/../b?c',
    active: true,
    expiresAt: new Date('2030-01-02T03:04:05.678Z'),
    buyerUid: 'buyer',
    replaces: 'older',
  });
  expect(play.request.url).toBe(
    '/androidpublisher/v3/applications/com.tidykin/purchases/subscriptionsv2/tokens/a%2F..%2Fb%3Fc',
  );
  expect(play.request.headers.authorization).toBe('Bearer access');
});

it.each([
  ['IN_GRACE_PERIOD', true, 'older'],
  ['CANCELED', true, 'older'],
  ['ON_HOLD', false, 'older'],
  ['PAUSED', false, 'older'],
  ['EXPIRED', false, 'older'],
  ['PENDING', false, undefined],
  ['PENDING_PURCHASE_CANCELED', false, undefined],
])('reads %s as active: %s, replacing: %s', async (state, active, replaces) => {
  play.reply = [200, purchase(state)];
  expect(await lookUp('token')).toMatchObject({ active, replaces });
});

it.each([
  [400, {}],
  [410, {}],
  [200, purchase('ACTIVE', 'another.product')],
])('finds nothing in an answer with status %s', async (...reply) => {
  play.reply = reply;
  expect(await lookUp('token')).toBeUndefined();
});

it.each([401, 429, 503])(
  'takes status %s for an outage, not a lapse',
  async status => {
    play.reply = [status, {}];
    await expect(lookUp('token')).rejects.toMatchObject({ status });
  },
);
