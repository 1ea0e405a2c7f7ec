import { inspect } from 'node:util';
import { DAY_MS } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import { loadPlayStoreApi } from '../../../functions/src/billing/playStore/playStoreApi';
import { PERIOD_END } from './support/billingPeriods';
import { buildPlayErrorReply, connectPlayStoreVerifier, playStore } from './support/mockPlayStore';

jest.mock('firebase-functions/logger');

const { verifyPurchase } = connectPlayStoreVerifier();

it('reports a renewing subscription with 3 days added to its expiry', async () => {
  const purchase = playStore.addSubscription({ expiryTime: PERIOD_END, accountToken: 'token' });

  expect(await verifyPurchase(purchase)).toMatchObject({
    purchaseId: purchase.purchaseToken,
    accountToken: 'token',
    active: true,
    expiresAt: PERIOD_END + 3 * DAY_MS,
    renewsAt: PERIOD_END,
    hasEnded: false,
  });
});

it('entitles a cancelled subscription until the end of its period', async () => {
  const purchase = playStore.addSubscription({
    state: 'CANCELED',
    expiryTime: PERIOD_END,
    autoRenewingPlan: {},
  });

  expect(await verifyPurchase(purchase)).toMatchObject({
    active: true,
    expiresAt: PERIOD_END,
    renewsAt: null,
  });
});

it.each([
  [{ state: 'IN_GRACE_PERIOD' }, { active: true, hasEnded: false }],
  [
    { state: 'PENDING', expiryTime: null },
    { active: false, hasEnded: false },
  ],
  [{ state: 'ON_HOLD' }, { active: false, hasEnded: false }],
  [{ state: 'PAUSED' }, { active: false, hasEnded: false }],
  [{ state: 'EXPIRED' }, { active: false, hasEnded: true }],
  [{ state: 'PENDING_PURCHASE_CANCELED' }, { active: false, hasEnded: true }],
])('reports %j as %j', async (fields, expectedPurchase) => {
  expect(await verifyPurchase(playStore.addSubscription(fields))).toMatchObject(expectedPurchase);
});

it('takes the account token of an out-of-app resubscription from the expired one', async () => {
  const purchase = playStore.addSubscription({
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'token' },
    },
  });

  expect(await verifyPurchase(purchase)).toMatchObject({ accountToken: 'token' });
});

it.each([{ isAcknowledged: true }, { state: 'PENDING' }])(
  'needs no acknowledgement for %j',
  async fields => {
    const { acknowledgePurchase } = await verifyPurchase(playStore.addSubscription(fields));

    expect(acknowledgePurchase).toBeUndefined();
  },
);

it('rejects another product', async () => {
  const purchase = playStore.addSubscription({ productId: 'app.tallystar.other' });

  await expect(verifyPurchase(purchase)).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
});

it.each([400, 404, 410])('rejects a token that gets status %d', async status => {
  playStore.server.forcedReply = buildPlayErrorReply(status);

  await expect(verifyPurchase({ purchaseToken: 'unknown' })).rejects.toMatchObject({
    code: 'PURCHASE_INVALID',
  });
});

it.each([
  ['a missing Play Console permission', buildPlayErrorReply(401)],
  ['a server error', buildPlayErrorReply(503)],
  ['a revoked service account key', { status: 400, body: { error: 'invalid_grant' } }],
  ['a dropped connection', 'disconnect'],
])('treats %s as an outage', async (_, reply) => {
  playStore.server.forcedReply = reply;

  await expect(verifyPurchase(playStore.addSubscription())).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});

it.each([{ state: 'UNSPECIFIED' }, { state: 'ACTIVE', expiryTime: null }])(
  'neither grants nor revokes for %j',
  async fields => {
    await expect(verifyPurchase(playStore.addSubscription(fields))).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
    });
  },
);

it('keeps the purchase token out of errors and logs', async () => {
  const purchase = playStore.addSubscription();
  playStore.server.forcedReply = buildPlayErrorReply(503);

  const error = await verifyPurchase(purchase).catch(reason => reason);

  const output = inspect([error, logger.error.mock.lastCall], { depth: null });
  expect(output).toContain('status=503');
  expect(output).not.toContain(purchase.purchaseToken);
});

it.each(['', 'none', '{}'])('rejects the service account key %j', async keyJson => {
  await expect(loadPlayStoreApi(keyJson)).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
});
