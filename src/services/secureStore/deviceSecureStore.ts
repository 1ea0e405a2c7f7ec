import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { SecureStore } from './SecureStore';

// A background refresh reads the store while the screen is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStore: SecureStore = {
  getItem: key => runWithErrorCode('DEVICE_FAILURE', () => getItemAsync(key, OPTIONS)),
  setItem: (key, value) =>
    runWithErrorCode('DEVICE_FAILURE', () => setItemAsync(key, value, OPTIONS)),
  removeItem: key => runWithErrorCode('DEVICE_FAILURE', () => deleteItemAsync(key, OPTIONS)),
};
