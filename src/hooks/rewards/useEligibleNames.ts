import type { Reward } from '@tallystar/domain';
import { summarizeList } from '../../format/formatRewards';
import { useUserId } from '../common/useUserId';
import { useMembers } from '../groups/useMembers';

/** Completes "For …", such as "you and Leo". Null for a reward that is for everyone. */
export function useEligibleNames({ groupId, eligibleUserIds }: Reward): string | null {
  const myUserId = useUserId();
  const { members, status } = useMembers(groupId);
  if (eligibleUserIds === null || status !== 'ready') {
    return null;
  }
  const names = members
    .filter(({ userId }) => eligibleUserIds.includes(userId))
    .map(({ userId, displayName }) => (userId === myUserId ? 'you' : displayName));
  return names.length > 0 ? summarizeList(names) : 'former members';
}
