import { findReopenTaskError, markReopened, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { transitionTask } from '../series/transitionTask';
import { countLimitedOpenTasks, readTask } from './taskDocuments';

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

  await transitionTask(
    context,
    task,
    (closedTask, rotationIndex) => markReopened(closedTask, context.group, rotationIndex),
    { reassignsCurrentTurn: true },
  );
}
