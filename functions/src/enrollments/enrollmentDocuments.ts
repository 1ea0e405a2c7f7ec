import {
  appendHistoryEvent,
  getEnrollmentId,
  type Enrollment,
  type SubtaskProgress,
  type Task,
} from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type {
  GroupCommandContext,
  GroupTransactionContext,
  TransactionContext,
} from '../commands/commandContext';
import type { Database } from '../database/database';
import { assertInGroup, readDocuments, updateDocument } from '../database/documents';

/** `enrollment` is undefined when `userId` has never enrolled in the task. */
export async function readTaskAndEnrollment(
  { database, transaction, group }: GroupTransactionContext,
  taskId: string,
  userId: string,
): Promise<{ task: Task; enrollment: Enrollment | undefined }> {
  const [task, enrollment] = await readDocuments(
    transaction,
    database.tasks.doc(taskId),
    database.enrollments.doc(getEnrollmentId(taskId, userId)),
  );
  assertInGroup(task, group.id, `taskId=${taskId}`);
  return { task, enrollment };
}

export function queryProgress(
  database: Database,
  taskId: string,
  userId: string,
): Query<SubtaskProgress> {
  return database.progress.where('enrollmentId', '==', getEnrollmentId(taskId, userId));
}

export function updateEnrollment(
  { database, transaction }: TransactionContext,
  enrollmentId: string,
  changes: Partial<Enrollment>,
): void {
  updateDocument(transaction, database.enrollments.doc(enrollmentId), changes);
}

/** The fields that record the caller's decision on the pending submission of `enrollment`. */
export function buildDecisionFields(
  { userId, now }: GroupCommandContext,
  { history, submissionNumber }: Enrollment,
  type: 'approved' | 'rejected',
  reason: string | null,
): Pick<Enrollment, 'decidedBy' | 'decidedAt' | 'rejectReason' | 'history'> {
  return {
    decidedBy: userId,
    decidedAt: now,
    rejectReason: reason,
    history: appendHistoryEvent(history, {
      type,
      actorId: userId,
      at: now,
      submissionNumber,
      reason,
    }),
  };
}
