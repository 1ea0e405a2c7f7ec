import { isEntitlementActive, type BillingStore, type Entitlement } from '@tallystar/domain';
import { formatCalendarDate, formatCount } from '../../format';
import type { PremiumProduct } from '../../services/billing/BillingService';

export const STORE_NAMES: Record<BillingStore, string> = {
  appStore: 'App Store',
  playStore: 'Google Play',
};

export const PENDING_PURCHASE_MESSAGE = {
  title: 'Your purchase is pending',
  message: "Premium starts as soon as it's approved or paid.",
};

/** "$3.99 a month" or "$9.99 every 3 months". */
export function formatProductPrice({
  displayPrice,
  period: { count, unit },
}: PremiumProduct): string {
  return count === 1
    ? `${displayPrice} a ${unit}`
    : `${displayPrice} every ${formatCount(count, unit)}`;
}

export function describeRenewalTerms(product: PremiumProduct): string {
  return (
    `Tallystar Premium costs ${formatProductPrice(product)}, charged to your ` +
    `${STORE_NAMES[product.billingStore]} account. It renews automatically unless you cancel there ` +
    'at least 24 hours before the period ends. When it ends, nobody is removed and nothing is deleted.'
  );
}

/** `expiresAt` includes a margin while the subscription is set to renew, so `renewsAt` comes first. */
export function describeRenewal(entitlement: Entitlement, now: number): string {
  const { renewsAt, expiresAt } = entitlement;
  if (!isEntitlementActive(entitlement, now)) {
    return 'Not active';
  }
  if (renewsAt !== null) {
    const date = formatCalendarDate(renewsAt, now);
    return renewsAt > now ? `Renews on ${date}` : `Confirming the renewal of ${date}`;
  }
  return expiresAt === null ? 'Active' : `Ends on ${formatCalendarDate(expiresAt, now)}`;
}
