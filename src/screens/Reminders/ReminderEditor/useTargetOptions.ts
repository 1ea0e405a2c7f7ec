import {
  getTargetStatus,
  getTargetTime,
  hasRole,
  listVisibleRewards,
  type TargetDocument,
  type TargetType,
} from '@tallystar/domain';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import {
  buildCurrentRewardsQuery,
  buildPendingRedemptionsQuery,
} from '../../../queries/rewardQueries';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';

export interface TargetOption {
  targetType: TargetType;
  document: TargetDocument;
  groupName: string | undefined;
}

/** What the user can be reminded of in all of their groups, by type and then by time. */
export function useTargetOptions(now: number): LoadState & { options: TargetOption[] } {
  const userId = useUserId();
  const memberships = useMyMemberships();
  const groupIds = memberships.documents.map(({ groupId }) => groupId);
  const adminGroupIds = memberships.documents
    .filter(membership => hasRole(membership, 'admin'))
    .map(({ groupId }) => groupId);

  const tasks = useQuery(groupIds.map(groupId => buildCurrentTasksQuery(groupId, userId)));
  const series = useQuery(groupIds.map(buildActiveSeriesQuery));
  const rewards = useQuery(groupIds.map(buildCurrentRewardsQuery));
  const redemptions = useQuery(adminGroupIds.map(buildPendingRedemptionsQuery));
  const groups = useQuery<'groups'>(
    groupIds.map(groupId => ({ collection: 'groups', groupId, documentId: groupId })),
  );

  function listOptions(targetType: TargetType, documents: TargetDocument[]): TargetOption[] {
    return documents
      .filter(document => getTargetStatus(document, userId, now) === 'pending')
      .sort((first, second) => (getTargetTime(first) ?? 0) - (getTargetTime(second) ?? 0))
      .map(document => ({
        targetType,
        document,
        groupName: groups.documents.find(({ id }) => id === document.groupId)?.name,
      }));
  }

  const singleTasks = tasks.documents.filter(({ recurrence }) => recurrence === null);
  const availableSeries = series.documents.filter(
    ({ assignment }) => assignment?.userIds.includes(userId) ?? true,
  );
  const visibleRewards = memberships.documents.flatMap(membership =>
    listVisibleRewards(
      rewards.documents.filter(({ groupId }) => groupId === membership.groupId),
      membership,
    ),
  );
  const { status, retry } =
    [tasks, series, rewards, redemptions].find(query => query.status !== 'ready') ?? memberships;
  return {
    status,
    retry,
    options: [
      ...listOptions('taskDeadline', singleTasks),
      ...listOptions('taskSeries', availableSeries),
      ...listOptions('rewardExpiry', visibleRewards),
      ...listOptions('fulfillment', redemptions.documents),
    ],
  };
}
