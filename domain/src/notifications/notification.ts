import type { RefundCause } from '../ledger';

/** `chat` has no notification type: it covers the messages that a background run announces. */
export type NotificationCategory = 'approvals' | 'tasks' | 'rewards' | 'members' | 'chat';

export const NOTIFICATION_CATEGORIES = {
  // `subjectId` is a task id.
  submissionReceived: 'approvals',
  submissionApproved: 'approvals',
  submissionRejected: 'approvals',
  completionRecorded: 'approvals',
  approvalRevoked: 'approvals',
  taskCreditRequested: 'approvals',
  enrollmentOffered: 'tasks',
  offerTaken: 'tasks',
  enrollmentReassigned: 'tasks',
  completionRequested: 'tasks',
  taskAdded: 'tasks',
  taskAssigned: 'tasks',
  turnAssigned: 'tasks',
  taskSubtasksChanged: 'tasks',
  taskStarsChanged: 'tasks',
  taskDeadlineChanged: 'tasks',
  taskReminderDropped: 'tasks',
  taskArchived: 'tasks',
  enrollmentReleased: 'tasks',
  seriesUnassigned: 'tasks',
  // `subjectId` is a reward id.
  rewardAdded: 'rewards',
  rewardRenamed: 'rewards',
  rewardExpiryChanged: 'rewards',
  rewardReminderDropped: 'rewards',
  rewardFunded: 'rewards',
  starsRefunded: 'rewards',
  // `subjectId` is a redemption id.
  redemptionRequested: 'rewards',
  redemptionFulfilled: 'rewards',
  // `subjectId` is the group id.
  seriesPaused: 'tasks',
  balanceAdjusted: 'approvals',
  memberJoined: 'members',
  memberLeft: 'members',
  groupLeft: 'members',
  memberRemoved: 'members',
  groupDeleted: 'members',
  joinDenied: 'members',
  roleChanged: 'members',
  // `subjectId` is a message id.
  messageReported: 'members',
} as const satisfies Record<string, NotificationCategory>;

export type NotificationType = keyof typeof NOTIFICATION_CATEGORIES;

/** Holds no display name: the app resolves `actorId`, so renames and deletions apply to it. */
export interface NotificationContent {
  type: NotificationType;
  /** Who caused it, or null for a scheduled job or a non-member. */
  actorId: string | null;
  subjectId: string;
  /** The title and emoji of the task, reward or group. */
  title: string;
  emoji: string;
  stars?: number;
  /** A rejection reason, a fulfillment note or the new role. */
  note?: string;
  previousTitle?: string;
  refundCause?: RefundCause;
  /** For a redemption: false when the actor is only the last contributor to a group reward. */
  isIndividualReward?: boolean;
  /** For a dropped reminder: true when its date was removed, and false when it was moved. */
  isDateRemoved?: boolean;
}

export interface UserNotification extends NotificationContent {
  id: string;
  userId: string;
  groupId: string;
  /** The number of events in a batch, whose other fields are the latest event's. Absent for one. */
  eventCount?: number;
  read: boolean;
  createdAt: number;
  /** The field of the TTL policy. */
  expiresAt: number;
}
