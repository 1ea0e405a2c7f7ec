import { applyRetraction, findRetractError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { readTaskAndEnrollment } from './enrollmentDocuments';
import { saveTask } from './saveTask';

export async function retractSubmission(
  context: GroupCommandContext,
  { groupId, taskId }: TaskInput,
): Promise<void> {
  const { userId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  assertInGroup(enrollment, groupId, `The enrollment of userId=${userId}`);
  throwIfError(findRetractError(task, userId));

  saveTask(context, task, task, [applyRetraction(enrollment, now)]);
}
