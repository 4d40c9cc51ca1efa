import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import { STORE_TIMEOUT_MS, type StoreClient } from './StoreClient';

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A cancelled subscription runs on to its expiry. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A token that is malformed, unknown, or expired so long ago that Play forgot it. */
const UNKNOWN_TOKEN = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }),
  ),
});

export function createPlayStore(
  auth: AuthClient,
  apiUrl: string,
  packageName: string,
): StoreClient {
  const tokensUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens`;
  return {
    async lookUp(token) {
      const { status, data } = await auth.request({
        url: `${tokensUrl}/${encodeURIComponent(token)}`,
        timeout: STORE_TIMEOUT_MS,
        validateStatus: code => code === 200 || UNKNOWN_TOKEN.includes(code),
      });
      if (status !== 200) return undefined;

      const purchase = purchaseSchema.parse(data);
      const item = purchase.lineItems.find(
        ({ productId }) => productId === YEARLY_PRODUCT_ID,
      );
      return (
        item && {
          id: token,
          active: ACTIVE_STATES.includes(purchase.subscriptionState),
          expiresAt: item.expiryTime,
          buyerUid:
            purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
          replaces: purchase.subscriptionState.includes('PENDING')
            ? undefined
            : purchase.linkedPurchaseToken,
        }
      );
    },
  };
}
