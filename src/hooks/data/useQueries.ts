import type { CollectionName, Documents } from '@tallystar/domain';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { selectQueryDocuments } from '../../redux/queryCache/queryCacheSelectors';
import {
  restartFailedListeners,
  subscribeToQuery,
} from '../../redux/queryCache/querySubscriptions';
import { getQueryKey } from '../../redux/queryCache/queryCacheSlice';
import type { DocumentQuery, QueryDefinition } from '../../services/database/DocumentQuery';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { selectLoadStatus } from './selectLoadStatus';
import type { LoadState } from './useQuery';

interface QueriesState<Document> extends LoadState {
  /** The concatenated results of the queries that have one. */
  documents: Document[];
  /** Whether every query has a result, cached or live. */
  isComplete: boolean;
}

/** `useQuery` for a number of queries that varies between renders. */
export function useQueries<Name extends CollectionName>(
  queries: DocumentQuery<Name>[],
): QueriesState<Documents[Name]> {
  const dispatch = useAppDispatch();
  const queryKeys = queries.map(getQueryKey);
  const results = useAppSelector(
    state => queryKeys.map(queryKey => selectQueryDocuments<Name>(state, queryKey)),
    shallowEqual,
  );
  const status = useAppSelector(state => selectLoadStatus(state, queryKeys));

  // The effect depends on a string, since callers build a new array on each render.
  const serializedQueries = JSON.stringify(queries);
  useEffect(() => {
    const parsedQueries: QueryDefinition[] = JSON.parse(serializedQueries);
    const unsubscribers = parsedQueries.map(query => dispatch(subscribeToQuery(query)));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, serializedQueries]);

  return {
    documents: results.flatMap(documents => documents ?? []),
    isComplete: status === 'ready',
    status,
    retry: () => dispatch(restartFailedListeners()),
  };
}
