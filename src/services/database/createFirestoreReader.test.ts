import { enableNetwork, onSnapshot } from 'firebase/firestore';
import { createFirestoreReader } from './createFirestoreReader';

jest.mock('firebase/firestore', () => ({
  disableNetwork: async () => {},
  enableNetwork: jest.fn(),
  onSnapshot: jest.fn(),
}));
jest.mock('./buildFirestoreQuery');

function emitEmptySnapshot(metadata) {
  const onResult = jest.fn();
  const onDisconnect = jest.fn();
  onSnapshot.mockImplementation((_query, _options, observer) =>
    observer.next({ docs: [], metadata }),
  );
  createFirestoreReader({}).listenToQuery(
    { collection: 'tasks', groupId: 'group-1' },
    onResult,
    jest.fn(),
    onDisconnect,
  );
  return { onResult, onDisconnect };
}

it("ignores an offline listener's empty snapshot, which would erase the cached list", () => {
  expect(emitEmptySnapshot({ fromCache: true }).onResult).not.toHaveBeenCalled();
});

it('reports an empty result that the server confirmed', () => {
  expect(emitEmptySnapshot({ fromCache: false }).onResult).toHaveBeenCalledWith([]);
});

it('reports a snapshot from the cache as a disconnect', () => {
  expect(emitEmptySnapshot({ fromCache: true }).onDisconnect).toHaveBeenCalledTimes(1);
});

describe('reconnectListeners', () => {
  beforeEach(() => enableNetwork.mockClear());

  it('reconnects once for overlapping calls', async () => {
    const reader = createFirestoreReader({});

    await Promise.all([reader.reconnectListeners(), reader.reconnectListeners()]);

    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  it('reconnects again after the previous call has finished', async () => {
    const reader = createFirestoreReader({});

    await reader.reconnectListeners();
    await reader.reconnectListeners();

    expect(enableNetwork).toHaveBeenCalledTimes(2);
  });
});
