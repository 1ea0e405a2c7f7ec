import type { GroupTransactionContext } from '../commands/commandContext';
import { readQuery } from '../database/documents';
import { readWithdrawal, writeWithdrawal, type Withdrawal } from './withdrawal';

/** One member's enrollments in state `enrolled`. Submitted work is not part of it. */
export type EnrolledWork = Withdrawal[];

export async function readEnrolledWork(
  context: GroupTransactionContext,
  userId: string,
): Promise<EnrolledWork> {
  const { database, transaction, group } = context;
  const tasks = await readQuery(
    transaction,
    database.tasks
      .where('groupId', '==', group.id)
      .where('enrolledUserIds', 'array-contains', userId),
  );
  return Promise.all(tasks.map(task => readWithdrawal(context, task, [userId])));
}

export function withdrawEnrolledWork(
  context: GroupTransactionContext,
  enrolledWork: EnrolledWork,
): void {
  enrolledWork.forEach(withdrawal => writeWithdrawal(context, withdrawal));
}
