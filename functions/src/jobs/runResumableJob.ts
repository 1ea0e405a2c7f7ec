import { MINUTE_MS } from '@tallystar/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';
import { EMPTY_SUMMARY, processPage, sumSummaries, type JobSummary } from './processDocuments';

/** Ends a run before the next one of a 15-minute schedule starts. */
const DEFAULT_TIME_LIMIT_MS = 12 * MINUTE_MS;

export interface ResumableJob<Document> {
  /** The id of the job's document in `jobCursors`. */
  name: string;
  /** Filters only. The job orders by `orderField` and then by document id. */
  query: Query<Document>;
  /** The field of the query's range filter, if it has one. */
  orderField?: keyof Document & string;
  timeLimitMs?: number;
}

/**
 * Processes the results of the job's query until its time limit. It stores a cursor after each
 * page, so the next run continues where this one stopped or crashed, and starts over after the end.
 */
export async function runResumableJob<Document>(
  { firestore }: Database,
  { name, query, orderField, timeLimitMs = DEFAULT_TIME_LIMIT_MS }: ResumableJob<Document>,
  processDocument: (document: Document) => Promise<unknown>,
): Promise<JobSummary> {
  const stopAt = Date.now() + timeLimitMs;
  // No converter: a cursor holds field values in their stored form.
  const cursorReference = firestore.collection('jobCursors').doc(name);
  const cursor: unknown[] | undefined = (await cursorReference.get()).get('values');
  const orderedQuery = (orderField ? query.orderBy(orderField) : query).orderBy(
    FieldPath.documentId(),
  );

  const pages = iteratePages(cursor ? orderedQuery.startAfter(...cursor) : orderedQuery);

  let summary = EMPTY_SUMMARY;
  let { value: page } = await pages.next();
  while (page) {
    const [pageSummary, { value: nextPage }] = await Promise.all([
      processPage(page, processDocument),
      pages.next(),
    ]);
    summary = sumSummaries(summary, pageSummary);
    const lastSnapshot = page.at(-1);
    const fieldValues = orderField ? [lastSnapshot?.get(orderField)] : [];
    await cursorReference.set({ values: [...fieldValues, lastSnapshot?.id] });
    if (Date.now() >= stopAt) {
      logger.warn(`Job name=${name} stopped at timeLimitMs=${timeLimitMs}`, summary);
      return summary;
    }
    page = nextPage;
  }
  await cursorReference.delete();
  return summary;
}
