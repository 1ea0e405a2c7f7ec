import { findContributeError, findRedeemError, getMaxContribution } from './rewardSpending';

const now = 1000;
const REWARD = {
  type: 'individual',
  state: 'active',
  cost: 30,
  stock: null,
  eligibleUserIds: null,
  expiresAt: null,
};
const GROUP_REWARD = { ...REWARD, type: 'group', cost: 100, contributedStars: 90 };

describe('getMaxContribution, with 90 of 100 stars contributed', () => {
  it.each([
    [45, 10],
    [4, 4],
    [0, 0],
  ])('caps a balance of %d at %d', (starBalance, expected) => {
    expect(getMaxContribution(GROUP_REWARD, starBalance)).toBe(expected);
  });
});

describe('findRedeemError', () => {
  const attempt = { reward: REWARD, expectedCost: 30, now };

  it('allows a balance equal to the cost', () => {
    expect(findRedeemError({ ...attempt, starBalance: 30 })).toBeNull();
  });

  it('reports one missing star on a balance of 29', () => {
    expect(findRedeemError({ ...attempt, starBalance: 29 })).toMatchObject({
      code: 'INSUFFICIENT_STARS',
      details: { starBalance: 29, missingStars: 1 },
    });
  });

  it('reports sold out before a low balance', () => {
    const reward = { ...REWARD, stock: 0 };

    expect(findRedeemError({ ...attempt, reward, starBalance: 0 }).code).toBe('OUT_OF_STOCK');
  });
});

describe('findContributeError', () => {
  const attempt = { reward: GROUP_REWARD, stars: 10, starBalance: 10, now };

  it('allows the whole balance when it equals the remaining cost', () => {
    const group = { entitlement: { active: true, expiresAt: now + 1 } };

    expect(findContributeError({ ...attempt, group })).toBeNull();
  });

  it("requires premium from the entitlement's expiry on", () => {
    const group = { entitlement: { active: true, expiresAt: now } };

    expect(findContributeError({ ...attempt, group }).code).toBe('PREMIUM_REQUIRED');
  });
});
