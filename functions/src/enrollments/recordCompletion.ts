import {
  buildNewEnrollment,
  findRecordCompletionError,
  throwIfError,
  type Enrollment,
  type EnrollmentInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import { clearNotifications } from '../notifications/clearNotifications';
import type { ApprovalReferences } from './enrollmentDocuments';
import { payEnrollment } from './payEnrollment';

export async function recordCompletion(
  context: GroupCommandContext,
  { taskId, userId }: EnrollmentInput,
  [task, storedEnrollment, membership]: DocumentsOf<ApprovalReferences>,
): Promise<void> {
  const { group, userId: adminId, now } = context;
  assertInGroup(task, group.id, `taskId=${taskId}`);
  assertInGroup(membership, group.id, `userId=${userId}`);
  if (storedEnrollment?.state === 'approved') {
    return;
  }
  throwIfError(findRecordCompletionError(task, userId, adminId, group));

  // A member who is not enrolled starts as withdrawn, which is the state that revoking restores.
  const enrollment: Enrollment =
    storedEnrollment && storedEnrollment.state !== 'withdrawn'
      ? storedEnrollment
      : { ...buildNewEnrollment(task, userId, now, storedEnrollment), state: 'withdrawn' };
  const method = enrollment.state === 'submitted' ? 'reviewed' : 'recorded';
  payEnrollment(context, [task, enrollment, membership], method);
  clearNotifications(context, group.adminIds, {
    type: 'taskCreditRequested',
    subjectId: taskId,
    actorId: userId,
  });
}
