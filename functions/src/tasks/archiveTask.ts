import {
  findPendingSubmissionsError,
  releaseEnrollees,
  throwIfError,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments } from '../database/documents';
import { readTargetReminders } from '../reminders/reminderQueries';
import { transitionTask } from '../series/transitionTask';
import { notifyAboutTask } from './notifyAboutTask';
import { readTask } from './taskDocuments';

/** Misses stay in the statistics. Archiving the newest occurrence also ends its series. */
export async function archiveTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const storedTask = await readTask(context, taskId);
  if (storedTask.status === 'archived') {
    return;
  }
  throwIfError(findPendingSubmissionsError(storedTask));
  // The reminders of an occurrence belong to its series.
  const reminderReferences = storedTask.recurrence
    ? []
    : await readTargetReminders(context, taskId);

  await transitionTask(context, storedTask, task => ({
    ...releaseEnrollees(task, task.enrolledUserIds),
    status: 'archived',
    finishedAt: task.finishedAt ?? context.now,
  }));
  deleteDocuments(context.transaction, reminderReferences);
  notifyAboutTask(context, storedTask, storedTask.enrolledUserIds, {
    type: 'taskArchived',
    actorId: context.userId,
  });
}
