import type { Task } from '@tallystar/domain';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { useQuery } from '../data/useQuery';

/** Whose turn follows `task` in its rotation. All rows of a group share one listener. */
export function useNextTurnUserId({ id, groupId, assignment }: Task): string | undefined {
  const { documents } = useQuery(
    assignment?.mode === 'rotation' ? buildActiveSeriesQuery(groupId) : null,
  );
  return documents.find(({ currentTaskId }) => currentTaskId === id)?.upcomingDates[0]?.userIds[0];
}
