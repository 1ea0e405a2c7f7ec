import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { AppThunk } from '../store';
import { getQueryKey, listenerReset } from './queryCacheSlice';
import { startListener } from './startListener';

/** A listener outlives its last subscriber by this long, so going back and forth costs no reads. */
export const LISTENER_IDLE_TIMEOUT_MS = 60_000;

/** One Firestore listener, shared by every component that reads its query. */
export interface QuerySubscription {
  query: QueryDefinition;
  subscriberCount: number;
  failureCount: number;
  /** True while the listener waits for a task change, see `canDeferListener`. */
  isDeferred?: boolean;
  /** Stops the listener, or the timer that would restart it. */
  stopListener?: () => void;
  cancelIdleTimer?: () => void;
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
  return (dispatch, _getState, { subscriptions, signal, startTimer }) => {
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
        subscription.cancelIdleTimer = startTimer(LISTENER_IDLE_TIMEOUT_MS, () =>
          dispatch(closeSubscriptions(openQuery => openQuery === subscription.query)),
        );
      }
    };
  };
}

/** Also reconnects the other listeners. None is live until the server has confirmed its result. */
export function restartFailedListeners(): AppThunk {
  return (dispatch, getState, { services, subscriptions }) => {
    void reportFailures(services.errorReporter, 'reconnectListeners', [
      services.database.reconnectListeners(),
    ]);
    for (const [queryKey, subscription] of subscriptions) {
      const wasLive = getState().queryCache.listenerStates[queryKey] === 'live';
      dispatch(listenerReset(queryKey));
      if (!wasLive) {
        dispatch(startListener(subscription));
      }
    }
  };
}
