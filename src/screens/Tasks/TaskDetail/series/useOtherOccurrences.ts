import type { Task } from '@tallystar/domain';
import { useQuery } from '../../../../hooks/data/useQuery';
import { useOptimisticTasks } from '../../../../hooks/outbox/useOptimisticTasks';
import { buildRecentOccurrencesQuery } from '../../../../queries/seriesQueries';

/** The latest occurrences of the series of `task`, without `task` itself. Newest first. */
export function useOtherOccurrences(task: Task): Task[] {
  const { documents } = useQuery(buildRecentOccurrencesQuery(task.groupId, task.seriesId));
  return useOptimisticTasks(documents).filter(({ id }) => id !== task.id);
}
