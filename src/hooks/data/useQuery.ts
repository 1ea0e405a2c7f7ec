import type { CollectionName, Documents } from '@tallystar/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectIsResultPartial,
  selectQueryDocuments,
} from '../../redux/queryCache/queryCacheSelectors';
import { getQueryKey } from '../../redux/queryCache/queryCacheSlice';
import {
  restartFailedListeners,
  subscribeToQuery,
} from '../../redux/queryCache/querySubscriptions';
import type { DocumentQuery } from '../../services/database/DocumentQuery';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { selectLoadStatus } from './selectLoadStatus';

const NO_DOCUMENTS: never[] = [];

export interface LoadState {
  /** `ready` means that there is data to show, cached or live. The others say why there is none. */
  status: 'ready' | 'loading' | 'offline' | 'failed';
  retry(): void;
}

export interface QueryState<Document> extends LoadState {
  /** Keeps its identity, and each document's, until the data changes. */
  documents: Document[];
  /** True while `documents` is a stored copy that was cut to fit on the device. */
  isPartial: boolean;
}

/**
 * Returns the cached result of `source` at once, and keeps it current. The results of several
 * queries are concatenated, and null is an empty result.
 */
export function useQuery<Name extends CollectionName>(
  source: DocumentQuery<Name> | DocumentQuery<Name>[] | null,
): QueryState<Documents[Name]> {
  const dispatch = useAppDispatch();
  // Callers build new query objects on each render, so their JSON decides when they have changed.
  const serializedQueries = JSON.stringify([source ?? []].flat());
  const queries = useMemo<DocumentQuery<Name>[]>(
    () => JSON.parse(serializedQueries),
    [serializedQueries],
  );
  const queryKeys = useMemo(() => queries.map(getQueryKey), [queries]);
  const results = useAppSelector(
    state => queryKeys.map(queryKey => selectQueryDocuments<Name>(state, queryKey) ?? NO_DOCUMENTS),
    shallowEqual,
  );
  const documents = useMemo(() => results.flatMap(result => result), [results]);
  const status = useAppSelector(state => selectLoadStatus(state, queryKeys));
  const isPartial = useAppSelector(state =>
    queryKeys.some(queryKey => selectIsResultPartial(state, queryKey)),
  );
  const retry = useCallback(() => dispatch(restartFailedListeners()), [dispatch]);

  useEffect(() => {
    const unsubscribers = queries.map(query => dispatch(subscribeToQuery(query)));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, queries]);

  return { documents, isPartial, status, retry };
}
