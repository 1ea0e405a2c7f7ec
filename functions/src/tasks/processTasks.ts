import type { Task } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readDocuments } from '../database/documents';
import { processDocuments, type JobSummary } from '../jobs/processDocuments';

/**
 * Runs `processTask` in one transaction per result of `query`. It receives the task's current
 * state, which may no longer match `query`.
 */
export function processTasks(
  database: Database,
  query: Query<Task>,
  now: number,
  processTask: (context: GroupTransactionContext, task: Task) => Promise<void> | void,
): Promise<JobSummary> {
  return processDocuments(query, ({ id, groupId }) =>
    database.firestore.runTransaction(async transaction => {
      const [group, task] = await readDocuments(
        transaction,
        database.groups.doc(groupId),
        database.tasks.doc(id),
      );
      if (task && group && !group.isDeleting) {
        await processTask({ database, transaction, group, now }, task);
      }
    }),
  );
}
