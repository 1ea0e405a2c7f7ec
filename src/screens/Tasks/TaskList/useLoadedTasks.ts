import { isFinishedFilter, type Task, type TaskListFilter } from '@tallystar/domain';
import { useEffect } from 'react';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery, type PagingState } from '../../../hooks/data/usePagedQuery';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useOptimisticTasks } from '../../../hooks/outbox/useOptimisticTasks';
import {
  buildArchivedTasksQuery,
  buildCurrentTasksQuery,
  buildDoneTasksQuery,
  buildMySubmittedTasksQuery,
  buildOverdueTasksQuery,
  buildSubmittedTasksQuery,
} from '../../../queries/taskQueries';
import type { PagedQuery } from '../../../services/database/DocumentQuery';

interface LoadedTasks {
  /** A superset of the filter's tasks, with the user's unconfirmed commands applied. */
  tasks: Task[];
  loadState: LoadState;
  isPartial: boolean;
  paging: PagingState;
}

/** A search loads this many tasks by itself, and older ones on request. */
const SEARCH_TASK_COUNT = 200;

/** The current tasks are always loaded. What grows with history is paged, and only on screen. */
export function useLoadedTasks(
  groupId: string,
  filter: TaskListFilter,
  isSearching: boolean,
): LoadedTasks {
  const userId = useUserId();
  const group = useGroup(groupId);
  const mySubmittedQuery = buildMySubmittedTasksQuery(groupId, userId);
  const pagedQueries: Record<TaskListFilter, PagedQuery<'tasks'> | null> = {
    open: null,
    mine: mySubmittedQuery,
    submitted: group.isAdmin ? buildSubmittedTasksQuery(groupId) : mySubmittedQuery,
    done: buildDoneTasksQuery(groupId, userId),
    archived: buildArchivedTasksQuery(groupId),
  };
  const current = useQuery(buildCurrentTasksQuery(groupId, userId));
  const overdue = useQuery(buildOverdueTasksQuery(groupId));
  const pages = usePagedQuery(pagedQueries[filter]);

  const { hasMore, loadMoreError, loadMore } = pages;
  const needsNextPage =
    isSearching && hasMore && !loadMoreError && pages.documents.length < SEARCH_TASK_COUNT;
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [loadMore, needsNextPage]);

  const documents = [...pages.documents, ...overdue.documents, ...current.documents];
  const tasks = useOptimisticTasks([...new Map(documents.map(task => [task.id, task])).values()]);
  const mainSource = filter === 'submitted' || isFinishedFilter(filter) ? pages : current;

  return {
    tasks,
    loadState: group.status === 'ready' ? mainSource : group,
    isPartial: current.isPartial,
    paging: pages,
  };
}
