import { DAY_MS, DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  createReminderServices,
  enterForeground,
  FULFILLMENT_TARGET,
  listEventTimes,
  REDEMPTION,
  TASK,
  TASK_TARGET,
} from '../../../../tests/support/reminderFixtures';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createTestServices } from '../../../../tests/support/testServices';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import {
  exportToCalendar,
  removeFromCalendar,
} from '../../../redux/reminders/calendarExportThunks';
import { eraseUserStorage } from '../../../services/storage/userStorage';
import { ReminderSync } from './ReminderSync';

const MOVED_DEADLINE = Date.parse('2027-02-05T12:00');

async function renderExportedTask() {
  const session = await renderScreen(ReminderSync, { services: createReminderServices() });
  await act(() => session.store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline)));
  session.services.commands.runCommand.mockClear();
  return session;
}

/** Ends the session and erases its cache. Returns new services on the same device. */
async function simulateSignOut({ services: { storage, calendar }, close }) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  close();
  await eraseUserStorage(storage, null);
  return createTestServices({ storage, calendar });
}

function emitTaskChange(services, changes) {
  return act(async () => services.database.setDocument('tasks', { ...TASK, ...changes }));
}

function listCommandNames(services) {
  return services.commands.runCommand.mock.calls.map(([name]) => name);
}

describe('events', () => {
  it('moves the event with the deadline', async () => {
    const { services } = await renderExportedTask();

    await emitTaskChange(services, { deadline: MOVED_DEADLINE });

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });

  it.each([
    ['the deadline is removed', { deadline: null }],
    ['the task is archived', { status: 'archived', enrolledUserIds: [] }],
  ])('deletes the event when %s', async (_, changes) => {
    const { services } = await renderExportedTask();

    await emitTaskChange(services, changes);

    expect(listEventTimes(services)).toEqual([]);
  });

  it('deletes the event when the user leaves the group', async () => {
    const { services } = await renderExportedTask();

    await act(async () => services.database.setQueryResult(buildMyMembershipsQuery('user-1'), []));

    expect(listEventTimes(services)).toEqual([]);
  });

  it('keeps the past event of a finished task', async () => {
    const { services } = await renderExportedTask();
    jest.setSystemTime(TASK.deadline + DAY_MS);

    await emitTaskChange(services, { status: 'closed', enrolledUserIds: [] });

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });

  it('moves the past event of a closed task that is reopened', async () => {
    const { services } = await renderExportedTask();
    jest.setSystemTime(TASK.deadline + DAY_MS);
    await emitTaskChange(services, { status: 'closed', enrolledUserIds: [] });

    await emitTaskChange(services, { status: 'open', deadline: TASK.deadline + 3 * DAY_MS });

    expect(listEventTimes(services)).toEqual([TASK.deadline + 3 * DAY_MS]);
  });

  it('updates the event when the target is exported again', async () => {
    const { services, store } = await renderExportedTask();

    await act(() => store.dispatch(exportToCalendar(TASK_TARGET, TASK, TASK.deadline)));

    expect([...services.calendar.events.keys()]).toEqual(['event-1']);
  });

  it('keeps the date that the admin picked for a fulfillment', async () => {
    const { services, store } = await renderScreen(ReminderSync, {
      services: createReminderServices(),
    });
    const pickedTime = Date.parse('2027-02-04T10:00');

    await act(() => store.dispatch(exportToCalendar(FULFILLMENT_TARGET, REDEMPTION, pickedTime)));
    await enterForeground();

    expect(listEventTimes(services)).toEqual([pickedTime]);
  });

  it('applies a change that came while the permission was revoked', async () => {
    const { services } = await renderExportedTask();
    services.calendar.getPermission.mockResolvedValue('denied');
    await emitTaskChange(services, { deadline: MOVED_DEADLINE });
    expect(listEventTimes(services)).toEqual([TASK.deadline]);

    services.calendar.getPermission.mockResolvedValue('granted');
    await enterForeground();

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });
});

describe('a later session', () => {
  it('keeps the event while no data has loaded', async () => {
    const services = await simulateSignOut(await renderExportedTask());

    await renderScreen(ReminderSync, { services });

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });

  it('follows the same event after signing in again', async () => {
    const { storage, calendar } = await simulateSignOut(await renderExportedTask());
    const services = { ...createReminderServices(), storage, calendar };
    await renderScreen(ReminderSync, { services });

    await emitTaskChange(services, { deadline: MOVED_DEADLINE });

    expect(listEventTimes(services)).toEqual([MOVED_DEADLINE]);
  });

  it("leaves another user's event alone", async () => {
    const services = await simulateSignOut(await renderExportedTask());
    services.database.setQueryResult(buildMyMembershipsQuery('user-3'), []);

    await renderScreen(ReminderSync, {
      services,
      user: { id: 'user-3', email: 'sam@example.com' },
    });

    expect(listEventTimes(services)).toEqual([TASK.deadline]);
  });
});

describe('quota', () => {
  it('releases the reservation of an event that was deleted in the calendar app', async () => {
    const { services } = await renderExportedTask();
    services.calendar.events.clear();

    await enterForeground();

    expect(services.commands.runCommand.mock.calls).toEqual([
      ['releaseCalendarExport', TASK_TARGET],
    ]);
  });

  it('releases the reservation of an offline removal on reconnecting', async () => {
    const { services, store } = await renderExportedTask();
    await act(async () => services.connectivity.setOnline(false));
    await act(() => store.dispatch(removeFromCalendar(TASK.id)));
    expect(listCommandNames(services)).toEqual([]);

    await act(async () => services.connectivity.setOnline(true));

    expect(listCommandNames(services)).toEqual(['releaseCalendarExport']);
  });

  it.each([
    ['repeats', 'TIMEOUT', 2],
    ['does not repeat', 'FORBIDDEN', 1],
  ])('%s a release that failed with %s', async (_, code, expectedCount) => {
    const { services, store } = await renderExportedTask();
    services.commands.runCommand.mockRejectedValueOnce(new DomainError(code, 'test'));
    await act(() => store.dispatch(removeFromCalendar(TASK.id)));

    await enterForeground();

    expect(services.commands.runCommand).toHaveBeenCalledTimes(expectedCount);
  });
});
