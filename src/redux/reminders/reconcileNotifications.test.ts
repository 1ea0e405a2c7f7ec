import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import {
  buildReminder,
  createReminderServices,
  emitTaskChange,
  enterForeground,
  FULFILLMENT_TARGET,
  listScheduledNotifications,
  listTriggerTimes,
  NOW,
  openReminderSession,
  REDEMPTION,
  REMINDERS_QUERY,
  setSeries,
  setTasks,
  TASK,
  waitForReconciler,
} from '../../../tests/support/reminderFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { CACHE_SAVE_DELAY_MS } from '../queryCache/queryCacheListeners';
import { LISTENER_IDLE_TIMEOUT_MS } from '../queryCache/querySubscriptions';

const TRIGGER_AT = Date.parse('2027-02-02T17:00');
const NOTIFICATION = {
  id: `user-1/tasks@${TRIGGER_AT}`,
  userId: 'user-1',
  accountName: null,
  triggerAt: TRIGGER_AT,
  title: '🍳 Clean the kitchen',
  body: 'Home · Due today, 6:00\u00a0PM',
  route: { name: 'TaskDetail', params: { groupId: 'group-1', taskId: 'task-1' } },
};

function openWithReminders(reminders = [buildReminder()]) {
  return openReminderSession(createReminderServices({ reminders }));
}

describe('changed data', () => {
  it('schedules a reminder on launch, worded for the moment it fires', async () => {
    const { services } = await openWithReminders();

    expect(listScheduledNotifications(services)).toEqual([NOTIFICATION]);
  });

  it('moves the notification with the deadline', async () => {
    const { services } = await openWithReminders();

    await emitTaskChange(services, { deadline: Date.parse('2027-02-05T12:00') });

    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-05T11:00')]);
  });

  it('follows a changed title', async () => {
    const { services } = await openWithReminders();

    await emitTaskChange(services, { title: 'Mop' });

    expect(services.notificationScheduler.notifications.get(NOTIFICATION.id).title).toBe('🍳 Mop');
  });

  it('cancels an 11:00 reminder when the work is approved at 09:00', async () => {
    const { services } = await openWithReminders([buildReminder({ offsetMinutes: 31 * 60 })]);
    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-01T11:00')]);

    await emitTaskChange(services, { enrolledUserIds: [], approvedUserIds: ['user-1'] });

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('cancels a fulfillment reminder when another admin fulfills the redemption', async () => {
    const { services } = await openWithReminders([
      buildReminder({ ...FULFILLMENT_TARGET, offsetMinutes: 1440 }),
    ]);
    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-02T08:00')]);

    services.database.setDocument('redemptions', { ...REDEMPTION, state: 'fulfilled' });
    await waitForReconciler();

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('cancels the notification of a deleted reminder', async () => {
    const { services } = await openWithReminders();

    services.database.setQueryResult(REMINDERS_QUERY, []);
    await waitForReconciler();

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('deletes the reminder of a task that closed at its deadline a week ago', async () => {
    const { services } = await openWithReminders();

    await emitTaskChange(services, {
      status: 'closed',
      enrolledUserIds: [],
      deadline: NOW - 7 * DAY_MS,
    });

    expect(services.database.deleteReminder).toHaveBeenCalledWith('reminder-1');
  });

  it('starts a run only after the previous one has finished', async () => {
    const { services } = await openWithReminders();
    const scheduler = services.notificationScheduler;
    scheduler.schedule.mockImplementationOnce(async notification => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      scheduler.notifications.set(notification.id, notification);
    });

    await emitTaskChange(services, { deadline: Date.parse('2027-02-05T12:00') });
    await emitTaskChange(services, { deadline: Date.parse('2027-02-06T12:00') });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listTriggerTimes(services)).toEqual([Date.parse('2027-02-06T11:00')]);
  });
});

describe('missing data', () => {
  function openWithNotification(services) {
    setTasks(services, []);
    setSeries(services, []);
    services.notificationScheduler.notifications.set(NOTIFICATION.id, NOTIFICATION);
    return openReminderSession(services);
  }

  it('keeps a notification until the server has listed the reminders', async () => {
    const { services } = await openWithNotification(createGroupServices());
    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);

    services.database.setQueryResult(REMINDERS_QUERY, []);
    await waitForReconciler();

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('keeps a notification whose target has not loaded', async () => {
    const services = createGroupServices();
    services.database.setQueryResult(REMINDERS_QUERY, [buildReminder()]);

    await openWithNotification(services);

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });

  it('schedules from the cache on an offline launch', async () => {
    const firstLaunch = await openWithReminders();
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
    const services = createTestServices({ storage: firstLaunch.services.storage });
    services.connectivity.setOnline(false);

    await openReminderSession(services);

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });
});

describe('foreground', () => {
  it('sets an unchanged trigger again, since the system may have lost its alarm', async () => {
    const { services } = await openWithReminders();
    services.notificationScheduler.schedule.mockClear();

    await enterForeground();

    expect(services.notificationScheduler.schedule.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('schedules no missed weekly notification when the app opens 16 days later', async () => {
    const { services } = await openWithReminders([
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
    const { services } = await openWithReminders();
    jest.setSystemTime(TRIGGER_AT + delayMs);

    await enterForeground();

    expect(listTriggerTimes(services)).toEqual(expectedTimes);
  });

  it('schedules once the permission has been granted in the settings', async () => {
    const services = createReminderServices({ reminders: [buildReminder()] });
    services.notificationScheduler.access.isGranted = false;
    await openReminderSession(services);
    expect(listTriggerTimes(services)).toEqual([]);

    services.notificationScheduler.access.isGranted = true;
    await enterForeground();

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
  });
});

describe('63 daily reminders of missed work', () => {
  let session;

  beforeEach(async () => {
    const missedFields = {
      deadline: NOW - DAY_MS,
      status: 'closed',
      enrolledUserIds: [],
      missedUserIds: ['user-1'],
    };
    const tasks = Array.from({ length: 63 }, (_, index) => ({
      ...TASK,
      ...missedFields,
      id: `missed-${index}`,
    }));
    const reminders = tasks.map(({ id }) => buildReminder({ id, targetId: id, repeat: 'daily' }));
    session = await openReminderSession(createReminderServices({ tasks, reminders }));
  });

  it('use no slot', () => {
    expect(listTriggerTimes(session.services)).toEqual([]);
  });

  it('keep no listener', async () => {
    await jest.advanceTimersByTimeAsync(LISTENER_IDLE_TIMEOUT_MS);

    expect(JSON.stringify(session.store.getState().queryCache.listenerStates)).not.toContain(
      'missed-',
    );
  });

  it('are deleted a week after their deadline', async () => {
    await jest.advanceTimersByTimeAsync(6 * DAY_MS);

    await enterForeground();

    expect(new Set(session.services.database.deleteReminder.mock.calls.flat()).size).toBe(63);
  });
});

it('retries a notification that the system rejected', async () => {
  const { services } = await openWithReminders([]);
  services.notificationScheduler.schedule.mockRejectedValueOnce(new Error('test'));
  services.database.setQueryResult(REMINDERS_QUERY, [buildReminder()]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listTriggerTimes(services)).toEqual([TRIGGER_AT]);
});

it("keeps another account's notification", async () => {
  const services = createReminderServices();
  const otherNotification = { ...NOTIFICATION, id: 'user-2/tasks', userId: 'user-2' };
  services.notificationScheduler.notifications.set(otherNotification.id, otherNotification);

  await openReminderSession(services);

  expect(listScheduledNotifications(services)).toEqual([otherNotification]);
});
