import type { DocumentQuery } from '../services/database/DocumentQuery';

const RECENT_OCCURRENCE_COUNT = 4;

export function buildActiveSeriesQuery(groupId: string): DocumentQuery<'taskSeries'> {
  return { collection: 'taskSeries', groupId, where: [['status', 'in', ['running', 'paused']]] };
}

/** Newest first. */
export function buildRecentOccurrencesQuery(
  groupId: string,
  seriesId: string,
): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [['seriesId', '==', seriesId]],
    orderBy: 'deadline',
    limit: RECENT_OCCURRENCE_COUNT,
  };
}
