import { HOUR_MS, listTargetReminderTimes } from '@tallystar/domain';
import { describeTargetTime, prependGroupName } from '../../format';
import type { ReminderNotification } from '../../services/notifications/NotificationScheduler';
import type { RootState } from '../store';
import {
  selectAreRemindersLive,
  selectReminderEntries,
  type ReminderEntry,
} from './reminderSelectors';

/** Android allows 50 pending triggers, and iOS 64. */
const MAX_SCHEDULED_NOTIFICATIONS = 48;
/** Android can deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function buildNotifications(
  { reminder, document, groupName }: ReminderEntry,
  startTime: number,
): ReminderNotification[] {
  if (!document) {
    return [];
  }
  const { groupId, targetType, targetId } = reminder;
  const titlePrefix = targetType === 'fulfillment' ? 'Fulfill: ' : '';
  return listTargetReminderTimes(reminder, document, startTime, MAX_SCHEDULED_NOTIFICATIONS).map(
    triggerAt => ({
      // Two reminders that coincide for one target share a notification.
      id: `${targetId}@${triggerAt}`,
      triggerAt,
      title: `${document.emoji} ${titlePrefix}${document.title}`,
      body: prependGroupName(groupName, describeTargetTime(targetType, document, triggerAt)),
      target: { groupId, targetType, targetId },
    }),
  );
}

/** The notifications that should be pending at `now`, soonest first. */
export function listExpectedNotifications(
  state: RootState,
  scheduledNotifications: ReminderNotification[],
  now: number,
): ReminderNotification[] {
  const startTime = now - MAX_DELIVERY_DELAY_MS;
  const entries = selectReminderEntries(state);
  const scheduledIds = new Set(scheduledNotifications.map(({ id }) => id));

  // The cache can be missing or older than a notification, so only live data may cancel one.
  const unconfirmedNotifications = scheduledNotifications.filter(
    ({ target }) =>
      !selectAreRemindersLive(state) ||
      entries.some(({ reminder, isLive }) => reminder.targetId === target.targetId && !isLive),
  );
  const candidates = [
    ...unconfirmedNotifications,
    ...entries.flatMap(entry => buildNotifications(entry, startTime)),
  ].filter(({ id, triggerAt }) => triggerAt > (scheduledIds.has(id) ? startTime : now));

  const candidatesById = new Map(candidates.map(notification => [notification.id, notification]));
  return [...candidatesById.values()]
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
