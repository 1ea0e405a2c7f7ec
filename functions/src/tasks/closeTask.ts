import { findTaskArchivedError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { closeTaskIfOpen, readTask } from './taskDocuments';

export async function closeTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  throwIfError(findTaskArchivedError(task));

  closeTaskIfOpen(context, task);
}
