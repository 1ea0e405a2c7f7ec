import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { iteratePages } from '../database/iteratePages';

/** A job mostly waits for Firestore, so this many documents are in progress at a time. */
export const JOB_CONCURRENCY = 32;

export interface JobSummary {
  processedCount: number;
  failedCount: number;
}

export const EMPTY_SUMMARY: JobSummary = { processedCount: 0, failedCount: 0 };

export function sumSummaries(...summaries: JobSummary[]): JobSummary {
  return {
    processedCount: summaries.reduce((sum, { processedCount }) => sum + processedCount, 0),
    failedCount: summaries.reduce((sum, { failedCount }) => sum + failedCount, 0),
  };
}

/** A failure is logged and left for a later run. */
export async function processPage<Document>(
  page: QueryDocumentSnapshot<Document>[],
  processDocument: (document: Document) => Promise<unknown>,
): Promise<JobSummary> {
  let failedCount = 0;
  await pMap(
    page,
    async snapshot => {
      try {
        await processDocument(snapshot.data());
      } catch (error) {
        logger.error(`Job failed on path=${snapshot.ref.path}`, error);
        failedCount += 1;
      }
    },
    { concurrency: JOB_CONCURRENCY },
  );
  return { processedCount: page.length - failedCount, failedCount };
}

/** Processes every result of `query`. A query over all groups needs `runResumableJob` instead. */
export async function processDocuments<Document>(
  query: Query<Document>,
  processDocument: (document: Document) => Promise<unknown>,
): Promise<JobSummary> {
  let summary = EMPTY_SUMMARY;
  for await (const page of iteratePages(query)) {
    summary = sumSummaries(summary, await processPage(page, processDocument));
  }
  return summary;
}
