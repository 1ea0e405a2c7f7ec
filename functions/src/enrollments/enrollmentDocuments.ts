import {
  getEnrollmentId,
  getMembershipId,
  type Enrollment,
  type EnrollmentInput,
  type Membership,
  type Task,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type {
  CommandContext,
  GroupTransactionContext,
  TransactionContext,
} from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';

/** A task, an enrollment in it and the enrollee's membership. */
export type ApprovalReferences = [
  DocumentReference<Task>,
  DocumentReference<Enrollment>,
  DocumentReference<Membership>,
];

export function listApprovalReferences(
  { database }: CommandContext,
  { groupId, taskId, userId }: EnrollmentInput,
): ApprovalReferences {
  return [
    database.tasks.doc(taskId),
    database.enrollments.doc(getEnrollmentId(taskId, userId)),
    database.memberships.doc(getMembershipId(groupId, userId)),
  ];
}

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

/** In the order of `userIds`, with undefined for a user who has never enrolled in the task. */
export function readEnrollments(
  { database, transaction }: TransactionContext,
  taskId: string,
  userIds: string[],
): Promise<(Enrollment | undefined)[]> {
  return readDocuments(
    transaction,
    ...userIds.map(userId => database.enrollments.doc(getEnrollmentId(taskId, userId))),
  );
}
