import { findReopenTaskError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { countLimitedOpenTasks, readTask, updateTaskDocument } from './taskDocuments';

export async function reopenTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  if (task.status === 'open') {
    return;
  }
  const openTaskCount = await countLimitedOpenTasks(context);
  throwIfError(findReopenTaskError(task, context.group, openTaskCount, context.now));

  // The task stays in the Done list of each approved member, which `finishedAt` orders.
  const finishedAt = task.approvedUserIds.length > 0 ? task.finishedAt : null;
  updateTaskDocument(context, task, { status: 'open', finishedAt });
}
