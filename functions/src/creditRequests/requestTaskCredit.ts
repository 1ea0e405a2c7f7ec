import { getEnrolleeState, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTask } from '../tasks/taskDocuments';

/** Tells the admins of finished work that arrived after its task had closed or filled. */
export async function requestTaskCredit(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const { group, userId } = context;
  const task = await readTask(context, taskId);
  if (getEnrolleeState(task, userId) !== 'approved') {
    notifyAboutTask(context, task, group.adminIds, {
      type: 'taskCreditRequested',
      actorId: userId,
    });
  }
}
