import isDeepEqual from 'fast-deep-equal';

export interface LoadedPages<Document> {
  /** Newest first, and without a gap. */
  documents: Document[];
  hasMore: boolean;
}

/**
 * Puts the listener's latest page in front of the older documents. When the two do not overlap, the
 * documents between them are unknown, so the older ones are dropped and paging starts again.
 */
export function mergeLatestPage<Document extends { id: string }>(
  pages: LoadedPages<Document>,
  latestPage: Document[],
  pageSize: number,
): LoadedPages<Document> {
  const isFullPage = latestPage.length >= pageSize;
  const overlapIndex = pages.documents.findIndex(({ id }) => id === latestPage.at(-1)?.id);
  if (!isFullPage || overlapIndex === -1) {
    return { documents: latestPage, hasMore: isFullPage };
  }
  return {
    documents: appendOlderDocuments(latestPage, pages.documents.slice(overlapIndex + 1)),
    hasMore: pages.hasMore,
  };
}

export function appendOlderDocuments<Document extends { id: string }>(
  documents: Document[],
  olderDocuments: Document[],
): Document[] {
  const loadedIds = new Set(documents.map(({ id }) => id));
  return [...documents, ...olderDocuments.filter(({ id }) => !loadedIds.has(id))];
}

/** Replaces each loaded document that differs from its copy in `freshDocuments`. */
export function refreshDocuments<Document extends { id: string }>(
  pages: LoadedPages<Document>,
  freshDocuments: Document[],
): LoadedPages<Document> {
  const freshById = new Map(freshDocuments.map(document => [document.id, document]));
  const documents = pages.documents.map(document => {
    const freshDocument = freshById.get(document.id);
    return freshDocument && !isDeepEqual(freshDocument, document) ? freshDocument : document;
  });
  return isDeepEqual(documents, pages.documents) ? pages : { ...pages, documents };
}
