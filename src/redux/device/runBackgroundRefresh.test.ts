import { setAppState } from '../../../tests/support/appState';
import { createReminderServices } from '../../../tests/support/reminderFixtures';
import { CHILD_USER, TEST_PIN } from '../../../tests/support/sharedDevice';
import { TEST_USER } from '../../../tests/support/testServices';
import { buildPinRecord, savePinRecord } from '../../services/secureStore/pinRecords';
import { saveSlotUser } from './deviceStorage';
import { runBackgroundRefresh } from './runBackgroundRefresh';
import { subscribeToDevice } from './sharedSessionManager';

const RUN_LIMIT_MS = 20_000;

let services, openSessionCount, maxOpenSessionCount;

beforeEach(async () => {
  services = createReminderServices();
  openSessionCount = 0;
  maxOpenSessionCount = 0;
  // Each session subscribes to the connectivity service while it is open.
  services.connectivity.onChange = () => {
    openSessionCount += 1;
    maxOpenSessionCount = Math.max(maxOpenSessionCount, openSessionCount);
    return () => (openSessionCount -= 1);
  };
  await saveSlotUser(services.storage, 0, TEST_USER);
  services.auth.setUser(TEST_USER);
  await setAppState('background');
});

async function openApp() {
  const unsubscribe = subscribeToDevice(services, jest.fn(), console.error);
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

it("refreshes the app's open session without opening a second one", async () => {
  await openApp();

  void runBackgroundRefresh(services);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);

  expect(services.database.reconnectListeners).toHaveBeenCalledTimes(1);
  expect(maxOpenSessionCount).toBe(1);
});

it('leaves its session open for an app that starts during the run', async () => {
  void runBackgroundRefresh(services);
  await openApp();

  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);

  expect(openSessionCount).toBe(1);
});

it('closes its session while the app is closed', async () => {
  const closeApp = await openApp();
  closeApp();

  void runBackgroundRefresh(services);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);

  expect(openSessionCount).toBe(0);
});

it('refreshes every account on the device', async () => {
  const childServices = services.getSlotServices(1);
  await saveSlotUser(services.storage, 1, CHILD_USER);
  childServices.auth.setUser(CHILD_USER);
  await savePinRecord(services.secureStore, TEST_USER.id, buildPinRecord(TEST_PIN));

  void runBackgroundRefresh(services);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);

  expect(services.database.listenToQuery).toHaveBeenCalled();
  expect(childServices.database.listenToQuery).toHaveBeenCalled();
});

it('ends within 20 s when the storage does not answer', async () => {
  services.storage.getAllKeys = () => new Promise(() => {});
  const onEnd = jest.fn();

  void runBackgroundRefresh(services).then(onEnd);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);

  expect(onEnd).toHaveBeenCalled();
});
