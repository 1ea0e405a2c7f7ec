import type { BillingStore, Entitlement } from '@tallystar/domain';
import { formatCount } from '../../../format';
import type { PremiumProduct } from '../../../services/billing/BillingService';

const STORE_NAMES: Record<BillingStore, string> = {
  appStore: 'App Store',
  playStore: 'Google Play',
};

export const PENDING_PURCHASE_MESSAGE = {
  title: 'Your purchase is pending',
  message: "Premium starts as soon as it's approved or paid.",
};

export function describeStore({ billingStore, isSandbox }: Entitlement): string {
  return isSandbox ? `${STORE_NAMES[billingStore]} test purchase` : STORE_NAMES[billingStore];
}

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
