import {
  applyAvailability,
  applyRejection,
  findDecisionError,
  listAddedEnrolleeIds,
  moveEnrollee,
  throwIfError,
  type Enrollment,
  type RejectEnrollmentInput,
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { transitionTask } from '../series/transitionTask';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTaskAndEnrollment } from './enrollmentDocuments';
import { saveTask } from './saveTask';

/** A former member cannot submit again, so their work is released and their turn passes on. */
async function releaseFormerMember(
  context: GroupCommandContext,
  storedTask: Task,
  rejectedEnrollment: Enrollment,
): Promise<void> {
  const { userId } = rejectedEnrollment;
  const releasedTask = await transitionTask(context, storedTask, (task, rotationIndex) =>
    applyAvailability(context, moveEnrollee(task, rejectedEnrollment), [userId], rotationIndex),
  );
  saveTask(context, releasedTask, releasedTask, [{ ...rejectedEnrollment, state: 'withdrawn' }]);
  notifyAboutTask(context, releasedTask, listAddedEnrolleeIds(storedTask, releasedTask), {
    type: 'turnAssigned',
    actorId: null,
  });
}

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
    await releaseFormerMember(context, task, rejectedEnrollment);
  }
  notifyAboutTask(context, task, [userId], {
    type: 'submissionRejected',
    actorId: adminId,
    note: reason,
  });
}
