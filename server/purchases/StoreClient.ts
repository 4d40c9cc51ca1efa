export type StoreName = 'apple' | 'google';

/** What a store says, now, about a subscription to our product. */
export interface Subscription {
  /** The same through every renewal, and good for asking again. */
  id: string;
  active: boolean;
  expiresAt?: Date;
  /** The account that the app stamped on the latest purchase. */
  buyerUid?: string;
  /** The id of an earlier subscription that this one ends. */
  replaces?: string;
}

export interface StoreClient {
  /** Undefined when the store knows no such subscription. Rejects when it gives no answer. */
  lookUp(token: string): Promise<Subscription | undefined>;
}

export type StoreClients = Partial<Record<StoreName, StoreClient>>;

export const STORE_TIMEOUT_MS = 8000;
