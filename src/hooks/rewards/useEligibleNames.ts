import type { Reward } from '@tallystar/domain';
import { summarizeList } from '../../format/formatRewards';
import { useUserId } from '../common/useUserId';
import { useMembers } from '../groups/useMembers';

/** Completes "For …", such as "you and Leo". Null for a reward that is for everyone. */
export function useEligibleNames({ groupId, eligibleUserIds }: Reward): string | null {
  const myUserId = useUserId();
  const { getMember } = useMembers(groupId);
  const getName = (userId: string): string =>
    userId === myUserId ? 'you' : getMember(userId).name;
  return eligibleUserIds && summarizeList(eligibleUserIds.map(getName));
}
