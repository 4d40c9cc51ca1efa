interface Entitlement {
  active: boolean;
  expiresAt?: string;
  productId: string;
}

/** What the server needs to ask the store about a purchase itself. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  /** Apple's transaction id, or Play's purchase token. */
  token: string;
}

export interface StoreEntitlement extends Entitlement {
  proof?: PurchaseProof;
}

export type PurchaseOutcome =
  | { status: 'purchased'; proof: PurchaseProof }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store's own billing. Calls reject when the store cannot be reached. */
export interface Billing {
  /** The price as the store words it for this user, such as "9,99 €". */
  getPrice(productId: string): Promise<string>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** The store stamps the purchase with `uid`, a UUID, which binds it to the account. */
  purchase(productId: string, uid: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<StoreEntitlement>;
  /** Finishes or acknowledges a purchase. Call it once the server has the proof. */
  finish(proof: PurchaseProof): Promise<void>;
  /** Renewals, and pending or unfinished purchases that come through later. */
  onPurchase(listener: (proof: PurchaseProof) => void): () => void;
  openManagement(): Promise<void>;
}
