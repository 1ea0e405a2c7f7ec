import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectCachedDocument, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import type { AppThunk, RootState } from '../store';
import { loadQueries } from './loadQueries';

function selectIsCached(state: RootState, query: QueryDefinition): boolean {
  const result =
    query.documentId === undefined
      ? selectQueryDocuments(state, getQueryKey(query))
      : selectCachedDocument(state, query.collection, query.documentId);
  return result !== undefined;
}

/** Loads those of `queries` that the cache cannot answer. Never rejects: they only provide names. */
export function loadMissingDocuments(queries: QueryDefinition[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const missingQueries = queries.filter(query => !selectIsCached(getState(), query));
    return reportFailures(services.errorReporter, 'loadMissingDocuments', [
      dispatch(loadQueries(missingQueries)),
    ]);
  };
}
