import { DomainError } from '@tallystar/domain';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { ConnectivityService } from '../../src/services/connectivity/ConnectivityService';
import type { DatabaseService } from '../../src/services/database/DatabaseService';
import type { MediaStore } from '../../src/services/media/MediaStore';
import { AUTH_EMULATOR_URL, FUNCTIONS_EMULATOR_URL } from '../emulatorConfig';
import { getDevSettings, subscribeToDevSetting } from './devSettings';
import { guardMethods } from './guardMethods';

function isOffline(): boolean {
  return getDevSettings().isOffline;
}

function assertOnline(): void {
  if (isOffline()) {
    throw new DomainError('UNREACHABLE', 'The offline switch is on');
  }
}

/** Covers Auth and the callables, including the requests that their SDKs start unprompted. */
export function guardGlobalFetch(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    const isBlocked =
      isOffline() &&
      [AUTH_EMULATOR_URL, FUNCTIONS_EMULATOR_URL].some(prefix => String(url).startsWith(prefix));
    return isBlocked
      ? Promise.reject(new TypeError('The offline switch is on'))
      : originalFetch(url, options);
  };
}

/** `disableNetwork` pauses the listeners, but transactions bypass it. */
export function guardDatabase(
  { listenToQuery, ...requestMethods }: DatabaseService,
  firestore: Firestore,
): DatabaseService {
  if (isOffline()) {
    void disableNetwork(firestore);
  }
  subscribeToDevSetting('isOffline', () =>
    isOffline() ? disableNetwork(firestore) : enableNetwork(firestore),
  );
  return { listenToQuery, ...guardMethods(requestMethods, assertOnline) };
}

/** On a phone, native code sends the media requests, so they bypass `fetch`. */
export function guardMediaStore({ getUrl, clearCache, ...requestMethods }: MediaStore): MediaStore {
  return {
    ...guardMethods(requestMethods, assertOnline),
    clearCache,
    async getUrl(storageKey, size) {
      const photoUrl = await getUrl(storageKey, size);
      // Without the Authorization header, only a cached image loads.
      return isOffline() ? { ...photoUrl, headers: {} } : photoUrl;
    },
  };
}

export function guardConnectivity(connectivity: ConnectivityService): ConnectivityService {
  return {
    onChange(listener) {
      let isDeviceOnline = true;
      const reportState = (): void => listener(isDeviceOnline && !isOffline());
      const unsubscribeFromSwitch = subscribeToDevSetting('isOffline', reportState);
      const unsubscribeFromDevice = connectivity.onChange(isOnline => {
        isDeviceOnline = isOnline;
        reportState();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromDevice();
      };
    },
  };
}
