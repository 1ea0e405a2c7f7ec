import { buildLastUpdatedTaskQuery } from '../../queries/reminderQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import type { AppThunk, RootState } from '../store';
import { selectQueryDocuments } from './queryCacheSelectors';
import { getQueryKey } from './queryCacheSlice';

/** The key of the query for the group's last updated task, or null unless `isTaskDependent`. */
export function getDependencyKey({ groupId, isTaskDependent }: QueryDefinition): string | null {
  return isTaskDependent && groupId ? getQueryKey(buildLastUpdatedTaskQuery(groupId)) : null;
}

/** The latest `updatedAt` that the device knows among the tasks on which `query` depends. */
export function selectTasksUpdatedAt(state: RootState, query: QueryDefinition): number | undefined {
  const dependencyKey = getDependencyKey(query);
  return dependencyKey
    ? selectQueryDocuments<'tasks'>(state, dependencyKey)?.[0]?.updatedAt
    : undefined;
}

/**
 * Whether `query` needs no listener yet: no task has changed since its whole result was cached, and
 * another listener will report the next change.
 */
export function canDeferListener(query: QueryDefinition): AppThunk<boolean> {
  return (_dispatch, getState, { subscriptions }) => {
    const dependencyKey = getDependencyKey(query);
    const result = getState().queryCache.entities[getQueryKey(query)];
    return (
      dependencyKey !== null &&
      subscriptions.has(dependencyKey) &&
      result?.tasksUpdatedAt !== undefined &&
      result.tasksUpdatedAt === selectTasksUpdatedAt(getState(), query) &&
      !result.isPartial
    );
  };
}
