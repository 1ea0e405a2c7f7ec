import type { SecureStore } from '../../../src/services/secureStore/SecureStore';

const KEY_PREFIX = 'dev/secureStore/';

/** Not encrypted. */
export const browserSecureStore: SecureStore = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
