import { hasDeadlinePassed } from '@tallystar/domain';
import type { Database } from '../database/database';
import type { JobSummary } from '../jobs/processDocuments';
import { processTasks } from './processTasks';
import { closeTaskIfOpen, queryOverdueTasks } from './taskDocuments';

export function closeOverdueTasks(database: Database, now: number): Promise<JobSummary> {
  return processTasks(database, queryOverdueTasks(database, now), now, (context, task) => {
    if (hasDeadlinePassed(task, now)) {
      closeTaskIfOpen(context, task);
    }
  });
}
