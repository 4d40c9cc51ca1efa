import type { Billing, PurchaseProof } from '../../../src/services/Billing';
import type { createDevControls } from '../../backend/controls';
import type { System } from '../system';
import type { CloudSettings } from './settings';

const PRICE = '$9.99';

const MANAGEMENT_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** The phone's side of the backend's stand-in stores, and the means to play them. */
export function createStandInBilling(
  store: PurchaseProof['store'],
  settings: CloudSettings,
  system: System,
  connect: () => ReturnType<typeof createDevControls>,
) {
  const listeners = new Set<(proof: PurchaseProof) => void>();
  const announce = (proof: PurchaseProof) =>
    listeners.forEach(listener => listener(proof));

  function account() {
    const { login, storeAnswer } = settings.getState();
    if (storeAnswer === 'unreachable') throw new Error('The store is down.');
    return connect().storeAccount(store, login);
  }

  async function charge(uid: string) {
    const { proof } = await account().buy(uid);
    settings.setState({ unfinished: proof, pendingFor: undefined });
    return proof;
  }

  const getEntitlement = async () => account().read();

  const billing: Billing = {
    getPrice: () => getEntitlement().then(() => PRICE),
    getEntitlement,
    restorePurchases: getEntitlement,
    async purchase(_productId, uid) {
      const status = settings.getState().storeAnswer;
      if (status === 'purchased' || status === 'unreachable') {
        return { status: 'purchased', proof: await charge(uid) };
      }
      if (status === 'pending') settings.setState({ pendingFor: uid });
      return { status };
    },
    finish: async () => settings.setState({ unfinished: undefined }),
    onPurchase(listener) {
      const { unfinished } = settings.getState();
      if (unfinished) listener(unfinished);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openManagement: async () =>
      system.handOff({ kind: 'link', url: MANAGEMENT_PAGES[store] }),
  };

  const controls = {
    async approvePending() {
      const { pendingFor } = settings.getState();
      if (!pendingFor) throw new Error('No purchase is pending.');
      announce(await charge(pendingFor));
    },
    async renew() {
      const { proof } = await account().renew();
      if (!proof) throw new Error('This login has never subscribed.');
      settings.setState({ unfinished: proof });
      announce(proof);
    },
    lapse: async () => account().lapse(),
    refund: async () => account().refund(),
  };
  return { billing, controls };
}
