import { generateKeyPairSync, randomInt } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { createAppStoreVerifier } from '../../../../functions/src/billing/appStore/appStoreVerifier';
import { PERIOD_END } from './billingPeriods';
import { createMockServer } from './mockServer';

// Replies follow https://developer.apple.com/documentation/appstoreserverapi/statusresponse

export const APP_STORE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const storeKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const CREDENTIALS = {
  issuerId: 'test-issuer',
  keyId: 'TESTKEY123',
  privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

function isAuthorized({ headers }) {
  try {
    const { header, payload } = jwt.verify(
      headers.authorization.replace('Bearer ', ''),
      apiKey.publicKey,
      {
        algorithms: ['ES256'],
        issuer: CREDENTIALS.issuerId,
        audience: 'appstoreconnect-v1',
        complete: true,
      },
    );
    return (
      header.kid === CREDENTIALS.keyId &&
      payload.bid === 'app.tallystar' &&
      payload.exp - payload.iat <= 3600
    );
  } catch {
    return false;
  }
}

function signPayload(payload) {
  return jwt.sign(payload, storeKey.privateKey, { algorithm: 'ES256', noTimestamp: true });
}

function buildStatusResponse(environment, originalTransactionId, subscription) {
  const {
    status = APP_STORE_STATUS.active,
    autoRenewStatus = 1,
    gracePeriodExpiresDate,
    ...transaction
  } = subscription;
  const sharedFields = { environment, originalTransactionId, productId: 'app.tallystar.premium' };
  const lastTransaction = {
    status,
    originalTransactionId,
    signedTransactionInfo: signPayload({
      ...sharedFields,
      bundleId: 'app.tallystar',
      type: 'Auto-Renewable Subscription',
      expiresDate: PERIOD_END,
      ...transaction,
    }),
    signedRenewalInfo: signPayload({ ...sharedFields, autoRenewStatus, gracePeriodExpiresDate }),
  };
  return {
    environment,
    bundleId: 'app.tallystar',
    data: [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [lastTransaction] }],
  };
}

function createEnvironment(environment) {
  const subscriptions = new Map();
  const server = createMockServer(request => {
    if (!isAuthorized(request)) {
      return { status: 401 };
    }
    const transactionId = request.url.replace('/inApps/v1/subscriptions/', '');
    const subscription = subscriptions.get(transactionId);
    return subscription
      ? { status: 200, body: buildStatusResponse(environment, transactionId, subscription) }
      : { status: 404, body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' } };
  });

  return {
    server,
    /** Returns the input of `syncEntitlement`. */
    addSubscription(fields = {}) {
      const purchaseToken = String(randomInt(1e14));
      subscriptions.set(purchaseToken, { ...fields });
      return { billingStore: 'appStore', purchaseToken };
    },
    updateSubscription({ purchaseToken }, fields) {
      Object.assign(subscriptions.get(purchaseToken), fields);
    },
  };
}

export const appStore = createEnvironment('Production');
export const appStoreSandbox = createEnvironment('Sandbox');

export function connectAppStoreVerifier(credentials = {}) {
  return createAppStoreVerifier(() => ({
    ...CREDENTIALS,
    ...credentials,
    productionUrl: appStore.server.url,
    sandboxUrl: appStoreSandbox.server.url,
  }));
}
