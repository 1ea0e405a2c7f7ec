import { isAbsent, type Absence } from '../absences';
import { getMissTime } from '../enrollments';
import type { TaskSeries, UpcomingDate } from '../series';
import { getRemainingCapacity, type Task } from '../tasks';
import type { ReminderTarget, TargetType } from './reminder';
import {
  getTargetStatus,
  getTargetTime,
  isRedemption,
  isSeries,
  isTask,
  type TargetDocument,
} from './targetRules';

/** All that decides the dates of a target. */
export interface TargetState {
  document: TargetDocument;
  /** The current tasks of a series. Empty for any other target. */
  occurrences: Task[];
  /** The absences of the target's group. */
  absences: Absence[];
}

/** One date of a target. Its type is `taskSeries` only while the date has no task yet. */
export interface TargetDate extends ReminderTarget {
  title: string;
  emoji: string;
  /** The time that reminder offsets count from. */
  targetAt: number;
  /** The last time at which a reminder may fire, or null when only a change of state ends it. */
  endAt: number | null;
}

type SingleDateTarget = Exclude<TargetDocument, TaskSeries>;

function getTargetType(target: SingleDateTarget): TargetType {
  if (isTask(target)) {
    return 'taskDeadline';
  }
  return isRedemption(target) ? 'fulfillment' : 'rewardExpiry';
}

function getEndTime(target: SingleDateTarget, userId: string, targetAt: number): number | null {
  if (isTask(target) && target.enrolledUserIds.includes(userId)) {
    // Overdue work reminds until just before it is missed.
    return Math.max(targetAt, (getMissTime(target) ?? targetAt) - 1);
  }
  return isRedemption(target) ? null : targetAt;
}

/** Empty unless `target` is pending for `userId`. */
function listSingleDate(target: SingleDateTarget, userId: string, now: number): TargetDate[] {
  const targetAt = getTargetTime(target);
  const isReleasedByAbsence = isTask(target) && target.absentUserIds.includes(userId);
  if (
    targetAt === null ||
    isReleasedByAbsence ||
    getTargetStatus(target, userId, now) !== 'pending'
  ) {
    return [];
  }
  const { id: targetId, groupId, title, emoji } = target;
  const endAt = getEndTime(target, userId, targetAt);
  return [{ groupId, targetType: getTargetType(target), targetId, title, emoji, targetAt, endAt }];
}

/** Whether `userId` is enrolled in the occurrence or may take it. */
export function isOccurrenceAvailable(task: Task, userId: string): boolean {
  return task.enrolledUserIds.includes(userId) || getRemainingCapacity(task) > 0;
}

export function buildUpcomingDate(
  { id: targetId, groupId, title, emoji }: TaskSeries,
  { deadline }: UpcomingDate,
): TargetDate {
  return {
    groupId,
    targetType: 'taskSeries',
    targetId,
    title,
    emoji,
    targetAt: deadline,
    endAt: deadline,
  };
}

/**
 * The dates on which `userId` can still act. For a series these are the occurrences that the user
 * is or will be enrolled in, or may take, outside their absences.
 */
export function listPendingDates(state: TargetState, userId: string, now: number): TargetDate[] {
  const { document, occurrences } = state;
  if (!isSeries(document)) {
    return listSingleDate(document, userId, now);
  }
  const occurrenceDates = occurrences
    .filter(task => isOccurrenceAvailable(task, userId))
    .filter(({ dueDay }) => !isAbsent(state, userId, dueDay))
    .flatMap(task => listSingleDate(task, userId, now));
  const upcomingDates = document.upcomingDates
    .filter(({ userIds }) => document.assignment === null || userIds.includes(userId))
    .filter(({ deadline, dueDay }) => deadline > now && !isAbsent(state, userId, dueDay))
    .map(date => buildUpcomingDate(document, date));
  return [...occurrenceDates, ...upcomingDates].sort(
    (first, second) => first.targetAt - second.targetAt,
  );
}
