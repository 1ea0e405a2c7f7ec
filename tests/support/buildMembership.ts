import { getMembershipId } from '@tallystar/domain';

export function buildMembership({ groupId = 'group-1', userId = 'user-1', ...overrides } = {}) {
  return {
    id: getMembershipId(groupId, userId),
    groupId,
    userId,
    role: 'member',
    status: 'active',
    displayName: 'Maya',
    colorIndex: 0,
    joinedAt: 0,
    starBalance: 0,
    earnedStars: 0,
    spentStars: 0,
    contributedStars: 0,
    ledgerEntryCount: 0,
    ...overrides,
  };
}
