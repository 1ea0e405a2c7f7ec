import {
  findDecisionError,
  getEnrollmentId,
  getMembershipId,
  getProgressId,
  isFullyApproved,
  moveEnrollees,
  TASK_PHOTO_SUBTASK_ID,
  throwIfError,
  type DecisionInput,
  type Enrollment,
  type Membership,
  type Task,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { closeTaskIfOpen, updateTaskDocument } from '../tasks/taskDocuments';
import { buildDecisionFields, updateEnrollment } from './enrollmentDocuments';

type ApprovalReferences = [
  DocumentReference<Task>,
  DocumentReference<Enrollment>,
  DocumentReference<Membership>,
];

export function listApprovalReferences(
  { database }: CommandContext,
  { groupId, taskId, userId }: DecisionInput,
): ApprovalReferences {
  return [
    database.tasks.doc(taskId),
    database.enrollments.doc(getEnrollmentId(taskId, userId)),
    database.memberships.doc(getMembershipId(groupId, userId)),
  ];
}

/** The submission holds the photos from here on, and the app listens to all remaining progress. */
function deleteProgress(
  { database, transaction }: GroupCommandContext,
  task: Task,
  enrollmentId: string,
): void {
  for (const subtaskId of [...task.subtasks.map(({ id }) => id), TASK_PHOTO_SUBTASK_ID]) {
    transaction.delete(database.progress.doc(getProgressId(enrollmentId, subtaskId)));
  }
}

export async function approveEnrollment(
  context: GroupCommandContext,
  { taskId, userId, submissionNumber }: DecisionInput,
  [task, enrollment, membership]: DocumentsOf<ApprovalReferences>,
): Promise<void> {
  const { group, userId: adminId, now } = context;
  assertInGroup(task, group.id, `taskId=${taskId}`);
  assertInGroup(membership, group.id, `userId=${userId}`);
  assertInGroup(enrollment, group.id, `The enrollment of userId=${userId}`);
  if (enrollment.state === 'approved') {
    return;
  }
  throwIfError(findDecisionError(enrollment, submissionNumber, adminId, group));

  // `editTask` keeps `stars` fixed while a submission is pending.
  const { stars, title, emoji } = task;
  appendLedgerEntry(context, membership, {
    delta: stars,
    reason: 'approval',
    refId: enrollment.id,
    subjectType: 'task',
    subjectId: taskId,
    title,
    emoji,
    actorId: adminId,
  });
  updateEnrollment(context, enrollment.id, {
    state: 'approved',
    ...buildDecisionFields(context, enrollment, 'approved', null),
  });
  deleteProgress(context, task, enrollment.id);

  const taskChanges = { ...moveEnrollees(task, [userId], 'approved'), finishedAt: now };
  updateTaskDocument(context, task, taskChanges);
  if (isFullyApproved({ ...task, ...taskChanges })) {
    closeTaskIfOpen(context, task);
  }
  notifyAboutTask(context, task, [userId], { type: 'submissionApproved', actorId: adminId, stars });
}
