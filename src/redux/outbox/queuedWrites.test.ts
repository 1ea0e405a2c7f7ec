import { DomainError } from '@tallystar/domain';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildMessageWrite, buildTickWrite } from '../../../tests/support/writeContents';
import { buildMyProgressQuery, buildTaskProgressQuery } from '../../queries/enrollmentQueries';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { discardEntry } from './discardEntry';
import { enqueueEntry } from './enqueueEntry';
import { flushOutbox } from './flushOutbox';
import { selectOutboxEntries, selectUnsentEntryCount } from './outboxSelectors';
import { retryEntry } from './retryEntry';

let services;
let session;

const enqueueMessage = (text, channelId) =>
  session.store.dispatch(enqueueEntry(buildMessageWrite(text, channelId)));
const listSentTexts = () => services.database.createMessage.mock.calls.map(([{ text }]) => text);
const listEntries = () => selectOutboxEntries(session.store.getState());

async function restartApp() {
  session.close();
  services = createTestServices({ storage: services.storage });
  session = await openTestSession(services);
  await jest.advanceTimersByTimeAsync(0);
}

async function enqueueDeniedMessage(text) {
  services.database.createMessage.mockRejectedValueOnce(new DomainError('FORBIDDEN', 'denied'));
  await enqueueMessage(text);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  services = createTestServices();
  session = await openTestSession(services);
});

it('sends nothing that it could not store', async () => {
  services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueMessage('first')).rejects.toThrow('disk full');

  expect(listSentTexts()).toEqual([]);
  expect(listEntries()).toEqual([]);
});

it('holds writes while offline and sends them in order on reconnect', async () => {
  services.connectivity.setOnline(false);
  await enqueueMessage('first');
  await enqueueMessage('second');
  expect(listSentTexts()).toEqual([]);

  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['first', 'second']);
});

it('sends a queue of 200 messages once and in order after a restart', async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `message ${index}`);
  services.connectivity.setOnline(false);
  await Promise.all(texts.map(text => enqueueMessage(text)));

  await restartApp();

  expect(listSentTexts()).toEqual(texts);
});

it('resends a write that was in flight at a restart', async () => {
  services.database.createMessage.mockReturnValue(new Promise(() => {}));
  await enqueueMessage('first');

  await restartApp();

  expect(listSentTexts()).toEqual(['first']);
});

it('does not resend an acknowledged write after a restart', async () => {
  await enqueueMessage('first');
  await jest.advanceTimersByTimeAsync(0);

  await restartApp();

  expect(listSentTexts()).toEqual([]);
});

it('queues one message for a repeated client id', async () => {
  await Promise.all([enqueueMessage('first'), enqueueMessage('first')]);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['first']);
});

it('retries after 1 s and then 2 s, ahead of later writes', async () => {
  const error = new DomainError('TIMEOUT', 'no reply');
  services.database.createMessage.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await enqueueMessage('first');
  await enqueueMessage('second');

  await jest.advanceTimersByTimeAsync(2999);
  expect(listSentTexts()).toEqual(['first', 'first']);

  await jest.advanceTimersByTimeAsync(1);
  expect(listSentTexts()).toEqual(['first', 'first', 'first', 'second']);
});

it('does not let one channel block another', async () => {
  services.database.createMessage.mockReturnValueOnce(new Promise(() => {}));

  await enqueueMessage('stalled', 'task-1');
  await enqueueMessage('blocked', 'task-1');
  await enqueueMessage('independent', 'task-2');

  expect(listSentTexts()).toEqual(['stalled', 'independent']);
});

it('marks a denied write as failed and sends the next', async () => {
  await enqueueDeniedMessage('first');

  await enqueueMessage('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(listEntries()).toMatchObject([
    { status: 'failed', error: { code: 'FORBIDDEN' } },
    { status: 'sent' },
  ]);
});

it('keeps a failed write failed after a restart', async () => {
  await enqueueDeniedMessage('first');

  await restartApp();

  expect(listEntries()).toMatchObject([{ status: 'failed' }]);
});

it('sends a failed write again on request', async () => {
  await enqueueDeniedMessage('first');

  await session.store.dispatch(retryEntry(listEntries()[0].id));

  expect(listSentTexts()).toEqual(['first', 'first']);
});

it('does not restore a discarded write', async () => {
  await enqueueDeniedMessage('first');

  await session.store.dispatch(discardEntry(listEntries()[0].id));
  await restartApp();

  expect(listEntries()).toEqual([]);
});

it('drops a failed tick that a later tick replaces', async () => {
  services.database.updateProgress.mockRejectedValueOnce(new DomainError('FORBIDDEN', 'denied'));
  await session.store.dispatch(enqueueEntry(buildTickWrite(true)));
  await jest.advanceTimersByTimeAsync(0);

  await session.store.dispatch(enqueueEntry(buildTickWrite(false)));

  expect(listEntries()).toMatchObject([{ content: { done: false } }]);
});

it('keeps a sent write until a listener delivers its document', async () => {
  const query = { collection: 'messages', groupId: 'group-1' };
  session.store.dispatch(subscribeToQuery(query));
  await enqueueMessage('first');
  await jest.advanceTimersByTimeAsync(0);
  expect(listEntries()).toMatchObject([{ status: 'sent' }]);

  services.database.setQueryResult(query, [buildMessageWrite('first').message]);

  expect(listEntries()).toEqual([]);
});

it.each([
  [
    "removes a sent tick when the user's progress arrives",
    buildMyProgressQuery('group-1', 'user-1', 'task-1'),
    0,
  ],
  [
    "keeps a sent tick when only the task's progress arrives",
    buildTaskProgressQuery('group-1', 'task-1'),
    1,
  ],
])('%s', async (_title, query, expectedCount) => {
  const content = buildTickWrite(true);
  session.store.dispatch(subscribeToQuery(query));
  await session.store.dispatch(enqueueEntry(content));
  await jest.advanceTimersByTimeAsync(0);

  services.database.setQueryResult(query, [{ id: 'task-1_user-1_subtask-1', done: true }]);

  expect(listEntries()).toHaveLength(expectedCount);
});

it('keeps a sent message while offline, where no listener can deliver it', async () => {
  await enqueueMessage('first');
  await jest.advanceTimersByTimeAsync(0);

  services.connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listEntries()).toMatchObject([{ status: 'sent' }]);
});

it('drops a sent message after 15 s when its channel has no listener', async () => {
  await enqueueMessage('first');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(listEntries()).toEqual([]);
});

describe('a notification that is read offline', () => {
  const notifications = [{ id: 'notification-1', createdAt: 1000 }];

  beforeEach(async () => {
    services.connectivity.setOnline(false);
    await session.store.dispatch(enqueueEntry({ type: 'notificationsRead', notifications }));
  });

  it('is marked on the server after a restart', async () => {
    await restartApp();

    expect(services.database.markNotificationsRead.mock.calls).toEqual([[notifications]]);
  });

  it('does not count as unsent work', () => {
    expect(selectUnsentEntryCount(session.store.getState())).toBe(0);
  });
});

describe('flushOutbox', () => {
  const error = new DomainError('UNREACHABLE', 'no reply');

  it('resolves once the entries behind a backoff are sent', async () => {
    services.database.createMessage.mockRejectedValueOnce(error);
    await enqueueMessage('first');
    await enqueueMessage('second');
    await jest.advanceTimersByTimeAsync(0);

    await session.store.dispatch(flushOutbox());

    expect(listEntries()).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
  });

  it('resolves after one more attempt at an entry that keeps failing', async () => {
    services.database.createMessage.mockRejectedValue(error);
    await enqueueMessage('first');
    await jest.advanceTimersByTimeAsync(0);

    await session.store.dispatch(flushOutbox());

    expect(listSentTexts()).toEqual(['first', 'first']);
  });
});
