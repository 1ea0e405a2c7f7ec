import { REWARD_DEFAULTS } from '../../support/scenarios';
import { addReward } from '../support/testBackend';
import {
  contributeStars,
  createPremiumGroup,
  createRewardFixture,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('access to reward commands', () => {
  let member, otherGroupAdmin, rewardId, groupRewardId, inputs;

  beforeAll(async () => {
    const fixture = await createRewardFixture({ starBalances: [100], cost: 30 });
    ({ member, rewardId } = fixture);
    groupRewardId = await addReward(fixture.group, { type: 'group', cost: 30 });
    otherGroupAdmin = (await createPremiumGroup()).admin;
    const redemptionId = await redeemReward(member, rewardId, 30);
    inputs = {
      addReward: REWARD_DEFAULTS,
      editReward: { rewardId, cost: 1 },
      archiveReward: { rewardId },
      redeemReward: { rewardId, expectedCost: 30 },
      contributeStars: { rewardId: groupRewardId, stars: 1 },
      fulfillRedemption: { redemptionId },
      cancelRedemption: { redemptionId },
    };
  });

  it.each(['addReward', 'editReward', 'archiveReward', 'fulfillRedemption', 'cancelRedemption'])(
    'refuses %s from an ordinary member',
    async name => {
      await expect(runAs(member, name, inputs[name])).rejects.toMatchObject({ code: 'FORBIDDEN' });
    },
  );

  it.each([
    'editReward',
    'archiveReward',
    'redeemReward',
    'contributeStars',
    'fulfillRedemption',
    'cancelRedemption',
  ])("refuses %s on another group's document", async name => {
    await expect(runAs(otherGroupAdmin, name, inputs[name])).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  it('refuses to redeem a group reward', async () => {
    await expect(redeemReward(member, groupRewardId, 30)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  it('refuses a contribution to an individual reward', async () => {
    await expect(contributeStars(member, rewardId, 10)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  it.each([0, -5, 1.5])('refuses a contribution of %d stars', async stars => {
    await expect(contributeStars(member, groupRewardId, stars)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});
