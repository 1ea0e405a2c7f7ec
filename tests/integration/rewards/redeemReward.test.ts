import { getDocument } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  createRewardFixture,
  getBalance,
  getReward,
  listLedgerEntries,
  listNotifications,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('redeemReward', () => {
  describe('with 100 stars, for a 30-star cash reward with stock 2', () => {
    let admin, member, rewardId, redemptionId;

    beforeAll(async () => {
      ({ admin, member, rewardId } = await createRewardFixture({
        starBalances: [100],
        title: 'Pocket money',
        cost: 30,
        stock: 2,
        isCash: true,
        cashAmount: '5',
        currency: 'USD',
      }));
      redemptionId = await redeemReward(member, rewardId, 30, { now: TOMORROW });
    });

    it('subtracts the cost', async () => {
      expect(await getBalance(member)).toBe(70);
    });

    it('decrements the stock', async () => {
      expect((await getReward(rewardId)).stock).toBe(1);
    });

    it('appends a ledger row that links to the reward', async () => {
      expect((await listLedgerEntries(member)).at(-1)).toMatchObject({
        reason: 'redeem',
        delta: -30,
        balanceAfter: 70,
        refId: redemptionId,
        subjectId: rewardId,
        title: 'Pocket money',
      });
    });

    it("creates a redemption with the reward's values", async () => {
      expect(await getDocument('redemptions', redemptionId)).toMatchObject({
        state: 'redeemed',
        userId: member.userId,
        payerIds: [member.userId],
        title: 'Pocket money',
        stars: 30,
        cashAmount: '5.00',
        currency: 'USD',
        redeemedAt: TOMORROW,
      });
    });

    it('notifies the admin', async () => {
      expect(await listNotifications(admin, 'redemptionRequested')).toMatchObject([
        { subjectId: redemptionId, actorId: member.userId, stars: 30, isIndividualReward: true },
      ]);
    });
  });

  it('rejects a 50-star reward on a balance of 30', async () => {
    const { member, rewardId } = await createRewardFixture({ starBalances: [30], cost: 50 });

    await expect(redeemReward(member, rewardId, 50)).rejects.toMatchObject({
      code: 'INSUFFICIENT_STARS',
      details: { missingStars: 20 },
    });
    expect(await getBalance(member)).toBe(30);
  });

  it('rejects when the cost on screen is outdated', async () => {
    const { member, rewardId } = await createRewardFixture({ starBalances: [100], cost: 50 });

    await expect(redeemReward(member, rewardId, 30)).rejects.toMatchObject({
      code: 'COST_CHANGED',
      details: { cost: 50 },
    });
  });

  it('rejects from expiresAt on, before the job has run', async () => {
    const { member, rewardId } = await createRewardFixture({
      starBalances: [30],
      cost: 30,
      expiresAt: TOMORROW,
    });

    await expect(redeemReward(member, rewardId, 30, { now: TOMORROW })).rejects.toMatchObject({
      code: 'REWARD_EXPIRED',
    });
  });

  it('rejects an archived reward', async () => {
    const { admin, member, rewardId } = await createRewardFixture({ starBalances: [30], cost: 30 });
    await runAs(admin, 'archiveReward', { rewardId });

    await expect(redeemReward(member, rewardId, 30)).rejects.toMatchObject({
      code: 'REWARD_ARCHIVED',
    });
  });

  it('rejects a group reward', async () => {
    const { member, rewardId } = await createRewardFixture({
      starBalances: [30],
      type: 'group',
      cost: 30,
    });

    await expect(redeemReward(member, rewardId, 30)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});
