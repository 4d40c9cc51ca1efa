import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  VerificationException,
} from '@apple/app-store-server-library';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import { createAppleSigner } from '../test/appleSigner';
import { useMockApi } from '../test/mockApi';
import { createAppStore } from './appStore';

const BUNDLE_ID = 'com.tidykin';
const [EXPIRY, GRACE_END, REFUND] = [2e12, 3e12, 1e12];
const apple = createAppleSigner();
const mocks = { Production: useMockApi(), Sandbox: useMockApi() };
let store, apiKeys;

beforeAll(async () => {
  apiKeys = await generateKeyPair('ES256', { extractable: true });
  const key = await exportPKCS8(apiKeys.privateKey);
  store = createAppStore(
    Object.entries(mocks).map(([environment, mock]) => {
      class LocalClient extends AppStoreServerAPIClient {
        makeFetchRequest(path, _query, method, body, headers) {
          return fetch(mock.url + path, { method, body, headers });
        }
      }
      return {
        api: new LocalClient(key, 'KEY', 'issuer', BUNDLE_ID, environment),
        verifier: new SignedDataVerifier(
          [apple.root],
          false,
          environment,
          BUNDLE_ID,
          1,
        ),
      };
    }),
  );
});

async function statuses(status, changes = {}, signer = apple) {
  const environment = 'Production';
  const last = {
    status,
    signedRenewalInfo: await signer.sign({
      environment,
      gracePeriodExpiresDate: GRACE_END,
    }),
    signedTransactionInfo: await signer.sign({
      environment,
      bundleId: BUNDLE_ID,
      productId: YEARLY_PRODUCT_ID,
      originalTransactionId: '100',
      expiresDate: EXPIRY,
      appAccountToken: 'buyer',
      ...changes,
    }),
  };
  return [200, { data: [{ lastTransactions: [last] }] }];
}

it.each([
  ['active', 1, {}, true, EXPIRY],
  ['expired', 2, {}, false, EXPIRY],
  ['in billing retry', 3, {}, false, EXPIRY],
  ['in its grace period', 4, {}, true, GRACE_END],
  ['refunded', 5, { revocationDate: REFUND }, false, REFUND],
])(
  'reads a subscription that is %s',
  async (_name, status, changes, active, end) => {
    mocks.Production.reply = await statuses(status, changes);
    expect(await store.lookUp('123')).toEqual({
      id: '100',
      active,
      expiresAt: new Date(end),
      buyerUid: 'buyer',
    });

    const { url, headers } = mocks.Production.request;
    expect(url).toBe('/inApps/v1/subscriptions/123');
    const { payload } = await jwtVerify(
      headers.authorization.split(' ')[1],
      apiKeys.publicKey,
    );
    expect(payload.bid).toBe(BUNDLE_ID);
  },
);

it.each([
  ["under a stranger's root", {}, createAppleSigner()],
  ['for another app', { bundleId: 'com.example' }, apple],
  [
    'for an environment without signatures',
    { environment: 'LocalTesting' },
    apple,
  ],
])('rejects an answer signed %s', async (_name, changes, signer) => {
  mocks.Production.reply = await statuses(1, changes, signer);
  await expect(store.lookUp('123')).rejects.toBeInstanceOf(
    VerificationException,
  );
});

it('asks the next environment only about a transaction that the first lacks', async () => {
  mocks.Sandbox.reply = await statuses(1, { environment: 'Sandbox' });
  mocks.Production.reply = [404, { errorCode: 4040010 }];
  expect((await store.lookUp('123')).active).toBe(true);

  mocks.Production.reply = [500, { errorCode: 5000001 }];
  await expect(store.lookUp('123')).rejects.toMatchObject({
    httpStatusCode: 500,
  });
});

it("finds App Review's purchase while production refuses an unreleased app", async () => {
  mocks.Production.reply = [401];
  mocks.Sandbox.reply = await statuses(1, { environment: 'Sandbox' });
  expect((await store.lookUp('123')).active).toBe(true);
});

it("does not take production's refusal for the end of a subscription", async () => {
  mocks.Production.reply = [401];
  mocks.Sandbox.reply = [404, { errorCode: 4040010 }];
  await expect(store.lookUp('123')).rejects.toMatchObject({
    httpStatusCode: 401,
  });
});

it('finds nothing in another product or an unknown transaction', async () => {
  mocks.Production.reply = await statuses(1, { productId: 'other' });
  mocks.Sandbox.reply = [400, { errorCode: 4000006 }];
  expect(await store.lookUp('123')).toBeUndefined();
});
