import { ApiError, failedWith, failureOf } from '../../api/failures';
import { YEARLY_PRODUCT_ID } from '../../config/release';
import { Problem } from '../../domain/problem';
import type { Billing, PurchaseProof } from '../../services/Billing';
import type { Core } from '../../store/core';
import { callAs, refreshAccount, requireAccount, requireOnline } from './calls';

async function askStore<Answer>(
  core: Core,
  question: (billing: Billing) => Promise<Answer>,
) {
  requireOnline(core);
  return question(core.services.billing).catch(cause => {
    throw new Problem('storeUnreachable', {}, { cause });
  });
}

export const readPrice = (core: Core) =>
  askStore(core, store => store.getPrice(YEARLY_PRODUCT_ID));

export const manageSubscription = (core: Core) =>
  askStore(core, store => store.openManagement());

/**
 * Hands a purchase to the server, and only then finishes it. Until it is
 * finished, the store offers it again at each launch.
 */
export async function claimPurchase(core: Core, proof: PurchaseProof) {
  const { account, unclaimed } = core.cloud;
  const finish = () =>
    core.services.billing.finish(proof).then(
      () => unclaimed.delete(proof.token),
      () => {},
    );
  unclaimed.set(proof.token, proof);
  const { uid } = await requireAccount(core);
  try {
    const entitlement = await callAs(core, uid, api =>
      api.claimPurchase(proof),
    );
    await account.change(uid, () => ({ entitlement }));
    await finish();
    return entitlement;
  } catch (error) {
    // The server has this one too, for the account that bought it.
    if (failedWith(error, 'purchaseTaken')) await finish();
    if (failedWith(error, 'invalidPurchase')) unclaimed.delete(proof.token);
    throw error;
  }
}

/** `unconfirmed` is paid for, and counts as soon as the server can be told. */
export type SubscribeOutcome =
  | 'active'
  | 'unconfirmed'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'nothingToRestore';

/** `mayCharge` has the last word before the store's sheet opens. */
export async function subscribe(
  core: Core,
  mayCharge = async () => true,
): Promise<SubscribeOutcome> {
  // Nobody pays while the server is away, or again in the other platform's store.
  const { uid, entitlement } = await refreshAccount(core);
  if (entitlement.active) return 'active';
  if (!(await mayCharge())) throw new Problem('cancelled');
  const outcome = await askStore(core, store =>
    store.purchase(YEARLY_PRODUCT_ID, uid),
  );
  if (outcome.status !== 'purchased') return outcome.status;
  try {
    const { active } = await claimPurchase(core, outcome.proof);
    return active ? 'active' : 'unconfirmed';
  } catch (error) {
    if (failureOf(error)?.retry) return 'unconfirmed';
    throw error;
  }
}

export async function restorePurchases(core: Core): Promise<SubscribeOutcome> {
  if ((await refreshAccount(core)).entitlement.active) return 'active';
  const owned = await askStore(core, store => store.restorePurchases());
  if (!owned.active || !owned.proof) return 'nothingToRestore';
  const { active } = await claimPurchase(core, owned.proof);
  return active ? 'active' : 'nothingToRestore';
}

export async function requireSubscription(core: Core) {
  const { entitlement } = await refreshAccount(core);
  if (!entitlement.active) throw new ApiError('subscriptionRequired');
}
