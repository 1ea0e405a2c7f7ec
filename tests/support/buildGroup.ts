export function buildGroup(overrides = {}) {
  return {
    id: 'group-1',
    name: 'Home',
    emoji: '🏡',
    creatorId: 'user-1',
    createdAt: 0,
    entitlement: { active: false, expiresAt: null },
    memberIds: ['user-1'],
    adminIds: ['user-1'],
    nextColorIndex: 1,
    isDeleting: false,
    ...overrides,
  };
}
