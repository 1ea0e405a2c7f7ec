import { getEnrolleeState, type Task } from '@tallystar/domain';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { buildDayTasksQuery } from '../../../queries/groupQueries';
import { buildEnrolledTasksQuery } from '../../../queries/taskQueries';

/** The member's work that is due today, and their unfinished work that is overdue or undated. */
export function useMemberDay(
  groupId: string,
  userId: string,
  today: string,
): LoadState & { tasks: Task[] } {
  const { documents, status, retry } = useQuery([
    buildDayTasksQuery(groupId, today),
    buildEnrolledTasksQuery(groupId, userId),
  ]);
  const tasks = documents
    .filter(task => getEnrolleeState(task, userId) !== null && (task.dueDay ?? today) <= today)
    .sort(
      (first, second) =>
        (first.deadline ?? Number.MAX_VALUE) - (second.deadline ?? Number.MAX_VALUE),
    );
  // Both results must be sorted together, so one alone is listed only when the other cannot load.
  const entries = useAppendOnlyList(status === 'loading' ? [] : tasks);
  return { tasks: entries.map(({ item }) => item), status, retry };
}
