import {
  findEnrollError,
  getEnrollmentId,
  moveEnrollees,
  throwIfError,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateTaskDocument } from '../tasks/taskDocuments';
import { readTaskAndEnrollment } from './enrollmentDocuments';

export async function enrollInTask(
  context: GroupCommandContext,
  { groupId, taskId }: TaskInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  if (enrollment?.state === 'enrolled' || enrollment?.state === 'submitted') {
    return;
  }
  throwIfError(findEnrollError(task, userId, now));

  const id = getEnrollmentId(taskId, userId);
  transaction.set(database.enrollments.doc(id), {
    id,
    groupId,
    taskId,
    userId,
    state: 'enrolled',
    enrolledAt: now,
    // A reset would let a decision on an earlier submission match a new one.
    submissionNumber: enrollment?.submissionNumber ?? 0,
    submission: null,
    submittedAt: null,
    rejectReason: null,
    decidedBy: null,
    decidedAt: null,
    history: enrollment?.history ?? [],
  });
  updateTaskDocument(context, task, moveEnrollees(task, [userId], 'enrolled'));
}
