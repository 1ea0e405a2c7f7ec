import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { iteratePages } from '../database/iteratePages';

export interface JobSummary {
  processedCount: number;
  failedCount: number;
}

/** Processes each result of `query`. A failure is logged and left for the job's next run. */
export async function processDocuments<Document>(
  query: Query<Document>,
  processDocument: (document: Document) => Promise<unknown>,
): Promise<JobSummary> {
  const summary = { processedCount: 0, failedCount: 0 };
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) {
      try {
        await processDocument(snapshot.data());
        summary.processedCount += 1;
      } catch (error) {
        logger.error(`Job failed on path=${snapshot.ref.path}`, error);
        summary.failedCount += 1;
      }
    }
  }
  return summary;
}
