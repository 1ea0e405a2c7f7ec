import { DAY_MS } from '@tallystar/domain';
import {
  addMember,
  createTestGroup,
  createUser,
  getDocument,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { YESTERDAY } from '../support/times';
import { getGroupEntitlement, hasPremium, syncEntitlement } from './support/billingBackend';
import { NEXT_PERIOD_END, PERIOD_END } from './support/billingPeriods';
import { APP_STORE_STATUS, appStore, appStoreSandbox } from './support/mockAppStore';
import { playStore } from './support/mockPlayStore';

jest.mock('firebase-functions/logger');

it("writes the store's answer as the entitlement", async () => {
  const userId = await createUser();

  await syncEntitlement(userId, appStore.addSubscription({ expiresDate: PERIOD_END }));

  expect(await getDocument('entitlements', userId)).toEqual({
    id: userId,
    userId,
    billingStore: 'appStore',
    active: true,
    expiresAt: PERIOD_END + 3 * DAY_MS,
    renewsAt: PERIOD_END,
    isSandbox: false,
  });
});

it('copies the entitlement to each group that the user created', async () => {
  const firstGroup = await createTestGroup();
  const secondGroup = await runCommand(firstGroup.creatorId, 'createGroup', { name: 'Club' });

  await syncEntitlement(
    firstGroup.creatorId,
    playStore.addSubscription({ expiryTime: PERIOD_END }),
  );

  const expectedCopy = { active: true, expiresAt: PERIOD_END + 3 * DAY_MS };
  expect(await getGroupEntitlement(firstGroup)).toEqual(expectedCopy);
  expect(await getGroupEntitlement(secondGroup)).toEqual(expectedCopy);
});

it('leaves a group free when an admin subscribes', async () => {
  const group = await createTestGroup();
  const adminId = await addMember(group, { role: 'admin' });

  await syncEntitlement(adminId, appStore.addSubscription());

  expect(await getGroupEntitlement(group)).toEqual({ active: false, expiresAt: null });
});

it("ignores the client's claim that an expired purchase is active", async () => {
  const userId = await createUser();
  const purchase = appStore.addSubscription({ status: APP_STORE_STATUS.expired });

  await syncEntitlement(userId, { ...purchase, active: true, expiresAt: PERIOD_END });

  expect(await hasPremium(userId)).toBe(false);
});

it('keeps an active subscription when an old expired one is restored', async () => {
  const userId = await createUser();
  await syncEntitlement(userId, appStore.addSubscription());

  await syncEntitlement(
    userId,
    playStore.addSubscription({ state: 'EXPIRED', expiryTime: YESTERDAY }),
  );

  expect(await getDocument('entitlements', userId)).toMatchObject({
    active: true,
    billingStore: 'appStore',
  });
});

it('falls back to the other subscription when one of two is refunded', async () => {
  const userId = await createUser();
  const longerPurchase = appStore.addSubscription({ expiresDate: NEXT_PERIOD_END });
  await syncEntitlement(userId, longerPurchase);
  await syncEntitlement(userId, playStore.addSubscription({ expiryTime: PERIOD_END }));

  appStore.updateSubscription(longerPurchase, { status: APP_STORE_STATUS.revoked });
  await syncEntitlement(userId, longerPurchase);

  expect(await getDocument('entitlements', userId)).toMatchObject({
    active: true,
    billingStore: 'playStore',
    renewsAt: PERIOD_END,
  });
});

it('discards a reply whose request started before the stored one', async () => {
  const userId = await createUser();
  const purchase = playStore.addSubscription();
  const now = Date.now();
  await syncEntitlement(userId, purchase, now);

  playStore.updateSubscription(purchase, { state: 'ON_HOLD' });
  await syncEntitlement(userId, purchase, now - 1000);

  expect(await hasPremium(userId)).toBe(true);
});

it('acknowledges a Google Play purchase', async () => {
  const purchase = playStore.addSubscription();

  await syncEntitlement(await createUser(), purchase);

  expect(playStore.isAcknowledged(purchase)).toBe(true);
});

it('grants Premium when only the acknowledgement fails', async () => {
  const userId = await createUser();

  await syncEntitlement(userId, playStore.addSubscription({ failsAcknowledgement: true }));

  expect(await hasPremium(userId)).toBe(true);
});

it('rejects the 61st call in an hour', async () => {
  const userId = await createUser();
  const invalidPurchase = { billingStore: 'appStore', purchaseToken: 'invalid' };
  for (let callCount = 0; callCount < 60; callCount += 1) {
    await expect(syncEntitlement(userId, invalidPurchase)).rejects.toMatchObject({
      code: 'PURCHASE_INVALID',
    });
  }

  await expect(syncEntitlement(userId, invalidPurchase)).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

it('reports the entitlement as inactive from its expiry on', async () => {
  const userId = await createUser();
  await setSubscription(userId, { active: true, expiresAt: PERIOD_END });

  const entitlement = await runCommand(userId, 'getEntitlement', {}, { now: PERIOD_END });

  expect(entitlement).toEqual({ active: false, expiresAt: PERIOD_END });
});

it.each([
  ['the App Store sandbox', () => appStoreSandbox.addSubscription()],
  ['a Google Play license tester', () => playStore.addSubscription({ testPurchase: {} })],
])('marks an entitlement from %s', async (_, addSubscription) => {
  const userId = await createUser();

  await syncEntitlement(userId, addSubscription());

  expect(await getDocument('entitlements', userId)).toMatchObject({ isSandbox: true });
});

it("gives no expiry date to a group created after its creator's Premium ended", async () => {
  const userId = await createUser();
  await setSubscription(userId, { active: false, expiresAt: YESTERDAY });

  const group = await runCommand(userId, 'createGroup', { name: 'Club' });

  expect(await getGroupEntitlement(group)).toEqual({ active: false, expiresAt: null });
});
