import { DomainError } from '@tallystar/domain';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectIsInForeground } from '../appState/appStateSlice';
import { waitForState } from '../common/listenerHelpers';
import { getQueryKey, listenerReset } from '../queryCache/queryCacheSlice';
import { closeSubscriptions, subscribeToQuery } from '../queryCache/querySubscriptions';
import { startListener } from '../queryCache/startListener';
import { selectIsQueryLive } from '../reminders/targetSelectors';
import type { AppThunk } from '../store';

function loadQuery(query: QueryDefinition): AppThunk<Promise<void>> {
  return async (dispatch, getState, { subscriptions }) => {
    if (selectIsQueryLive(getState(), query)) {
      return;
    }
    const queryKey = getQueryKey(query);
    const pausedSubscription = subscriptions.get(queryKey);
    if (pausedSubscription) {
      dispatch(listenerReset(queryKey));
      dispatch(startListener(pausedSubscription));
    }
    const unsubscribe = dispatch(subscribeToQuery(query));
    await dispatch(waitForState(state => state.queryCache.listenerStates[queryKey] !== undefined));
    unsubscribe();

    const listenerState = getState().queryCache.listenerStates[queryKey];
    if (listenerState !== 'live') {
      throw new DomainError(
        listenerState === 'denied' ? 'FORBIDDEN' : 'UNREACHABLE',
        `The listener of collection=${query.collection} has state=${listenerState}`,
      );
    }
  };
}

/** Resolves when the cache has the server's result for each of `queries`. */
export function loadQueries(queries: QueryDefinition[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const queriesByKey = new Map(queries.map(query => [getQueryKey(query), query]));
    await Promise.all([...queriesByKey.values()].map(query => dispatch(loadQuery(query))));
  };
}

/**
 * Stops every listener until the app returns to the foreground. Firestore bills a listener's whole
 * result again when it reconnects after 30 minutes, as those of a suspended app would in each run.
 */
export function pauseListeners(): AppThunk {
  return (dispatch, getState, { subscriptions }) => {
    if (selectIsInForeground(getState())) {
      return;
    }
    dispatch(
      closeSubscriptions(query => subscriptions.get(getQueryKey(query))?.subscriberCount === 0),
    );
    for (const [queryKey, subscription] of subscriptions) {
      subscription.stopListener?.();
      dispatch(listenerReset(queryKey));
    }
  };
}
