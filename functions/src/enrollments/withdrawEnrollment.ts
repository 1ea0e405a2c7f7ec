import { findWithdrawError, throwIfError, type EnrollmentInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readReferences } from '../database/documents';
import { queryMemberReminders } from '../reminders/reminderQueries';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTask } from '../tasks/taskDocuments';
import { readWithdrawal, writeWithdrawal } from './withdrawal';

export async function withdrawEnrollment(
  context: GroupCommandContext,
  { taskId, userId }: EnrollmentInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  throwIfError(findWithdrawError(task, userId, context.membership));
  const memberReminders = queryMemberReminders(context.database, { groupId: task.groupId, userId });
  const [withdrawal, reminderReferences] = await Promise.all([
    readWithdrawal(context, task, [userId]),
    readReferences(context.transaction, memberReminders.where('targetId', '==', taskId)),
  ]);

  writeWithdrawal(context, withdrawal);
  // The task does not record who withdrew, so the app could not stop these reminders itself.
  deleteDocuments(context.transaction, reminderReferences);
  notifyAboutTask(context, task, [userId], { type: 'enrollmentReleased', actorId: context.userId });
}
