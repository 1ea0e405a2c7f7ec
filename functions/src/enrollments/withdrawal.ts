import { getEnrollmentId, moveEnrollees, type Task } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import { deleteDocuments } from '../database/documents';
import { updateTask } from '../tasks/taskDocuments';
import { queryProgress, updateEnrollment } from './enrollmentDocuments';

/** The result of the read step. A transaction must finish all reads before its first write. */
export interface Withdrawal {
  task: Task;
  userIds: string[];
  progressReferences: DocumentReference[];
}

export async function readWithdrawal(
  { database, transaction }: TransactionContext,
  task: Task,
  userIds: string[],
): Promise<Withdrawal> {
  const snapshots = await Promise.all(
    userIds.map(userId => transaction.get(queryProgress(database, task.id, userId))),
  );
  const progressReferences = snapshots.flatMap(({ docs }) => docs.map(document => document.ref));
  return { task, userIds, progressReferences };
}

/** Frees the capacity and deletes the progress, so that enrolling again starts without any. */
export function writeWithdrawal(
  context: TransactionContext,
  { task, userIds, progressReferences }: Withdrawal,
): void {
  for (const userId of userIds) {
    updateEnrollment(context, getEnrollmentId(task.id, userId), { state: 'withdrawn' });
  }
  updateTask(context, task, moveEnrollees(task, userIds, 'withdrawn'));
  deleteDocuments(context.transaction, progressReferences);
}
