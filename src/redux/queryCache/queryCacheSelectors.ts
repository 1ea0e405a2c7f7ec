import { createSelector } from '@reduxjs/toolkit';
import type { CollectionName, Documents } from '@tallystar/domain';
import type { RootState } from '../store';
import { queryCacheAdapter } from './queryCacheSlice';

const { selectAll } = queryCacheAdapter.getSelectors((state: RootState) => state.queryCache);

/** Newest first. */
export const selectQueryResults = createSelector(selectAll, results =>
  [...results].sort((first, second) => second.receivedAt - first.receivedAt),
);

/** Undefined when the server has never answered this query on this device. */
export function selectQueryDocuments<Name extends CollectionName>(
  state: RootState,
  queryKey: string,
): Documents[Name][] | undefined {
  return state.queryCache.entities[queryKey]?.documents as Documents[Name][] | undefined;
}

export function selectIsResultPartial(state: RootState, queryKey: string): boolean {
  return state.queryCache.entities[queryKey]?.isPartial === true;
}

/**
 * The newest copy of a document in any cached result, so that a detail screen paints from its list.
 * Null when the document is known not to exist, and undefined when it is not cached.
 */
export function selectCachedDocument<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  documentId: string,
): Documents[Name] | null | undefined {
  for (const { query, documents } of selectQueryResults(state)) {
    if (query.collection !== collection) {
      continue;
    }
    const document = documents.find(({ id }) => id === documentId);
    if (document) {
      return document as Documents[Name];
    }
    if (query.documentId === documentId) {
      return null;
    }
  }
  return undefined;
}

/** True while any listener gets no answer, so that cached results may be stale. */
export const selectIsServerUnreachable = createSelector(
  (state: RootState) => state.queryCache.listenerStates,
  listenerStates => Object.values(listenerStates).includes('unreachable'),
);
