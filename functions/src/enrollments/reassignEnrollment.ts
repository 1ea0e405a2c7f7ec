import {
  buildNewEnrollment,
  findReassignError,
  throwIfError,
  type ReassignEnrollmentInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTaskAndEnrollment } from './enrollmentDocuments';
import { readUserWithdrawal, writeWithdrawal } from './withdrawal';

export async function reassignEnrollment(
  context: GroupCommandContext,
  { taskId, userId, newUserId }: ReassignEnrollmentInput,
): Promise<void> {
  const { group, userId: actorId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, newUserId);
  throwIfError(findReassignError(task, userId, newUserId, group));
  const withdrawal = await readUserWithdrawal(context, task, userId);

  writeWithdrawal(context, withdrawal, [buildNewEnrollment(task, newUserId, now, enrollment)]);
  notifyAboutTask(context, task, [userId], { type: 'enrollmentReleased', actorId });
  notifyAboutTask(context, task, [newUserId], { type: 'enrollmentReassigned', actorId });
}
