import { executeCommand } from '../../../functions/src/commands/executeCommand';
import { TASK_DEFAULTS } from '../../support/scenarios';
import {
  addMember,
  backend,
  createTestGroup,
  createUser,
  runCommand,
} from '../support/testBackend';

const CALLER = { userId: 'caller', authenticatedAt: Date.now() };
const REQUEST = { name: 'createGroup', requestId: 'request1', input: { name: 'Home' } };

it('rejects a request without a caller', async () => {
  await expect(executeCommand(backend, undefined, REQUEST, Date.now())).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
});

it.each([
  undefined,
  { ...REQUEST, name: 'constructor' },
  { ...REQUEST, requestId: undefined },
  { ...REQUEST, requestId: 'a/b' },
])('rejects the request %j', async request => {
  await expect(executeCommand(backend, CALLER, request, Date.now())).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

it('rejects a million subtasks as a whole, without validating each', async () => {
  const input = { ...TASK_DEFAULTS, groupId: 'group1', subtasks: Array(1_000_000).fill(0) };

  await expect(runCommand('caller', 'addTask', input)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    details: { field: 'input' },
  });
});

describe('a repeated requestId', () => {
  const options = { requestId: 'request1' };

  it('is rejected with different input', async () => {
    const userId = await createUser();
    await runCommand(userId, 'createGroup', { name: 'Home' }, options);

    await expect(
      runCommand(userId, 'createGroup', { name: 'Club' }, options),
    ).rejects.toMatchObject({ code: 'REQUEST_ID_REUSED' });
  });

  it('returns the first result to a caller who has left the group since', async () => {
    const group = await createTestGroup();
    const adminId = await addMember(group, { role: 'admin' });
    const input = { ...TASK_DEFAULTS, groupId: group.groupId };
    const expectedResult = await runCommand(adminId, 'addTask', input, options);
    await runCommand(adminId, 'leaveGroup', group);

    expect(await runCommand(adminId, 'addTask', input, options)).toEqual(expectedResult);
  });
});
