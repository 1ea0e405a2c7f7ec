import {
  ASSIGNED_TASK,
  buildReminder,
  createReminderServices,
  FULFILLMENT_TARGET,
  listScheduledNotifications,
  listTriggerTimes,
  OCCURRENCE,
  openReminderSession,
  SERIES,
  setProfile,
  waitForReconciler,
} from '../../../tests/support/reminderFixtures';
import { enqueueEnrollmentCommand } from '../outbox/enqueueEnrollmentCommand';
import { deviceAccountChanged } from './reminderStatusSlice';

function openWithDocuments(documents) {
  return openReminderSession(createReminderServices(documents));
}

it('schedules the soonest 48 notifications across reminders', async () => {
  const { services } = await openWithDocuments({
    reminders: [
      buildReminder({ ...FULFILLMENT_TARGET, id: 'at-9', repeat: 'daily' }),
      buildReminder({ ...FULFILLMENT_TARGET, id: 'at-8', repeat: 'daily', offsetMinutes: 0 }),
    ],
  });

  expect(listTriggerTimes(services)).toHaveLength(48);
  expect(Math.max(...listTriggerTimes(services))).toBe(Date.parse('2027-02-25T09:00'));
});

describe('assigned work', () => {
  const TRIGGER_AT = Date.parse('2027-02-02T17:00');
  const NEXT_TURN_TRIGGER_AT = Date.parse('2027-02-04T17:00');

  it("reminds an hour before each of the user's turns by default", async () => {
    const { services } = await openWithDocuments({ tasks: [OCCURRENCE], series: [SERIES] });

    expect(listTriggerTimes(services)).toEqual([TRIGGER_AT, NEXT_TURN_TRIGGER_AT]);
  });

  it('combines tasks that are due together in one notification', async () => {
    const otherTask = { ...ASSIGNED_TASK, id: 'task-2', emoji: '🐈', title: 'Feed the cat' };

    const { services } = await openWithDocuments({ tasks: [ASSIGNED_TASK, otherTask] });

    expect(listScheduledNotifications(services)).toMatchObject([
      {
        title: '2 tasks due today, 6:00\u00a0PM',
        body: '🍳 Clean the kitchen, 🐈 Feed the cat',
        route: { name: 'MainTabs', params: { screen: 'Today' } },
      },
    ]);
  });

  it.each([
    [{ defaultReminderMinutes: 15 }, ['2027-02-02T17:45']],
    [{ defaultReminderMinutes: null }, []],
    [{ quietHours: { startMinute: 16 * 60, endMinute: 17 * 60 + 30 } }, ['2027-02-02T17:30']],
  ])('applies the setting %j', async (settings, expectedTimes) => {
    const { services } = await openWithDocuments({ tasks: [ASSIGNED_TASK] });

    setProfile(services, settings);
    await waitForReconciler();

    expect(listTriggerTimes(services)).toEqual(expectedTimes.map(Date.parse));
  });

  it('cancels the notification of an occurrence that is completed offline', async () => {
    const { services, store } = await openWithDocuments({ tasks: [OCCURRENCE], series: [SERIES] });
    services.connectivity.setOnline(false);

    await store.dispatch(enqueueEnrollmentCommand('completeTask', OCCURRENCE));
    await waitForReconciler();

    expect(listTriggerTimes(services)).toEqual([NEXT_TURN_TRIGGER_AT]);
  });
});

describe('a device with several accounts', () => {
  async function openAccount(account, reminders = [buildReminder()]) {
    const { services, store } = await openWithDocuments({ reminders });
    store.dispatch(deviceAccountChanged({ accountCount: 2, isLocked: false, ...account }));
    await waitForReconciler();
    return services;
  }

  it('gives each of 3 accounts 16 slots', async () => {
    const reminder = buildReminder({ ...FULFILLMENT_TARGET, repeat: 'daily' });

    expect(listTriggerTimes(await openAccount({ accountCount: 3 }, [reminder]))).toHaveLength(16);
  });

  it('names the account', async () => {
    expect(listScheduledNotifications(await openAccount())).toMatchObject([
      { title: '🍳 Clean the kitchen', accountName: 'Maya' },
    ]);
  });

  it('hides the content of a locked account', async () => {
    expect(listScheduledNotifications(await openAccount({ isLocked: true }))).toMatchObject([
      { title: 'Tallystar', body: 'Open the app to see this.' },
    ]);
  });
});
