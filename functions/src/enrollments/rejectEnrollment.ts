import {
  applyRejection,
  findDecisionError,
  throwIfError,
  type RejectEnrollmentInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTaskAndEnrollment } from './enrollmentDocuments';
import { saveTask } from './saveTask';
import { readWithdrawal, writeWithdrawal } from './withdrawal';

export async function rejectEnrollment(
  context: GroupCommandContext,
  { taskId, userId, submissionNumber, reason }: RejectEnrollmentInput,
): Promise<void> {
  const { group, userId: adminId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  assertInGroup(enrollment, group.id, `The enrollment of userId=${userId}`);
  throwIfError(findDecisionError(enrollment, submissionNumber, adminId, group));

  const rejectedEnrollment = applyRejection(enrollment, adminId, reason, now);
  if (group.memberIds.includes(userId)) {
    saveTask(context, task, task, [rejectedEnrollment]);
  } else {
    // A former member cannot submit again, so the enrollment would hold its capacity forever.
    writeWithdrawal(context, await readWithdrawal(context, task, [userId]), [rejectedEnrollment]);
  }
  notifyAboutTask(context, task, [userId], {
    type: 'submissionRejected',
    actorId: adminId,
    note: reason,
  });
}
