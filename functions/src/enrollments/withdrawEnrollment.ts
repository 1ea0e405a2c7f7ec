import { findWithdrawError, throwIfError, type EnrollmentInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTask } from '../tasks/taskDocuments';
import { readUserWithdrawal, writeWithdrawal } from './withdrawal';

export async function withdrawEnrollment(
  context: GroupCommandContext,
  { taskId, userId }: EnrollmentInput,
): Promise<void> {
  const task = await readTask(context, taskId);
  throwIfError(findWithdrawError(task, userId, context.membership));

  writeWithdrawal(context, await readUserWithdrawal(context, task, userId));
  notifyAboutTask(context, task, [userId], { type: 'enrollmentReleased', actorId: context.userId });
}
