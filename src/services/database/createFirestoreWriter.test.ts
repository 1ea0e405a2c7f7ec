import { runTransaction } from 'firebase/firestore';
import { createFirestoreWriter } from './createFirestoreWriter';

jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));

const writer = createFirestoreWriter({}, jest.fn());

beforeEach(() => {
  runTransaction.mockReset().mockResolvedValue(undefined);
  runTransaction.mockRejectedValueOnce({ code: 'unavailable' });
});

it.each([
  ['createProfile', [{ id: 'user-1' }]],
  ['updateProfile', ['user-1', { quietHours: null }]],
  ['updateProfileList', ['user-1', 'blockedUserIds', 'user-2', true]],
  ['saveReminder', [{ id: 'reminder-1' }]],
  ['deleteReminder', ['reminder-1']],
])('%s succeeds after a lost reply', async (methodName, parameters) => {
  const write = writer[methodName](...parameters);

  await jest.advanceTimersByTimeAsync(1000);

  await expect(write).resolves.toBeUndefined();
});

it('leaves the repetition of a tick to the outbox', async () => {
  await expect(writer.updateProgress({}, { done: true })).rejects.toMatchObject({
    code: 'UNREACHABLE',
  });
});
