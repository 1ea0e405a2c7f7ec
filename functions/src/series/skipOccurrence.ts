import {
  findSkipOccurrenceError,
  markSkipped,
  throwIfError,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readTask } from '../tasks/taskDocuments';
import { transitionTask } from './transitionTask';

export async function skipOccurrence(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const storedTask = await readTask(context, taskId);
  throwIfError(findSkipOccurrenceError(storedTask));

  await transitionTask(context, storedTask, task => markSkipped(task, context.now), {
    reassignsCurrentTurn: true,
  });
}
