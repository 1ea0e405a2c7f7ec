import * as logger from 'firebase-functions/logger';
import {
  openPurchaseClaims,
  openPurchases,
} from '../../../functions/src/billing/billingCollections';
import { deleteQueryResults } from '../../../functions/src/database/deleteQueryResults';
import { createUser, database, runCommand } from '../support/testBackend';
import { hasPremium, runRefreshJob, syncEntitlement } from './support/billingBackend';
import { appStore } from './support/mockAppStore';
import { playStore } from './support/mockPlayStore';

jest.mock('firebase-functions/logger');

const REJECTED_KEY_REPLY = { status: 401 };

/** A new user sends `purchase` while `store` answers with `reply`. The store then recovers. */
async function syncDuringOutage(store, reply, purchase = store.addSubscription()) {
  const userId = await createUser();
  store.server.forcedReply = reply;
  await expect(syncEntitlement(userId, purchase)).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
  store.server.forcedReply = null;
  return { userId, purchase };
}

async function countClaims(userId) {
  return (await openPurchaseClaims(database).where('userId', '==', userId).get()).size;
}

// The job would otherwise refresh the purchases of every earlier test.
afterEach(async () => {
  await deleteQueryResults(openPurchases(database));
  await deleteQueryResults(openPurchaseClaims(database));
});

describe.each([
  ['appStore', appStore],
  ['playStore', playStore],
])('%s', (billingStore, store) => {
  it('logs an error when it rejects the key', async () => {
    logger.error.mockClear();

    await syncDuringOutage(store, REJECTED_KEY_REPLY);

    expect(logger.error).toHaveBeenCalledWith(
      expect.stringContaining(`billingStore=${billingStore}`),
    );
  });

  it('grants nothing while it fails', async () => {
    const { userId } = await syncDuringOutage(store, { status: 500 });

    expect(await hasPremium(userId)).toBe(false);
  });

  it.each([
    ['rejected the key', REJECTED_KEY_REPLY],
    ['never answered', 'hang'],
  ])('grants Premium in the daily job after it %s', async (_, reply) => {
    const { userId } = await syncDuringOutage(store, reply);

    await runRefreshJob();

    expect(await hasPremium(userId)).toBe(true);
  });

  it('grants Premium when it answers late', async () => {
    const userId = await createUser();
    store.server.delayMs = 1000;

    await syncEntitlement(userId, store.addSubscription());

    expect(await hasPremium(userId)).toBe(true);
  });
});

describe('a claim from an outage', () => {
  it('is acknowledged to Google Play by the daily job', async () => {
    const { purchase } = await syncDuringOutage(playStore, REJECTED_KEY_REPLY);

    await runRefreshJob();

    expect(playStore.isAcknowledged(purchase)).toBe(true);
  });

  it('stays while the key is still rejected', async () => {
    const { userId } = await syncDuringOutage(playStore, REJECTED_KEY_REPLY);
    playStore.server.forcedReply = REJECTED_KEY_REPLY;

    await runRefreshJob();

    expect(await countClaims(userId)).toBe(1);
  });

  it('is deleted when the store does not know its token', async () => {
    const unknownPurchase = { billingStore: 'playStore', purchaseToken: 'unknown' };
    const { userId } = await syncDuringOutage(playStore, REJECTED_KEY_REPLY, unknownPurchase);

    await runRefreshJob();

    expect(await countClaims(userId)).toBe(0);
  });

  it('is deleted with the account', async () => {
    const { userId } = await syncDuringOutage(playStore, REJECTED_KEY_REPLY);

    await runCommand(userId, 'deleteAccount', {});

    expect(await countClaims(userId)).toBe(0);
  });
});
