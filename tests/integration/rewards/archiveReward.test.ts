import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { addReminder, listReminders } from '../support/clientWrites';
import { database, getDocument, listDocuments } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  contributeStars,
  createRewardFixture,
  fundReward,
  getBalance,
  getReward,
  listLedgerDeltas,
  listLedgerEntries,
  listNotifications,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('archiveReward', () => {
  describe('on an active group reward with shares of 25 and 10', () => {
    let admin, members, rewardId;

    beforeAll(async () => {
      ({ admin, members, rewardId } = await createRewardFixture({
        starBalances: [50, 50],
        type: 'group',
        cost: 100,
      }));
      await contributeStars(members[0], rewardId, 20);
      await contributeStars(members[0], rewardId, 5);
      await contributeStars(members[1], rewardId, 10);
      await addReminder(members[0], 'rewardExpiry', rewardId);
      await runAs(admin, 'archiveReward', { rewardId }, { now: TOMORROW });
    });

    it('appends refund rows of 25 and 10', async () => {
      const refunds = await Promise.all(
        members.map(member => listDocuments('ledger', { ...member, reason: 'refund' })),
      );

      expect(refunds).toMatchObject([
        [{ delta: 25, balanceAfter: 50, refundCause: 'archived' }],
        [{ delta: 10, balanceAfter: 50, refundCause: 'archived' }],
      ]);
    });

    it('records the refund on the reward', async () => {
      expect(await getReward(rewardId)).toMatchObject({
        state: 'archived',
        refundCause: 'archived',
        endedAt: TOMORROW,
      });
    });

    it('tells a contributor their own refund', async () => {
      expect(await listNotifications(members[1], 'starsRefunded')).toMatchObject([
        { stars: 10, subjectId: rewardId },
      ]);
    });

    it('deletes its reminders', async () => {
      expect(await listReminders(rewardId)).toEqual([]);
    });

    it('refunds nothing a second time', async () => {
      await expect(runAs(admin, 'archiveReward', { rewardId })).rejects.toMatchObject({
        code: 'REWARD_ARCHIVED',
      });
      expect(await getBalance(members[0])).toBe(50);
    });
  });

  describe('on a 40-star group reward, for a member with 50 stars', () => {
    let admin, member, rewardId;

    beforeEach(async () => {
      ({ admin, member, rewardId } = await createRewardFixture({
        starBalances: [50],
        type: 'group',
        cost: 40,
        expiresAt: TOMORROW,
      }));
    });

    it('refunds a former member', async () => {
      await contributeStars(member, rewardId, 25);
      await runAs(member, 'leaveGroup');

      await runAs(admin, 'archiveReward', { rewardId });

      expect(await getBalance(member)).toBe(50);
    });

    it('rejects while the funded reward awaits fulfillment', async () => {
      await fundReward(member, rewardId, 40);

      await expect(runAs(admin, 'archiveReward', { rewardId })).rejects.toMatchObject({
        code: 'REWARD_FUNDED',
      });
    });

    it('returns no stars once it is fulfilled', async () => {
      const redemptionId = await fundReward(member, rewardId, 40);
      await runAs(admin, 'fulfillRedemption', { redemptionId });

      await runAs(admin, 'archiveReward', { rewardId });

      expect(await listLedgerDeltas(member)).toEqual([50, -40]);
    });

    it('returns no stars once the job has refunded it', async () => {
      await contributeStars(member, rewardId, 25);
      await expireRewards(database, TOMORROW);

      await runAs(admin, 'archiveReward', { rewardId }, { now: TOMORROW });

      expect(await listLedgerDeltas(member)).toEqual([50, -25, 25]);
    });

    it('makes the expiry refund when the job has not run yet', async () => {
      await contributeStars(member, rewardId, 25);

      await runAs(admin, 'archiveReward', { rewardId }, { now: TOMORROW });

      expect((await listLedgerEntries(member)).at(-1)).toMatchObject({
        delta: 25,
        refundCause: 'expired',
      });
    });
  });

  it("leaves an individual reward's redemption owed", async () => {
    const { admin, member, rewardId } = await createRewardFixture({ starBalances: [30], cost: 30 });
    const redemptionId = await redeemReward(member, rewardId, 30);

    await runAs(admin, 'archiveReward', { rewardId });

    expect((await getDocument('redemptions', redemptionId)).state).toBe('redeemed');
    expect(await getBalance(member)).toBe(0);
  });
});
