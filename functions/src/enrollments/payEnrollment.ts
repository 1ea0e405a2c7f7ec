import {
  applyApproval,
  getDay,
  type Approval,
  type Enrollment,
  type Membership,
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { deleteSubmittedProgress } from './progressDocuments';
import { saveTask } from './saveTask';

export type ApprovalDocuments = [Task, Enrollment, Membership];

function buildApproval(
  { group, now }: GroupCommandContext,
  task: Task,
  { submission, submissionNumber }: Enrollment,
  method: Approval['method'],
): Approval {
  const time = { at: now, day: getDay(now, group.timeZone) };
  // A submission keeps its value, although the task's can change between an approval and its undo.
  return method !== 'recorded' && submission
    ? { ...time, method, stars: submission.stars, submissionNumber }
    : { ...time, method, stars: task.stars, submissionNumber: submissionNumber + 1 };
}

/** Approves and pays an enrollment that the caller has validated. Returns the changed documents. */
export function payEnrollment(
  context: GroupCommandContext,
  [task, enrollment, membership]: ApprovalDocuments,
  method: Approval['method'],
): ApprovalDocuments {
  const actorId = method === 'automatic' ? null : context.userId;
  const approval = buildApproval(context, task, enrollment, method);
  const approvedEnrollment = applyApproval(enrollment, approval, actorId);

  const savedTask = saveTask(context, task, { ...task, finishedAt: context.now }, [
    approvedEnrollment,
  ]);
  const savedMembership = appendLedgerEntry(context, membership, {
    delta: approval.stars,
    reason: 'approval',
    approval,
    refId: enrollment.id,
    subjectType: 'task',
    subjectId: task.id,
    title: task.title,
    emoji: task.emoji,
    actorId,
  });
  if (method !== 'recorded') {
    deleteSubmittedProgress(context, enrollment);
  }
  if (method !== 'automatic') {
    const type = method === 'recorded' ? 'completionRecorded' : 'submissionApproved';
    notifyAboutTask(context, task, [enrollment.userId], { type, actorId, stars: approval.stars });
  }
  return [savedTask, approvedEnrollment, savedMembership];
}
