import { TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { expectInvariants } from '../ledger/expectInvariants';
import { contributeStars, redeemReward } from '../rewards/rewardFixtures';
import { tickSubtask } from '../support/clientWrites';
import { addReward, collectOutcomes, setSubscription } from '../support/testBackend';
import {
  createApprovedFixture,
  createSubmittedFixture,
  editTask,
  getEnrollment,
  getTask,
  insertOpenTasks,
  insertProofPhoto,
  listGroupNotifications,
  listProgress,
  MOP_PHOTO_SUBTASK,
  runAsCreator,
  runAsMember,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';
import {
  completeWork,
  createAssignedFixture,
  DEADLINE,
  getMemberBalance,
  listMemberEntries,
} from './enrollmentFixtures';

const revokeAsCreator = (fixture, options = {}) => runAsCreator(fixture, 'revokeApproval', options);

describe('an approval of 10 stars', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createApprovedFixture({ stars: 10, deadline: DEADLINE });
  });

  it('returns to submitted, under a new submissionNumber', async () => {
    await revokeAsCreator(fixture);

    expect(await getEnrollment(fixture)).toMatchObject({ state: 'submitted', submissionNumber: 2 });
  });

  it('notifies the tasker', async () => {
    await revokeAsCreator(fixture);

    expect(await listGroupNotifications(fixture, 'approvalRevoked')).toMatchObject([
      { userId: fixture.userId, stars: 10 },
    ]);
  });

  it('is reversed and paid again at 10 after the task became worth 50', async () => {
    await editTask(fixture, { stars: 50 });

    await revokeAsCreator(fixture);
    await runAsCreator({ ...fixture, submissionNumber: 2 }, 'approveEnrollment');

    expect(await listMemberEntries(fixture)).toMatchObject([
      { reason: 'approval', delta: 10 },
      { reason: 'reversal', delta: -10, approval: { submissionNumber: 1 } },
      { reason: 'approval', delta: 10, balanceAfter: 10 },
    ]);
  });

  it('is not paid by a late retry of the first approval', async () => {
    await revokeAsCreator(fixture);

    await expect(runAsCreator(fixture, 'approveEnrollment')).rejects.toMatchObject({
      code: 'STALE_SUBMISSION',
    });
  });

  it('is not reversed by a late retry of the first revocation', async () => {
    await revokeAsCreator(fixture);
    await runAsCreator({ ...fixture, submissionNumber: 2 }, 'approveEnrollment');

    await expect(revokeAsCreator(fixture)).rejects.toMatchObject({ code: 'STALE_SUBMISSION' });
  });

  it('fails with INSUFFICIENT_STARS once the 10 stars are spent', async () => {
    await redeemReward(fixture, await addReward(fixture, { cost: 10 }), 10);

    await expect(revokeAsCreator(fixture)).rejects.toMatchObject({ code: 'INSUFFICIENT_STARS' });
    expect(await getMemberBalance(fixture)).toBe(0);
  });

  it.each([
    ['redemption', 'individual', redeemReward],
    ['contribution', 'group', contributeStars],
  ])('has one winner when it races a %s of the same stars', async (_, type, sendPayment) => {
    await setSubscription(fixture.creatorId);
    const rewardId = await addReward(fixture, { type, cost: 10 });

    const outcomes = await collectOutcomes([
      revokeAsCreator(fixture),
      sendPayment(fixture, rewardId, 10),
    ]);

    expect(outcomes.sort()).toEqual(['INSUFFICIENT_STARS', 'OK']);
    await expectInvariants(fixture);
  });

  it('reopens the task that it closed', async () => {
    await revokeAsCreator(fixture);

    expect(await getTask(fixture)).toMatchObject({ status: 'open', finishedAt: null });
  });

  it('leaves the task closed after its deadline', async () => {
    await revokeAsCreator(fixture, { now: DEADLINE });

    expect(await getTask(fixture)).toMatchObject({ status: 'closed' });
  });

  it('leaves the task closed at the open task limit', async () => {
    await insertOpenTasks(fixture, 10);

    await revokeAsCreator(fixture);

    expect(await getTask(fixture)).toMatchObject({ status: 'closed' });
  });
});

it('leaves a task closed that an admin closed before the approval', async () => {
  const fixture = await createSubmittedFixture();
  await runAsCreator(fixture, 'closeTask');
  await runAsCreator(fixture, 'approveEnrollment');

  await revokeAsCreator(fixture);

  expect(await getTask(fixture)).toMatchObject({ status: 'closed' });
});

it('restores the ticks and photos', async () => {
  const fixture = await createAssignedFixture({ subtasks: [WIPE_SUBTASK, MOP_PHOTO_SUBTASK] });
  await tickSubtask(fixture, 'wipe');
  for (const subtaskId of ['mop', TASK_PHOTO_SUBTASK_ID]) {
    await tickSubtask(fixture, subtaskId, await insertProofPhoto(fixture, subtaskId));
  }
  const expectedProgress = await listProgress(fixture);
  const decision = await completeWork(fixture);
  await runAsCreator(decision, 'approveEnrollment');

  await revokeAsCreator(decision);

  expect(await listProgress(fixture)).toEqual(expectedProgress);
});

it("returns a tasker's own automatic approval to enrolled", async () => {
  const fixture = await completeWork(await createAssignedFixture({ approvalRequired: false }));

  await runAsMember(fixture, 'revokeApproval');

  expect(await getEnrollment(fixture)).toMatchObject({ state: 'enrolled', submission: null });
});
