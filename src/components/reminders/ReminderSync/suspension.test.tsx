import { DAY_MS } from '@tallystar/domain';
import { act } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/appState';
import {
  buildReminder,
  createReminderServices,
  listEventTimes,
  REWARD,
  REWARD_TARGET,
} from '../../../../tests/support/reminderFixtures';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { useForegroundReconnect } from '../../../hooks/session/useForegroundReconnect';
import { exportToCalendar } from '../../../redux/reminders/calendarExportThunks';
import { ReminderSync } from './ReminderSync';

function ReconnectingReminderSync() {
  useForegroundReconnect();
  return <ReminderSync />;
}

describe('a reward that is extended while the app is suspended until 8 days after its expiry', () => {
  const expiresAt = Date.parse('2027-03-22T23:59');
  let services;

  beforeEach(async () => {
    services = createReminderServices({ reminders: [buildReminder(REWARD_TARGET)] });
    const { store } = await renderScreen(ReconnectingReminderSync, { services });
    await act(() => store.dispatch(exportToCalendar(REWARD_TARGET, REWARD, REWARD.expiresAt)));

    await setAppState('background');
    jest.setSystemTime(REWARD.expiresAt + 8 * DAY_MS);
    await setAppState('active');
    await act(async () => services.database.setDocument('rewards', { ...REWARD, expiresAt }));
  });

  it('keeps its reminder', () => {
    expect(services.database.deleteReminder).not.toHaveBeenCalled();
  });

  it('has its event moved', () => {
    expect(listEventTimes(services)).toEqual([expiresAt]);
  });
});
