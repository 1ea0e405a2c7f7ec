import type { Documents } from '../documents';
import type { Enrollment } from '../enrollments';
import type { Group } from '../groups';
import type { LedgerEntry } from '../ledger';
import type { UserNotification } from '../notifications';
import type { Entitlement } from '../plans';
import type { Reward } from '../rewards';
import type { Task } from '../tasks';

// The documents of format 1 whose shape has changed since.

export type GroupV1 = Pick<
  Group,
  | 'id'
  | 'name'
  | 'emoji'
  | 'creatorId'
  | 'createdAt'
  | 'entitlement'
  | 'memberIds'
  | 'adminIds'
  | 'nextColorIndex'
  | 'isDeleting'
>;

/** Only the newest occurrence of a series has a `recurrence` and a `seriesStartAt`. */
export type TaskV1 = Pick<
  Task,
  | 'id'
  | 'groupId'
  | 'title'
  | 'description'
  | 'emoji'
  | 'stars'
  | 'deadline'
  | 'maxEnrollees'
  | 'photoRequired'
  | 'subtasks'
  | 'recurrence'
  | 'seriesId'
  | 'status'
  | 'createdBy'
  | 'createdAt'
  | 'enrolledUserIds'
  | 'submittedUserIds'
  | 'approvedUserIds'
  | 'hasSubmissions'
  | 'finishedAt'
> & { seriesStartAt: number | null; isSeriesPaused: boolean; nextOccurrenceId: string | null };

export type EnrollmentV1 = Pick<
  Enrollment,
  | 'id'
  | 'groupId'
  | 'taskId'
  | 'userId'
  | 'state'
  | 'enrolledAt'
  | 'submissionNumber'
  | 'submission'
  | 'submittedAt'
  | 'rejectReason'
  | 'decidedBy'
  | 'decidedAt'
  | 'history'
>;

export type LedgerEntryV1 = Pick<
  LedgerEntry,
  | 'id'
  | 'groupId'
  | 'userId'
  | 'delta'
  | 'reason'
  | 'refundCause'
  | 'refId'
  | 'at'
  | 'sequence'
  | 'balanceAfter'
  | 'subjectType'
  | 'subjectId'
  | 'title'
  | 'emoji'
  | 'actorId'
>;

export type RewardV1 = Omit<Reward, 'eligibleUserIds'>;

export type NotificationV1 = Omit<UserNotification, 'type'> & {
  type: UserNotification['type'] | 'joinRefused';
};

interface ChangedDocumentsV1 {
  entitlements: Omit<Entitlement, 'isSandbox'>;
  groups: GroupV1;
  tasks: TaskV1;
  enrollments: EnrollmentV1;
  ledger: LedgerEntryV1;
  rewards: RewardV1;
  notifications: NotificationV1;
}

export type DocumentsV1 = Omit<Documents, keyof ChangedDocumentsV1> & ChangedDocumentsV1;
