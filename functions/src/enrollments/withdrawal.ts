import type { EnrollmentChange, Task } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext, TransactionContext } from '../commands/commandContext';
import { deleteDocuments, readReferences } from '../database/documents';
import { queryMemberReminders } from '../reminders/reminderQueries';
import { queryProgress } from './progressDocuments';
import { saveTask } from './saveTask';

/** The result of the read step. A transaction must finish all reads before its first write. */
interface Withdrawal {
  task: Task;
  userIds: string[];
  obsoleteReferences: DocumentReference[];
}

export async function readWithdrawal(
  { database, transaction }: TransactionContext,
  task: Task,
  userIds: string[],
): Promise<Withdrawal> {
  const referenceLists = await Promise.all(
    userIds.map(userId => readReferences(transaction, queryProgress(database, task.id, userId))),
  );
  return { task, userIds, obsoleteReferences: referenceLists.flat() };
}

/**
 * As `readWithdrawal`, and includes the user's reminders for `task`. The task does not record who
 * withdrew, so the app could not stop them itself.
 */
export async function readUserWithdrawal(
  context: TransactionContext,
  task: Task,
  userId: string,
): Promise<Withdrawal> {
  const reminders = queryMemberReminders(context.database, { groupId: task.groupId, userId });
  const [withdrawal, reminderReferences] = await Promise.all([
    readWithdrawal(context, task, [userId]),
    readReferences(context.transaction, reminders.where('targetId', '==', task.id)),
  ]);
  return {
    ...withdrawal,
    obsoleteReferences: [...withdrawal.obsoleteReferences, ...reminderReferences],
  };
}

/**
 * Frees the capacity and deletes the progress, so that enrolling again starts without any.
 * `otherChanges` are saved in the same step, so a replaced enrollee never leaves the task empty.
 */
export function writeWithdrawal(
  context: GroupTransactionContext,
  { task, userIds, obsoleteReferences }: Withdrawal,
  otherChanges: EnrollmentChange[] = [],
): Task {
  const changes = userIds.map(userId => ({ userId, state: 'withdrawn' as const }));
  deleteDocuments(context.transaction, obsoleteReferences);
  return saveTask(context, task, task, [...otherChanges, ...changes]);
}
