import { DAY_MS } from '@tallystar/domain';
import { YESTERDAY } from '../support/times';
import { PERIOD_END } from './support/billingPeriods';
import {
  APP_STORE_STATUS,
  appStore,
  appStoreSandbox,
  connectAppStoreVerifier,
} from './support/mockAppStore';

jest.mock('firebase-functions/logger');

const { verifyPurchase } = connectAppStoreVerifier();

it('reports a renewing subscription with 3 days added to its expiry', async () => {
  const purchase = appStore.addSubscription({ expiresDate: PERIOD_END, appAccountToken: 'token' });

  expect(await verifyPurchase(purchase)).toEqual({
    purchaseId: purchase.purchaseToken,
    accountToken: 'token',
    active: true,
    expiresAt: PERIOD_END + 3 * DAY_MS,
    renewsAt: PERIOD_END,
    hasEnded: false,
    isSandbox: false,
  });
});

it.each([
  [
    'cancelled',
    { autoRenewStatus: 0, expiresDate: PERIOD_END },
    { active: true, expiresAt: PERIOD_END, renewsAt: null },
  ],
  [
    'in its grace period',
    {
      status: APP_STORE_STATUS.gracePeriod,
      expiresDate: YESTERDAY,
      gracePeriodExpiresDate: PERIOD_END,
    },
    { active: true, expiresAt: PERIOD_END + 3 * DAY_MS },
  ],
  [
    'in billing retry',
    { status: APP_STORE_STATUS.billingRetry },
    { active: false, hasEnded: false },
  ],
  ['expired', { status: APP_STORE_STATUS.expired }, { active: false, hasEnded: true }],
  [
    'refunded',
    { status: APP_STORE_STATUS.revoked, revocationDate: YESTERDAY },
    { active: false, expiresAt: YESTERDAY, hasEnded: true },
  ],
])('reports a subscription that is %s', async (_, fields, expectedPurchase) => {
  expect(await verifyPurchase(appStore.addSubscription(fields))).toMatchObject(expectedPurchase);
});

it.each([{ productId: 'app.tallystar.other' }, { bundleId: 'com.example' }])(
  'rejects a subscription with %j',
  async fields => {
    await expect(verifyPurchase(appStore.addSubscription(fields))).rejects.toMatchObject({
      code: 'PURCHASE_INVALID',
    });
  },
);

it('rejects a transaction id that neither environment has', async () => {
  await expect(verifyPurchase({ purchaseToken: '1' })).rejects.toMatchObject({
    code: 'PURCHASE_INVALID',
  });
});

it('rejects a non-numeric token without a request', async () => {
  await expect(verifyPurchase({ purchaseToken: '{"active":true}' })).rejects.toMatchObject({
    code: 'PURCHASE_INVALID',
  });
  expect(appStore.server.requestCount).toBe(0);
});

it('asks the sandbox when production lacks the transaction', async () => {
  expect(await verifyPurchase(appStoreSandbox.addSubscription())).toMatchObject({ active: true });
});

it('asks the sandbox when production replies 401 to an unreleased app', async () => {
  appStore.server.forcedReply = { status: 401 };

  expect(await verifyPurchase(appStoreSandbox.addSubscription())).toMatchObject({ active: true });
});

it.each([
  { status: 401 },
  { status: 429, body: { errorCode: 4290000 } },
  { status: 500, body: { errorCode: 5000001 } },
  { status: 200, body: { unexpected: true } },
  'disconnect',
])('treats the reply %j about a production purchase as an outage', async reply => {
  appStore.server.forcedReply = reply;

  await expect(verifyPurchase(appStore.addSubscription())).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});

it.each([{ issuerId: '' }, { keyId: '' }, { privateKey: '' }, { privateKey: 'none' }])(
  'rejects without a request when credentials have %j',
  async credentials => {
    const verifier = connectAppStoreVerifier(credentials);

    await expect(verifier.verifyPurchase(appStore.addSubscription())).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
    });
    expect(appStore.server.requestCount).toBe(0);
  },
);
