import { closeIfOverdue, type Task } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { saveTask } from '../enrollments/saveTask';
import type { JobSummary } from '../jobs/processDocuments';
import { runTransactionalJob } from '../jobs/runTransactionalJob';
import { queryOverdueTasks } from './taskDocuments';

function closeOverdueTask(context: GroupTransactionContext, task: Task): void {
  saveTask(context, task, closeIfOverdue(task, context.now));
}

export function closeOverdueTasks(database: Database, now: number): Promise<JobSummary> {
  return runTransactionalJob(
    { database, now },
    database.tasks,
    { name: 'closeOverdueTasks', query: queryOverdueTasks(database, now), orderField: 'deadline' },
    closeOverdueTask,
  );
}
