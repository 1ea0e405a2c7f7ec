import { findNotifyEnrolleesError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTask } from '../tasks/taskDocuments';
import { saveTask } from './saveTask';

export async function notifyEnrollees(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const { userId: actorId, now } = context;
  const task = await readTask(context, taskId);
  throwIfError(findNotifyEnrolleesError(task, actorId, now));

  saveTask(context, task, { ...task, enrolleesNotifiedAt: now });
  notifyAboutTask(context, task, task.enrolledUserIds, { type: 'completionRequested', actorId });
}
