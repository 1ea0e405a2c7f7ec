import { buildActiveMembersQuery, buildMyMembershipsQuery } from '../../src/queries/groupQueries';
import { buildGroup } from './buildGroup';
import { buildMembership } from './buildMembership';
import { createTestServices, TEST_USER } from './testServices';

/** Test services in which Maya (`user-1`, signed in) and Leo (`user-2`) are in `group-1`. */
export function createGroupServices({ role = 'member', starBalance = 0, isPremium = false } = {}) {
  const services = createTestServices();
  const membership = buildMembership({ role, starBalance, earnedStars: starBalance });
  const members = [
    membership,
    buildMembership({
      userId: 'user-2',
      displayName: 'Leo',
      colorIndex: 1,
      role: role === 'creator' ? 'member' : 'creator',
    }),
  ];
  const group = buildGroup({
    creatorId: role === 'creator' ? 'user-1' : 'user-2',
    memberIds: members.map(({ userId }) => userId),
    adminIds: members.filter(member => member.role !== 'member').map(({ userId }) => userId),
    entitlement: { active: isPremium, expiresAt: null },
  });

  services.database.setDocument('users', { ...TEST_USER, displayName: 'Maya', createdAt: 0 });
  services.database.setDocument('groups', group);
  services.database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), [membership]);
  services.database.setQueryResult(buildActiveMembersQuery(group.id), members);
  return services;
}
