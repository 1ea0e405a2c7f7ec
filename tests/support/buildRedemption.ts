export function buildRedemption({
  userId = 'user-2',
  stars = 30,
  shares = [{ userId, stars }],
  ...overrides
} = {}) {
  return {
    id: 'redemption-1',
    groupId: 'group-1',
    rewardId: 'reward-1',
    userId,
    state: 'redeemed',
    title: 'Movie night',
    emoji: '🍿',
    stars,
    cashAmount: null,
    currency: null,
    shares,
    payerIds: shares.map(share => share.userId),
    hasStockUnit: false,
    note: null,
    redeemedAt: 0,
    fulfilledAt: null,
    fulfilledBy: null,
    settledAt: null,
    settledBy: null,
    ...overrides,
  };
}
