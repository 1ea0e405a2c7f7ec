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

// An enrollment needs one document per subtask and one for the task photo. Clients create them, so
// without a limit a member could make the transaction that removes them too large to commit.
const MAX_PROGRESS_DOCUMENTS = 100;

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
  return database.progress
    .where('enrollmentId', '==', getEnrollmentId(taskId, userId))
    .limit(MAX_PROGRESS_DOCUMENTS);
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
