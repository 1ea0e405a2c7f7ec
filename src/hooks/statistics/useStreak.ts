import { getStreak } from '@tallystar/domain';
import { useGroupToday } from '../groups/useGroupToday';
import { useRecentStatistics } from './useRecentStatistics';

/** The member's streak in days. Null until it has loaded. */
export function useStreak(groupId: string, userId: string): number | null {
  const today = useGroupToday(groupId);
  const statistics = useRecentStatistics(groupId, userId, today);
  return statistics && getStreak(statistics, today);
}
