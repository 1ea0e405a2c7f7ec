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

async function eraseKeys(
  storage: KeyValueStorage,
  shouldErase: (userId: string | undefined, recordName: string | undefined) => boolean,
): Promise<number> {
  const keys = (await storage.getAllKeys()).filter(key => {
    const [userId, recordName] = key.slice(USERS_PREFIX.length).split('/');
    return key.startsWith(USERS_PREFIX) && shouldErase(userId, recordName);
  });
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
  return keys.length;
}

/** Erases the keys of every user but `retainedUserId`. Resolves to the number of keys erased. */
export function eraseUserStorage(
  storage: KeyValueStorage,
  retainedUserId: string | null,
): Promise<number> {
  return eraseKeys(storage, userId => userId !== retainedUserId);
}

/** Erases every user's records of the `openRecordStorage` called `name`, without reading them. */
export async function eraseRecords(storage: KeyValueStorage, name: string): Promise<void> {
  await eraseKeys(storage, (_userId, recordName) => recordName === name);
}
