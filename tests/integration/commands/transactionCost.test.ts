import { DAY_MS } from '@tallystar/domain';
import { Transaction } from 'firebase-admin/firestore';
import { createAssignedFixture } from '../enrollments/enrollmentFixtures';
import { contributeStars, createRewardFixture, redeemReward } from '../rewards/rewardFixtures';
import { addTask, database, enrollAndSubmit } from '../support/testBackend';
import { createSubmittedFixture, runAsCreator, runAsMember } from '../tasks/taskFixtures';

/** A round begins with a transactional read that starts while no other read is pending. */
async function countReadRounds(runOperation) {
  let roundCount = 0;
  let pendingCount = 0;
  for (const methodName of ['get', 'getAll'] as const) {
    const originalMethod = Transaction.prototype[methodName];
    jest.spyOn(Transaction.prototype, methodName).mockImplementation(function (...parameters) {
      roundCount += pendingCount === 0 ? 1 : 0;
      pendingCount += 1;
      return originalMethod.apply(this, parameters).finally(() => (pendingCount -= 1));
    });
  }
  await runOperation();
  return roundCount;
}

afterEach(() => jest.restoreAllMocks());

async function prepareApproval() {
  const fixture = await createSubmittedFixture({ deadline: Date.now() + DAY_MS });
  return {
    groupId: fixture.groupId,
    sendCommand: () => runAsCreator(fixture, 'approveEnrollment'),
  };
}

async function prepareBatch() {
  const fixture = await createSubmittedFixture();
  const decisions = [
    fixture,
    await enrollAndSubmit(fixture, await addTask(fixture), fixture.userId),
  ];
  return {
    groupId: fixture.groupId,
    sendCommand: () => runAsCreator({ ...fixture, decisions }, 'approveEnrollments'),
  };
}

async function prepareAssignedWork(runAsCaller, name, input = {}) {
  const fixture = await createAssignedFixture({ approvalRequired: false });
  return {
    groupId: fixture.groupId,
    sendCommand: () => runAsCaller({ ...fixture, ...input }, name),
  };
}

async function preparePayment(type, sendPayment, stars) {
  const { member, rewardId } = await createRewardFixture({ starBalances: [30], type, cost: 30 });
  return { groupId: member.groupId, sendCommand: () => sendPayment(member, rewardId, stars) };
}

describe.each([
  ['a redemption', 1, () => preparePayment('individual', redeemReward, 30)],
  ['a partial contribution', 1, () => preparePayment('group', contributeStars, 10)],
  ['an approval that closes its task', 1, prepareApproval],
  ['a batch of approvals', 1, prepareBatch],
  ['an automatic approval', 1, () => prepareAssignedWork(runAsMember, 'completeTask')],
  ['a recorded completion', 1, () => prepareAssignedWork(runAsCreator, 'recordCompletion')],
  [
    'an adjustment',
    1,
    () => prepareAssignedWork(runAsCreator, 'adjustBalance', { delta: 5, note: 'Bonus' }),
  ],
  ['the contribution that funds a reward', 1, () => preparePayment('group', contributeStars, 30)],
])('%s', (_, expectedRoundCount, prepareCommand) => {
  it(`has a read round count of ${expectedRoundCount}`, async () => {
    const { sendCommand } = await prepareCommand();

    expect(await countReadRounds(sendCommand)).toBe(expectedRoundCount);
  });

  it('leaves the group document unchanged', async () => {
    const { groupId, sendCommand } = await prepareCommand();
    const groupReference = database.groups.doc(groupId);
    const { updateTime } = await groupReference.get();

    await sendCommand();

    expect((await groupReference.get()).updateTime).toEqual(updateTime);
  });
});
