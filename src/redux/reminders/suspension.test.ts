import { DAY_MS } from '@tallystar/domain';
import { setAppState } from '../../../tests/support/appState';
import {
  buildReminder,
  createReminderServices,
  listEventTimes,
  openReminderSession,
  REWARD,
  REWARD_TARGET,
  waitForReconciler,
} from '../../../tests/support/reminderFixtures';
import { exportToCalendar } from './calendarExportThunks';

describe('a reward that is extended while the app is suspended until 8 days after its expiry', () => {
  const expiresAt = Date.parse('2027-03-22T23:59');
  let services;

  beforeEach(async () => {
    services = createReminderServices({ reminders: [buildReminder(REWARD_TARGET)] });
    const { store } = await openReminderSession(services);
    await store.dispatch(exportToCalendar(REWARD_TARGET, REWARD, REWARD.expiresAt));
    await waitForReconciler();

    await setAppState('background');
    jest.setSystemTime(REWARD.expiresAt + 8 * DAY_MS);
    await setAppState('active');
    services.database.setDocument('rewards', { ...REWARD, expiresAt });
    await waitForReconciler();
  });

  it('keeps its reminder', () => {
    expect(services.database.deleteReminder).not.toHaveBeenCalled();
  });

  it('has its event moved', () => {
    expect(listEventTimes(services)).toEqual([expiresAt]);
  });
});
