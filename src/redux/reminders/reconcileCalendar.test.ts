import { DAY_MS, DomainError } from '@tallystar/domain';
import {
  createReminderServices,
  emitTaskChange,
  enterForeground,
  FULFILLMENT_TARGET,
  listEventTimes,
  OCCURRENCE,
  openReminderSession,
  REDEMPTION,
  SERIES,
  SERIES_TARGET,
  setSeries,
  setTasks,
  TASK,
  TASK_TARGET,
  waitForReconciler,
} from '../../../tests/support/reminderFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { buildDoneTasksQuery } from '../../queries/taskQueries';
import { eraseUserKeys } from '../../services/storage/userStorage';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { exportToCalendar, removeFromCalendar } from './calendarExportThunks';

const MOVED_DEADLINE = Date.parse('2027-02-05T12:00');

async function openExportedTask() {
  const session = await openReminderSession(createReminderServices());
  await session.store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline));
  await waitForReconciler();
  session.services.commands.runCommand.mockClear();
  return session;
}

/** Ends the session and erases its cache. Returns new services on the same device. */
async function simulateSignOut({ services: { storage, calendar }, close }) {
  await jest.advanceTimersByTimeAsync(1000);
  close();
  await eraseUserKeys(storage, 'user-1');
  return createTestServices({ storage, calendar });
}

function listCommandNames(services) {
  return services.commands.runCommand.mock.calls.map(([name]) => name);
}

describe('events', () => {
  it('moves the event with the deadline', async () => {
    const { services } = await openExportedTask();

    await emitTaskChange(services, { deadline: MOVED_DEADLINE });

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });

  it.each([
    ['the deadline is removed', { deadline: null }],
    [
      'the user is approved while the task stays open',
      { enrolledUserIds: [], approvedUserIds: ['user-1'] },
    ],
    ['the user leaves the task', { enrolledUserIds: ['user-2'] }],
    ['the task is archived', { status: 'archived', enrolledUserIds: [] }],
  ])('deletes the event when %s', async (_, changes) => {
    const { services } = await openExportedTask();

    await emitTaskChange(services, changes);

    expect(listEventTimes(services)).toEqual([]);
  });

  it('deletes the event of an approved task that only another list has', async () => {
    const { services, store } = await openExportedTask();
    const changes = { status: 'closed', enrolledUserIds: [], approvedUserIds: ['user-1'] };
    const doneQuery = buildDoneTasksQuery('group-1', 'user-1');
    services.database.setQueryResult(doneQuery, [{ ...TASK, ...changes }]);
    store.dispatch(subscribeToQuery(doneQuery));

    await emitTaskChange(services, changes);

    expect(listEventTimes(services)).toEqual([]);
  });

  it('deletes the event when the user leaves the group', async () => {
    const { services } = await openExportedTask();

    services.database.setQueryResult(buildMyMembershipsQuery('user-1'), []);
    await waitForReconciler();

    expect(listEventTimes(services)).toEqual([]);
  });

  it('keeps the past event of a finished task', async () => {
    const { services } = await openExportedTask();
    jest.setSystemTime(TASK.deadline + DAY_MS);

    await emitTaskChange(services, { status: 'closed', enrolledUserIds: [] });

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });

  it('moves the past event of a closed task that is reopened', async () => {
    const { services } = await openExportedTask();
    jest.setSystemTime(TASK.deadline + DAY_MS);
    await emitTaskChange(services, {
      status: 'closed',
      enrolledUserIds: [],
      missedUserIds: ['user-1'],
    });

    await emitTaskChange(services, { status: 'open', deadline: TASK.deadline + 3 * DAY_MS });

    expect(listEventTimes(services)).toEqual([TASK.deadline + 3 * DAY_MS]);
  });

  it('updates the event when the target is exported again', async () => {
    const { services, store } = await openExportedTask();

    await store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline));
    await waitForReconciler();

    expect([...services.calendar.events.keys()]).toEqual(['event-1']);
  });

  it('keeps the date that the admin picked for a fulfillment', async () => {
    const { services, store } = await openReminderSession(createReminderServices());
    const pickedTime = Date.parse('2027-02-04T10:00');

    await store.dispatch(exportToCalendar(FULFILLMENT_TARGET, REDEMPTION, pickedTime));
    await waitForReconciler();
    await enterForeground();

    expect(listEventTimes(services)).toEqual([pickedTime]);
  });

  it('applies a change that came while the permission was revoked', async () => {
    const { services } = await openExportedTask();
    services.calendar.getPermission.mockResolvedValue('denied');
    await emitTaskChange(services, { deadline: MOVED_DEADLINE });
    expect(listEventTimes(services)).toEqual([TASK.deadline]);

    services.calendar.getPermission.mockResolvedValue('granted');
    await enterForeground();

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });
});

describe('a series', () => {
  const [LEOS_DATE, MAYAS_DATE] = SERIES.upcomingDates;

  async function openExportedSeries() {
    const services = createReminderServices({ tasks: [OCCURRENCE], series: [SERIES] });
    const { store } = await openReminderSession(services);
    await store.dispatch(exportToCalendar(SERIES_TARGET, SERIES, TASK.deadline));
    await waitForReconciler();
    return services;
  }

  function emitSeriesChange(services, changes) {
    setSeries(services, [{ ...SERIES, ...changes }]);
    return waitForReconciler();
  }

  it("has an event for each of the user's turns", async () => {
    expect(listEventTimes(await openExportedSeries())).toEqual([
      TASK.deadline,
      MAYAS_DATE.deadline,
    ]);
  });

  it('follows a changed order of turns', async () => {
    const services = await openExportedSeries();

    await emitSeriesChange(services, { upcomingDates: [{ ...LEOS_DATE, userIds: ['user-1'] }] });

    expect(listEventTimes(services)).toEqual([TASK.deadline, LEOS_DATE.deadline]);
  });

  it('recreates its events after a pause', async () => {
    const services = await openExportedSeries();
    setTasks(services, []);
    await emitSeriesChange(services, { status: 'paused', upcomingDates: [] });
    await enterForeground();

    await emitSeriesChange(services, { status: 'running' });

    expect(listEventTimes(services)).toEqual([MAYAS_DATE.deadline]);
  });

  it('loses its future events when it ends', async () => {
    const services = await openExportedSeries();

    await emitSeriesChange(services, { status: 'ended' });

    expect(listEventTimes(services)).toEqual([]);
  });

  it('does not recreate an event that the user deleted', async () => {
    const services = await openExportedSeries();
    services.calendar.events.delete('event-1');

    await enterForeground();

    expect(listEventTimes(services)).toEqual([MAYAS_DATE.deadline]);
  });
});

describe('a later session', () => {
  it('keeps the event while no data has loaded', async () => {
    const services = await simulateSignOut(await openExportedTask());

    await openReminderSession(services);

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });

  it('follows the same event after signing in again', async () => {
    const { storage, calendar } = await simulateSignOut(await openExportedTask());
    const services = { ...createReminderServices(), storage, calendar };
    await openReminderSession(services);

    await emitTaskChange(services, { deadline: MOVED_DEADLINE });

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });

  it("does not change another user's event", async () => {
    const services = await simulateSignOut(await openExportedTask());
    services.database.setQueryResult(buildMyMembershipsQuery('user-3'), []);

    await openReminderSession(services, { id: 'user-3', email: 'sam@example.com' });

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });
});

describe('quota', () => {
  it('releases the reservation of an event that was deleted in the calendar app', async () => {
    const { services } = await openExportedTask();
    services.calendar.events.clear();

    await enterForeground();

    expect(services.commands.runCommand.mock.calls).toEqual([
      ['releaseCalendarExport', TASK_TARGET],
    ]);
  });

  it('releases the reservation of an offline removal on reconnecting', async () => {
    const { services, store } = await openExportedTask();
    services.connectivity.setOnline(false);
    await waitForReconciler();
    await store.dispatch(removeFromCalendar(TASK_TARGET));
    await waitForReconciler();
    expect(listCommandNames(services)).toEqual([]);

    services.connectivity.setOnline(true);
    await waitForReconciler();

    expect(listCommandNames(services)).toEqual(['releaseCalendarExport']);
  });

  it.each([
    ['repeats', 'TIMEOUT', 2],
    ['does not repeat', 'FORBIDDEN', 1],
  ])('%s a release that failed with %s', async (_, code, expectedCount) => {
    const { services, store } = await openExportedTask();
    services.commands.runCommand.mockRejectedValueOnce(new DomainError(code, 'test'));
    await store.dispatch(removeFromCalendar(TASK_TARGET));
    await waitForReconciler();

    await enterForeground();

    expect(services.commands.runCommand).toHaveBeenCalledTimes(expectedCount);
  });
});
