import { createRewardFixture, getBalance, runAs } from './rewardFixtures';

const expectedTerms = { title: 'Pocket money', cost: 20, cashAmount: '5.00', currency: 'GBP' };

describe.each([
  { name: 'redeemReward', type: 'individual', input: { expectedCost: 20 } },
  { name: 'contributeStars', type: 'group', input: { stars: 20 } },
])('$name for a 20-star reward of 5.00 GBP', ({ name, type, input }) => {
  let admin, member, rewardId;

  beforeEach(async () => {
    ({ admin, member, rewardId } = await createRewardFixture({
      starBalances: [50],
      type,
      isCash: true,
      ...expectedTerms,
    }));
  });

  it.each([{ title: 'A hug' }, { cashAmount: '1.00' }, { currency: 'JPY' }, { isCash: false }])(
    'is rejected after the edit %j',
    async changes => {
      await runAs(admin, 'editReward', { rewardId, ...changes });

      await expect(
        runAs(member, name, { rewardId, ...input, expectedTerms }),
      ).rejects.toMatchObject({ code: 'REWARD_CHANGED' });
      expect(await getBalance(member)).toBe(50);
    },
  );

  it('succeeds after an edit of the description', async () => {
    await runAs(admin, 'editReward', { rewardId, description: 'Paid on Sunday' });

    await runAs(member, name, { rewardId, ...input, expectedTerms });

    expect(await getBalance(member)).toBe(30);
  });
});

it('rejects a first contribution after the cost rises from 100 to 1000', async () => {
  const { admin, member, rewardId } = await createRewardFixture({
    starBalances: [50],
    type: 'group',
    cost: 100,
  });
  await runAs(admin, 'editReward', { rewardId, cost: 1000 });

  await expect(
    runAs(member, 'contributeStars', {
      rewardId,
      stars: 20,
      expectedTerms: { cost: 100, cashAmount: null, currency: null },
    }),
  ).rejects.toMatchObject({ code: 'REWARD_CHANGED' });
});
