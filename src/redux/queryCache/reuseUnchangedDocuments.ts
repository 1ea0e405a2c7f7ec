import isDeepEqual from 'fast-deep-equal';

/** Keeps the identity of each unchanged document, so that only changed rows render again. */
export function reuseUnchangedDocuments<Document extends { id: string }>(
  previousDocuments: Document[],
  nextDocuments: Document[],
): Document[] {
  const previousById = new Map(previousDocuments.map(document => [document.id, document]));
  const documents = nextDocuments.map(document => {
    const previousDocument = previousById.get(document.id);
    return previousDocument && isDeepEqual(previousDocument, document)
      ? previousDocument
      : document;
  });
  return isDeepEqual(documents, previousDocuments) ? previousDocuments : documents;
}
