import { getQueryKey, type QueryResult } from '../queryCache/queryCacheSlice';

/**
 * Upgrades all of one user's cached results from format 1. Every change to a cached document's shape
 * or to a query belongs here. A result that is left out is dropped.
 */
export function upgradeQueryResults(results: QueryResult[]): QueryResult[] {
  return results.map(result => ({ ...result, id: getQueryKey(result.query) }));
}
