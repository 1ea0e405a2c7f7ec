import type { NotificationContent } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';

export type NotificationSubject = Pick<NotificationContent, 'type' | 'subjectId'> &
  Partial<NotificationContent>;

/** Notifications with equal keys replace each other. */
function getSubjectKey(subject: NotificationSubject, now: number): unknown[] {
  const { type, subjectId, actorId } = subject;
  switch (type) {
    case 'submissionReceived':
    case 'taskCreditRequested':
    case 'enrollmentOffered':
      return [type, subjectId, actorId];
    case 'submissionApproved':
    case 'submissionRejected':
    case 'completionRecorded':
    case 'approvalRevoked':
      return ['decision', subjectId];
    // Each of these events is a subject of its own.
    case 'starsRefunded':
    case 'balanceAdjusted':
    case 'memberJoined':
      return [subject, now];
    default:
      return [type, subjectId];
  }
}

/** The id derives from the subject, so replacing or clearing a notification needs no read. */
export function getNotificationId(
  { group, now }: GroupTransactionContext,
  userId: string,
  subject: NotificationSubject,
): string {
  return `${userId}_${deriveId(group.id, ...getSubjectKey(subject, now))}`;
}
