import { DAY_MS } from '../common';
import { hasPremiumLapsed } from './planUsage';

const NOW = Date.UTC(2027, 0, 20);
const USAGE_AT_FREE_LIMITS = { memberCount: 5, openTaskCount: 10, groupRewardCount: 0 };
const LAPSED_GROUP = { entitlement: { active: false, expiresAt: NOW - 100 * DAY_MS } };

it('reports no lapse for a group that never had Premium, even above a limit', () => {
  const group = { entitlement: { active: false, expiresAt: null } };

  expect(hasPremiumLapsed(group, { ...USAGE_AT_FREE_LIMITS, openTaskCount: 11 }, NOW)).toBe(false);
});

it('reports no lapse for a premium group above the free limits', () => {
  const group = { entitlement: { active: true, expiresAt: NOW + DAY_MS } };

  expect(hasPremiumLapsed(group, { ...USAGE_AT_FREE_LIMITS, memberCount: 8 }, NOW)).toBe(false);
});

it.each([{ memberCount: 6 }, { openTaskCount: 11 }, { groupRewardCount: 1 }])(
  'reports an old lapse for a group with %j',
  excessUsage => {
    expect(hasPremiumLapsed(LAPSED_GROUP, { ...USAGE_AT_FREE_LIMITS, ...excessUsage }, NOW)).toBe(
      true,
    );
  },
);

it.each([
  [13, true],
  [14, false],
])(
  'for a group within the free limits %i days after expiry, returns %s',
  (dayCount, expectedResult) => {
    const group = { entitlement: { active: true, expiresAt: NOW - dayCount * DAY_MS } };

    expect(hasPremiumLapsed(group, USAGE_AT_FREE_LIMITS, NOW)).toBe(expectedResult);
  },
);
