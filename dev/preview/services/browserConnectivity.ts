import type { ConnectivityService } from '../../../src/services/connectivity/ConnectivityService';

export const browserConnectivity: ConnectivityService = {
  onChange(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    // navigator.onLine is false without a network route, although the emulators are reachable.
    listener(true);
    return () => controller.abort();
  },
};
