import {
  openAccountTokens,
  openPurchases,
} from '../../../functions/src/billing/billingCollections';
import {
  collectOutcomes,
  createTestGroup,
  createUser,
  database,
  getDocument,
  runCommand,
} from '../support/testBackend';
import {
  getAccountToken,
  getGroupEntitlement,
  hasPremium,
  syncEntitlement,
} from './support/billingBackend';
import { appStore } from './support/mockAppStore';

const OWNERSHIP_ERROR = { code: 'PURCHASE_OWNED_BY_OTHER_USER' };

async function createSubscriber() {
  const userId = await createUser();
  const purchase = appStore.addSubscription({ appAccountToken: await getAccountToken(userId) });
  await syncEntitlement(userId, purchase);
  return { userId, purchase };
}

it('returns a UUID as the account token', async () => {
  const accountToken = await getAccountToken(await createUser());

  expect(accountToken).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

it('returns the same account token on every call', async () => {
  const userId = await createUser();
  const expectedToken = await getAccountToken(userId);

  expect(await getAccountToken(userId)).toBe(expectedToken);
});

it("rejects a purchase with another user's account token, in any letter case", async () => {
  const accountToken = await getAccountToken(await createUser());
  const purchase = appStore.addSubscription({ appAccountToken: accountToken.toUpperCase() });

  await expect(syncEntitlement(await createUser(), purchase)).rejects.toMatchObject(
    OWNERSHIP_ERROR,
  );
});

it('grants a purchase to its buyer when another user sends it', async () => {
  const buyerId = await createUser();
  const purchase = appStore.addSubscription({ appAccountToken: await getAccountToken(buyerId) });

  await expect(syncEntitlement(await createUser(), purchase)).rejects.toMatchObject(
    OWNERSHIP_ERROR,
  );

  expect(await hasPremium(buyerId)).toBe(true);
});

it('binds a purchase without an account token to one of two simultaneous callers', async () => {
  const userIds = [await createUser(), await createUser()];
  const purchase = appStore.addSubscription();

  const outcomes = await collectOutcomes(userIds.map(userId => syncEntitlement(userId, purchase)));

  expect(outcomes.sort()).toEqual(['OK', 'PURCHASE_OWNED_BY_OTHER_USER']);
});

it('moves Premium when the same Apple account subscribes again as another user', async () => {
  const group = await createTestGroup();
  const purchase = appStore.addSubscription({
    appAccountToken: await getAccountToken(group.creatorId),
  });
  await syncEntitlement(group.creatorId, purchase);
  const nextUserId = await createUser();

  appStore.updateSubscription(purchase, { appAccountToken: await getAccountToken(nextUserId) });
  await syncEntitlement(nextUserId, purchase);

  expect(await hasPremium(nextUserId)).toBe(true);
  expect(await hasPremium(group.creatorId)).toBe(false);
  expect(await getGroupEntitlement(group)).toMatchObject({ active: false });
});

describe("after the buyer's account is deleted", () => {
  let buyer;

  beforeEach(async () => {
    buyer = await createSubscriber();
    await runCommand(buyer.userId, 'deleteAccount', {});
  });

  it('keeps no billing data about them', async () => {
    const purchases = await openPurchases(database).where('userId', '==', buyer.userId).get();
    const accountToken = await openAccountTokens(database).doc(buyer.userId).get();

    expect(purchases.size).toBe(0);
    expect(accountToken.exists).toBe(false);
    expect(await getDocument('entitlements', buyer.userId)).toBeUndefined();
  });

  it('restores the purchase to another account', async () => {
    const userId = await createUser();

    await syncEntitlement(userId, buyer.purchase);

    expect(await hasPremium(userId)).toBe(true);
  });

  it('rejects a second account once it is restored', async () => {
    await syncEntitlement(await createUser(), buyer.purchase);

    await expect(syncEntitlement(await createUser(), buyer.purchase)).rejects.toMatchObject(
      OWNERSHIP_ERROR,
    );
  });

  it('binds no purchase to the deleted account', async () => {
    await expect(syncEntitlement(buyer.userId, buyer.purchase)).rejects.toMatchObject({
      code: 'PROFILE_REQUIRED',
    });
  });
});
