import type { CollectionName, Documents } from '@tallystar/domain';
import { useMemo, useState } from 'react';
import { describeError } from '../../errors/errorMessages';
import { getQueryKey } from '../../redux/queryCache/queryCacheSlice';
import {
  getCursor,
  type DocumentQuery,
  type PagedQuery,
  type QueryCursor,
} from '../../services/database/DocumentQuery';
import { useQuery, type LoadState, type QueryState } from './useQuery';

export interface PagingState {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Why the requested page has not arrived, in the user's words. */
  loadMoreError: string | undefined;
  loadMore(): void;
}

const LOAD_MORE_ERRORS: Partial<Record<LoadState['status'], string>> = {
  offline: describeError({ code: 'OFFLINE' }),
  failed: describeError({ code: 'UNREACHABLE' }),
};

/**
 * Splits `query` at `cursors`. Only the last page has a limit: the others end at the cursor where
 * the next one starts, so an added or removed document cannot open a gap between two pages.
 */
function buildPageQueries<Name extends CollectionName>(
  query: PagedQuery<Name>,
  cursors: QueryCursor[],
): DocumentQuery<Name>[] {
  return [undefined, ...cursors].map((startAfter, index) => {
    const endAt = cursors[index];
    return { ...query, startAfter, endAt, limit: endAt ? undefined : query.limit };
  });
}

/** Listeners report separately, so a document that moves between pages can be in both. */
function removeDuplicates<Document extends { id: string }>(documents: Document[]): Document[] {
  return [...new Map(documents.map(document => [document.id, document])).values()];
}

/** Listens to the first page of `query`, and to each further page that `loadMore` adds. */
export function usePagedQuery<Name extends CollectionName>(
  query: PagedQuery<Name> | null,
): QueryState<Documents[Name]> & PagingState {
  const queryKey = query && getQueryKey(query);
  const [paging, setPaging] = useState({ queryKey, cursors: [] as QueryCursor[] });
  if (paging.queryKey !== queryKey) {
    setPaging({ queryKey, cursors: [] });
  }
  const { cursors } = paging;

  // Only the first page is persisted, so its listener stays open while the others are shown.
  const { status, retry } = useQuery<Name>(query);
  const requestedPages = useQuery(query && buildPageQueries(query, cursors));
  const nextPageStatus = cursors.length > 0 ? requestedPages.status : 'ready';

  const loadedCursors = nextPageStatus === 'ready' ? cursors : cursors.slice(0, -1);
  const loadedQueries = query ? buildPageQueries(query, loadedCursors) : [];
  const pages = useQuery(loadedQueries);
  const lastPage = useQuery(loadedQueries.slice(-1));
  const hasMore =
    query !== null && (lastPage.isPartial || lastPage.documents.length >= query.limit);

  return {
    status,
    retry,
    documents: useMemo(() => removeDuplicates(pages.documents), [pages.documents]),
    isPartial: pages.isPartial,
    hasMore,
    isLoadingMore: nextPageStatus === 'loading',
    loadMoreError: LOAD_MORE_ERRORS[nextPageStatus],
    loadMore() {
      const lastDocument = lastPage.documents.at(-1);
      if (nextPageStatus === 'failed') {
        retry();
      } else if (nextPageStatus === 'ready' && hasMore && lastDocument) {
        setPaging({ queryKey, cursors: [...cursors, getCursor(query, lastDocument)] });
      }
    },
  };
}
