import type { BillingStore, EntitlementStatus } from '@tallystar/domain';

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface PremiumProduct {
  billingStore: BillingStore;
  /** Formatted by the store in the buyer's currency, such as "€3,99". */
  displayPrice: string;
  period: BillingPeriod;
}

export type PurchaseOutcome =
  | 'purchased'
  | 'alreadySubscribed'
  | 'cancelled'
  /** The store awaits a parent's approval or a cash payment. */
  | 'pending'
  /** The store took the payment, but the server has not confirmed it. `onChange` retries. */
  | 'unconfirmed';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'pending';

/**
 * Methods reject with a DomainError: STORE_UNAVAILABLE, PURCHASE_INVALID,
 * PURCHASE_OWNED_BY_OTHER_USER, or any error of a command.
 */
export interface BillingService {
  getProduct(): Promise<PremiumProduct>;
  /** Asks the server about the signed-in user. */
  getEntitlement(): Promise<EntitlementStatus>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask for the store password, so call it only from a tap. */
  restore(): Promise<RestoreOutcome>;
  /**
   * Reports the entitlement after each purchase that the server accepts. Stay subscribed while
   * signed in: interrupted and out-of-app purchases reach the server only then. Returns a function
   * that unsubscribes.
   */
  onChange(listener: (entitlement: EntitlementStatus) => void): () => void;
  /** The page for cancelling. Pass `Entitlement.billingStore`, which may not be this phone's. */
  getManagementUrl(billingStore: BillingStore): string;
}
