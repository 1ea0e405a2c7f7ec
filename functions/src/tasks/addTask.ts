import { findOpenTaskLimitError, throwIfError, type AddTaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { countLimitedOpenTasks } from './taskDocuments';
import { buildEditableFields, NEW_TASK_FIELDS } from './taskFields';

export async function addTask(
  context: GroupCommandContext,
  input: AddTaskInput,
): Promise<{ taskId: string }> {
  const { database, transaction, group, userId, now } = context;
  const openTaskCount = await countLimitedOpenTasks(context);
  throwIfError(findOpenTaskLimitError(group, openTaskCount, now));

  const reference = database.tasks.doc();
  transaction.create(reference, {
    ...NEW_TASK_FIELDS,
    ...buildEditableFields(input),
    id: reference.id,
    seriesId: reference.id,
    groupId: group.id,
    createdBy: userId,
    createdAt: now,
  });
  return { taskId: reference.id };
}
