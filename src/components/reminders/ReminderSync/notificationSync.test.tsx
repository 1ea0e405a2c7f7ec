import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { act } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import {
  buildReminder,
  createReminderServices,
  enterForeground,
  FULFILLMENT_TARGET,
  listTriggerTimes,
  NOW,
  REDEMPTION,
  REMINDERS_QUERY,
  REWARD_TARGET,
  TASK,
  TASK_TARGET,
} from '../../../../tests/support/reminderFixtures';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createTestServices, TEST_USER } from '../../../../tests/support/testServices';
import { CACHE_SAVE_DELAY_MS } from '../../../redux/queryCache/queryCacheListeners';
import { startSessionManager } from '../../../redux/sessionManager';
import { ReminderSync } from './ReminderSync';

const TRIGGER_AT = Date.parse('2027-02-02T17:00');
const NOTIFICATION = {
  id: `task-1@${TRIGGER_AT}`,
  triggerAt: TRIGGER_AT,
  title: '🍳 Clean the kitchen',
  body: 'Home · Due today, 6:00\u00a0PM',
  target: TASK_TARGET,
};

function renderSync(reminders = [buildReminder()]) {
  return renderScreen(ReminderSync, { services: createReminderServices({ reminders }) });
}

function emitTaskChange(services, changes) {
  return act(async () => services.database.setDocument('tasks', { ...TASK, ...changes }));
}

describe('changed data', () => {
  it('schedules a reminder on launch, worded for the moment it fires', async () => {
    const { services } = await renderSync();

    expect([...services.notificationScheduler.notifications.values()]).toEqual([NOTIFICATION]);
  });

  it('schedules the soonest 48 notifications across reminders', async () => {
    const { services } = await renderSync([
      buildReminder({ id: 'at-17', repeat: 'daily' }),
      buildReminder({ id: 'at-18', repeat: 'daily', offsetMinutes: 0 }),
    ]);

    expect(listTriggerTimes(services)).toHaveLength(48);
    expect(Math.max(...listTriggerTimes(services))).toBe(Date.parse('2027-02-25T18:00'));
  });

  it('moves the notification with the deadline', async () => {
    const { services } = await renderSync();

    await emitTaskChange(services, { deadline: Date.parse('2027-02-05T12:00') });

    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-05T11:00')]);
  });

  it('follows a changed title', async () => {
    const { services } = await renderSync();

    await emitTaskChange(services, { title: 'Mop' });

    expect(services.notificationScheduler.notifications.get(NOTIFICATION.id).title).toBe('🍳 Mop');
  });

  it('cancels an 11:00 reminder when the work is approved at 09:00', async () => {
    const { services } = await renderSync([buildReminder({ offsetMinutes: 31 * 60 })]);
    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-01T11:00')]);

    await emitTaskChange(services, { enrolledUserIds: [], approvedUserIds: ['user-1'] });

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('cancels a fulfillment reminder when another admin fulfills the redemption', async () => {
    const { services } = await renderSync([
      buildReminder({ ...FULFILLMENT_TARGET, offsetMinutes: 1440 }),
    ]);
    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-02T08:00')]);

    await act(async () =>
      services.database.setDocument('redemptions', { ...REDEMPTION, state: 'fulfilled' }),
    );

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('cancels the notification of a deleted reminder', async () => {
    const { services } = await renderSync();

    await act(async () => services.database.setQueryResult(REMINDERS_QUERY, []));

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('deletes the reminder of a task that closed at its deadline a week ago', async () => {
    const { services } = await renderSync();

    await emitTaskChange(services, {
      status: 'closed',
      enrolledUserIds: [],
      deadline: NOW - 7 * DAY_MS,
    });

    expect(services.database.deleteReminder).toHaveBeenCalledWith('reminder-1');
  });

  it('starts a run only after the previous one has finished', async () => {
    const { services } = await renderSync();
    const scheduler = services.notificationScheduler;
    scheduler.schedule.mockImplementationOnce(async notification => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      scheduler.notifications.set(notification.id, notification);
    });

    await emitTaskChange(services, { deadline: Date.parse('2027-02-05T12:00') });
    await emitTaskChange(services, { deadline: Date.parse('2027-02-06T12:00') });
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-06T11:00')]);
  });
});

describe('missing data', () => {
  function renderWithNotification(services) {
    services.notificationScheduler.notifications.set(NOTIFICATION.id, NOTIFICATION);
    return renderScreen(ReminderSync, { services });
  }

  it('keeps a notification until the server has listed the reminders', async () => {
    const { services } = await renderWithNotification(createGroupServices());
    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);

    await act(async () => services.database.setQueryResult(REMINDERS_QUERY, []));

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('keeps a notification whose target has not loaded', async () => {
    const services = createGroupServices();
    services.database.setQueryResult(REMINDERS_QUERY, [buildReminder()]);

    await renderWithNotification(services);

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });

  it('schedules from the cache on an offline launch', async () => {
    const firstLaunch = await renderSync();
    await act(() => jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS));
    const services = createTestServices({ storage: firstLaunch.services.storage });
    services.connectivity.setOnline(false);

    await renderScreen(ReminderSync, { services });

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });
});

describe('foreground', () => {
  it('sets an unchanged trigger again, since the system may have lost its alarm', async () => {
    const { services } = await renderSync();
    services.notificationScheduler.schedule.mockClear();

    await enterForeground();

    expect(services.notificationScheduler.schedule.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('schedules no missed weekly notification when the app opens 16 days later', async () => {
    const { services } = await renderSync([
      buildReminder({ ...FULFILLMENT_TARGET, offsetMinutes: 0, repeat: 'weekly' }),
    ]);
    jest.setSystemTime(Date.parse('2027-02-17T12:00'));

    await enterForeground();

    expect(Math.min(...listTriggerTimes(services))).toBe(Date.parse('2027-02-22T08:00'));
  });

  it.each([
    ['keeps an inexact alarm that is 10 minutes late', 10 * MINUTE_MS, [TRIGGER_AT]],
    ['cancels an alarm that is 2 hours late', 2 * HOUR_MS, []],
  ])('%s', async (_, delayMs, expectedTimes) => {
    const { services } = await renderSync();
    jest.setSystemTime(TRIGGER_AT + delayMs);

    await enterForeground();

    expect(listTriggerTimes(services)).toEqual(expectedTimes);
  });

  it('schedules once the permission has been granted in the settings', async () => {
    const services = createReminderServices({ reminders: [buildReminder()] });
    services.notificationScheduler.access.isGranted = false;
    await renderScreen(ReminderSync, { services });
    expect(listTriggerTimes(services)).toEqual([]);

    services.notificationScheduler.access.isGranted = true;
    await enterForeground();

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });
});

describe('presses', () => {
  it.each([
    ['TaskDetail', TASK_TARGET, { taskId: 'task-1' }],
    ['RewardDetail', REWARD_TARGET, { rewardId: 'reward-1' }],
    ['Fulfillment', FULFILLMENT_TARGET, {}],
  ])('opens %s', async (name, target, params) => {
    const { services, navigationActions } = await renderSync();

    act(() => services.notificationScheduler.pressNotification(target));

    expect(navigationActions).toMatchObject([
      { payload: { name, params: { groupId: 'group-1', ...params } } },
    ]);
  });

  it('opens nothing in a group that the user has left', async () => {
    const { services, navigationActions } = await renderSync();

    act(() =>
      services.notificationScheduler.pressNotification({ ...TASK_TARGET, groupId: 'group-2' }),
    );

    expect(navigationActions).toEqual([]);
  });
});

it('cancels every notification on sign-out', async () => {
  const services = createTestServices();
  services.notificationScheduler.notifications.set(NOTIFICATION.id, NOTIFICATION);
  services.auth.setUser(TEST_USER);
  const manager = startSessionManager(services, jest.fn(), jest.fn());

  await manager.signOut();
  manager.stop();

  expect(listTriggerTimes(services)).toEqual([]);
});
