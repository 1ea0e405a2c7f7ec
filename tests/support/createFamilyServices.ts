import { buildActiveMembersQuery, buildMyMembershipsQuery } from '../../src/queries/groupQueries';
import { buildMembership } from './buildMembership';
import { createGroupServices } from './createGroupServices';

export const MANAGED_USER = { id: 'user-2', email: '' };

export const MANAGED_MEMBER_PARAMS = { groupId: 'group-1', userId: MANAGED_USER.id };

export function setManagedMember({ database }, overrides) {
  const member = buildMembership({
    userId: MANAGED_USER.id,
    displayName: 'Mia',
    avatarEmoji: '🦊',
    colorIndex: 1,
    isManaged: true,
    ...overrides,
  });
  database.setQueryResult(buildMyMembershipsQuery(MANAGED_USER.id), [member]);
  database.setQueryResult(buildActiveMembersQuery('group-1'), [
    buildMembership({ role: 'creator' }),
    member,
  ]);
}

/** Test services in which `group-1` has its creator Maya (`user-1`) and the managed member Mia. */
export function createFamilyServices({ isPremium = false, ...memberOverrides } = {}) {
  const services = createGroupServices({ role: 'creator', isPremium });
  services.database.setDocument('users', {
    id: MANAGED_USER.id,
    displayName: 'Mia',
    email: null,
    isManaged: true,
    createdAt: 0,
  });
  setManagedMember(services, memberOverrides);
  return services;
}
