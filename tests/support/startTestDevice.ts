import { startSessionManager } from '../../src/redux/device/sessionManager';
import { CACHE_SAVE_DELAY_MS } from '../../src/redux/queryCache/queryCacheListeners';

const startedDevices = [];

afterEach(() => startedDevices.splice(0).forEach(device => device.stop()));

export function waitForStorage() {
  return jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
}

/** Runs a real session manager. The result always has its latest state and actions. */
export async function startTestDevice(services) {
  const device = {
    listUserIds: () => device.accounts.map(({ user }) => user.id),
    getAccount: ({ id }) => device.accounts.find(({ user }) => user.id === id),
    /** Signs `user` in from the signed-out screens. */
    async signIn(user) {
      await device.openSignIn();
      device.activeSession.services.auth.setUser(user);
      await waitForStorage();
    },
    async restartApp() {
      device.stop?.();
      await waitForStorage();
      Object.assign(
        device,
        startSessionManager(services, state => Object.assign(device, state), console.error),
      );
      await waitForStorage();
    },
  };
  await device.restartApp();
  startedDevices.push(device);
  return device;
}
