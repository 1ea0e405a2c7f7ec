import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { getRetryDelayMs, startTimer } from '../session/timers';
import {
  getQueryKey,
  listenerFailed,
  listenerReset,
  queryResultReceived,
} from '../slices/queryCacheSlice';
import type { AppThunk } from '../store';
import { selectQueryResults } from './queryCacheSelectors';
import { reuseUnchangedDocuments } from './reuseUnchangedDocuments';

/** A listener outlives its last subscriber by this long, so going back and forth costs no reads. */
export const LISTENER_IDLE_TIMEOUT_MS = 60_000;

/** One Firestore listener, shared by every component that reads its query. */
export interface QuerySubscription {
  query: QueryDefinition;
  subscriberCount: number;
  failureCount: number;
  /** Stops the listener, or the timer that would restart it. */
  stopListener?: () => void;
  cancelIdleTimer?: () => void;
}

function storeQueryResult(query: QueryDefinition, documents: { id: string }[]): AppThunk {
  return (dispatch, getState) => {
    const id = getQueryKey(query);
    const previousDocuments = getState().queryCache.entities[id]?.documents ?? [];
    const latestReceivedAt = selectQueryResults(getState())[0]?.receivedAt ?? 0;
    dispatch(
      queryResultReceived({
        id,
        query,
        documents: reuseUnchangedDocuments(previousDocuments, documents),
        // Strictly increasing, so that a clock set back cannot make an old result the newest.
        receivedAt: Math.max(Date.now(), latestReceivedAt + 1),
      }),
    );
  };
}

function startListener(subscription: QuerySubscription): AppThunk {
  return (dispatch, _getState, { services, signal }) => {
    const { query } = subscription;
    subscription.stopListener?.();
    subscription.stopListener = services.database.listenToQuery(
      query,
      documents => {
        subscription.failureCount = 0;
        dispatch(storeQueryResult(query, documents));
      },
      () => {
        subscription.failureCount += 1;
        dispatch(listenerFailed(getQueryKey(query)));
        subscription.stopListener = startTimer(
          signal,
          getRetryDelayMs(subscription.failureCount),
          () => dispatch(startListener(subscription)),
        );
      },
    );
  };
}

export function closeSubscriptions(shouldClose: (query: QueryDefinition) => boolean): AppThunk {
  return (dispatch, _getState, { subscriptions }) => {
    for (const [queryKey, subscription] of subscriptions) {
      if (shouldClose(subscription.query)) {
        subscription.stopListener?.();
        subscription.cancelIdleTimer?.();
        subscriptions.delete(queryKey);
        dispatch(listenerReset(queryKey));
      }
    }
  };
}

/** Keeps the cached result of `query` current until the returned function is called. */
export function subscribeToQuery(query: QueryDefinition): AppThunk<() => void> {
  return (dispatch, _getState, { subscriptions, signal }) => {
    const queryKey = getQueryKey(query);
    const subscription = subscriptions.get(queryKey) ?? {
      query,
      subscriberCount: 0,
      failureCount: 0,
    };
    subscription.subscriberCount += 1;
    subscription.cancelIdleTimer?.();
    if (!subscriptions.has(queryKey) && !signal.aborted) {
      subscriptions.set(queryKey, subscription);
      dispatch(startListener(subscription));
    }

    return () => {
      subscription.subscriberCount -= 1;
      if (subscription.subscriberCount === 0) {
        subscription.cancelIdleTimer = startTimer(signal, LISTENER_IDLE_TIMEOUT_MS, () =>
          dispatch(closeSubscriptions(openQuery => openQuery === subscription.query)),
        );
      }
    };
  };
}

export function restartFailedListeners(): AppThunk {
  return (dispatch, _getState, { subscriptions }) => {
    for (const [queryKey, subscription] of subscriptions) {
      if (subscription.failureCount > 0) {
        dispatch(listenerReset(queryKey));
        dispatch(startListener(subscription));
      }
    }
  };
}
