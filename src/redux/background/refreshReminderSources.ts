import isDeepEqual from 'fast-deep-equal';
import {
  buildLastUpdatedSeriesQuery,
  buildLastUpdatedTaskQuery,
  buildMyRemindersQuery,
} from '../../queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import {
  getQueryKey,
  queryResultReceived,
  queryResultsRemoved,
} from '../queryCache/queryCacheSlice';
import { getGroupQuery, selectTargetQueries } from '../reminders/sourceQueries';
import { listWorkQueries } from '../reminders/targetSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { loadQueries } from './loadQueries';

/** With the 7 other reads of a run that finds nothing new, this makes 10 for one group. */
const MAX_RECHECKED_DOCUMENTS = 3;

/** The group and its targets that no list provides, least recently read first. */
function selectDocumentQueries(state: RootState, groupId: string): QueryDefinition[] {
  const getReceivedAt = (query: QueryDefinition): number =>
    state.queryCache.entities[getQueryKey(query)]?.receivedAt ?? 0;
  return [getGroupQuery(groupId), ...selectTargetQueries(state, Date.now())]
    .filter(query => query.groupId === groupId)
    .sort((first, second) => getReceivedAt(first) - getReceivedAt(second));
}

/**
 * Updates the cached results that decide a group's reminders and calendar events. It reads the
 * lists only after a task or series has changed, and otherwise a few single documents in rotation.
 */
export function refreshReminderSources(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const listQueries = [...listWorkQueries(groupId, userId), buildMyRemindersQuery(userId)];
    const taskQuery = buildLastUpdatedTaskQuery(groupId);
    const seriesQuery = buildLastUpdatedSeriesQuery(groupId);
    const changeQueries = [taskQuery, seriesQuery];
    const getResult = (query: QueryDefinition): unknown[] | undefined =>
      selectQueryDocuments(getState(), getQueryKey(query));

    const previousTasks = getResult(taskQuery);
    // The foreground does not listen to `seriesQuery`, since the list has every unended series.
    const knownSeries = [seriesQuery, buildActiveSeriesQuery(groupId)].flatMap(getResult);
    await dispatch(loadQueries(changeQueries));
    const lastSeries = getResult(seriesQuery)?.[0];
    const areListsCurrent =
      isDeepEqual(getResult(taskQuery), previousTasks) &&
      (!lastSeries || knownSeries.some(series => isDeepEqual(series, lastSeries))) &&
      listQueries.every(getResult);
    if (areListsCurrent) {
      const queries = selectDocumentQueries(getState(), groupId).slice(0, MAX_RECHECKED_DOCUMENTS);
      return dispatch(loadQueries(queries));
    }

    // These results stay out of the cache until the lists have loaded, so that the run after an
    // interrupted one detects the change again.
    const changeResults = changeQueries.flatMap(
      query => getState().queryCache.entities[getQueryKey(query)] ?? [],
    );
    dispatch(queryResultsRemoved(changeResults.map(({ id }) => id)));
    await dispatch(loadQueries(listQueries));
    await dispatch(loadQueries(selectDocumentQueries(getState(), groupId)));
    changeResults.forEach(result => dispatch(queryResultReceived(result)));
  };
}
