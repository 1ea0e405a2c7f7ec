import {
  findDecisionError,
  moveEnrollees,
  throwIfError,
  type RejectEnrollmentInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { updateTaskDocument } from '../tasks/taskDocuments';
import {
  buildDecisionFields,
  readTaskAndEnrollment,
  updateEnrollment,
} from './enrollmentDocuments';
import { readWithdrawal, writeWithdrawal } from './withdrawal';

export async function rejectEnrollment(
  context: GroupCommandContext,
  { taskId, userId, submissionNumber, reason }: RejectEnrollmentInput,
): Promise<void> {
  const { group, userId: adminId } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  assertInGroup(enrollment, group.id, `The enrollment of userId=${userId}`);
  throwIfError(findDecisionError(enrollment, submissionNumber, adminId, group));

  if (group.memberIds.includes(userId)) {
    updateEnrollment(context, enrollment.id, { state: 'enrolled' });
    updateTaskDocument(context, task, moveEnrollees(task, [userId], 'enrolled'));
  } else {
    // A former member cannot submit again, so the enrollment would hold its capacity forever.
    writeWithdrawal(context, await readWithdrawal(context, task, [userId]));
  }
  updateEnrollment(
    context,
    enrollment.id,
    buildDecisionFields(context, enrollment, 'rejected', reason),
  );
  notifyAboutTask(context, task, [userId], {
    type: 'submissionRejected',
    actorId: adminId,
    note: reason,
  });
}
