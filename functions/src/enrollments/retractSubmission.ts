import {
  appendHistoryEvent,
  findRetractError,
  moveEnrollees,
  throwIfError,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { updateTaskDocument } from '../tasks/taskDocuments';
import { readTaskAndEnrollment, updateEnrollment } from './enrollmentDocuments';

export async function retractSubmission(
  context: GroupCommandContext,
  { groupId, taskId }: TaskInput,
): Promise<void> {
  const { userId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  assertInGroup(enrollment, groupId, `The enrollment of userId=${userId}`);
  throwIfError(findRetractError(task, userId));

  updateEnrollment(context, enrollment.id, {
    state: 'enrolled',
    submission: null,
    submittedAt: null,
    history: appendHistoryEvent(enrollment.history, {
      type: 'retracted',
      actorId: userId,
      at: now,
      submissionNumber: enrollment.submissionNumber,
      reason: null,
    }),
  });
  updateTaskDocument(context, task, moveEnrollees(task, [userId], 'enrolled'));
}
