import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dev/settings';

export const PERMISSIONS = ['camera', 'library', 'notifications', 'calendar'] as const;
export type Permission = (typeof PERMISSIONS)[number];

interface DevSettings {
  isOffline: boolean;
  /** True while the app is unmounted, so that a background run finds it closed. */
  isAppClosed: boolean;
  deniedPermissions: Permission[];
}

const listeners = new Set<() => void>();
let settings: DevSettings = { isOffline: false, isAppClosed: false, deniedPermissions: [] };

/** Call it before the first request, so that a restart while offline stays offline. */
export async function loadDevSettings(): Promise<void> {
  settings = { ...settings, ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') };
}

export function getDevSettings(): DevSettings {
  return settings;
}

export function subscribeToDevSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `listener` after each change of the setting `name`. */
export function subscribeToDevSetting(name: keyof DevSettings, listener: () => void): () => void {
  let previousValue = settings[name];
  return subscribeToDevSettings(() => {
    if (settings[name] !== previousValue) {
      previousValue = settings[name];
      listener();
    }
  });
}

function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  settings = { ...settings, ...changes };
  listeners.forEach(listener => listener());
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function setOffline(isOffline: boolean): Promise<void> {
  return updateDevSettings({ isOffline });
}

export function setAppClosed(isAppClosed: boolean): Promise<void> {
  return updateDevSettings({ isAppClosed });
}

export function isPermissionDenied(permission: Permission): boolean {
  return settings.deniedPermissions.includes(permission);
}

export function setPermissionDenied(permission: Permission, isDenied: boolean): Promise<void> {
  const otherPermissions = settings.deniedPermissions.filter(name => name !== permission);
  return updateDevSettings({
    deniedPermissions: isDenied ? [...otherPermissions, permission] : otherPermissions,
  });
}
