import { setAppState } from '../../../tests/support/appState';
import { renderScreen } from '../../../tests/support/renderScreen';
import { useForegroundReconnect } from './useForegroundReconnect';

function Reconnector() {
  useForegroundReconnect();
  return null;
}

it.each([
  ['reconnects', 'background', 1],
  ['does not reconnect', 'inactive', 0],
])('%s the listeners after the %s state', async (_, appState, expectedCount) => {
  const { services } = await renderScreen(Reconnector);
  await setAppState(appState);

  await setAppState('active');

  expect(services.database.reconnectListeners).toHaveBeenCalledTimes(expectedCount);
});
