import { YEARLY_PRODUCT_ID } from '../config/release';
import type {
  Billing,
  PurchaseOutcome,
  PurchaseProof,
  StoreEntitlement,
} from '../services/Billing';
import type { Device } from '../services/Device';
import type { Spec, StorePurchase } from './specs/NativeBilling';

/** Any other code is a refusal. The numbers are Play's BillingResponseCode. */
const MEANINGS: Partial<
  Record<string, 'owned' | 'pending' | 'cancelled' | 'unreachable'>
> = {
  success: 'owned',
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'unreachable',
  '0': 'owned', // OK
  '7': 'owned', // ITEM_ALREADY_OWNED
  '1': 'cancelled', // USER_CANCELED
  '-1': 'unreachable', // SERVICE_DISCONNECTED
  '2': 'unreachable', // SERVICE_UNAVAILABLE
  '12': 'unreachable', // NETWORK_ERROR
};

export function createBilling(
  store: Spec,
  device: Pick<Device, 'platform' | 'onForeground'>,
): Billing {
  const proofOf = ({ token }: StorePurchase): PurchaseProof => ({
    store: device.platform === 'ios' ? 'apple' : 'google',
    token,
  });

  async function findCurrent(productId: string) {
    const current = (await store.getPurchases()).filter(
      purchase => purchase.current && purchase.productId === productId,
    );
    return current.find(purchase => purchase.paid) ?? current.at(0);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const productId = YEARLY_PRODUCT_ID;
    const owned = await findCurrent(productId);
    if (!owned?.paid) return { active: false, productId };
    // The date decides nothing: in a grace period it has passed.
    const expiresAt = owned.expiresAtMs
      ? new Date(owned.expiresAtMs).toISOString()
      : undefined;
    return { active: true, productId, expiresAt, proof: proofOf(owned) };
  }

  async function purchase(
    productId: string,
    uid: string,
  ): Promise<PurchaseOutcome> {
    const answer = await store.purchase(productId, uid);
    const meaning = MEANINGS[answer.code] ?? 'refused';
    if (meaning === 'unreachable') {
      throw new Error(`The store could not be reached (${answer.code}).`);
    }
    if (meaning !== 'owned') return { status: meaning };
    const owned = answer.purchase ?? (await findCurrent(productId));
    if (!owned) return { status: 'refused' };
    return owned.paid
      ? { status: 'purchased', proof: proofOf(owned) }
      : { status: 'pending' };
  }

  function onPurchase(listener: (proof: PurchaseProof) => void) {
    let listening = true;
    async function reportUnfinished() {
      // The store keeps unfinished purchases, so the next look finds them.
      const purchases = await store.getPurchases().catch(() => []);
      for (const each of purchases) {
        if (listening && each.paid && !each.finished) listener(proofOf(each));
      }
    }
    const changes = store.onPurchasesChanged(reportUnfinished);
    // Play sends no event for a payment that came through while the app was away.
    const stopForeground = device.onForeground(reportUnfinished);
    void reportUnfinished();
    return () => {
      listening = false;
      changes.remove();
      stopForeground();
    };
  }

  return {
    getPrice: productId => store.getPrice(productId),
    getEntitlement,
    purchase,
    restorePurchases: () => store.sync().then(getEntitlement),
    finish: proof => store.finish(proof.token),
    onPurchase,
    openManagement: () => store.openManagement(YEARLY_PRODUCT_ID),
  };
}
