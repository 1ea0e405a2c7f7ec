import { COMMAND_TABLE } from '../../../functions/src/commands/commandTable';
import { addRedemption, joinWithCurrentCode, readAllDocuments } from '../groups/groupFixtures';
import { addMessage } from '../support/clientWrites';
import {
  addMember,
  addReward,
  addTask,
  collectOutcomes,
  createTestGroup,
  enrollAndSubmit,
  runCommand,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { buildCommandCases } from './commandCases';

/** A group with a member, `userId`, who has a submission, a redemption and a message. */
async function createPopulatedGroup() {
  const group = await createTestGroup({ isPremium: true });
  const userId = await addMember(group, { starBalance: 50 });
  const taskId = await addTask(group, { maxEnrollees: 5, deadline: TOMORROW });
  await enrollAndSubmit(group, taskId, userId);
  return {
    ...group,
    userId,
    taskId,
    rewardId: await addReward(group),
    redemptionId: await addRedemption(group, userId),
    messageId: await addMessage(group, userId),
  };
}

/** Expects `expectedCode` from each of `commandCases`, and no change to any document. */
async function expectErrorCodes(callerId, commandCases, expectedCode) {
  const documentsBefore = await readAllDocuments();
  const outcomes = [];
  for (const { name, input } of commandCases) {
    const [code] = await collectOutcomes([runCommand(callerId, name, input)]);
    outcomes.push({ name, code });
  }

  expect(outcomes).not.toEqual([]);
  expect(outcomes).toEqual(commandCases.map(({ name }) => ({ name, code: expectedCode })));
  expect(await readAllDocuments()).toEqual(documentsBefore);
}

let group, groupCases;

beforeAll(async () => {
  group = await createPopulatedGroup();
  groupCases = buildCommandCases(group).filter(({ requiredRole }) => requiredRole !== null);
});

it('has a case for every command in COMMAND_TABLE', () => {
  const names = buildCommandCases(group).map(({ name }) => name);

  expect(names.sort()).toEqual(Object.keys(COMMAND_TABLE).sort());
});

it('rejects every group command to the creator of another group', async () => {
  const { creatorId } = await createTestGroup();

  await expectErrorCodes(creatorId, groupCases, 'FORBIDDEN');
});

it('rejects every group command to a former admin', async () => {
  const adminId = await addMember(group, { role: 'admin', starBalance: 50 });
  await runCommand(adminId, 'leaveGroup', { groupId: group.groupId });

  await expectErrorCodes(adminId, groupCases, 'FORBIDDEN');
});

it('rejects every admin and creator command to a member', async () => {
  const memberId = await addMember(group);

  await expectErrorCodes(
    memberId,
    groupCases.filter(({ requiredRole }) => requiredRole !== 'member'),
    'FORBIDDEN',
  );
});

it('rejects every creator command to an admin', async () => {
  const adminId = await addMember(group, { role: 'admin' });

  await expectErrorCodes(
    adminId,
    groupCases.filter(({ requiredRole }) => requiredRole === 'creator'),
    'FORBIDDEN',
  );
});

describe('a creator who is also a member of another group', () => {
  let otherGroup;

  beforeAll(async () => {
    otherGroup = await createPopulatedGroup();
    await joinWithCurrentCode(otherGroup, group.creatorId);
  });

  it.each(['taskId', 'rewardId', 'redemptionId', 'messageId', 'targetId', 'userId'])(
    "is denied every command with that group's %s",
    async fieldName => {
      const mixedCases = buildCommandCases({ ...otherGroup, groupId: group.groupId });

      await expectErrorCodes(
        group.creatorId,
        mixedCases.filter(({ input }) => fieldName in input),
        'NOT_FOUND',
      );
    },
  );

  it("is denied every command that pairs a task of their own with that group's userId", async () => {
    const mixedCases = buildCommandCases({ ...group, userId: otherGroup.userId });

    await expectErrorCodes(
      group.creatorId,
      mixedCases.filter(({ input }) => 'taskId' in input && 'userId' in input),
      expect.stringMatching(/^(NOT_FOUND|NOT_ENROLLED)$/),
    );
  });
});
