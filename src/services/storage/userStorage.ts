import type { KeyValueStorage } from './KeyValueStorage';

/** Part of every key. A release that changes a stored shape raises it and migrates the values. */
export const STORAGE_VERSION = 'v2';

const USERS_PREFIX = `${STORAGE_VERSION}/users/`;

/** One user's keys on this device. */
export interface UserStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listItems(keyPrefix: string): Promise<[key: string, value: string | null][]>;
  /** Ignores later writes, such as those of a request that was in flight at sign-out. */
  close(): void;
}

export function openUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const userPrefix = `${USERS_PREFIX}${userId}/`;
  let isClosed = false;

  return {
    getItem: key => storage.getItem(userPrefix + key),
    async setItem(key, value) {
      if (!isClosed) {
        await storage.setItem(userPrefix + key, value);
      }
    },
    removeItem: key => storage.removeItem(userPrefix + key),
    async listItems(keyPrefix) {
      const keys = await storage.getAllKeys();
      const items = await storage.multiGet(
        keys.filter(key => key.startsWith(userPrefix + keyPrefix)),
      );
      return items.map(([key, value]) => [key.slice(userPrefix.length), value]);
    },
    close() {
      isClosed = true;
    },
  };
}

/** The users who have any key on this device, whether or not they are signed in. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const userKeys = (await storage.getAllKeys()).filter(key => key.startsWith(USERS_PREFIX));
  return [...new Set(userKeys.flatMap(key => key.slice(USERS_PREFIX.length).split('/', 1)))];
}

/** Erases the user's keys that start with `keyPrefix`, without reading their values. */
export async function eraseUserKeys(
  storage: KeyValueStorage,
  userId: string,
  keyPrefix = '',
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(`${USERS_PREFIX}${userId}/${keyPrefix}`),
  );
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
