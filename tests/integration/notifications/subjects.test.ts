import {
  addMember,
  addReward,
  addTask,
  createTestGroup,
  earnStars,
  enrollAndSubmit,
  listDocuments,
  runCommand,
} from '../support/testBackend';

let group, groupId, creatorId, adminId, memberId;

function listNotifications(filters) {
  return listDocuments('notifications', { groupId, ...filters });
}

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId, creatorId } = group);
  adminId = await addMember(group, { role: 'admin' });
  memberId = await addMember(group);
});

describe("a submission's notification", () => {
  let taskId, submission;

  beforeEach(async () => {
    taskId = await addTask(group, { maxEnrollees: 2 });
    submission = await enrollAndSubmit(group, taskId, memberId);
  });

  it.each([
    ['an approval', () => runCommand(adminId, 'approveEnrollment', submission)],
    [
      'a batch approval',
      () =>
        runCommand(adminId, 'approveEnrollments', {
          groupId,
          decisions: [{ taskId, userId: memberId, submissionNumber: submission.submissionNumber }],
        }),
    ],
    [
      'a rejection',
      () => runCommand(adminId, 'rejectEnrollment', { ...submission, reason: 'Dusty' }),
    ],
    ['a retraction', () => runCommand(memberId, 'retractSubmission', { groupId, taskId })],
  ])('is cleared for every admin by %s', async (_description, settleSubmission) => {
    await settleSubmission();

    expect(await listNotifications({ type: 'submissionReceived' })).toEqual([]);
  });

  it('exists once after a retraction and a second submission', async () => {
    await runCommand(memberId, 'retractSubmission', { groupId, taskId });
    await runCommand(memberId, 'submitEnrollment', { groupId, taskId });

    expect(await listNotifications({ type: 'submissionReceived', userId: creatorId })).toHaveLength(
      1,
    );
  });

  it("stays when another member's submission of the task is approved", async () => {
    await runCommand(creatorId, 'approveEnrollment', await enrollAndSubmit(group, taskId, adminId));

    expect(
      await listNotifications({ type: 'submissionReceived', userId: creatorId }),
    ).toMatchObject([{ actorId: memberId }]);
  });

  it('is cleared for an admin who is demoted', async () => {
    await runCommand(creatorId, 'setMemberRole', { groupId, userId: adminId, role: 'member' });

    expect(await listNotifications({ type: 'submissionReceived' })).toMatchObject([
      { userId: creatorId },
    ]);
  });

  it('no longer says approved after an undo', async () => {
    await runCommand(adminId, 'approveEnrollment', submission);

    await runCommand(adminId, 'revokeApproval', submission);

    expect(await listNotifications({ type: 'submissionApproved' })).toEqual([]);
  });
});

it("recordCompletion clears every admin's notification of a credit request", async () => {
  const taskId = await addTask(group);
  await runCommand(memberId, 'requestTaskCredit', { groupId, taskId });

  await runCommand(adminId, 'recordCompletion', { groupId, taskId, userId: memberId });

  expect(await listNotifications({ type: 'taskCreditRequested' })).toEqual([]);
});

it.each(['fulfillRedemption', 'cancelRedemption'])(
  "%s clears every admin's notification",
  async commandName => {
    await earnStars(group, memberId, 30);
    const rewardId = await addReward(group, { cost: 30 });
    const { redemptionId } = await runCommand(memberId, 'redeemReward', {
      groupId,
      rewardId,
      expectedCost: 30,
    });

    await runCommand(adminId, commandName, { groupId, redemptionId });

    expect(await listNotifications({ type: 'redemptionRequested' })).toEqual([]);
  },
);

it.each([
  ['leaving', 'groupLeft', () => runCommand(memberId, 'leaveGroup', { groupId })],
  [
    'a removal',
    'memberRemoved',
    () => runCommand(creatorId, 'removeMember', { groupId, userId: memberId }),
  ],
  ["the group's deletion", 'groupDeleted', () => runCommand(creatorId, 'deleteGroup', { groupId })],
])(
  '%s leaves the former member only a %s notification',
  async (_description, type, endMembership) => {
    await addTask(group);

    await endMembership();

    expect(await listNotifications({ userId: memberId })).toMatchObject([
      { type, title: 'Home', actorId: null },
    ]);
  },
);
