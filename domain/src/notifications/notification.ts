export type NotificationCategory = 'approvals' | 'tasks' | 'rewards' | 'members';

export const NOTIFICATION_CATEGORIES = {
  // `subjectId` is a task id.
  submissionReceived: 'approvals',
  submissionApproved: 'approvals',
  submissionRejected: 'approvals',
  taskStarsChanged: 'tasks',
  taskDeadlineChanged: 'tasks',
  taskArchived: 'tasks',
  enrollmentReleased: 'tasks',
  seriesPaused: 'tasks',
  // `subjectId` is a reward id.
  rewardFunded: 'rewards',
  starsRefunded: 'rewards',
  // `subjectId` is a redemption id.
  redemptionRequested: 'rewards',
  redemptionFulfilled: 'rewards',
  // `subjectId` is the group id.
  memberJoined: 'members',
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
}

export interface UserNotification extends NotificationContent {
  id: string;
  userId: string;
  groupId: string;
  read: boolean;
  createdAt: number;
  /** The field of the TTL policy. */
  expiresAt: number;
}
