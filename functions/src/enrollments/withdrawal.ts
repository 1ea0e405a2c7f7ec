import type { CalendarExport, EnrollmentChange, Task } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getExportReference, removeExporter } from '../calendar/calendarExports';
import type { GroupTransactionContext, TransactionContext } from '../commands/commandContext';
import { deleteDocuments, readDocuments, readReferences } from '../database/documents';
import { queryMemberReminders } from '../reminders/reminderQueries';
import { queryProgress } from './progressDocuments';
import { saveTask } from './saveTask';

/** The result of the read step. A transaction must finish all reads before its first write. */
interface Withdrawal {
  task: Task;
  userId: string;
  obsoleteReferences: DocumentReference[];
  calendarExport?: CalendarExport;
}

/**
 * Reads the user's progress, reminders and calendar export for `task`, but not those for its
 * series. The task does not record who withdrew, so nothing could end them later.
 */
export async function readUserWithdrawal(
  context: TransactionContext,
  task: Task,
  userId: string,
): Promise<Withdrawal> {
  const { database, transaction } = context;
  const { id: targetId, groupId } = task;
  const reminders = queryMemberReminders(database, { groupId, userId });
  const [progressReferences, reminderReferences, [calendarExport]] = await Promise.all([
    readReferences(transaction, queryProgress(database, task.id, userId)),
    task.recurrence ? [] : readReferences(transaction, reminders.where('targetId', '==', targetId)),
    readDocuments(
      transaction,
      getExportReference(database, { groupId, targetType: 'taskDeadline', targetId }),
    ),
  ]);
  return {
    task,
    userId,
    obsoleteReferences: [...progressReferences, ...reminderReferences],
    calendarExport,
  };
}

/**
 * Frees the capacity and deletes the progress, so that enrolling again starts without any.
 * `otherChanges` are saved in the same step, so a replaced enrollee never leaves the task empty.
 */
export function writeWithdrawal(
  context: GroupTransactionContext,
  { task, userId, obsoleteReferences, calendarExport }: Withdrawal,
  otherChanges: EnrollmentChange[] = [],
): Task {
  deleteDocuments(context.transaction, obsoleteReferences);
  if (calendarExport) {
    removeExporter(context, calendarExport, userId);
  }
  return saveTask(context, task, task, [...otherChanges, { userId, state: 'withdrawn' }]);
}
