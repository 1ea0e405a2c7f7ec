import type { BillingStore } from '@tallystar/domain';

export interface StorePurchase {
  /** An App Store transaction id or a Google Play purchase token. */
  purchaseToken: string;
  /** Google Play lists a purchase before it is paid. */
  isPending: boolean;
}

type PurchaseFlowResult =
  | { status: 'completed'; purchase: StorePurchase }
  /** `deferred` is Ask to Buy on the App Store. `alreadyOwned` comes from Google Play. */
  | { status: 'cancelled' | 'deferred' | 'alreadyOwned' };

/** The contract of the Swift and Kotlin code in modules/store-billing. */
export interface StoreBillingModule {
  billingStore: BillingStore;
  /** `period` is an ISO 8601 duration, such as P1M. */
  getProduct(productId: string): Promise<{ displayPrice: string; period: string }>;
  launchPurchaseFlow(productId: string, accountToken: string): Promise<PurchaseFlowResult>;
  getCurrentPurchases(): Promise<StorePurchase[]>;
  /** Purchases that are not yet finished (App Store) or acknowledged (Google Play). */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** App Store only. Resolves to false when the user dismisses the password prompt. */
  syncPurchases?(): Promise<boolean>;
  /** App Store only. The server acknowledges Google Play purchases. */
  finishPurchase?(purchaseToken: string): Promise<void>;
  /** Fires on an unprompted store update, and when the app returns to the foreground. */
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}
