import { listFilteredTasks, searchTasks, type Task, type TaskListFilter } from '@tallystar/domain';
import { useMemo } from 'react';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery, type PagingState } from '../../../hooks/data/usePagedQuery';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { buildCurrentTasksQuery, buildDoneTasksQuery } from '../../../queries/taskQueries';

interface FilteredTasks {
  tasks: Task[];
  loadState: LoadState;
  /** Null for a filter that has a single page. */
  paging: PagingState | null;
}

/** Listens to the tasks of every filter, so that switching is instant and works offline. */
export function useFilteredTasks(
  groupId: string,
  filter: TaskListFilter,
  searchText: string,
): FilteredTasks {
  const userId = useUserId();
  const memberships = useMyMemberships();
  const { membership } = useGroup(groupId);
  const currentTasks = useQuery(buildCurrentTasksQuery(groupId, userId));
  const doneTasks = usePagedQuery(buildDoneTasksQuery(groupId, userId));
  const source = filter === 'done' ? doneTasks : currentTasks;

  const tasks = useMemo(
    () =>
      membership
        ? searchTasks(listFilteredTasks(source.documents, filter, membership), searchText)
        : [],
    [filter, membership, searchText, source.documents],
  );

  return {
    tasks,
    loadState: membership ? source : memberships,
    paging: filter === 'done' ? doneTasks : null,
  };
}
