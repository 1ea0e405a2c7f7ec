import { HOUR_MS, isSameTarget, listReminderTriggers, type TargetDate } from '@tallystar/domain';
import type { ReminderNotification } from '../../services/notifications/NotificationScheduler';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { applyDeviceAccount } from './applyDeviceAccount';
import { describeTriggerDates, type GroupDate } from './describeTriggerDates';
import { selectQuietHours, selectReminderEntries } from './reminderSelectors';
import { selectDeviceAccount } from './reminderStatusSlice';
import { selectAreSourcesComplete } from './sourceQueries';
import { hasDocument } from './targetSelectors';

/** For all of the device's accounts. Android allows 50 pending triggers, and iOS 64. */
export const MAX_SCHEDULED_NOTIFICATIONS = 48;
/** Android can deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

interface TriggerGroup {
  id: string;
  triggerAt: number;
  dates: [GroupDate, ...GroupDate[]];
}

/** The tasks that remind at the same time share an id, and so one notification. */
function getNotificationId(userId: string, date: TargetDate, triggerAt: number): string {
  const isTaskDate = date.targetType === 'taskDeadline' || date.targetType === 'taskSeries';
  return `${userId}/${isTaskDate ? 'tasks' : date.targetId}@${triggerAt}`;
}

function listTriggerGroups(state: RootState, startTime: number): TriggerGroup[] {
  const quietHours = selectQuietHours(state);
  const options = { now: startTime, limit: MAX_SCHEDULED_NOTIFICATIONS, quietHours };
  const groups = new Map<string, TriggerGroup>();
  for (const entry of selectReminderEntries(state).filter(hasDocument)) {
    for (const { triggerAt, date } of listReminderTriggers(entry.reminder, entry, options)) {
      const id = getNotificationId(selectUserId(state), date, triggerAt);
      const group = groups.get(id);
      const groupDate = { ...date, groupName: entry.groupName };
      if (!group) {
        groups.set(id, { id, triggerAt, dates: [groupDate] });
      } else if (!group.dates.some(other => isSameTarget(other, date))) {
        group.dates.push(groupDate);
      }
    }
  }
  return [...groups.values()];
}

/** The account's notifications that should be pending at `now`, soonest first. */
export function listExpectedNotifications(
  state: RootState,
  scheduledNotifications: ReminderNotification[],
  now: number,
): ReminderNotification[] {
  const userId = selectUserId(state);
  const { accountCount } = selectDeviceAccount(state);
  const startTime = now - MAX_DELIVERY_DELAY_MS;
  const scheduledIds = new Set(scheduledNotifications.map(({ id }) => id));

  // A missing result must not cancel the notifications that it caused.
  const retainedNotifications = selectAreSourcesComplete(state, now) ? [] : scheduledNotifications;
  const derivedNotifications = listTriggerGroups(state, startTime).map(
    ({ id, triggerAt, dates }) => ({
      id,
      userId,
      triggerAt,
      ...describeTriggerDates(dates, triggerAt),
    }),
  );
  const candidates = [...retainedNotifications, ...derivedNotifications].filter(
    ({ id, triggerAt }) => triggerAt > (scheduledIds.has(id) ? startTime : now),
  );

  const candidatesById = new Map(candidates.map(notification => [notification.id, notification]));
  return [...candidatesById.values()]
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, Math.floor(MAX_SCHEDULED_NOTIFICATIONS / accountCount))
    .map(notification => applyDeviceAccount(state, notification));
}
