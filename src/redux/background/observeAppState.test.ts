import { setAppState } from '../../../tests/support/appState';
import {
  createReminderServices,
  openReminderSession,
} from '../../../tests/support/reminderFixtures';

it.each([
  ['reconnects', 'background', 1],
  ['does not reconnect', 'inactive', 0],
])('%s the listeners after the %s state', async (_, appState, expectedCount) => {
  const { services } = await openReminderSession(createReminderServices());
  await setAppState(appState);

  await setAppState('active');

  expect(services.database.reconnectListeners).toHaveBeenCalledTimes(expectedCount);
});
