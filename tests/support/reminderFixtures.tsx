import { act } from '@testing-library/react-native';
import { buildMyRemindersQuery } from '../../src/queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../src/queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../src/queries/taskQueries';
import { observeAppState } from '../../src/redux/background/observeAppState';
import { setAppState } from './appState';
import { buildSeries } from './buildSeries';
import { buildTask } from './buildTask';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';
import { openTestSession } from './testSession';

/** A Monday. */
export const NOW = Date.parse('2027-02-01T09:00');
export const REMINDERS_QUERY = buildMyRemindersQuery('user-1');

export const TASK = buildTask({
  id: 'task-1',
  groupId: 'group-1',
  deadline: Date.parse('2027-02-02T18:00'),
  enrolledUserIds: ['user-1'],
});
export const ASSIGNED_TASK = { ...TASK, assignment: { mode: 'all', userIds: ['user-1'] } };
/** Maya and Leo take turns daily at 18:00. `OCCURRENCE` is Maya's, and her next is on Thursday. */
export const SERIES = buildSeries({
  id: 'series-1',
  groupId: 'group-1',
  startAt: TASK.deadline,
  currentTaskId: TASK.id,
  assignment: { mode: 'rotation', userIds: ['user-1', 'user-2'] },
  upcomingDates: [
    { deadline: Date.parse('2027-02-03T18:00'), dueDay: '2027-02-03', userIds: ['user-2'] },
    { deadline: Date.parse('2027-02-04T18:00'), dueDay: '2027-02-04', userIds: ['user-1'] },
  ],
});
export const OCCURRENCE = {
  ...TASK,
  seriesId: SERIES.id,
  recurrence: SERIES.recurrence,
  assignment: SERIES.assignment,
};
export const REWARD = {
  id: 'reward-1',
  groupId: 'group-1',
  title: 'Movie night',
  emoji: '🍿',
  state: 'active',
  eligibleUserIds: null,
  expiresAt: Date.parse('2027-02-20T23:59:59.999'),
};
export const REDEMPTION = {
  id: 'redemption-1',
  groupId: 'group-1',
  title: 'Pocket money',
  emoji: '💵',
  state: 'redeemed',
  redeemedAt: Date.parse('2027-02-01T08:00'),
};

export const TASK_TARGET = { groupId: 'group-1', targetType: 'taskDeadline', targetId: TASK.id };
export const SERIES_TARGET = { groupId: 'group-1', targetType: 'taskSeries', targetId: SERIES.id };
export const REWARD_TARGET = {
  groupId: 'group-1',
  targetType: 'rewardExpiry',
  targetId: REWARD.id,
};
export const FULFILLMENT_TARGET = {
  groupId: 'group-1',
  targetType: 'fulfillment',
  targetId: REDEMPTION.id,
};

beforeEach(() => jest.setSystemTime(NOW));

/** One hour before the deadline of `TASK`. */
export function buildReminder(overrides = {}) {
  return {
    id: 'reminder-1',
    userId: 'user-1',
    ...TASK_TARGET,
    offsetMinutes: 60,
    repeat: 'none',
    ...overrides,
  };
}

/** Sets each task's document, and lists those that match Maya's current tasks query. */
export function setTasks({ database }, tasks) {
  tasks.forEach(task => database.setDocument('tasks', task));
  database.setQueryResult(
    buildCurrentTasksQuery('group-1', 'user-1'),
    tasks.filter(task => task.status === 'open' || task.enrolledUserIds.includes('user-1')),
  );
}

export function setSeries({ database }, seriesList) {
  seriesList.forEach(series => database.setDocument('taskSeries', series));
  database.setQueryResult(
    buildActiveSeriesQuery('group-1'),
    seriesList.filter(({ status }) => status !== 'ended'),
  );
}

export function createReminderServices({
  reminders = [],
  tasks = [TASK],
  series = [],
  role = 'creator',
} = {}) {
  const services = createGroupServices({ role });
  setTasks(services, tasks);
  setSeries(services, series);
  services.database.setDocument('rewards', REWARD);
  services.database.setDocument('redemptions', REDEMPTION);
  services.database.setQueryResult(REMINDERS_QUERY, reminders);
  return services;
}

export function setProfile({ database }, fields) {
  database.setDocument('users', { id: 'user-1', displayName: 'Maya', ...fields });
}

export function waitForReconciler() {
  return jest.advanceTimersByTimeAsync(0);
}

export function emitTaskChange(services, changes) {
  setTasks(services, [{ ...TASK, ...changes }]);
  return waitForReconciler();
}

/** Opens a session in the foreground, with no component. */
export async function openReminderSession(services, user) {
  await setAppState('active');
  const session = await openTestSession(services, user);
  session.store.dispatch(observeAppState());
  await waitForReconciler();
  return { ...session, services };
}

/** Renders `Component` with the reconciler running, as in the signed-in app. */
export async function renderWithReconciler(Component, options) {
  const session = await renderScreen(Component, options);
  await act(async () => session.store.dispatch(observeAppState()));
  return session;
}

export function enterForeground() {
  return setAppState('active');
}

export function listScheduledNotifications({ notificationScheduler }) {
  return [...notificationScheduler.notifications.values()];
}

export function listTriggerTimes(services) {
  return listScheduledNotifications(services)
    .map(({ triggerAt }) => triggerAt)
    .sort();
}

export function listEventTimes({ calendar }) {
  return [...calendar.events.values()].map(({ startAt }) => startAt).sort();
}
