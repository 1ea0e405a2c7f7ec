import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { expectInvariants } from '../ledger/expectInvariants';
import { collectOutcomes, database, ON_ONE_INSTANCE } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  appendTestEntry,
  contributeStars,
  createRewardFixture,
  getBalance,
  getReward,
  listLedgerDeltas,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('simultaneous commands', () => {
  it('accepts one of two 5-star redemptions on a balance of 5', async () => {
    const { member, rewardId } = await createRewardFixture({ starBalances: [5], cost: 5 });

    const outcomes = await collectOutcomes([
      redeemReward(member, rewardId, 5),
      redeemReward(member, rewardId, 5),
    ]);

    expect(outcomes.sort()).toEqual(['INSUFFICIENT_STARS', 'OK']);
    expect(await listLedgerDeltas(member)).toEqual([5, -5]);
  });

  it('charges only one of two buyers of the last unit', async () => {
    const { members, rewardId } = await createRewardFixture({
      starBalances: [5, 5],
      cost: 5,
      stock: 1,
    });

    const outcomes = await collectOutcomes(
      members.map(member => redeemReward(member, rewardId, 5)),
    );

    expect([...outcomes].sort()).toEqual(['OK', 'OUT_OF_STOCK']);
    expect(await getBalance(members[outcomes.indexOf('OK')])).toBe(0);
    expect(await getBalance(members[outcomes.indexOf('OUT_OF_STOCK')])).toBe(5);
  });

  it('funds a 30-star reward once when 50 members each offer 10', async () => {
    const { group, admin, members, rewardId } = await createRewardFixture({
      starBalances: Array(49).fill(10),
      type: 'group',
      cost: 30,
    });
    await appendTestEntry(admin, { delta: 10 });

    const outcomes = await collectOutcomes(
      [admin, ...members].map(member => contributeStars(member, rewardId, 10, ON_ONE_INSTANCE)),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(47).fill('EXCEEDS_REMAINING_COST'),
      'OK',
      'OK',
      'OK',
    ]);
    const { contributions, redemptions } = await expectInvariants(group);
    expect(contributions).toHaveLength(3);
    expect(redemptions).toMatchObject([{ stars: 30 }]);
  });

  it('accepts 2 of 3 half contributions that reach separate instances', async () => {
    const { group, members, rewardId } = await createRewardFixture({
      starBalances: [15, 15, 15],
      type: 'group',
      cost: 30,
    });

    const outcomes = await collectOutcomes(
      members.map(member => contributeStars(member, rewardId, 15)),
    );

    expect(outcomes.sort()).toEqual(['EXCEEDS_REMAINING_COST', 'OK', 'OK']);
    await expectInvariants(group);
  });

  it.each([
    ['expired', TOMORROW, () => expireRewards(database, TOMORROW)],
    ['archived', null, (admin, rewardId) => runAs(admin, 'archiveReward', { rewardId })],
  ])(
    'loses no star contributed while the reward is being %s',
    async (state, expiresAt, endReward) => {
      const { group, admin, member, rewardId } = await createRewardFixture({
        starBalances: [50],
        type: 'group',
        cost: 100,
        expiresAt,
      });
      await contributeStars(member, rewardId, 25);

      const [contributionOutcome] = await collectOutcomes([
        contributeStars(member, rewardId, 10),
        endReward(admin, rewardId),
      ]);

      expect(['OK', 'REWARD_EXPIRED', 'REWARD_ARCHIVED']).toContain(contributionOutcome);
      expect((await getReward(rewardId)).state).toBe(state);
      expect(await getBalance(member)).toBe(50);
      await expectInvariants(group);
    },
  );

  it.each(['fulfillRedemption', 'cancelRedemption'])(
    'settles a redemption once when a cancellation races with %s',
    async name => {
      const { group, admin, member, rewardId } = await createRewardFixture({
        starBalances: [30],
        cost: 30,
      });
      const redemptionId = await redeemReward(member, rewardId, 30);

      const outcomes = await collectOutcomes([
        runAs(admin, 'cancelRedemption', { redemptionId }),
        runAs(admin, name, { redemptionId }),
      ]);

      expect(outcomes.sort()).toEqual(['OK', 'REDEMPTION_SETTLED']);
      await expectInvariants(group);
    },
  );
});
