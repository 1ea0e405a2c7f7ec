import type { CollectionName } from '@tallystar/domain';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { matchChange } from '../common/listenerHelpers';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppStartListening, AppThunk } from '../store';
import { selectQueryResults } from './queryCacheSelectors';
import { queryResultsRemoved, type QueryResult } from './queryCacheSlice';
import { restartFailedListeners } from './querySubscriptions';
import { truncateResult, type Truncation } from './truncateResult';

const MAX_CACHE_BYTES = 2_500_000;
export const CACHE_SAVE_DELAY_MS = 500;

/** What a member needs to see and finish their work offline. */
const ESSENTIAL_COLLECTIONS: CollectionName[] = [
  'users',
  'groups',
  'memberships',
  'tasks',
  'enrollments',
  'progress',
];

const truncations = new WeakMap<QueryResult, Truncation>();

function isEssential({ query }: QueryResult): boolean {
  return ESSENTIAL_COLLECTIONS.includes(query.collection);
}

/** A paged list starts again from its first page, so no later launch asks for the same cursors. */
function hasCursor({ query }: QueryResult): boolean {
  return !!query.startAfter || !!query.endAt;
}

function isExpired({ query, receivedAt }: QueryResult): boolean {
  return Date.now() - receivedAt > (query.cacheLifetimeMs ?? Infinity);
}

/**
 * Saves each changed query result under its own key. Beyond `MAX_CACHE_BYTES` it evicts the results
 * that no screen listens to, least recently received first. Returns the retained results.
 */
function saveQueryCache(
  savedResults: Map<string, QueryResult>,
): AppThunk<Map<string, QueryResult>> {
  return (dispatch, getState, { services, storage, subscriptions }) => {
    const results = selectQueryResults(getState());
    const listenedResults = results.filter(({ id }) => subscriptions.has(id));
    const idleResults = results.filter(({ id }) => !subscriptions.has(id));
    const resultsByPriority = [
      ...listenedResults.filter(isEssential),
      ...listenedResults.filter(result => !isEssential(result)),
      ...idleResults.filter(result => !isExpired(result)),
    ].filter(result => !hasCursor(result));
    const retainedResults = new Map<string, QueryResult>();
    const writes: Promise<void>[] = [];
    let totalBytes = 0;

    for (const result of resultsByPriority) {
      const truncation = truncations.get(result) ?? truncateResult(result);
      truncations.set(result, truncation);
      if (totalBytes + truncation.byteCount > MAX_CACHE_BYTES) {
        continue;
      }
      totalBytes += truncation.byteCount;
      retainedResults.set(result.id, result);
      if (savedResults.get(result.id) !== result) {
        writes.push(storage.queryResults.saveRecord(truncation.record));
      }
    }
    for (const id of savedResults.keys()) {
      if (!retainedResults.has(id)) {
        writes.push(storage.queryResults.deleteRecord(id));
      }
    }
    // A failed write leaves an older copy of data that the server still has.
    void reportFailures(services.errorReporter, 'saveQueryCache', writes);
    dispatch(
      queryResultsRemoved(idleResults.map(({ id }) => id).filter(id => !retainedResults.has(id))),
    );
    return retainedResults;
  };
}

export function registerQueryCacheListeners(startListening: AppStartListening): void {
  let savedResults: Map<string, QueryResult>;
  let isSaveScheduled = false;

  startListening({
    predicate: matchChange(selectQueryResults),
    effect(_action, { dispatch, getOriginalState, extra }) {
      savedResults ??= new Map(Object.entries(getOriginalState().queryCache.entities));
      if (!isSaveScheduled) {
        isSaveScheduled = true;
        extra.startTimer(CACHE_SAVE_DELAY_MS, () => {
          isSaveScheduled = false;
          savedResults = dispatch(saveQueryCache(savedResults));
        });
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { dispatch }) => dispatch(restartFailedListeners()),
  });
}
