import { findTaskArchivedError, markClosed, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { saveTask } from '../enrollments/saveTask';
import { readTask } from './taskDocuments';

export async function closeTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  throwIfError(findTaskArchivedError(task));

  saveTask(context, task, markClosed(task, context.now));
}
