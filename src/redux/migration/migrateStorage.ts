import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { parseStoredValue } from '../../services/storage/parseStoredValue';
import { listStoredUserIds } from '../../services/storage/userStorage';
import type { QueryResult } from '../queryCache/queryCacheSlice';
import { openSessionStorage } from '../sessionStorage';
import { listUnreadMessages } from './recentMessages';
import { upgradeDeviceItem } from './upgradeDeviceItem';
import { upgradeQueryResults } from './upgradeQueryResults';
import { upgradeUserItem } from './upgradeUserItem';

const SOURCE_PREFIX = 'v1/';
const TARGET_PREFIX = 'v2/';
const USER_KEY_PATTERN = /^v1\/users\/([^/]+)\/(.+)$/;

const queryResultSchema = z.object({
  id: z.string(),
  query: z.object({ collection: z.string() }),
  documents: z.array(z.object({ id: z.string() })),
});

/** `userId` is undefined for a key of the device. `itemKey` is the part after the prefixes. */
function parseKey(key: string): { userId: string | undefined; itemKey: string } {
  const [, userId, itemKey = key.slice(SOURCE_PREFIX.length)] = USER_KEY_PATTERN.exec(key) ?? [];
  return { userId, itemKey };
}

function getUserPrefix(userId: string): string {
  return `${TARGET_PREFIX}users/${userId}/`;
}

/** When the server last answered a cached query, or now if none is cached. */
async function loadLastOnlineTime(storage: KeyValueStorage): Promise<number> {
  const caches = await Promise.all(
    (await listStoredUserIds(storage)).map(userId =>
      openSessionStorage(storage, userId).queryResults.loadRecords(),
    ),
  );
  const receivedTimes = caches.flatMap(({ records }) =>
    records.map(({ receivedAt }) => receivedAt),
  );
  return receivedTimes.length > 0 ? Math.max(...receivedTimes) : Date.now();
}

async function migrateItem(
  storage: KeyValueStorage,
  key: string,
  lastOnlineAt: number,
): Promise<void> {
  const { userId, itemKey } = parseKey(key);
  const text = (await storage.getItem(key)) ?? '';
  const prefix = userId ? getUserPrefix(userId) : TARGET_PREFIX;
  const newItems = userId
    ? upgradeUserItem(userId, itemKey, text, lastOnlineAt)
    : upgradeDeviceItem(itemKey, text);
  for (const [newKey, newText] of newItems) {
    await storage.setItem(prefix + newKey, newText);
  }
  await storage.removeItem(key);
}

async function migrateQueryCache(
  storage: KeyValueStorage,
  userId: string,
  keys: string[],
): Promise<void> {
  const results = (await storage.multiGet(keys)).flatMap(
    ([, text]) => parseStoredValue<QueryResult>(text, queryResultSchema) ?? [],
  );
  try {
    for (const result of upgradeQueryResults(results, userId)) {
      const key = `${getUserPrefix(userId)}queryResults/${result.id}`;
      await storage.setItem(key, JSON.stringify(result));
    }
    const messages = listUnreadMessages(results, userId);
    if (messages.length > 0) {
      // redux-persist stores each field as JSON.
      const slice = { messages: JSON.stringify(messages), receivedTimes: '{}' };
      await storage.setItem(`${getUserPrefix(userId)}newMessages`, JSON.stringify(slice));
    }
  } finally {
    // The server has this data, so a full device gives it up rather than fail every launch.
    await storage.multiRemove(keys);
  }
}

/**
 * Upgrades the device's storage from format 1 to format 2, and must finish before a session opens.
 * An item is written under keys that derive from its old one and is only then removed, so a run
 * after an interruption neither loses nor duplicates it.
 */
export async function migrateStorage(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(SOURCE_PREFIX));
  if (keys.length === 0) {
    return;
  }
  const cacheKeysByUserId = new Map<string, string[]>();
  const otherKeys: string[] = [];
  for (const key of keys) {
    const { userId, itemKey } = parseKey(key);
    if (userId && itemKey.startsWith('queryResults/')) {
      cacheKeysByUserId.set(userId, [...(cacheKeysByUserId.get(userId) ?? []), key]);
    } else {
      otherKeys.push(key);
    }
  }

  for (const [userId, cacheKeys] of cacheKeysByUserId) {
    await migrateQueryCache(storage, userId, cacheKeys);
  }
  const lastOnlineAt = await loadLastOnlineTime(storage);
  for (const key of otherKeys) {
    await migrateItem(storage, key, lastOnlineAt);
  }
}
