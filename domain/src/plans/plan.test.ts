import {
  copyEntitlementStatus,
  getGroupEntitlement,
  getPlanLimits,
  isEntitlementActive,
  selectBestEntitlement,
} from './plan';

const NOW = 1000;

it.each([
  [{ active: true, expiresAt: 1001 }, true],
  [{ active: true, expiresAt: 1000 }, false],
  [{ active: true, expiresAt: null }, true],
  [{ active: false, expiresAt: 1001 }, false],
])('judges %j at time 1000 as active=%s', (entitlement, expectedResult) => {
  expect(isEntitlementActive(entitlement, NOW)).toBe(expectedResult);
});

it('limits a lapsed group to 5 members, 10 open tasks and 3 calendar exports', () => {
  const group = { entitlement: { active: true, expiresAt: NOW } };

  expect(getPlanLimits(group, NOW)).toEqual({
    maxMembers: 5,
    maxOpenTasks: 10,
    maxCalendarExports: 3,
  });
});

it('limits a premium group to 50 members only', () => {
  const group = { entitlement: { active: true, expiresAt: NOW + 1 } };

  expect(getPlanLimits(group, NOW)).toEqual({
    maxMembers: 50,
    maxOpenTasks: Infinity,
    maxCalendarExports: Infinity,
  });
});

it('copies a missing entitlement as inactive', () => {
  expect(copyEntitlementStatus(undefined)).toEqual({ active: false, expiresAt: null });
});

it('selects an active entitlement over a refunded one with a later expiry', () => {
  const candidates = [
    { active: false, expiresAt: 3000 },
    { active: true, expiresAt: 2000 },
  ];

  expect(selectBestEntitlement(candidates, NOW)).toEqual({ active: true, expiresAt: 2000 });
});

it.each([true, false])('selects the latest expiry among entitlements with active=%s', active => {
  const candidates = [
    { active, expiresAt: 2000 },
    { active, expiresAt: 3000 },
  ];

  expect(selectBestEntitlement(candidates, NOW)).toEqual({ active, expiresAt: 3000 });
});

describe("a creator's expired entitlement", () => {
  const expiredEntitlement = { active: true, expiresAt: NOW - 1 };

  it('gives no expiry date to a group that never had Premium', () => {
    expect(getGroupEntitlement(expiredEntitlement, NOW)).toEqual({
      active: false,
      expiresAt: null,
    });
  });

  it('is copied to a group that had Premium', () => {
    const previousStatus = { active: true, expiresAt: NOW + 1 };

    expect(getGroupEntitlement(expiredEntitlement, NOW, previousStatus)).toEqual(
      expiredEntitlement,
    );
  });
});

it('dates the lapse of a group whose new creator has never subscribed', () => {
  const previousStatus = { active: true, expiresAt: NOW + 1 };

  expect(getGroupEntitlement(undefined, NOW, previousStatus)).toEqual({
    active: false,
    expiresAt: NOW,
  });
});
