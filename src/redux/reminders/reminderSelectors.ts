import {
  DEFAULT_REMINDER_OFFSET_MINUTES,
  listDefaultReminderTargets,
  listReminderTriggers,
  type QuietHours,
  type Reminder,
  type User,
} from '@tallystar/domain';
import { buildMyRemindersQuery } from '../../queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../queries/taskQueries';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectNotificationPermission } from './reminderDeviceSlice';
import { selectUnscheduledTimes } from './reminderStatusSlice';
import {
  hasDocument,
  selectDocuments,
  selectGroupIds,
  selectOptimisticSnapshot,
  type TargetSnapshot,
} from './targetSelectors';

export interface ReminderEntry extends TargetSnapshot {
  reminder: Reminder;
  /** True for the default reminder of assigned work, which has no document. */
  isDefault: boolean;
}

export interface NextTrigger {
  triggerAt: number;
  /** `off` lacks the notification permission, and `failed` could not be scheduled. */
  status: 'set' | 'off' | 'failed';
}

export function selectProfile(state: RootState): User | null | undefined {
  return selectCachedDocument(state, 'users', selectUserId(state));
}

export function selectQuietHours(state: RootState): QuietHours | null {
  return selectProfile(state)?.quietHours ?? null;
}

/** Null when the user has turned default reminders off. */
export function selectDefaultReminderMinutes(state: RootState): number | null {
  const { defaultReminderMinutes = DEFAULT_REMINDER_OFFSET_MINUTES } = selectProfile(state) ?? {};
  return defaultReminderMinutes;
}

export function selectMyReminders(state: RootState): Reminder[] {
  return selectDocuments(state, buildMyRemindersQuery(selectUserId(state)));
}

function selectDefaultReminders(state: RootState): Reminder[] {
  const offsetMinutes = selectDefaultReminderMinutes(state);
  if (offsetMinutes === null) {
    return [];
  }
  const userId = selectUserId(state);
  const groupIds = selectGroupIds(state);
  const targets = listDefaultReminderTargets(
    userId,
    selectMyReminders(state),
    groupIds.flatMap(groupId => selectDocuments(state, buildActiveSeriesQuery(groupId))),
    groupIds.flatMap(groupId => selectDocuments(state, buildCurrentTasksQuery(groupId, userId))),
  );
  return targets.map(target => ({
    ...target,
    id: `default_${target.targetId}`,
    userId,
    offsetMinutes,
    repeat: 'none',
  }));
}

/** The user's own and default reminders in all of their groups, each with its target. */
export function selectReminderEntries(state: RootState): ReminderEntry[] {
  function buildEntry(reminder: Reminder, isDefault: boolean): ReminderEntry {
    return { reminder, isDefault, ...selectOptimisticSnapshot(state, reminder) };
  }
  return [
    ...selectMyReminders(state).map(reminder => buildEntry(reminder, false)),
    ...selectDefaultReminders(state).map(reminder => buildEntry(reminder, true)),
  ];
}

/** Undefined when the reminder of `entry` will not fire again. */
export function selectNextTrigger(
  state: RootState,
  entry: ReminderEntry,
  now: number,
): NextTrigger | undefined {
  const options = { now, limit: 1, quietHours: selectQuietHours(state) };
  const [trigger] = hasDocument(entry) ? listReminderTriggers(entry.reminder, entry, options) : [];
  if (!trigger) {
    return undefined;
  }
  const { triggerAt } = trigger;
  if (selectNotificationPermission(state) !== 'granted') {
    return { triggerAt, status: 'off' };
  }
  return {
    triggerAt,
    status: selectUnscheduledTimes(state).includes(triggerAt) ? 'failed' : 'set',
  };
}
