import { findPendingSubmissionsError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments } from '../database/documents';
import { readWithdrawal, writeWithdrawal } from '../enrollments/withdrawal';
import { readTargetReminders } from '../reminders/reminderQueries';
import { notifyAboutTask } from './notifyAboutTask';
import { readTask, updateTaskDocument } from './taskDocuments';
import { NO_SERIES_FIELDS } from './taskFields';

export async function archiveTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  throwIfError(findPendingSubmissionsError(task));
  const [withdrawal, reminderReferences] = await Promise.all([
    readWithdrawal(context, task, task.enrolledUserIds),
    readTargetReminders(context, taskId),
  ]);

  writeWithdrawal(context, withdrawal);
  updateTaskDocument(context, task, { status: 'archived', ...NO_SERIES_FIELDS });
  deleteDocuments(context.transaction, reminderReferences);
  notifyAboutTask(context, task, task.enrolledUserIds, {
    type: 'taskArchived',
    actorId: context.userId,
  });
}
