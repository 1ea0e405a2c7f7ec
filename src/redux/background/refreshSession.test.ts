import { DAY_MS, HOUR_MS } from '@tallystar/domain';
import { setAppState } from '../../../tests/support/appState';
import {
  createRefreshFixture,
  openAndCloseApp,
  runHeadlessRefresh,
  runRefresh,
  updateTask,
} from '../../../tests/support/backgroundRefresh';
import {
  ASSIGNED_TASK,
  buildReminder,
  enterForeground,
  listEventTimes,
  listTriggerTimes,
  openReminderSession,
  REMINDERS_QUERY,
  REWARD,
  REWARD_TARGET,
  SERIES,
  setSeries,
  setTasks,
  TASK,
  TASK_TARGET,
} from '../../../tests/support/reminderFixtures';
import { buildMessageWrite } from '../../../tests/support/writeContents';
import { buildLastUpdatedSeriesQuery } from '../../queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { exportToCalendar } from '../reminders/calendarExportThunks';

const MOVED_TASK = { ...ASSIGNED_TASK, deadline: TASK.deadline + DAY_MS };

let services, server;

beforeEach(() => {
  ({ services, server } = createRefreshFixture());
});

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
    await openAndCloseApp(services);
    server.readCount = 0;

    await runHeadlessRefresh(services);

    expect(server.readCount).toBe(MAX_READ_COUNT);
  });

  it('stays within 10 reads while the app is suspended', async () => {
    const session = await openReminderSession(services);
    await setAppState('background');
    server.readCount = 0;

    await runRefresh(session);

    expect(server.readCount).toBe(MAX_READ_COUNT);
  });

  it("moves any reward's reminder within two runs", async () => {
    await openAndCloseApp(services);
    const expiresAt = REWARD.expiresAt + DAY_MS;
    services.database.setDocument('rewards', { ...REWARD, id: 'reward-4', expiresAt });

    await runHeadlessRefresh(services);
    await runHeadlessRefresh(services);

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
    await runHeadlessRefresh(services);
    return services.database.listenToQuery.mock.calls.map(([query]) => query);
  }

  beforeEach(async () => {
    updateSeries(SERIES);
    await openAndCloseApp(services);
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
    await openAndCloseApp(services, store => {
      services.connectivity.setOnline(false);
      return store.dispatch(enqueueEntry(buildMessageWrite('Hello')));
    });
    services.connectivity.setOnline(true);
  });

  it('sends it', async () => {
    await runHeadlessRefresh(services);

    expect(services.database.createMessage).toHaveBeenCalledTimes(1);
  });

  it('ends within 20 s when no request is answered', async () => {
    services.database.createMessage.mockReturnValue(new Promise(() => {}));
    server.isQueryHanging = () => true;

    expect(await runHeadlessRefresh(services)).toBe(true);
  });

  it('moves a reminder while the outbox hangs', async () => {
    services.database.createMessage.mockReturnValue(new Promise(() => {}));
    updateTask(services, MOVED_TASK);

    await runHeadlessRefresh(services);

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });
});

describe('a changed deadline', () => {
  it('moves its calendar event', async () => {
    await openAndCloseApp(services, store =>
      store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline)),
    );
    updateTask(services, MOVED_TASK);

    await runHeadlessRefresh(services);

    expect(listEventTimes(services)).toEqual([MOVED_TASK.deadline]);
  });

  it('is applied by the run after one that could not read the lists', async () => {
    await openAndCloseApp(services);
    updateTask(services, MOVED_TASK);
    server.isQueryHanging = query => query.whereAny !== undefined;
    await runHeadlessRefresh(services);
    server.isQueryHanging = () => false;

    await runHeadlessRefresh(services);

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });

  it('reaches a suspended app that returns to the foreground after a run', async () => {
    const session = await openReminderSession(services);
    await setAppState('background');
    await runRefresh(session);
    updateTask(services, MOVED_TASK);

    await enterForeground();

    expect(listTriggerTimes(services)).toEqual([MOVED_TASK.deadline - HOUR_MS]);
  });
});
