import { findSelfApprovalError, hasRole, type AgendaGroup } from '@tallystar/domain';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { buildPendingRedemptionsQuery } from '../../../queries/rewardQueries';

export interface AdminQueue {
  routeName: 'Approvals' | 'Fulfillment';
  groupId: string;
  itemCount: number;
  /** True when the queue may be longer than its first page. */
  hasMore: boolean;
}

/** The non-empty queues of the groups in which the user is an admin. */
export function useAdminQueues(groups: AgendaGroup[]): AdminQueue[] {
  const adminGroups = groups.filter(({ membership }) => hasRole(membership, 'admin'));
  const groupIds = adminGroups.map(({ group }) => group.id);
  const submissions = useQuery(groupIds.map(buildPendingSubmissionsQuery)).documents;
  const redemptions = useQuery(groupIds.map(buildPendingRedemptionsQuery)).documents;

  function listGroupQueues({ group, membership }: AgendaGroup): AdminQueue[] {
    const groupSubmissions = submissions.filter(({ groupId }) => groupId === group.id);
    const approvableSubmissions = groupSubmissions.filter(
      ({ userId }) => !findSelfApprovalError(userId, membership.userId, group),
    );
    return [
      {
        routeName: 'Approvals',
        groupId: group.id,
        itemCount: approvableSubmissions.length,
        hasMore: groupSubmissions.length >= buildPendingSubmissionsQuery(group.id).limit,
      },
      {
        routeName: 'Fulfillment',
        groupId: group.id,
        itemCount: redemptions.filter(({ groupId }) => groupId === group.id).length,
        hasMore: false,
      },
    ];
  }

  return adminGroups.flatMap(listGroupQueues).filter(({ itemCount }) => itemCount > 0);
}
