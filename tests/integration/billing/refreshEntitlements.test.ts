import { DAY_MS } from '@tallystar/domain';
import { openPurchases } from '../../../functions/src/billing/billingCollections';
import { deleteQueryResults } from '../../../functions/src/database/deleteQueryResults';
import {
  createTestGroup,
  createUser,
  database,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { YESTERDAY } from '../support/times';
import {
  getGroupEntitlement,
  purchaseVerifiers,
  runRefreshJob,
  syncEntitlement,
} from './support/billingBackend';
import { NEXT_PERIOD_END, PERIOD_END } from './support/billingPeriods';
import { APP_STORE_STATUS, appStore } from './support/mockAppStore';
import { buildPlayErrorReply, playStore } from './support/mockPlayStore';

jest.mock('firebase-functions/logger');

beforeEach(() => deleteQueryResults(openPurchases(database)));

async function createSubscribedGroup(purchase) {
  const group = await createTestGroup();
  await syncEntitlement(group.creatorId, purchase);
  return group;
}

it('extends Premium after a renewal', async () => {
  const purchase = appStore.addSubscription({ expiresDate: PERIOD_END });
  const group = await createSubscribedGroup(purchase);
  appStore.updateSubscription(purchase, { expiresDate: NEXT_PERIOD_END });

  await runRefreshJob(PERIOD_END + DAY_MS);

  expect(await getGroupEntitlement(group)).toEqual({
    active: true,
    expiresAt: NEXT_PERIOD_END + 3 * DAY_MS,
  });
});

it('ends Premium after a refund in the middle of a period', async () => {
  const purchase = appStore.addSubscription();
  const group = await createSubscribedGroup(purchase);
  appStore.updateSubscription(purchase, {
    status: APP_STORE_STATUS.revoked,
    revocationDate: YESTERDAY,
  });

  await runRefreshJob();

  expect(await getGroupEntitlement(group)).toEqual({ active: false, expiresAt: YESTERDAY });
});

it('removes the 3 added days after a cancellation', async () => {
  const purchase = appStore.addSubscription({ expiresDate: PERIOD_END });
  const group = await createSubscribedGroup(purchase);
  appStore.updateSubscription(purchase, { autoRenewStatus: 0 });

  await runRefreshJob();

  expect(await getGroupEntitlement(group)).toEqual({ active: true, expiresAt: PERIOD_END });
});

it('resumes Premium when a billing retry succeeds', async () => {
  const purchase = appStore.addSubscription({
    status: APP_STORE_STATUS.billingRetry,
    expiresDate: YESTERDAY,
  });
  const group = await createSubscribedGroup(purchase);
  appStore.updateSubscription(purchase, {
    status: APP_STORE_STATUS.active,
    expiresDate: PERIOD_END,
  });

  await runRefreshJob();

  expect(await getGroupEntitlement(group)).toMatchObject({ active: true });
});

it('starts Premium when a pending payment completes', async () => {
  const purchase = playStore.addSubscription({ state: 'PENDING', expiryTime: null });
  const group = await createSubscribedGroup(purchase);
  playStore.updateSubscription(purchase, { state: 'ACTIVE', expiryTime: PERIOD_END });

  await runRefreshJob();

  expect(await getGroupEntitlement(group)).toMatchObject({ active: true });
});

it('repeats a failed acknowledgement', async () => {
  const purchase = playStore.addSubscription({ failsAcknowledgement: true });
  await syncEntitlement(await createUser(), purchase);
  playStore.updateSubscription(purchase, { failsAcknowledgement: false });

  await runRefreshJob();

  expect(playStore.isAcknowledged(purchase)).toBe(true);
});

it.each([401, 404, 503])('revokes nothing when the store replies %d', async status => {
  const group = await createSubscribedGroup(playStore.addSubscription({ expiryTime: PERIOD_END }));
  playStore.server.forcedReply = buildPlayErrorReply(status);

  await runRefreshJob(PERIOD_END + DAY_MS);

  expect(await getGroupEntitlement(group)).toEqual({
    active: true,
    expiresAt: PERIOD_END + 3 * DAY_MS,
  });
});

it("refreshes one store's purchases during the other's outage", async () => {
  await syncEntitlement(await createUser(), appStore.addSubscription());
  await syncEntitlement(await createUser(), playStore.addSubscription());
  appStore.server.forcedReply = 'disconnect';

  expect(await runRefreshJob()).toEqual({ processedCount: 1, failedCount: 1 });
});

it('skips a subscription that has ended', async () => {
  await syncEntitlement(await createUser(), playStore.addSubscription({ state: 'EXPIRED' }));

  expect(await runRefreshJob()).toEqual({ processedCount: 0, failedCount: 0 });
});

it('stops asking about an inactive purchase that the store has discarded', async () => {
  await syncEntitlement(await createUser(), playStore.addSubscription({ state: 'ON_HOLD' }));
  playStore.server.forcedReply = buildPlayErrorReply(410);
  await runRefreshJob();

  expect(await runRefreshJob()).toEqual({ processedCount: 0, failedCount: 0 });
});

it('writes nothing for an account that is deleted during the store request', async () => {
  const userId = await createUser();
  await syncEntitlement(userId, appStore.addSubscription());
  const { verifyPurchase } = purchaseVerifiers.appStore;
  jest.spyOn(purchaseVerifiers.appStore, 'verifyPurchase').mockImplementationOnce(async claim => {
    await runCommand(userId, 'deleteAccount', {});
    return verifyPurchase(claim);
  });

  await runRefreshJob();

  expect(await getDocument('entitlements', userId)).toBeUndefined();
});
