import { changePassword } from '../../../functions/src/accounts/changePassword';
import { buildCommandCases } from '../commands/commandCases';
import { readAllDocuments } from '../groups/groupFixtures';
import { addTask, backend, getStarBalance, runCommand } from '../support/testBackend';
import { createManagedGroup } from './managedMemberFixtures';

let group;

beforeAll(async () => {
  group = await createManagedGroup();
});

/** Expects FORBIDDEN for a valid input that names the managed member, and no change to any document. */
async function expectForbidden(callerId, commandName) {
  const { input } = buildCommandCases(group).find(({ name }) => name === commandName);
  const documentsBefore = await readAllDocuments();

  await expect(runCommand(callerId, commandName, input)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
  expect(await readAllDocuments()).toEqual(documentsBefore);
}

it.each([
  'createGroup',
  'joinGroup',
  'leaveGroup',
  'setDisplayName',
  'deleteAccount',
  'getAccountToken',
  'getEntitlement',
  'syncEntitlement',
  'setAbsence',
  'addManagedMember',
  'editManagedMember',
  'createPairingCode',
  'revokeManagedSessions',
])('rejects %s from a managed member', commandName => expectForbidden(group.userId, commandName));

it.each(['setMemberRole', 'transferCreatorRole'])('rejects %s for a managed member', commandName =>
  expectForbidden(group.creatorId, commandName),
);

it('rejects changePassword from a managed member', async () => {
  const caller = { userId: group.userId, authenticatedAt: Date.now() };

  await expect(
    changePassword(backend, caller, { newPassword: 'a long password' }, Date.now()),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

it('pays a managed member for a task like any member', async () => {
  const taskId = await addTask(group, { stars: 3, approvalRequired: false });

  await runCommand(group.userId, 'completeTask', { groupId: group.groupId, taskId });

  expect(await getStarBalance(group, group.userId)).toBe(3);
});
