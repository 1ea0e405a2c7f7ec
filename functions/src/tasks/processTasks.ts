import type { Task } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import type { JobSummary } from '../jobs/processDocuments';
import { runDocumentTransaction } from '../jobs/runDocumentTransaction';
import { runResumableJob, type ResumableJob } from '../jobs/runResumableJob';

/** Runs `processTask` in one transaction per result of the job's query, on the task's current state. */
export function processTasks(
  database: Database,
  job: ResumableJob<Task>,
  now: number,
  processTask: (context: GroupTransactionContext, task: Task) => Promise<void> | void,
): Promise<JobSummary> {
  return runResumableJob(database, job, task =>
    runDocumentTransaction({ database, now }, database.tasks, task, processTask),
  );
}
