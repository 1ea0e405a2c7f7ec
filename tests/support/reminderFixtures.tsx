import { ReminderSync } from '../../src/components/reminders/ReminderSync/ReminderSync';
import { buildMyRemindersQuery } from '../../src/queries/reminderQueries';
import { setAppState } from './appState';
import { buildTask } from './buildTask';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';

/** A Monday. */
export const NOW = Date.parse('2027-02-01T09:00');
export const REMINDERS_QUERY = buildMyRemindersQuery('user-1');

export const TASK = buildTask({
  id: 'task-1',
  groupId: 'group-1',
  deadline: Date.parse('2027-02-02T18:00'),
  enrolledUserIds: ['user-1'],
});
export const REWARD = {
  id: 'reward-1',
  groupId: 'group-1',
  title: 'Movie night',
  emoji: '🍿',
  state: 'active',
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

export function createReminderServices({ reminders = [], role = 'creator' } = {}) {
  const services = createGroupServices({ role });
  services.database.setDocument('tasks', TASK);
  services.database.setDocument('rewards', REWARD);
  services.database.setDocument('redemptions', REDEMPTION);
  services.database.setQueryResult(REMINDERS_QUERY, reminders);
  return services;
}

/** Renders `Component` beside the reconciler, as the signed-in app does. */
export function renderWithReminderSync(Component, options) {
  return renderScreen(
    props => (
      <>
        <ReminderSync />
        <Component {...props} />
      </>
    ),
    options,
  );
}

export function enterForeground() {
  return setAppState('active');
}

export function listTriggerTimes({ notificationScheduler }) {
  return [...notificationScheduler.notifications.values()].map(({ triggerAt }) => triggerAt);
}

export function listEventTimes({ calendar }) {
  return [...calendar.events.values()].map(({ startAt }) => startAt);
}
