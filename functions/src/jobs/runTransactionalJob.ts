import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { createConverter } from '../database/database';
import type { JobSummary } from './processDocuments';
import {
  runDocumentTransaction,
  type DocumentKey,
  type JobContext,
} from './runDocumentTransaction';
import { runResumableJob, type ResumableJob } from './runResumableJob';

/** A resumable job that runs `execute` on each result, in a transaction of the result's group. */
export function runTransactionalJob<Document extends DocumentKey>(
  jobContext: JobContext,
  collection: CollectionReference<Document>,
  job: ResumableJob<Document>,
  execute: (context: GroupTransactionContext, document: Document) => Promise<void> | void,
): Promise<JobSummary> {
  // The transaction reads the whole document, so the query selects only its key and cursor fields.
  const query = job.query
    .select('groupId', ...(job.orderField ? [job.orderField] : []))
    .withConverter(createConverter<DocumentKey & DocumentData>());
  return runResumableJob(jobContext.database, { ...job, query }, key =>
    runDocumentTransaction(jobContext, collection, key, execute),
  );
}
