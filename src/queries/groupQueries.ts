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

/** The rules allow it for admins only. */
export function buildInviteCodeQuery(groupId: string): DocumentQuery<'inviteCodes'> {
  return { collection: 'inviteCodes', groupId };
}

export function buildDayTasksQuery(groupId: string, day: string): DocumentQuery<'tasks'> {
  return { collection: 'tasks', groupId, where: [['dueDay', '==', day]] };
}

export function buildGroupExportsQuery(groupId: string): DocumentQuery<'calendarExports'> {
  return { collection: 'calendarExports', groupId };
}

/** Includes former members, whose balances are kept. */
export function buildPositiveBalancesQuery(groupId: string): DocumentQuery<'memberships'> {
  return { collection: 'memberships', groupId, where: [['starBalance', '>', 0]] };
}
