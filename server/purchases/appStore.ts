import { setTimeout as delay } from 'node:timers/promises';
import {
  APIError,
  APIException,
  Status,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import {
  STORE_TIMEOUT_MS,
  type StoreClient,
  type Subscription,
} from './StoreClient';

/** Production or Sandbox: the API to ask, and the check on what it answers. */
interface AppStoreEnvironment {
  api: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

const UNKNOWN_TRANSACTION = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.INVALID_ORIGINAL_TRANSACTION_ID,
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

/** Production's answer to everything until the app's first release, so during its review too. */
const isUnauthorized = (error: unknown) =>
  error instanceof APIException && error.httpStatusCode === 401;

async function lookUpIn(
  { api, verifier }: AppStoreEnvironment,
  transactionId: string,
): Promise<Subscription | undefined> {
  const answer = await api
    .getAllSubscriptionStatuses(transactionId)
    .catch(error => {
      if (
        error instanceof APIException &&
        UNKNOWN_TRANSACTION.has(error.apiError)
      ) {
        return undefined;
      }
      throw error;
    });

  const found: Subscription[] = [];
  for (const item of answer?.data?.flatMap(
    group => group.lastTransactions ?? [],
  ) ?? []) {
    const transaction = await verifier.verifyAndDecodeTransaction(
      item.signedTransactionInfo ?? '',
    );
    const {
      originalTransactionId: id,
      productId,
      revocationDate,
    } = transaction;
    if (!id || productId !== YEARLY_PRODUCT_ID) continue;

    const inGrace = item.status === Status.BILLING_GRACE_PERIOD;
    const renewal = inGrace
      ? await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '')
      : undefined;
    const end =
      revocationDate ??
      renewal?.gracePeriodExpiresDate ??
      transaction.expiresDate;
    found.push({
      id,
      active: item.status === Status.ACTIVE || inGrace,
      expiresAt: end ? new Date(end) : undefined,
      buyerUid: transaction.appAccountToken,
    });
  }
  return found.find(subscription => subscription.active) ?? found.at(0);
}

/** Asks the environments in order. Only settings choose them, never a request. */
export function createAppStore(
  environments: AppStoreEnvironment[],
): StoreClient {
  async function lookUp(transactionId: string) {
    let refusal: unknown;
    for (const environment of environments) {
      try {
        const found = await lookUpIn(environment, transactionId);
        if (found) return found;
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        refusal = error;
      }
    }
    // The environment that refused may be the one that holds it.
    if (refusal) throw refusal;
  }

  // Apple's client has no time limit of its own.
  async function giveUp(): Promise<never> {
    await delay(STORE_TIMEOUT_MS, undefined, { ref: false });
    throw new DOMException('The App Store is silent.', 'TimeoutError');
  }

  return { lookUp: token => Promise.race([lookUp(token), giveUp()]) };
}
