import type { CollectionName, Documents } from '@tallystar/domain';
import { useCallback, useEffect } from 'react';
import { selectQueryDocuments } from '../../redux/queryCache/queryCacheSelectors';
import {
  restartFailedListeners,
  subscribeToQuery,
} from '../../redux/queryCache/querySubscriptions';
import { getQueryKey } from '../../redux/queryCache/queryCacheSlice';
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
}

/** Returns the cached result of `query` at once, and keeps it current. A null query is empty. */
export function useQuery<Name extends CollectionName>(
  query: DocumentQuery<Name> | null,
): QueryState<Documents[Name]> {
  const dispatch = useAppDispatch();
  const queryKey = query && getQueryKey(query);
  const documents = useAppSelector(state =>
    queryKey ? selectQueryDocuments<Name>(state, queryKey) : NO_DOCUMENTS,
  );
  const status = useAppSelector(state => selectLoadStatus(state, queryKey ? [queryKey] : []));
  const retry = useCallback(() => dispatch(restartFailedListeners()), [dispatch]);

  // The effect depends on the key, since callers build a new query object on each render.
  useEffect(
    () => (queryKey ? dispatch(subscribeToQuery(JSON.parse(queryKey))) : undefined),
    [dispatch, queryKey],
  );

  return { documents: documents ?? NO_DOCUMENTS, status, retry };
}
