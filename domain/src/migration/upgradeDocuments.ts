import { applyReadMark, INITIAL_READ_TIMES, type Message, type ReadTimes } from '../chat';
import { getDay } from '../days';
import { getMissTime, type Approval, type Enrollment } from '../enrollments';
import { DEFAULT_TIME_ZONE, type Group } from '../groups';
import type { LedgerEntry } from '../ledger';
import type { UserNotification } from '../notifications';
import { FREE_PLAN_LIMITS, type EntitlementStatus } from '../plans';
import type { Reward } from '../rewards';
import { buildDeadlineFields, isFullyApproved, NO_ENROLLEES, type Task } from '../tasks';
import type {
  EnrollmentV1,
  GroupV1,
  LedgerEntryV1,
  NotificationV1,
  RewardV1,
  TaskV1,
} from './documentsV1';

// Each function turns a format 1 document into the current format, for both `npm run migrate` and
// the device's cache. `timeZone` is the upgraded group's.

/** In format 1, only this many of a group's newest messages could be unread. */
export const RECENT_MESSAGE_COUNT_V1 = 100;

/**
 * Format 1 copied the creator's entitlement unchanged. A free group now has an expiry date only if
 * it has had Premium.
 */
function upgradeGroupEntitlement(group: GroupV1, hasGroupReward: boolean): EntitlementStatus {
  const { entitlement, createdAt, memberIds } = group;
  if (entitlement.expiresAt === null ? entitlement.active : entitlement.expiresAt > createdAt) {
    return entitlement;
  }
  // A transfer of the creator role left no record of when Premium ended.
  const hadPremium = hasGroupReward || memberIds.length > FREE_PLAN_LIMITS.maxMembers;
  return { active: false, expiresAt: hadPremium ? createdAt + 1 : null };
}

/** With a `timeZone` of null, the group has the default zone until an admin's app sets one. */
export function upgradeGroup(
  group: GroupV1,
  { timeZone, hasGroupReward }: { timeZone: string | null; hasGroupReward: boolean },
): Group {
  return {
    ...group,
    timeZone: timeZone ?? DEFAULT_TIME_ZONE,
    isTimeZoneSet: timeZone !== null,
    isApprovalRequiredByDefault: true,
    absences: [],
    entitlement: upgradeGroupEntitlement(group, hasGroupReward),
  };
}

function deriveApproval(enrollment: EnrollmentV1 | undefined, timeZone: string): Approval | null {
  if (enrollment?.state !== 'approved' || !enrollment.submission || enrollment.decidedAt === null) {
    return null;
  }
  return {
    method: 'reviewed',
    stars: enrollment.submission.stars,
    submissionNumber: enrollment.submissionNumber,
    at: enrollment.decidedAt,
    day: getDay(enrollment.decidedAt, timeZone),
  };
}

interface TaskSources extends Pick<Task, 'recurrence' | 'nextOccurrenceAt'> {
  /** The enrollments of the task's `approvedUserIds`. */
  approvedEnrollments: EnrollmentV1[];
  timeZone: string;
}

export function upgradeTask(
  { seriesStartAt, isSeriesPaused, nextOccurrenceId, ...fields }: TaskV1,
  { recurrence, nextOccurrenceAt, approvedEnrollments, timeZone }: TaskSources,
): Task {
  const { deadline, status, finishedAt, createdAt } = fields;
  const task: Task = {
    ...NO_ENROLLEES,
    ...fields,
    ...buildDeadlineFields(deadline, timeZone),
    assignment: null,
    approvalRequired: true,
    isDueDayOnly: false,
    isSkipped: false,
    isAutoSkipped: false,
    absentUserIds: [],
    // An edit could remove the deadline of an earlier occurrence, and a recurrence requires one.
    recurrence: deadline === null ? null : recurrence,
    nextOccurrenceAt,
    finishedAt: status === 'archived' ? (finishedAt ?? createdAt) : finishedAt,
    approvals: approvedEnrollments.flatMap(enrollment => {
      const approval = deriveApproval(enrollment, timeZone);
      return approval ? { ...approval, userId: enrollment.userId } : [];
    }),
  };
  return {
    ...task,
    isClosedByApproval: status === 'closed' && isFullyApproved(task),
    missCheckAt: task.enrolledUserIds.length > 0 ? getMissTime(task) : null,
  };
}

/** Abandoned work stays enrolled until `markMissedEnrollments` runs. `dueDay` is the task's. */
export function upgradeEnrollment(
  enrollment: EnrollmentV1,
  dueDay: string | null,
  timeZone: string,
): Enrollment {
  return {
    ...enrollment,
    dueDay,
    approval: deriveApproval(enrollment, timeZone),
    isReviewRequired: enrollment.history.some(({ type }) => type === 'rejected'),
    fieldsBeforeApproval: null,
  };
}

/** `enrollment` is the one that an approval row paid. */
export function upgradeLedgerEntry(
  entry: LedgerEntryV1,
  enrollment: EnrollmentV1 | undefined,
  timeZone: string,
): LedgerEntry {
  return {
    ...entry,
    day: getDay(entry.at, timeZone),
    approval: deriveApproval(enrollment, timeZone),
    note: null,
  };
}

export function upgradeReward(reward: RewardV1): Reward {
  return { ...reward, eligibleUserIds: null };
}

/** For an entitlement or a purchase. The next `refreshEntitlements` corrects a sandbox purchase. */
export function upgradeBillingDocument<Document extends object>(
  document: Document,
): Document & { isSandbox: boolean } {
  return { ...document, isSandbox: false };
}

/** The caller replaces the id. `group` is undefined on a device that has not cached it. */
export function upgradeNotification(
  { type, ...fields }: NotificationV1,
  group: GroupV1 | undefined,
): UserNotification {
  if (type === 'seriesPaused' && group) {
    // In format 1, the subject was the series' newest occurrence.
    return { ...fields, type, subjectId: group.id, title: group.name, emoji: group.emoji };
  }
  return { ...fields, type: type === 'joinRefused' ? 'joinDenied' : type };
}

/**
 * What format 1 counted as read without a stored mark: all but the newest messages of a group, and
 * each channel up to the user's own latest message. `messages` are one group's, newest first.
 */
export function deriveReadTimes(
  messages: Message[],
  userId: string,
  storedTimes = INITIAL_READ_TIMES,
): ReadTimes {
  const groupReadTime = Math.max(
    storedTimes.groupReadTime,
    messages[RECENT_MESSAGE_COUNT_V1]?.sentAt ?? 0,
  );
  return messages
    .filter(({ senderId }) => senderId === userId)
    .map(message => ({ ...message, userId }))
    .reduce(applyReadMark, { groupReadTime, channelReadTimes: storedTimes.channelReadTimes });
}
