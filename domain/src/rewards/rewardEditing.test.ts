import {
  findEditRewardError,
  getArchiveRefund,
  getEndOfLocalDay,
  getRewardChanges,
  getRewardLockReason,
} from './rewardEditing';

const FIELDS = {
  type: 'individual',
  title: 'Movie night',
  description: '',
  emoji: '🍿',
  cost: 30,
  expiresAt: null,
  stock: 3,
  eligibleUserIds: ['leo'],
  isCash: false,
  cashAmount: null,
  currency: null,
};
const REWARD = { ...FIELDS, state: 'active', contributedStars: 0, shares: [] };

describe('getRewardChanges', () => {
  it('holds only the edited field', () => {
    expect(getRewardChanges(REWARD, { ...FIELDS, cost: 50 })).toStrictEqual({ cost: 50 });
  });

  it.each([5, null])('sends stock %s with the stock that the editor opened on', stock => {
    expect(getRewardChanges(REWARD, { ...FIELDS, stock })).toStrictEqual({
      stock,
      expectedStock: 3,
    });
  });

  it('ignores an equal copy of the eligible members', () => {
    expect(getRewardChanges(REWARD, { ...FIELDS, eligibleUserIds: ['leo'] })).toStrictEqual({});
  });

  it('ignores the amount and currency while cash is off', () => {
    expect(
      getRewardChanges(REWARD, { ...FIELDS, cashAmount: '5.00', currency: 'EUR' }),
    ).toStrictEqual({});
  });
});

describe('getRewardLockReason', () => {
  it.each([
    ['type', 0, 'fixedAtCreation'],
    ['cost', 0, null],
    ['cost', 1, 'hasContributions'],
    ['cashAmount', 1, 'hasContributions'],
    ['expiresAt', 1, null],
  ])('for %s with %d stars contributed is %s', (fieldName, contributedStars, expected) => {
    expect(getRewardLockReason({ ...REWARD, contributedStars }, fieldName)).toBe(expected);
  });
});

describe('findEditRewardError, with no changes', () => {
  it('allows an active reward', () => {
    expect(findEditRewardError(REWARD, {}, 1000)).toBeNull();
  });

  it.each([
    ['funded', 'REWARD_FUNDED'],
    ['expired', 'REWARD_EXPIRED'],
    ['archived', 'REWARD_ARCHIVED'],
  ])('rejects state %s with %s', (state, expectedCode) => {
    expect(findEditRewardError({ ...REWARD, state }, {}, 1000).code).toBe(expectedCode);
  });
});

describe('getArchiveRefund, with shares of 25 and 10', () => {
  const shares = [
    { userId: 'user-1', stars: 25 },
    { userId: 'user-2', stars: 10 },
  ];

  it('returns 35 stars to 2 members from an active reward', () => {
    expect(getArchiveRefund({ ...REWARD, shares })).toEqual({ stars: 35, memberCount: 2 });
  });

  it.each(['funded', 'expired'])('returns nothing in state %s', state => {
    expect(getArchiveRefund({ ...REWARD, shares, state })).toEqual({ stars: 0, memberCount: 0 });
  });
});

describe('getEndOfLocalDay', () => {
  it.each(['2027-01-20', '2027-03-28', '2027-10-31'])('is the last millisecond of %s', date => {
    expect(getEndOfLocalDay(Date.parse(`${date}T00:30`))).toBe(Date.parse(`${date}T23:59:59.999`));
  });
});
