import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { APPLICATION_ID, DomainError, PREMIUM_PRODUCT_ID } from '@tallystar/domain';
import {
  buildActiveStatus,
  buildInactiveStatus,
  STORE_REQUEST_TIMEOUT_MS,
  type PurchaseVerifier,
  type SubscriptionStatus,
  type VerifiedPurchase,
} from '../purchaseVerifier';
import { reportStoreUnavailable, throwStoreError } from '../storeErrors';
import type { PlayStoreApi } from './playStoreApi';

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface RequestError {
  response?: { data?: { error?: { code?: number } } };
}

const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
];
const ENDED_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

/** A malformed token, an unknown one, and one that expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// The app and the daily job retry; the library's own retries would outlast the app's timeout.
const REQUEST_OPTIONS = { timeout: STORE_REQUEST_TIMEOUT_MS, retry: false };

function throwPlayStoreError(error: RequestError): never {
  // Not the HTTP status: Google's OAuth server also replies 400, to a revoked service account key.
  const apiStatus = error.response?.data?.error?.code;
  if (apiStatus && INVALID_TOKEN_STATUSES.includes(apiStatus)) {
    throw new DomainError('PURCHASE_INVALID', `Google Play replied status=${apiStatus}`);
  }
  throwStoreError('playStore', error);
}

function getSubscriptionStatus({ lineItems }: Subscription, state: string): SubscriptionStatus {
  const lineItem = lineItems?.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  if (!lineItem) {
    throw new DomainError('PURCHASE_INVALID', `No line item has productId=${PREMIUM_PRODUCT_ID}`);
  }
  const periodEndsAt = lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : null;
  if (ENTITLED_STATES.includes(state) && periodEndsAt) {
    return buildActiveStatus(periodEndsAt, lineItem.autoRenewingPlan?.autoRenewEnabled ?? false);
  }
  if (UNPAID_STATES.includes(state) || ENDED_STATES.includes(state)) {
    return buildInactiveStatus(periodEndsAt);
  }
  throw reportStoreUnavailable(
    'playStore',
    `unexpected state=${state} expiryTime=${lineItem.expiryTime}`,
  );
}

/** A resubscription in the Play Store app carries only the expired subscription's token. */
function getAccountToken(subscription: Subscription): string | null {
  const identifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId ?? null;
}

async function fetchPurchase(
  { purchases }: PlayStoreApi,
  token: string,
): Promise<VerifiedPurchase> {
  const parameters = { packageName: APPLICATION_ID, token };
  const { data: subscription } = await purchases.subscriptionsv2
    .get(parameters, REQUEST_OPTIONS)
    .catch(throwPlayStoreError);

  async function acknowledgePurchase(): Promise<void> {
    await purchases.subscriptions
      .acknowledge({ ...parameters, subscriptionId: PREMIUM_PRODUCT_ID }, REQUEST_OPTIONS)
      .catch(error => throwStoreError('playStore', error));
  }

  const state = subscription.subscriptionState ?? '';
  const status = getSubscriptionStatus(subscription, state);
  const needsAcknowledgement =
    status.active && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    ...status,
    purchaseId: token,
    accountToken: getAccountToken(subscription),
    hasEnded: ENDED_STATES.includes(state),
    isSandbox: !!subscription.testPurchase,
    acknowledgePurchase: needsAcknowledgement ? acknowledgePurchase : undefined,
  };
}

export function createPlayStoreVerifier(loadApi: () => Promise<PlayStoreApi>): PurchaseVerifier {
  return {
    verifyPurchase: async ({ purchaseToken }) => fetchPurchase(await loadApi(), purchaseToken),
  };
}
