import { randomUUID } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createPlayStoreVerifier } from '../../../../functions/src/billing/playStore/playStoreVerifier';
import { PERIOD_END } from './billingPeriods';
import { createMockServer } from './mockServer';

// Replies follow https://developers.google.com/android-publisher/api-ref/rest/v3/purchases.subscriptionsv2

const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.tallystar/purchases';

const subscriptions = new Map();

export function buildPlayErrorReply(status) {
  return { status, body: { error: { code: status, message: 'The request failed.' } } };
}

function buildSubscriptionPurchase({
  state = 'ACTIVE',
  isAcknowledged = false,
  productId = 'app.tallystar.premium',
  expiryTime = PERIOD_END,
  autoRenewingPlan = { autoRenewEnabled: true },
  accountToken,
  outOfAppPurchaseContext,
  testPurchase,
}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'US',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    outOfAppPurchaseContext,
    testPurchase,
    lineItems: [
      {
        productId,
        expiryTime: expiryTime ? new Date(expiryTime).toISOString() : undefined,
        autoRenewingPlan,
      },
    ],
  };
}

const server = createMockServer(({ method, url, headers }) => {
  if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
    return buildPlayErrorReply(401);
  }
  const token = /\/tokens\/([\w-]+)/.exec(url)?.[1];
  const subscription = subscriptions.get(token);
  if (!subscription) {
    return buildPlayErrorReply(400);
  }
  switch (`${method} ${url}`) {
    case `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`:
      return { status: 200, body: buildSubscriptionPurchase(subscription) };
    case `POST ${PURCHASES_PATH}/subscriptions/app.tallystar.premium/tokens/${token}:acknowledge`:
      if (subscription.failsAcknowledgement) {
        return buildPlayErrorReply(503);
      }
      subscription.isAcknowledged = true;
      return { status: 204 };
    default:
      return buildPlayErrorReply(404);
  }
});

export const playStore = {
  server,
  /** Returns the input of `syncEntitlement`. */
  addSubscription(fields = {}) {
    const purchaseToken = randomUUID();
    subscriptions.set(purchaseToken, { ...fields });
    return { billingStore: 'playStore', purchaseToken };
  },
  updateSubscription({ purchaseToken }, fields) {
    Object.assign(subscriptions.get(purchaseToken), fields);
  },
  isAcknowledged: ({ purchaseToken }) => subscriptions.get(purchaseToken).isAcknowledged === true,
};

export function connectPlayStoreVerifier() {
  const authClient = new auth.OAuth2({ credentials: { access_token: ACCESS_TOKEN } });
  // The default fetch implementation is loaded with import(), which Jest does not support.
  return createPlayStoreVerifier(async () =>
    androidpublisher({
      version: 'v3',
      auth: authClient,
      rootUrl: server.url,
      fetchImplementation: fetch,
    }),
  );
}
