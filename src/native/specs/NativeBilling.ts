import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StorePurchase = {
  /** Apple's transaction id, or Play's purchase token. */
  token: string;
  productId: string;
  /** False for an App Store transaction that has ended but was never finished. */
  current: boolean;
  /** False while Play waits for the payment. */
  paid: boolean;
  /** Finished with the App Store, or acknowledged with Play. */
  finished: boolean;
  /** Only the App Store tells the phone. */
  expiresAtMs?: number;
};

export type PurchaseAnswer = {
  /** The name of StoreKit's result, or Play's BillingResponseCode in digits. */
  code: string;
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** The subscriptions that are current, unfinished or both. */
  getPurchases(): Promise<StorePurchase[]>;
  purchase(productId: string, uid: string): Promise<PurchaseAnswer>;
  /** Refreshes what `getPurchases` knows. The App Store asks for a password. */
  sync(): Promise<void>;
  finish(token: string): Promise<void>;
  openManagement(productId: string): Promise<void>;
  /** Something changed outside a call of `purchase`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TidykinBilling');
