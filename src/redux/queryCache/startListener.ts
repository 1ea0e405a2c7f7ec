import { isTransientError, type DomainError } from '@tallystar/domain';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { getRetryDelayMs } from '../common/timers';
import type { AppThunk } from '../store';
import { selectQueryResults } from './queryCacheSelectors';
import {
  getQueryKey,
  listenerFailed,
  queryResultConfirmed,
  queryResultReceived,
} from './queryCacheSlice';
import type { QuerySubscription } from './querySubscriptions';
import { reuseUnchangedDocuments } from './reuseUnchangedDocuments';
import { canDeferListener, getDependencyKey, selectTasksUpdatedAt } from './taskDependentQueries';

/** Firestore retries without ever failing, so a listener counts as unreachable after this long. */
const RESULT_TIMEOUT_MS = 10_000;
/** Their backoff totals 15 s, which outlasts a sign-in that replaces a revoked session. */
const FAILURES_BEFORE_LOGIN_CHECK = 5;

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
        tasksUpdatedAt: selectTasksUpdatedAt(getState(), query),
      }),
    );
  };
}

/** After a result for `queryKey`, confirms its live dependents and starts the outdated ones. */
function updateDependentQueries(queryKey: string): AppThunk {
  return (dispatch, getState, { subscriptions }) => {
    for (const [id, subscription] of subscriptions) {
      const { query, isDeferred } = subscription;
      if (getDependencyKey(query) !== queryKey) {
        continue;
      }
      if (isDeferred) {
        dispatch(startListener(subscription));
      } else if (getState().queryCache.listenerStates[id] === 'live') {
        const tasksUpdatedAt = selectTasksUpdatedAt(getState(), query);
        dispatch(queryResultConfirmed({ id, tasksUpdatedAt }));
      }
    }
  };
}

/** Starts or restarts the listener of `subscription`. After an error it restarts with backoff. */
export function startListener(subscription: QuerySubscription): AppThunk {
  return (dispatch, getState, { services, startTimer }) => {
    const { query } = subscription;
    const queryKey = getQueryKey(query);
    let cancelTimeout: (() => void) | undefined;

    function startTimeout(): void {
      cancelTimeout ??= startTimer(RESULT_TIMEOUT_MS, () =>
        dispatch(listenerFailed({ queryKey, failure: 'unreachable' })),
      );
    }

    function stopTimeout(): void {
      cancelTimeout?.();
      cancelTimeout = undefined;
    }

    function handleResult(documents: { id: string }[]): void {
      stopTimeout();
      subscription.failureCount = 0;
      dispatch(storeQueryResult(query, documents));
      dispatch(updateDependentQueries(queryKey));
    }

    function handleError(error: DomainError): void {
      stopTimeout();
      subscription.failureCount += 1;
      subscription.stopListener = startTimer(getRetryDelayMs(subscription.failureCount), () =>
        dispatch(startListener(subscription)),
      );
      const failure = isTransientError(error) ? 'unreachable' : 'denied';
      dispatch(listenerFailed({ queryKey, failure }));

      // The rules deny a user's own data only to a revoked session, which this check signs out.
      const isOwnDataDenied = failure === 'denied' && query.groupId === null;
      if (isOwnDataDenied && subscription.failureCount >= FAILURES_BEFORE_LOGIN_CHECK) {
        void reportFailures(services.errorReporter, 'verifyLogin', [services.auth.verifyLogin()]);
      }
    }

    subscription.stopListener?.();
    // Only a result clears the state of a failed listener, so its retry is never deferred.
    const hasListenerState = getState().queryCache.listenerStates[queryKey] !== undefined;
    subscription.isDeferred = !hasListenerState && dispatch(canDeferListener(query));
    if (subscription.isDeferred) {
      return;
    }
    startTimeout();
    const unsubscribe = services.database.listenToQuery(
      query,
      handleResult,
      handleError,
      startTimeout,
    );
    subscription.stopListener = () => {
      stopTimeout();
      unsubscribe();
    };
  };
}
