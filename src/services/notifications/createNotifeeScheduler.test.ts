import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeScheduler } from './createNotifeeScheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'user-1/tasks@1900000000000',
  userId: 'user-1',
  accountName: null,
  triggerAt: 1_900_000_000_000,
  title: 'Salt & <pepper>',
  body: 'Due today',
  route: { name: 'TaskDetail', params: { groupId: 'group-1', taskId: 'task-1' } },
};
const EVENT_DETAIL = buildNotifeeEntry(NOTIFICATION);

function buildNotifeeEntry(payload) {
  return { notification: { id: payload.id, data: { payload: JSON.stringify(payload) } } };
}

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function emitEvent(methodName, type = EventType.PRESS) {
  return notifee[methodName].mock.lastCall[0]({ type, detail: EVENT_DETAIL });
}

async function addPressListener(scheduler) {
  const listener = jest.fn();
  scheduler.onPress(listener);
  await notifee.getInitialNotification.mock.results[0].value;
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockResolvedValue([]);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  mockSettings();
});

describe('scheduling', () => {
  it('gives the notification a channel, an icon, a sound and a press action', async () => {
    await createNotifeeScheduler().schedule(NOTIFICATION);

    expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
      id: NOTIFICATION.id,
      title: 'Salt & <pepper>',
      body: 'Due today',
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  });

  it('creates an audible channel', async () => {
    await createNotifeeScheduler().schedule(NOTIFICATION);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  it.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
  ])('sets a single %s trigger when exact alarms are %s', async (alarmType, alarmSetting) => {
    mockSettings({ alarm: AndroidNotificationSetting[alarmSetting] });

    await createNotifeeScheduler().schedule(NOTIFICATION);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_900_000_000_000,
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  it('escapes the HTML in a title on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifeeScheduler().schedule(NOTIFICATION);

    expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe('Salt &amp; &lt;pepper>');
  });

  it('lists a notification as it was scheduled', async () => {
    const scheduler = createNotifeeScheduler();
    await scheduler.schedule(NOTIFICATION);
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification, trigger }]);

    expect(await scheduler.listScheduled()).toEqual([NOTIFICATION]);
  });

  it('cancels a trigger by its id', async () => {
    await createNotifeeScheduler().cancel(NOTIFICATION.id);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(NOTIFICATION.id);
  });

  it('cancels a trigger in another format when listing', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      buildNotifeeEntry({ id: 'task-1@1', triggerAt: 1 }),
    ]);

    await createNotifeeScheduler().listScheduled();

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('task-1@1');
  });

  it("displays a notification on its channel with its account's name", async () => {
    await createNotifeeScheduler().display({ ...NOTIFICATION, accountName: 'Leo' }, 'chat');

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      subtitle: 'Leo',
      android: { channelId: 'chat' },
    });
  });

  it('cancels the pending and delivered notifications of one account', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      buildNotifeeEntry({ ...NOTIFICATION, id: 'pending' }),
      buildNotifeeEntry({ ...NOTIFICATION, id: 'other', userId: 'user-2' }),
    ]);
    notifee.getDisplayedNotifications.mockResolvedValue([
      buildNotifeeEntry({ ...NOTIFICATION, id: 'delivered' }),
    ]);

    await createNotifeeScheduler().cancelAll('user-1');

    expect(notifee.cancelNotification.mock.calls).toEqual([['pending'], ['delivered']]);
  });

  it('runs cancelAll after a schedule call that is in progress', async () => {
    const scheduler = createNotifeeScheduler();

    await Promise.all([scheduler.schedule(NOTIFICATION), scheduler.cancelAll('user-1')]);

    expect(notifee.getTriggerNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });
});

describe('access', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('reports %s after a request as isGranted=%s', async (status, isGranted) => {
    notifee.requestPermission.mockImplementationOnce(async () =>
      mockSettings({ authorizationStatus: AuthorizationStatus[status] }),
    );

    expect(await createNotifeeScheduler().requestAccess()).toMatchObject({ isGranted });
  });

  it('reports a blocked Android channel as not granted', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createNotifeeScheduler().getAccess()).toMatchObject({ isGranted: false });
  });
});

describe('presses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async methodName => {
      const listener = await addPressListener(createNotifeeScheduler());

      await emitEvent(methodName);

      expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
    },
  );

  it('reports the press that started the app on Android', async () => {
    notifee.getInitialNotification.mockResolvedValue(EVENT_DETAIL);

    const listener = await addPressListener(createNotifeeScheduler());

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('keeps a press that arrives before the listener, as on an iOS cold start', async () => {
    const scheduler = createNotifeeScheduler();
    await emitEvent('onForegroundEvent');

    const listener = await addPressListener(scheduler);

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('reports once a press that arrives in two ways', async () => {
    notifee.getInitialNotification.mockResolvedValue(EVENT_DETAIL);
    const listener = await addPressListener(createNotifeeScheduler());

    await emitEvent('onBackgroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report a delivery', async () => {
    const listener = await addPressListener(createNotifeeScheduler());

    await emitEvent('onForegroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });
});
