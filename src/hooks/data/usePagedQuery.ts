import type { CollectionName, Documents } from '@tallystar/domain';
import { useEffect, useState } from 'react';
import { addAppListener } from '../../redux/common/listenerHelpers';
import { selectQueryDocuments } from '../../redux/queryCache/queryCacheSelectors';
import { getQueryKey, queryResultReceived } from '../../redux/queryCache/queryCacheSlice';
import type { PagedQuery } from '../../services/database/DocumentQuery';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useAppDispatch } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import {
  appendOlderDocuments,
  mergeLatestPage,
  refreshDocuments,
  type LoadedPages,
} from './mergeLatestPage';
import { useQuery, type QueryState } from './useQuery';

const NO_PAGES = { documents: [], hasMore: false };

export interface PagingState {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Why the last `loadMore` failed, in the user's words. */
  loadMoreError: string | undefined;
  loadMore(): void;
}

interface PagesState<Document> extends LoadedPages<Document> {
  queryKey?: string;
  latestPage?: Document[];
}

/** Listens to the newest page of `query`, which is cached, and fetches older pages on request. */
export function usePagedQuery<Name extends CollectionName>(
  query: PagedQuery<Name>,
): QueryState<Documents[Name]> & PagingState {
  const { database } = useServices();
  const dispatch = useAppDispatch();
  const queryKey = getQueryKey(query);
  const { documents: latestPage, ...loadState } = useQuery<Name>(query);
  const [pages, setPages] = useState<PagesState<Documents[Name]>>(NO_PAGES);

  if (pages.latestPage !== latestPage || pages.queryKey !== queryKey) {
    const previousPages = pages.queryKey === queryKey ? pages : NO_PAGES;
    setPages({ ...mergeLatestPage(previousPages, latestPage, query.limit), queryKey, latestPage });
  }

  // Older pages have no listener, so they take their changes from others, such as a detail screen's.
  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: queryResultReceived,
          effect({ payload: result }, { getState }) {
            if (result.query.collection === query.collection) {
              const documents = selectQueryDocuments<Name>(getState(), result.id) ?? [];
              setPages(current => refreshDocuments(current, documents));
            }
          },
        }),
      ),
    [dispatch, query.collection],
  );

  const nextPage = useAsyncAction(
    async (lastDocument: Documents[Name]) => {
      const page = await database.fetchNextPage<Name>(query, lastDocument);
      setPages(current =>
        // If the list was restarted during the request, this page no longer follows it.
        current.documents.at(-1)?.id === lastDocument.id
          ? {
              ...current,
              documents: appendOlderDocuments(current.documents, page),
              hasMore: page.length === query.limit,
            }
          : current,
      );
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );

  return {
    ...loadState,
    documents: pages.documents,
    hasMore: pages.hasMore,
    isLoadingMore: nextPage.isRunning,
    loadMoreError: nextPage.errorMessage,
    loadMore() {
      const lastDocument = pages.documents.at(-1);
      if (pages.hasMore && lastDocument) {
        void nextPage.run(lastDocument);
      }
    },
  };
}
