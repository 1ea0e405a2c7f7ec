import { closeIfOverdue } from '@tallystar/domain';
import type { Database } from '../database/database';
import { saveTask } from '../enrollments/saveTask';
import type { JobSummary } from '../jobs/processDocuments';
import { processTasks } from './processTasks';
import { queryOverdueTasks } from './taskDocuments';

export function closeOverdueTasks(database: Database, now: number): Promise<JobSummary> {
  return processTasks(
    database,
    { name: 'closeOverdueTasks', query: queryOverdueTasks(database, now), orderField: 'deadline' },
    now,
    (context, task) => {
      saveTask(context, task, closeIfOverdue(task, now));
    },
  );
}
