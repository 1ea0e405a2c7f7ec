import { getRewardStatus, type Group, type PlanUsage } from '@tallystar/domain';
import { buildCurrentRewardsQuery } from '../../queries/rewardQueries';
import { buildCurrentTasksQuery } from '../../queries/taskQueries';
import { useUserId } from '../common/useUserId';
import { useQuery } from '../data/useQuery';

/** Null until the group's tasks and rewards have loaded. */
export function usePlanUsage(group: Group, now: number): PlanUsage | null {
  const userId = useUserId();
  const tasks = useQuery(buildCurrentTasksQuery(group.id, userId));
  const rewards = useQuery(buildCurrentRewardsQuery(group.id));
  if (tasks.status !== 'ready' || rewards.status !== 'ready') {
    return null;
  }
  return {
    memberCount: group.memberIds.length,
    openTaskCount: tasks.documents.filter(({ status }) => status === 'open').length,
    groupRewardCount: rewards.documents.filter(
      reward => reward.type === 'group' && getRewardStatus(reward, now) === 'available',
    ).length,
  };
}
