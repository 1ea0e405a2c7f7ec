import { getEnrollmentId, moveEnrollees, type Task } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext, TransactionContext } from '../commands/commandContext';
import { deleteDocuments, readQuery, readReferences } from '../database/documents';
import { updateTaskDocument } from '../tasks/taskDocuments';
import { queryProgress, updateEnrollment } from './enrollmentDocuments';

/** The result of the read step. A transaction must finish all reads before its first write. */
interface Withdrawal {
  task: Task;
  userIds: string[];
  progressReferences: DocumentReference[];
}

export async function readWithdrawal(
  { database, transaction }: TransactionContext,
  task: Task,
  userIds: string[],
): Promise<Withdrawal> {
  const referenceLists = await Promise.all(
    userIds.map(userId => readReferences(transaction, queryProgress(database, task.id, userId))),
  );
  return { task, userIds, progressReferences: referenceLists.flat() };
}

/** One withdrawal for each enrollment of `userId` in state `enrolled`. */
export async function readMemberWithdrawals(
  context: GroupTransactionContext,
  userId: string,
): Promise<Withdrawal[]> {
  const { database, transaction, group } = context;
  const tasks = await readQuery(
    transaction,
    database.tasks
      .where('groupId', '==', group.id)
      .where('enrolledUserIds', 'array-contains', userId),
  );
  return Promise.all(tasks.map(task => readWithdrawal(context, task, [userId])));
}

/** Frees the capacity and deletes the progress, so that enrolling again starts without any. */
export function writeWithdrawal(
  context: TransactionContext,
  { task, userIds, progressReferences }: Withdrawal,
): void {
  for (const userId of userIds) {
    updateEnrollment(context, getEnrollmentId(task.id, userId), { state: 'withdrawn' });
  }
  updateTaskDocument(context, task, moveEnrollees(task, userIds, 'withdrawn'));
  deleteDocuments(context.transaction, progressReferences);
}
