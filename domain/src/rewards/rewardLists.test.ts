import { findNewlyFundedReward, listLeadingShares, sortRewards } from './rewardLists';

const REWARD = {
  state: 'active',
  refundCause: null,
  fulfilledAt: null,
  expiresAt: null,
  stock: null,
  createdAt: 0,
};

describe('sortRewards', () => {
  it('puts available rewards first, by cost, then sold out and expired ones', () => {
    const rewards = [
      { ...REWARD, id: 'expired', cost: 1, expiresAt: 999 },
      { ...REWARD, id: 'soldOut', cost: 2, stock: 0 },
      { ...REWARD, id: 'cost50', cost: 50 },
      { ...REWARD, id: 'cost30', cost: 30 },
    ];

    expect(sortRewards(rewards, 1000).map(({ id }) => id)).toEqual([
      'cost30',
      'cost50',
      'soldOut',
      'expired',
    ]);
  });
});

describe('listLeadingShares', () => {
  const shares = [5, 40, 10, 25].map(stars => ({ userId: `user-${stars}`, stars }));

  it('lists the largest shares first', () => {
    expect(listLeadingShares(shares, 'user-25', 2).map(({ stars }) => stars)).toEqual([40, 25]);
  });

  it("includes the user's own smaller share", () => {
    expect(listLeadingShares(shares, 'user-5', 2).map(({ stars }) => stars)).toEqual([40, 5]);
  });
});

describe('findNewlyFundedReward', () => {
  const fundedReward = { id: 'reward-1', state: 'funded' };

  it('finds a reward that was active before', () => {
    expect(findNewlyFundedReward([{ id: 'reward-1', state: 'active' }], [fundedReward])).toBe(
      fundedReward,
    );
  });

  it('ignores a reward that is already funded when it loads', () => {
    expect(findNewlyFundedReward([], [fundedReward])).toBeUndefined();
  });
});
