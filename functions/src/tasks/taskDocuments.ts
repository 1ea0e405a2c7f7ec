import { getPlanLimits, type Task } from '@tallystar/domain';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readGroupDocument } from '../groups/readGroupDocument';

export function readTask(context: GroupTransactionContext, taskId: string): Promise<Task> {
  return readGroupDocument(context, context.database.tasks.doc(taskId));
}

/**
 * The open tasks that count toward the plan's limit: none in an unlimited plan. The query is part
 * of the transaction, which serializes simultaneous additions.
 */
export async function countLimitedOpenTasks({
  database,
  transaction,
  group,
  now,
}: GroupTransactionContext): Promise<number> {
  if (getPlanLimits(group, now).maxOpenTasks === Infinity) {
    return 0;
  }
  const snapshot = await transaction.get(
    database.tasks.where('groupId', '==', group.id).where('status', '==', 'open').count(),
  );
  return snapshot.data().count;
}

export function queryOverdueTasks(database: Database, now: number): Query<Task> {
  return database.tasks
    .where('status', '==', 'open')
    .where('deadline', '<=', Timestamp.fromMillis(now));
}
