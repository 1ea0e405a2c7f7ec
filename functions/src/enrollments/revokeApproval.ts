import {
  applyAdminRevocation,
  applyOwnRevocation,
  canRevokeOwnApproval,
  findReopenTaskError,
  findRevokeError,
  isExemptFromMiss,
  moveEnrollee,
  throwIfError,
  type DecisionInput,
  type Enrollment,
  type Group,
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { countLimitedOpenTasks } from '../tasks/taskDocuments';
import type { ApprovalReferences } from './enrollmentDocuments';
import { restoreSubmittedProgress } from './progressDocuments';
import { saveTask } from './saveTask';

/** Whether a departure, a skip or an absence would have released the work, had it not been approved. */
function isReleased({ state, userId }: Enrollment, task: Task, group: Group): boolean {
  return state === 'missed'
    ? isExemptFromMiss(task, userId, group)
    : state === 'enrolled' && !group.memberIds.includes(userId);
}

function buildRevokedEnrollment(
  { group, userId: actorId, now }: GroupCommandContext,
  task: Task,
  enrollment: Enrollment,
): Enrollment {
  const { userId } = enrollment;
  if (actorId === userId && canRevokeOwnApproval(task, userId, now)) {
    return applyOwnRevocation(enrollment, now);
  }
  const revokedEnrollment = applyAdminRevocation(enrollment, actorId, now);
  return isReleased(revokedEnrollment, task, group)
    ? { ...revokedEnrollment, state: 'withdrawn' }
    : revokedEnrollment;
}

async function canReopenTask(context: GroupCommandContext, task: Task): Promise<boolean> {
  if (!task.isClosedByApproval || task.isSkipped) {
    return false;
  }
  const openTaskCount = await countLimitedOpenTasks(context);
  return !findReopenTaskError(task, context.group, openTaskCount, context.now);
}

/** `task` no longer lists the revoked approval. */
async function readStatusFields(
  context: GroupCommandContext,
  task: Task,
): Promise<Pick<Task, 'status' | 'finishedAt'>> {
  const status = (await canReopenTask(context, task)) ? 'open' : task.status;
  const isUnfinished = status === 'open' && task.approvedUserIds.length === 0;
  return { status, finishedAt: isUnfinished ? null : task.finishedAt };
}

export async function revokeApproval(
  context: GroupCommandContext,
  { taskId, userId, submissionNumber }: DecisionInput,
  [task, enrollment, membership]: DocumentsOf<ApprovalReferences>,
): Promise<void> {
  const { group, userId: actorId, now } = context;
  assertInGroup(task, group.id, `taskId=${taskId}`);
  assertInGroup(membership, group.id, `userId=${userId}`);
  throwIfError(findRevokeError(task, submissionNumber, membership, context.membership, now));
  if (!enrollment?.approval) {
    throw new Error(
      `taskId=${taskId} lists an approval that the enrollment of userId=${userId} lacks`,
    );
  }
  const { approval } = enrollment;
  const revokedEnrollment = buildRevokedEnrollment(context, task, enrollment);
  const statusFields = await readStatusFields(context, moveEnrollee(task, revokedEnrollment));

  saveTask(context, task, { ...task, ...statusFields }, [revokedEnrollment]);
  appendLedgerEntry(context, membership, {
    delta: -approval.stars,
    reason: 'reversal',
    approval,
    refId: enrollment.id,
    subjectType: 'task',
    subjectId: taskId,
    title: task.title,
    emoji: task.emoji,
    actorId,
  });
  if (approval.method !== 'recorded') {
    restoreSubmittedProgress(context, enrollment);
  }
  notifyAboutTask(context, task, [userId], {
    type: 'approvalRevoked',
    actorId,
    stars: approval.stars,
  });
}
