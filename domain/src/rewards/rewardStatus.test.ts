import { getRewardStatus } from './rewardStatus';

const NOW = 1000;
const REWARD = {
  state: 'active',
  expiresAt: null,
  stock: null,
  contributedStars: 0,
  fulfilledAt: null,
  refundCause: null,
};

describe(`getRewardStatus at time ${NOW}`, () => {
  it.each([
    ['available', {}],
    ['available', { expiresAt: 1001, stock: 1 }],
    ['soldOut', { stock: 0 }],
    ['expired', { expiresAt: 1000, stock: 0 }],
    ['expired', { state: 'expired' }],
    ['refundPending', { expiresAt: 1000, contributedStars: 40 }],
    ['refunded', { state: 'expired', contributedStars: 40, refundCause: 'expired' }],
    ['refunded', { state: 'archived', contributedStars: 40, refundCause: 'cancelled' }],
    ['funded', { state: 'funded', expiresAt: 500 }],
    ['fulfilled', { state: 'funded', fulfilledAt: 900 }],
    ['fulfilled', { state: 'archived', fulfilledAt: 900 }],
    ['archived', { state: 'archived' }],
  ])('is %s for %j', (expectedStatus, fields) => {
    expect(getRewardStatus({ ...REWARD, ...fields }, NOW)).toBe(expectedStatus);
  });
});
