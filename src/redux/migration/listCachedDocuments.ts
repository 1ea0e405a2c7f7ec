import type { CollectionName, DocumentsV1 } from '@tallystar/domain';
import type { QueryResult } from '../queryCache/queryCacheSlice';

/** The newest copy of each document of `collection` in `results`. */
export function listCachedDocuments<Name extends CollectionName>(
  results: QueryResult[],
  collection: Name,
): DocumentsV1[Name][] {
  const entries = results
    .filter(({ query }) => query.collection === collection)
    .sort((first, second) => first.receivedAt - second.receivedAt)
    .flatMap(({ documents }) => documents.map(document => [document.id, document] as const));
  return [...new Map(entries).values()] as DocumentsV1[Name][];
}
