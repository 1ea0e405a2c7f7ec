import { DAY_MS } from '@tallystar/domain';
import storageV1 from '../../../tests/fixtures/storageV1.json';
import { buildMessage } from '../../../tests/support/buildMessage';
import { dropCommandReplies, listRequestIds } from '../../../tests/support/commandStubs';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { selectUnreadMessages } from '../chat/chatSelectors';
import { selectCorruptItemCount } from '../session/sessionSlice';
import { migrateStorage } from './migrateStorage';

function createStorage(items) {
  const { storage } = createTestServices();
  Object.entries(items).forEach(([key, value]) => storage.items.set(key, value));
  return storage;
}

/** `storage` as seen by a process that is killed after `writeLimit` writes. */
function limitWrites(storage, writeLimit) {
  let writeCount = 0;
  const limitMethod =
    name =>
    (...parameters) =>
      ++writeCount > writeLimit
        ? Promise.reject(new Error('killed'))
        : storage[name](...parameters);
  return {
    ...storage,
    setItem: limitMethod('setItem'),
    removeItem: limitMethod('removeItem'),
    multiRemove: limitMethod('multiRemove'),
  };
}

it('leaves no format 1 key', async () => {
  const storage = createStorage(storageV1);

  await migrateStorage(storage);

  expect((await storage.getAllKeys()).filter(key => !key.startsWith('v2/'))).toEqual([]);
});

it("leaves another library's key alone", async () => {
  const storage = createStorage({ ...storageV1, 'firebase:authUser': 'login' });

  await migrateStorage(storage);

  expect(await storage.getItem('firebase:authUser')).toBe('login');
});

it('writes nothing on a later launch', async () => {
  const storage = createStorage(storageV1);
  await migrateStorage(storage);

  await expect(migrateStorage(limitWrites(storage, 0))).resolves.toBeUndefined();
});

it('reaches the same items after an interruption at any write', async () => {
  const expectedStorage = createStorage(storageV1);
  await migrateStorage(expectedStorage);

  for (let writeLimit = 0; writeLimit <= 2 * expectedStorage.items.size; writeLimit++) {
    const storage = createStorage(storageV1);
    await Promise.allSettled([migrateStorage(limitWrites(storage, writeLimit))]);

    await migrateStorage(storage);

    expect(storage.items).toEqual(expectedStorage.items);
  }
});

it('passes a corrupt unsent item on, for the session to count', async () => {
  const storage = createStorage({ 'v1/users/user-1/queuedWrites/write-1': '{"id":' });

  await migrateStorage(storage);

  const { store } = await openTestSession(createTestServices({ storage }));
  expect(selectCorruptItemCount(store.getState())).toBe(1);
});

it("restores a group's recent messages as unread", async () => {
  const query = { collection: 'messages', groupId: 'group-1', orderBy: 'sentAt', limit: 100 };
  const result = {
    id: JSON.stringify(query),
    query,
    documents: [buildMessage({ sentAt: 2000 })],
    receivedAt: 0,
  };
  const storage = createStorage({
    [`v1/users/user-1/queryResults/${result.id}`]: JSON.stringify(result),
  });

  await migrateStorage(storage);

  const { store } = await openTestSession(createTestServices({ storage }));
  expect(selectUnreadMessages(store.getState(), 'group-1')).toEqual(result.documents);
});

describe('an unconfirmed star command', () => {
  const REQUEST_ID = '7f12b177-8789-4985-8293-71b2e5ff6870';
  let services;

  async function connectAfterDays(dayCount) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    const session = await openTestSession(services);
    await jest.advanceTimersByTimeAsync(0);
    session.close();
  }

  beforeEach(() => {
    services = createTestServices({ storage: createStorage(storageV1) });
  });

  it('is sent at the first connection, a day after the migration', async () => {
    await migrateStorage(services.storage);

    await connectAfterDays(1);

    expect(listRequestIds(services)).toEqual([REQUEST_ID]);
  });

  it('has a deadline from that connection on', async () => {
    await migrateStorage(services.storage);
    dropCommandReplies(services);
    await connectAfterDays(1);

    await connectAfterDays(1);

    expect(listRequestIds(services)).toEqual([REQUEST_ID]);
  });

  it('stays unconfirmed when its deadline cannot be stored', async () => {
    await migrateStorage(services.storage);
    services.connectivity.setOnline(false);
    await openTestSession(services);
    await jest.advanceTimersByTimeAsync(1000);
    services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

    services.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listRequestIds(services)).toEqual([REQUEST_ID]);
  });

  it('is not sent once its receipt may have expired', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    await migrateStorage(services.storage);

    await connectAfterDays(0);

    expect(listRequestIds(services)).toEqual([]);
  });
});
