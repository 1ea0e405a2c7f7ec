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
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, deleteDocuments, readDocuments } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { readTargetReminders } from '../reminders/reminderQueries';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { closeTaskIfOpen, updateTask } from '../tasks/taskDocuments';
import { buildDecisionFields, updateEnrollment } from './enrollmentDocuments';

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
): Promise<void> {
  const { database, transaction, group, userId: adminId, now } = context;
  const [[task, enrollment, membership], reminderReferences] = await Promise.all([
    readDocuments(
      transaction,
      database.tasks.doc(taskId),
      database.enrollments.doc(getEnrollmentId(taskId, userId)),
      database.memberships.doc(getMembershipId(group.id, userId)),
    ),
    readTargetReminders(context, taskId),
  ]);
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
  updateTask(context, task, taskChanges);
  if (isFullyApproved({ ...task, ...taskChanges })) {
    closeTaskIfOpen(context, task);
    deleteDocuments(transaction, reminderReferences);
  }
  notifyAboutTask(context, task, [userId], { type: 'submissionApproved', actorId: adminId, stars });
}
