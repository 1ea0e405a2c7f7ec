import { observeStore } from '../observeStore';
import { queryResultsRemoved, type QueryResult } from './queryCacheSlice';
import type { AppStore, ThunkContext } from '../store';
import { selectQueryResults } from './queryCacheSelectors';

const MAX_CACHE_BYTES = 2_500_000;
export const MAX_RESULT_BYTES = 500_000;
export const CACHE_SAVE_DELAY_MS = 500;

function measureBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Drops documents from the end of a result that exceeds `MAX_RESULT_BYTES`. */
function truncateResult(result: QueryResult): { record: QueryResult; byteCount: number } {
  const byteCount = measureBytes(result);
  if (byteCount <= MAX_RESULT_BYTES) {
    // The storage key repeats the id.
    return { record: result, byteCount: byteCount + result.id.length };
  }
  const documentCount = Math.floor((result.documents.length * MAX_RESULT_BYTES) / byteCount);
  return truncateResult({ ...result, documents: result.documents.slice(0, documentCount) });
}

/**
 * Saves each changed query result under its own key. Beyond `MAX_CACHE_BYTES` it evicts the results
 * that no screen listens to, least recently received first.
 */
export function persistQueryCache(
  store: AppStore,
  { storage, subscriptions, startTimer }: ThunkContext,
): void {
  const truncations = new WeakMap<QueryResult, ReturnType<typeof truncateResult>>();
  let savedResults = new Map(
    selectQueryResults(store.getState()).map(result => [result.id, result]),
  );
  let isSaveScheduled = false;

  function saveChanges(): void {
    isSaveScheduled = false;
    const results = selectQueryResults(store.getState());
    const listenedResults = results.filter(({ id }) => subscriptions.has(id));
    const idleResults = results.filter(({ id }) => !subscriptions.has(id));
    const retainedResults = new Map<string, QueryResult>();
    const writes: Promise<void>[] = [];
    let totalBytes = 0;

    for (const result of [...listenedResults, ...idleResults]) {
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
    savedResults = retainedResults;
    // A failed write leaves an older copy of data that the server still has.
    void Promise.allSettled(writes);
    store.dispatch(
      queryResultsRemoved(idleResults.map(({ id }) => id).filter(id => !retainedResults.has(id))),
    );
  }

  observeStore(store, selectQueryResults, () => {
    if (!isSaveScheduled) {
      isSaveScheduled = true;
      startTimer(CACHE_SAVE_DELAY_MS, saveChanges);
    }
  });
}
