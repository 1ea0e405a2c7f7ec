import type { DocumentQuery } from '../services/database/DocumentQuery';

export function buildMyMembershipsQuery(userId: string): DocumentQuery<'memberships'> {
  return {
    collection: 'memberships',
    groupId: null,
    where: [
      ['userId', '==', userId],
      ['status', '==', 'active'],
    ],
  };
}

export function buildActiveMembersQuery(groupId: string): DocumentQuery<'memberships'> {
  return { collection: 'memberships', groupId, where: [['status', '==', 'active']] };
}
