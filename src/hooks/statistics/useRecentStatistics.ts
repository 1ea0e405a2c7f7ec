import { getMonth, type MemberStatistics } from '@tallystar/domain';
import { buildRecentStatisticsQuery } from '../../queries/statisticsQueries';
import { useQuery } from '../data/useQuery';

/** A member's latest months up to `today`. Null until they have loaded. */
export function useRecentStatistics(
  groupId: string,
  userId: string,
  today: string,
): MemberStatistics[] | null {
  const { documents, status } = useQuery(
    buildRecentStatisticsQuery(groupId, userId, getMonth(today)),
  );
  return status === 'ready' ? documents : null;
}
