import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { addReminder, listReminders } from '../support/clientWrites';
import { database, getDocument } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  contributeStars,
  createRewardFixture,
  fundReward,
  getReward,
  listLedgerDeltas,
  listLedgerEntries,
  listNotifications,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('cancelRedemption', () => {
  describe('of the last unit, redeemed at 30 and since repriced to 50', () => {
    let admin, member, rewardId, redemptionId;

    beforeAll(async () => {
      ({ admin, member, rewardId } = await createRewardFixture({
        starBalances: [100],
        title: 'Movie night',
        cost: 30,
        stock: 1,
      }));
      redemptionId = await redeemReward(member, rewardId, 30);
      await addReminder(admin, 'fulfillment', redemptionId);
      await runAs(admin, 'editReward', { rewardId, title: 'Cinema', cost: 50 });
      await runAs(admin, 'cancelRedemption', { redemptionId }, { now: TOMORROW });
    });

    it('returns the 30 that were paid, under the original title', async () => {
      expect((await listLedgerEntries(member)).at(-1)).toMatchObject({
        reason: 'refund',
        refundCause: 'cancelled',
        delta: 30,
        balanceAfter: 100,
        title: 'Movie night',
      });
    });

    it('returns the stock unit', async () => {
      expect(await getReward(rewardId)).toMatchObject({ state: 'active', stock: 1 });
    });

    it('records the admin and the time', async () => {
      expect(await getDocument('redemptions', redemptionId)).toMatchObject({
        state: 'cancelled',
        settledAt: TOMORROW,
        settledBy: admin.userId,
        fulfilledAt: null,
      });
    });

    it('notifies the member', async () => {
      expect(await listNotifications(member, 'starsRefunded')).toMatchObject([
        { stars: 30, actorId: admin.userId },
      ]);
    });

    it('deletes its reminders', async () => {
      expect(await listReminders(redemptionId)).toEqual([]);
    });

    it.each(['fulfillRedemption', 'cancelRedemption'])('rejects a later %s', async name => {
      await expect(runAs(admin, name, { redemptionId })).rejects.toMatchObject({
        code: 'REDEMPTION_SETTLED',
        details: { state: 'cancelled' },
      });
    });
  });

  describe('of a group reward funded with shares of 25 and 10', () => {
    let admin, members, rewardId;

    beforeAll(async () => {
      ({ admin, members, rewardId } = await createRewardFixture({
        starBalances: [50, 50],
        type: 'group',
        cost: 35,
      }));
      await contributeStars(members[0], rewardId, 25);
      const redemptionId = await fundReward(members[1], rewardId, 10);
      await runAs(admin, 'removeMember', { userId: members[1].userId });
      await runAs(admin, 'cancelRedemption', { redemptionId }, { now: TOMORROW });
    });

    it("refunds an active member's share", async () => {
      expect(await listLedgerDeltas(members[0])).toEqual([50, -25, 25]);
    });

    it("refunds a removed member's share", async () => {
      expect(await listLedgerDeltas(members[1])).toEqual([50, -10, 10]);
    });

    it('archives the reward', async () => {
      expect(await getReward(rewardId)).toMatchObject({
        state: 'archived',
        refundCause: 'cancelled',
        endedAt: TOMORROW,
      });
    });
  });

  it.each([
    ['archived', (admin, rewardId) => runAs(admin, 'archiveReward', { rewardId })],
    ['expired', () => expireRewards(database, TOMORROW)],
  ])('returns the stock unit without reviving an %s reward', async (state, endReward) => {
    const { admin, member, rewardId } = await createRewardFixture({
      starBalances: [30],
      cost: 30,
      stock: 1,
      expiresAt: TOMORROW,
    });
    const redemptionId = await redeemReward(member, rewardId, 30);
    await endReward(admin, rewardId);

    await runAs(admin, 'cancelRedemption', { redemptionId });

    expect(await getReward(rewardId)).toMatchObject({ state, stock: 1 });
  });

  it('returns no stock unit for a redemption made while the stock was unlimited', async () => {
    const { admin, member, rewardId } = await createRewardFixture({ starBalances: [30], cost: 30 });
    const redemptionId = await redeemReward(member, rewardId, 30);
    await runAs(admin, 'editReward', { rewardId, stock: 2 });

    await runAs(admin, 'cancelRedemption', { redemptionId });

    expect((await getReward(rewardId)).stock).toBe(2);
  });
});
