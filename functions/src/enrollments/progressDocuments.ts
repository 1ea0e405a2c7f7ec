import {
  getEnrollmentId,
  getProgressId,
  listSubmittedProgress,
  type Enrollment,
  type SubtaskProgress,
} from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';

// An enrollment needs one document per subtask and one for the task photo. Clients create them, so
// without a limit a member could make the transaction that removes them too large to commit.
const MAX_PROGRESS_DOCUMENTS = 100;

export function queryProgress(
  database: Database,
  taskId: string,
  userId: string,
): Query<SubtaskProgress> {
  return database.progress
    .where('enrollmentId', '==', getEnrollmentId(taskId, userId))
    .limit(MAX_PROGRESS_DOCUMENTS);
}

/** An approved submission holds the ticks and photos itself. */
export function deleteSubmittedProgress(
  { database, transaction }: TransactionContext,
  { id, submission }: Enrollment,
): void {
  for (const { subtaskId } of submission ? listSubmittedProgress(submission) : []) {
    transaction.delete(database.progress.doc(getProgressId(id, subtaskId)));
  }
}

/** The inverse of `deleteSubmittedProgress`. */
export function restoreSubmittedProgress(
  { database, transaction }: TransactionContext,
  { id: enrollmentId, groupId, taskId, userId, submission }: Enrollment,
): void {
  for (const entry of submission ? listSubmittedProgress(submission) : []) {
    const id = getProgressId(enrollmentId, entry.subtaskId);
    transaction.set(database.progress.doc(id), {
      ...entry,
      id,
      groupId,
      taskId,
      userId,
      enrollmentId,
    });
  }
}
