import { revokeSessions } from '../../../functions/src/sessions/sessionRevocations';
import { backend, createRegisteredClient } from './authServiceFixtures';

let client;

function tickWithoutMembership() {
  const target = {
    groupId: 'group1',
    taskId: 'task1',
    userId: client.user.id,
    subtaskId: 'subtask1',
  };
  return client.writer.updateProgress(target, { done: true });
}

beforeEach(async () => {
  client = await createRegisteredClient();
});

it('rejects a denied write of an active session with FORBIDDEN', async () => {
  await expect(tickWithoutMembership()).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

it('rejects a write of a revoked session with UNAUTHENTICATED, which the outbox repeats', async () => {
  await revokeSessions(backend.database, client.user.id, Date.now() + 1000, 'passwordChanged');

  await expect(tickWithoutMembership()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

it('rejects a write after a sign-out with UNAUTHENTICATED', async () => {
  await client.service.signOut();

  await expect(tickWithoutMembership()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});
