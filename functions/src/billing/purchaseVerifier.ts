import { DAY_MS, type Entitlement } from '@tallystar/domain';

export const STORE_REQUEST_TIMEOUT_MS = 6_000;

const RENEWAL_MARGIN_MS = 3 * DAY_MS;

export type SubscriptionStatus = Pick<Entitlement, 'active' | 'expiresAt' | 'renewsAt'>;

/** What the store reports about a purchase of the Premium product in this app. */
export interface VerifiedPurchase extends SubscriptionStatus {
  /** Stays the same across renewals. */
  purchaseId: string;
  /** The buyer's result of `getAccountToken`. Null for a purchase made outside the app. */
  accountToken: string | null;
  /** True once expired or refunded. False while a payment is pending, retried or paused. */
  hasEnded: boolean;
  isSandbox: boolean;
  /** Present while the store awaits confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface PurchaseClaim {
  userId: string;
  /** An App Store transaction id or a Google Play purchase token. */
  purchaseToken: string;
}

export interface PurchaseVerifier {
  /**
   * Rejects with PURCHASE_INVALID when the store has no such Premium purchase, and with
   * STORE_UNAVAILABLE when it gives no definite answer.
   */
  verifyPurchase(claim: PurchaseClaim): Promise<VerifiedPurchase>;
}

/** A renewing subscription gets a margin, so a late renewal check never downgrades a group. */
export function buildActiveStatus(periodEndsAt: number, willRenew: boolean): SubscriptionStatus {
  return willRenew
    ? { active: true, expiresAt: periodEndsAt + RENEWAL_MARGIN_MS, renewsAt: periodEndsAt }
    : { active: true, expiresAt: periodEndsAt, renewsAt: null };
}

export function buildInactiveStatus(periodEndsAt: number | null): SubscriptionStatus {
  return { active: false, expiresAt: periodEndsAt, renewsAt: null };
}
