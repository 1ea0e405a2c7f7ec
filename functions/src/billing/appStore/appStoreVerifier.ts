import { APPLICATION_ID, DomainError, PREMIUM_PRODUCT_ID } from '@tallystar/domain';
import {
  buildActiveStatus,
  buildInactiveStatus,
  type PurchaseVerifier,
  type SubscriptionStatus,
  type VerifiedPurchase,
} from '../purchaseVerifier';
import { reportStoreUnavailable, throwStoreError } from '../storeErrors';
import {
  fetchSubscriptions,
  type AppStoreSettings,
  type AppStoreSubscription,
} from './appStoreApi';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };
const AUTO_RENEW_ON = 1;

function getSubscriptionStatus(subscription: AppStoreSubscription): SubscriptionStatus {
  const { expiresDate, revocationDate } = subscription.signedTransactionInfo;
  const { autoRenewStatus, gracePeriodExpiresDate } = subscription.signedRenewalInfo;
  const willRenew = autoRenewStatus === AUTO_RENEW_ON;
  switch (subscription.status) {
    case STATUS.active:
      return buildActiveStatus(expiresDate, willRenew);
    case STATUS.gracePeriod:
      return buildActiveStatus(gracePeriodExpiresDate ?? expiresDate, willRenew);
    case STATUS.billingRetry:
    case STATUS.expired:
    case STATUS.revoked:
      return buildInactiveStatus(revocationDate ?? expiresDate);
    default:
      throw reportStoreUnavailable('appStore', `unknown status=${subscription.status}`);
  }
}

function findPremiumPurchase(subscriptions: AppStoreSubscription[]): VerifiedPurchase {
  const [subscription] = subscriptions
    .filter(
      ({ signedTransactionInfo: { bundleId, productId } }) =>
        bundleId === APPLICATION_ID && productId === PREMIUM_PRODUCT_ID,
    )
    .sort((a, b) => b.signedTransactionInfo.expiresDate - a.signedTransactionInfo.expiresDate);
  if (!subscription) {
    throw new DomainError(
      'PURCHASE_INVALID',
      `No subscription has bundleId=${APPLICATION_ID} and productId=${PREMIUM_PRODUCT_ID}`,
    );
  }
  return {
    ...getSubscriptionStatus(subscription),
    purchaseId: subscription.originalTransactionId,
    accountToken: subscription.signedTransactionInfo.appAccountToken ?? null,
    hasEnded: [STATUS.expired, STATUS.revoked].includes(subscription.status),
    isSandbox: subscription.signedTransactionInfo.environment !== 'Production',
  };
}

export function createAppStoreVerifier(readSettings: () => AppStoreSettings): PurchaseVerifier {
  return {
    verifyPurchase: ({ purchaseToken }) =>
      fetchSubscriptions(readSettings(), purchaseToken)
        .then(findPremiumPurchase)
        .catch(error => throwStoreError('appStore', error)),
  };
}
