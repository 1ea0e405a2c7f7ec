import { hasAnyMemberJoined, isGroupSetupOffered } from '@tallystar/domain';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { buildAnyRewardQuery, buildAnyTaskQuery } from '../../../queries/setupQueries';

export interface SetupProgress {
  hasTask: boolean;
  hasReward: boolean;
  hasMember: boolean;
}

interface GroupSetup {
  /** Null when the user has no step left to do. */
  progress: SetupProgress | null;
  isLoading: boolean;
}

/** The progress derives from the group's data, so it is the same on each of the creator's devices. */
export function useGroupSetup(groupId: string, now: number): GroupSetup {
  const userId = useUserId();
  const { group } = useGroup(groupId);
  const isOffered = group !== null && isGroupSetupOffered(group, userId, now);
  const tasks = useQuery(isOffered ? buildAnyTaskQuery(groupId) : null);
  const rewards = useQuery(isOffered ? buildAnyRewardQuery(groupId) : null);

  if (!isOffered || tasks.status !== 'ready' || rewards.status !== 'ready') {
    return { progress: null, isLoading: [tasks.status, rewards.status].includes('loading') };
  }
  const progress = {
    hasTask: tasks.documents.length > 0,
    hasReward: rewards.documents.length > 0,
    hasMember: hasAnyMemberJoined(group),
  };
  const isComplete = Object.values(progress).every(Boolean);
  return { progress: isComplete ? null : progress, isLoading: false };
}
