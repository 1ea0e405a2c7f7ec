/** The zone in which Jest runs. */
export const TEST_TIME_ZONE = 'Europe/Berlin';

export function buildGroup(overrides = {}) {
  return {
    id: 'group-1',
    name: 'Home',
    emoji: '🏡',
    creatorId: 'user-1',
    createdAt: 0,
    timeZone: TEST_TIME_ZONE,
    isTimeZoneSet: true,
    isApprovalRequiredByDefault: true,
    absences: [],
    entitlement: { active: false, expiresAt: null },
    memberIds: ['user-1'],
    adminIds: ['user-1'],
    nextColorIndex: 1,
    isDeleting: false,
    ...overrides,
  };
}
