import { DAY_MS, HOUR_MS } from '@tallystar/domain';
import { setAppState } from '../../../tests/support/appState';
import { buildMembership } from '../../../tests/support/buildMembership';
import { buildMessage } from '../../../tests/support/buildMessage';
import { buildNotification } from '../../../tests/support/buildNotification';
import {
  ASSIGNED_TASK,
  buildReminder,
  createReminderServices,
  enterForeground,
  listEventTimes,
  listTriggerTimes,
  NOW,
  openReminderSession,
  REMINDERS_QUERY,
  REWARD,
  REWARD_TARGET,
  SERIES,
  setProfile,
  setSeries,
  setTasks,
  TASK,
  TASK_TARGET,
} from '../../../tests/support/reminderFixtures';
import { openTestSession } from '../../../tests/support/testSession';
import { buildMessageWrite } from '../../../tests/support/writeContents';
import { buildReadMarksQuery } from '../../queries/chatQueries';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import {
  buildLastUpdatedSeriesQuery,
  buildLastUpdatedTaskQuery,
} from '../../queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { exportToCalendar } from '../reminders/calendarExportThunks';
import { deviceAccountChanged } from '../reminders/reminderStatusSlice';
import { observeAppState } from './observeAppState';
import { refreshSession } from './refreshSession';

const RUN_LIMIT_MS = 20_000;
const MOVED_TASK = { ...ASSIGNED_TASK, deadline: TASK.deadline + DAY_MS };

let services, serverDocuments, readCount, isQueryHanging;

/** Counts billed reads, and evaluates the `>` filter of a query for activity or messages. */
function simulateServer({ listenToQuery }) {
  const listenToStub = listenToQuery.getMockImplementation();
  listenToQuery.mockImplementation((query, onResult) => {
    function reportResult(documents) {
      readCount += Math.max(1, documents.length);
      onResult(documents);
    }
    if (isQueryHanging(query)) {
      return jest.fn();
    }
    const documents = serverDocuments[query.collection];
    if (!documents) {
      return listenToStub(query, reportResult);
    }
    const startTime = query.where.find(([, operator]) => operator === '>')?.[2] ?? 0;
    reportResult(documents.filter(document => document[query.orderBy] > startTime));
    return jest.fn();
  });
}

function updateTask(task) {
  setTasks(services, [task]);
  services.database.setQueryResult(buildLastUpdatedTaskQuery('group-1'), [task]);
}

beforeEach(() => {
  services = createReminderServices();
  serverDocuments = { notifications: [], messages: [] };
  isQueryHanging = () => false;
  const { database } = services;
  updateTask(ASSIGNED_TASK);
  database.setQueryResult(buildLastUpdatedSeriesQuery('group-1'), []);
  database.setQueryResult(buildReadMarksQuery('group-1', 'user-1'), []);
  database.setDocument('memberships', buildMembership({ userId: 'user-2', displayName: 'Leo' }));
  simulateServer(database);
});

/** Opens the app, runs `runActions` and closes the app once its state is saved. */
async function openAndCloseApp(runActions) {
  const { store, close } = await openReminderSession(services);
  await runActions?.(store);
  await jest.advanceTimersByTimeAsync(1000);
  close();
}

/** Resolves to whether the run ended within `RUN_LIMIT_MS`. */
async function runRefresh(session) {
  const onEnd = jest.fn();
  readCount = 0;
  refreshSession(session).then(onEnd, onEnd);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);
  return onEnd.mock.calls.length > 0;
}

async function runHeadlessRefresh(account = { accountCount: 1, isLocked: false }) {
  await setAppState('background');
  const session = await openTestSession(services);
  session.store.dispatch(deviceAccountChanged(account));
  session.store.dispatch(observeAppState());
  const hasEnded = await runRefresh(session);
  session.close();
  return hasEnded;
}

function listDisplayed() {
  return services.notificationScheduler.display.mock.calls.map(([notification]) => notification);
}

describe('with 10 tasks, 5 reward reminders and nothing new', () => {
  /** The session manager's revocation listener makes the tenth read. */
  const MAX_READ_COUNT = 9;

  beforeEach(() => {
    const rewards = Array.from({ length: 5 }, (_, index) => ({ ...REWARD, id: `reward-${index}` }));
    rewards.forEach(reward => services.database.setDocument('rewards', reward));
    services.database.setQueryResult(
      REMINDERS_QUERY,
      rewards.map(({ id }) => buildReminder({ ...REWARD_TARGET, id, targetId: id })),
    );
    setTasks(
      services,
      Array.from({ length: 10 }, (_, index) => ({ ...ASSIGNED_TASK, id: `task-${index}` })),
    );
  });

  it('stays within 10 reads while the app is closed', async () => {
    await openAndCloseApp();

    await runHeadlessRefresh();

    expect(readCount).toBe(MAX_READ_COUNT);
  });

  it('stays within 10 reads while the app is suspended', async () => {
    const session = await openReminderSession(services);
    await setAppState('background');

    await runRefresh(session);

    expect(readCount).toBe(MAX_READ_COUNT);
  });

  it("moves any reward's reminder within two runs", async () => {
    await openAndCloseApp();
    const expiresAt = REWARD.expiresAt + DAY_MS;
    services.database.setDocument('rewards', { ...REWARD, id: 'reward-4', expiresAt });

    await runHeadlessRefresh();
    await runHeadlessRefresh();

    expect(listTriggerTimes(services)).toContain(expiresAt - HOUR_MS);
  });
});

describe('with a series', () => {
  const ACTIVE_SERIES_QUERY = buildActiveSeriesQuery('group-1');

  function updateSeries(series) {
    setSeries(services, [series]);
    services.database.setQueryResult(buildLastUpdatedSeriesQuery('group-1'), [series]);
  }

  async function listRefreshQueries() {
    services.database.listenToQuery.mockClear();
    await runHeadlessRefresh();
    return services.database.listenToQuery.mock.calls.map(([query]) => query);
  }

  beforeEach(async () => {
    updateSeries(SERIES);
    await openAndCloseApp();
  });

  it('does not read the series again while it is unchanged', async () => {
    expect(await listRefreshQueries()).not.toContainEqual(ACTIVE_SERIES_QUERY);
  });

  it.each(['paused', 'ended'])('reads the series again after it was %s', async status => {
    updateSeries({ ...SERIES, status });

    expect(await listRefreshQueries()).toContainEqual(ACTIVE_SERIES_QUERY);
  });
});

describe('with an unsent message', () => {
  beforeEach(async () => {
    await openAndCloseApp(store => {
      services.connectivity.setOnline(false);
      return store.dispatch(enqueueEntry(buildMessageWrite('Hello')));
    });
    services.connectivity.setOnline(true);
  });

  it('sends it', async () => {
    await runHeadlessRefresh();

    expect(services.database.createMessage).toHaveBeenCalledTimes(1);
  });

  it('ends within 20 s when no request is answered', async () => {
    services.database.createMessage.mockReturnValue(new Promise(() => {}));
    isQueryHanging = () => true;

    expect(await runHeadlessRefresh()).toBe(true);
  });

  it('moves a reminder while the outbox hangs', async () => {
    services.database.createMessage.mockReturnValue(new Promise(() => {}));
    updateTask(MOVED_TASK);

    await runHeadlessRefresh();

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });
});

describe('a changed deadline', () => {
  it('moves its calendar event', async () => {
    await openAndCloseApp(store =>
      store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline)),
    );
    updateTask(MOVED_TASK);

    await runHeadlessRefresh();

    expect(listEventTimes(services)).toEqual([MOVED_TASK.deadline]);
  });

  it('is applied by the run after one that could not read the lists', async () => {
    await openAndCloseApp();
    updateTask(MOVED_TASK);
    isQueryHanging = query => query.whereAny !== undefined;
    await runHeadlessRefresh();
    isQueryHanging = () => false;

    await runHeadlessRefresh();

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });

  it('reaches a suspended app that returns to the foreground after a run', async () => {
    const session = await openReminderSession(services);
    await setAppState('background');
    await runRefresh(session);
    updateTask(MOVED_TASK);

    await enterForeground();

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });
});

describe('new activity and chat', () => {
  const APPROVAL = buildNotification();
  const MESSAGE = buildMessage({ sentAt: NOW });

  it('shows one activity with its sentence and destination', async () => {
    serverDocuments.notifications = [APPROVAL];

    await runHeadlessRefresh();

    expect(listDisplayed()).toMatchObject([
      {
        title: 'Leo approved “Dishes”',
        route: { name: 'TaskDetail', params: { taskId: 'subject-1' } },
      },
    ]);
  });

  it('combines several activities in one notification that opens Activity', async () => {
    serverDocuments.notifications = [buildNotification({ id: 'other', createdAt: 2000 }), APPROVAL];

    await runHeadlessRefresh();

    expect(listDisplayed()).toMatchObject([
      { title: '2 updates', route: { params: { screen: 'Activity' } } },
    ]);
  });

  it('shows one notification for each chat', async () => {
    serverDocuments.messages = [
      buildMessage({ text: 'Done', channelType: 'task', channelId: TASK.id, sentAt: NOW + 2 }),
      buildMessage({ text: 'Anyone?', sentAt: NOW + 1 }),
      MESSAGE,
    ];

    await runHeadlessRefresh();

    expect(listDisplayed()).toMatchObject([
      { title: 'Clean the kitchen', body: 'Leo: Done', route: { name: 'TaskChat' } },
      {
        body: 'Leo: Hello\nLeo: Anyone?',
        route: { name: 'GroupHome', params: { screen: 'Chat' } },
      },
    ]);
  });

  it('omits activity that arrived while the app was open', async () => {
    serverDocuments.notifications = [APPROVAL];
    await openAndCloseApp(store =>
      store.dispatch(subscribeToQuery(buildUnreadNotificationsQuery('user-1'))),
    );

    await runHeadlessRefresh();

    expect(listDisplayed()).toEqual([]);
  });

  it('omits a message that was read on another device', async () => {
    serverDocuments.messages = [MESSAGE];
    services.database.setQueryResult(buildReadMarksQuery('group-1', 'user-1'), [
      { id: 'user-1_group-1', groupReadTime: NOW, channelReadTimes: {} },
    ]);

    await runHeadlessRefresh();

    expect(listDisplayed()).toEqual([]);
  });

  describe('with one of each', () => {
    beforeEach(() => {
      serverDocuments = { notifications: [APPROVAL], messages: [MESSAGE] };
    });

    it('shows each once in two runs', async () => {
      await runHeadlessRefresh();
      await runHeadlessRefresh();

      expect(listDisplayed()).toHaveLength(2);
    });

    it.each([
      ['muted categories', { mutedCategories: ['approvals', 'chat'] }],
      ['a blocked member', { blockedUserIds: ['user-2'] }],
      ['quiet hours', { quietHours: { startMinute: 21 * 60, endMinute: 10 * 60 } }],
    ])('shows nothing for %s', async (_, settings) => {
      setProfile(services, settings);

      await runHeadlessRefresh();

      expect(listDisplayed()).toEqual([]);
    });

    it('shows both in the first run after quiet hours', async () => {
      setProfile(services, { quietHours: { startMinute: 21 * 60, endMinute: 10 * 60 } });
      await runHeadlessRefresh();
      jest.setSystemTime(Date.parse('2027-02-01T10:00'));

      await runHeadlessRefresh();

      expect(listDisplayed()).toHaveLength(2);
    });

    it('hides the content of a locked account', async () => {
      await runHeadlessRefresh({ accountCount: 2, isLocked: true });

      const expectedContent = {
        accountName: 'Maya',
        title: 'Tallystar',
        body: 'Open the app to see this.',
      };
      expect(listDisplayed()).toMatchObject([expectedContent, expectedContent]);
    });
  });
});
