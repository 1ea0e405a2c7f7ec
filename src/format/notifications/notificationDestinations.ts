import type { UserNotification } from '@tallystar/domain';
import type { RootRoute } from '../../routes/pushRoute';

export type DestinationGetter = (notification: UserNotification) => RootRoute;

export function getTaskDestination({ groupId, subjectId }: UserNotification): RootRoute {
  return { name: 'TaskDetail', params: { groupId, taskId: subjectId } };
}

export function getRewardDestination({ groupId, subjectId }: UserNotification): RootRoute {
  return { name: 'RewardDetail', params: { groupId, rewardId: subjectId } };
}

export function getTaskBatchDestination(notification: UserNotification): RootRoute {
  const { groupId, eventCount = 1 } = notification;
  return eventCount > 1
    ? { name: 'GroupHome', params: { groupId } }
    : getTaskDestination(notification);
}

export function getRewardBatchDestination(notification: UserNotification): RootRoute {
  const { groupId, eventCount = 1 } = notification;
  return eventCount > 1
    ? { name: 'GroupHome', params: { groupId, screen: 'Rewards' } }
    : getRewardDestination(notification);
}

export function getStarHistoryDestination({ groupId, userId }: UserNotification): RootRoute {
  return { name: 'StarHistory', params: { groupId, userId } };
}

export function getGroupListDestination(): RootRoute {
  return { name: 'MainTabs', params: { screen: 'Groups' } };
}

export function createGroupDestinationGetter(
  name: 'Approvals' | 'Fulfillment' | 'GroupHome' | 'Members' | 'MyRedemptions',
): DestinationGetter {
  return ({ groupId }) => ({ name, params: { groupId } });
}
