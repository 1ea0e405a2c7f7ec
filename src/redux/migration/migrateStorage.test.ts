import storageV1 from '../../../tests/fixtures/storageV1.json';
import { buildMessage } from '../../../tests/support/buildMessage';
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
