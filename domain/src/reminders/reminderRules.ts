import { DAY_MS, DomainError, MINUTE_MS } from '../common';
import type { Reward } from '../rewards';
import { UPCOMING_DAY_COUNT, type TaskSeries } from '../series';
import type { Task } from '../tasks';
import { getReminderTarget, isSameTarget, type Reminder, type ReminderTarget } from './reminder';
import { listReminderTriggers, type UserReminderTiming } from './reminderTimes';
import { isOccurrenceAvailable, listPendingDates, type TargetState } from './targetDates';
import { getTargetStatus, isSeries, isTask } from './targetRules';

export const DEFAULT_REMINDER_OFFSET_MINUTES = 60;

/** Whether another of the user's `reminders` has the same target, offset and repeat. */
export function isDuplicateReminder(reminder: Reminder, reminders: Reminder[]): boolean {
  return reminders.some(
    other =>
      other.id !== reminder.id &&
      isSameTarget(other, reminder) &&
      other.offsetMinutes === reminder.offsetMinutes &&
      other.repeat === reminder.repeat,
  );
}

function hasNextTrigger(timing: UserReminderTiming, state: TargetState, now: number): boolean {
  return listReminderTriggers(timing, state, { now, limit: 1, quietHours: null }).length > 0;
}

/** Why no reminder of `userId` on the target could fire, whatever its timing. */
export function findReminderTargetError(
  state: TargetState,
  userId: string,
  now: number,
): DomainError | null {
  const { document } = state;
  const status = getTargetStatus(document, userId, now);
  if (status === 'submitted') {
    return new DomainError('NOT_ENROLLED', `taskId=${document.id} is submitted`, { state: status });
  }
  if (status === 'finished') {
    return new DomainError('TARGET_FINISHED', `targetId=${document.id} is finished or has no date`);
  }
  const isAssignedToOthers =
    isSeries(document) && document.assignment?.userIds.includes(userId) === false;
  if (isAssignedToOthers && listPendingDates(state, userId, now).length === 0) {
    return new DomainError(
      'NOT_ENROLLED',
      `seriesId=${document.id} has no date for userId=${userId}`,
    );
  }
  return null;
}

/** Rejects a reminder that would never fire. */
export function findReminderError(
  timing: UserReminderTiming,
  state: TargetState,
  now: number,
): DomainError | null {
  const { userId, offsetMinutes, repeat } = timing;
  const targetError = findReminderTargetError(state, userId, now);
  // A series lists each later date `UPCOMING_DAY_COUNT` days ahead.
  const fitsLaterDates =
    isSeries(state.document) && offsetMinutes * MINUTE_MS <= UPCOMING_DAY_COUNT * DAY_MS;
  if (targetError || fitsLaterDates || hasNextTrigger(timing, state, now)) {
    return targetError;
  }
  return new DomainError(
    'REMINDER_IN_PAST',
    `offsetMinutes=${offsetMinutes} with repeat=${repeat} has no time after now=${now}`,
  );
}

/** Whether `reminder` was going to fire for `storedTarget`, and no longer does after its edit. */
export function isReminderDropped(
  reminder: Reminder,
  storedTarget: Task | Reward,
  editedTarget: Task | Reward,
  now: number,
): boolean {
  const willFire = (document: Task | Reward): boolean =>
    hasNextTrigger(reminder, { document, occurrences: [], absences: [] }, now);
  const isAnothersOccurrence =
    reminder.targetType === 'taskSeries' &&
    isTask(storedTarget) &&
    !isOccurrenceAvailable(storedTarget, reminder.userId);
  return !isAnothersOccurrence && willFire(storedTarget) && !willFire(editedTarget);
}

/** The assigned work of `userId` that none of `ownReminders` covers. */
export function listDefaultReminderTargets(
  userId: string,
  ownReminders: Reminder[],
  activeSeries: TaskSeries[],
  currentTasks: Task[],
): ReminderTarget[] {
  const seriesTargets = activeSeries
    .filter(({ assignment }) => assignment?.userIds.includes(userId))
    .map(({ id, groupId }): ReminderTarget => ({ groupId, targetType: 'taskSeries', targetId: id }))
    .filter(target => !ownReminders.some(reminder => isSameTarget(reminder, target)));
  const coveredTargets = [...ownReminders, ...seriesTargets];
  // This includes a single occurrence that the user has taken over from an assignee.
  const taskTargets = currentTasks
    .filter(
      task => task.assignment && task.deadline !== null && task.enrolledUserIds.includes(userId),
    )
    .filter(task => !coveredTargets.some(target => isSameTarget(target, getReminderTarget(task))))
    .map(({ id, groupId }): ReminderTarget => ({
      groupId,
      targetType: 'taskDeadline',
      targetId: id,
    }));
  return [...seriesTargets, ...taskTargets];
}
