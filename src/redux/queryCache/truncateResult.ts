import type { QueryResult } from './queryCacheSlice';

export const MAX_RESULT_BYTES = 500_000;

export interface Truncation {
  record: QueryResult;
  byteCount: number;
}

type CachedDocument = QueryResult['documents'][number];

function measureBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function getDeadlineDistanceMs(document: CachedDocument, now: number): number {
  return 'deadline' in document && typeof document.deadline === 'number'
    ? Math.abs(document.deadline - now)
    : Number.MAX_SAFE_INTEGER;
}

/**
 * A page keeps its first documents, since the next page continues from them. Any other list keeps
 * those with the nearest deadlines, so that today's work is the last to be dropped.
 */
function selectRetainedDocuments(result: QueryResult, documentCount: number): CachedDocument[] {
  const { query, documents, receivedAt } = result;
  if (query.limit) {
    return documents.slice(0, documentCount);
  }
  const nearestFirst = [...documents].sort(
    (first, second) =>
      getDeadlineDistanceMs(first, receivedAt) - getDeadlineDistanceMs(second, receivedAt),
  );
  const retainedDocuments = new Set(nearestFirst.slice(0, documentCount));
  return documents.filter(document => retainedDocuments.has(document));
}

/** Drops documents from a result that exceeds `MAX_RESULT_BYTES`, and marks it as partial. */
export function truncateResult(result: QueryResult): Truncation {
  const byteCount = measureBytes(result);
  if (byteCount <= MAX_RESULT_BYTES) {
    // The storage key repeats the id.
    return { record: result, byteCount: byteCount + result.id.length };
  }
  const documentCount = Math.floor((result.documents.length * MAX_RESULT_BYTES) / byteCount);
  const documents = selectRetainedDocuments(result, documentCount);
  return truncateResult({ ...result, documents, isPartial: true });
}
