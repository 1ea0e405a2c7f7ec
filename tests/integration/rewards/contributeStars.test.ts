import { listDocuments } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  contributeStars,
  createRewardFixture,
  getBalance,
  getReward,
  listLedgerDeltas,
  listNotifications,
} from './rewardFixtures';

describe('contributeStars', () => {
  let admin, members, rewardId;

  /** Both members start with 100 stars. The first contributes 40 and 20, the second 30. */
  async function createPartlyFundedReward() {
    ({ admin, members, rewardId } = await createRewardFixture({
      starBalances: [100, 100],
      type: 'group',
      cost: 100,
      expiresAt: TOMORROW,
    }));
    await contributeStars(members[0], rewardId, 40);
    await contributeStars(members[1], rewardId, 30);
    await contributeStars(members[0], rewardId, 20);
  }

  describe('with 90 of 100 stars contributed', () => {
    beforeAll(createPartlyFundedReward);

    it('keeps one share per member on the reward', async () => {
      expect(await getReward(rewardId)).toMatchObject({
        state: 'active',
        contributedStars: 90,
        shares: [
          { userId: members[0].userId, stars: 60 },
          { userId: members[1].userId, stars: 30 },
        ],
      });
    });

    it('stores each contribution', async () => {
      const contributions = await listDocuments('contributions', { rewardId });

      expect(contributions.map(({ stars }) => stars).sort()).toEqual([20, 30, 40]);
    });

    it('appends a ledger row per contribution', async () => {
      expect(await listLedgerDeltas(members[0])).toEqual([100, -40, -20]);
    });

    it('creates no redemption', async () => {
      expect(await listDocuments('redemptions', { rewardId })).toEqual([]);
    });

    it('takes nothing from an offer of 20 and reports that 10 remain', async () => {
      await expect(contributeStars(members[1], rewardId, 20)).rejects.toMatchObject({
        code: 'EXCEEDS_REMAINING_COST',
        details: { remainingCost: 10 },
      });
      expect(await getBalance(members[1])).toBe(70);
    });

    it('rejects from expiresAt on, before the job has run', async () => {
      await expect(
        contributeStars(members[1], rewardId, 10, { now: TOMORROW }),
      ).rejects.toMatchObject({ code: 'REWARD_EXPIRED' });
    });
  });

  describe('after the last 10 stars', () => {
    beforeAll(async () => {
      await createPartlyFundedReward();
      await contributeStars(members[1], rewardId, 10);
    });

    it('marks the reward funded and keeps it current', async () => {
      expect(await getReward(rewardId)).toMatchObject({
        state: 'funded',
        contributedStars: 100,
        endedAt: null,
      });
    });

    it("creates one redemption with each contributor's share", async () => {
      const payerIds = members.map(member => member.userId);

      expect(await listDocuments('redemptions', { rewardId })).toMatchObject([
        {
          state: 'redeemed',
          userId: null,
          stars: 100,
          payerIds,
          shares: [
            { userId: payerIds[0], stars: 60 },
            { userId: payerIds[1], stars: 40 },
          ],
        },
      ]);
    });

    it('tells the other members that it is funded', async () => {
      expect(await listNotifications(members[0], 'rewardFunded')).toMatchObject([
        { subjectId: rewardId, actorId: members[1].userId },
      ]);
    });

    it('asks only the admin to fulfill it', async () => {
      const notifications = await listNotifications(
        { groupId: admin.groupId },
        'redemptionRequested',
      );

      expect(notifications).toMatchObject([{ userId: admin.userId }]);
    });

    it('rejects one more star', async () => {
      await expect(contributeStars(members[0], rewardId, 1)).rejects.toMatchObject({
        code: 'EXCEEDS_REMAINING_COST',
        details: { remainingCost: 0 },
      });
    });
  });

  it('rejects 21 stars on a balance of 20', async () => {
    const fixture = await createRewardFixture({ starBalances: [20], type: 'group', cost: 100 });

    await expect(contributeStars(fixture.member, fixture.rewardId, 21)).rejects.toMatchObject({
      code: 'INSUFFICIENT_STARS',
    });
  });

  it('rejects an individual reward', async () => {
    const fixture = await createRewardFixture({ starBalances: [20], type: 'individual' });

    await expect(contributeStars(fixture.member, fixture.rewardId, 10)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});
