import { STREAK_DOCUMENT_COUNT } from '@tallystar/domain';
import type { DocumentQuery } from '../services/database/DocumentQuery';

/** At most one document for each member. */
export function buildGroupStatisticsQuery(
  groupId: string,
  month: string,
): DocumentQuery<'memberStatistics'> {
  return { collection: 'memberStatistics', groupId, where: [['month', '==', month]] };
}

/** The documents that `getStreak` needs. Later months can exist, for work that is not due yet. */
export function buildRecentStatisticsQuery(
  groupId: string,
  userId: string,
  currentMonth: string,
): DocumentQuery<'memberStatistics'> {
  return {
    collection: 'memberStatistics',
    groupId,
    where: [
      ['userId', '==', userId],
      ['month', '<=', currentMonth],
    ],
    orderBy: 'month',
    limit: STREAK_DOCUMENT_COUNT,
  };
}
