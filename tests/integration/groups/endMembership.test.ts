import { getEnrollmentId } from '@tallystar/domain';
import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { addReminder } from '../support/clientWrites';
import {
  addMember,
  addReward,
  addTask,
  createTestGroup,
  database,
  earnStars,
  getDocument,
  getStarBalance,
  listDocuments,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { addRedemption, getMembership, joinWithCurrentCode } from './groupFixtures';

let group, groupId, creatorId, userId;

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId, creatorId } = group);
  userId = await addMember(group);
});

function leaveGroup() {
  return runCommand(userId, 'leaveGroup', { groupId });
}

function removeMember() {
  return runCommand(creatorId, 'removeMember', { groupId, userId });
}

function promoteMember({ groupId, creatorId }) {
  return runCommand(creatorId, 'setMemberRole', { groupId, userId, role: 'admin' });
}

describe.each([
  ['leaveGroup', leaveGroup],
  ['removeMember', removeMember],
])('%s', (_, endMembership) => {
  it('ends the membership and its admin role', async () => {
    await promoteMember(group);

    await endMembership();

    expect(await getMembership(group, userId)).toMatchObject({ status: 'former', role: 'member' });
    expect(await getDocument('groups', groupId)).toMatchObject({
      memberIds: [creatorId],
      adminIds: [creatorId],
    });
  });

  it('withdraws enrolled work and frees its capacity', async () => {
    const taskId = await addTask(group);
    await runCommand(userId, 'enrollInTask', { groupId, taskId });

    await endMembership();

    expect((await getDocument('enrollments', getEnrollmentId(taskId, userId))).state).toBe(
      'withdrawn',
    );
    expect((await getDocument('tasks', taskId)).enrolledUserIds).toEqual([]);
  });
});

describe('a former member', () => {
  it('keeps their balance and pending redemption', async () => {
    await earnStars(group, userId, 30);
    const redemptionId = await addRedemption(group, userId);

    await leaveGroup();

    expect(await getStarBalance(group, userId)).toBe(20);
    expect(await getDocument('redemptions', redemptionId)).toMatchObject({
      state: 'redeemed',
      stars: 10,
    });
  });

  it('loses their reminders in that group only', async () => {
    await addReminder({ groupId, userId }, 'taskDeadline', 'target1');
    await addReminder({ groupId, userId: creatorId }, 'taskDeadline', 'target1');
    await addReminder({ groupId: 'otherGroup', userId }, 'taskDeadline', 'target1');

    await leaveGroup();

    expect(await listDocuments('reminders', { userId })).toMatchObject([{ groupId: 'otherGroup' }]);
    expect(await listDocuments('reminders', { groupId })).toMatchObject([{ userId: creatorId }]);
  });

  it('loses their notifications from that group only', async () => {
    const otherGroup = await createTestGroup();
    await joinWithCurrentCode(otherGroup, userId);
    await promoteMember(otherGroup);
    await promoteMember(group);

    await leaveGroup();

    expect(await listDocuments('notifications', { userId, type: 'roleChanged' })).toMatchObject([
      { groupId: otherGroup.groupId },
    ]);
    expect(await listDocuments('notifications', { userId, groupId })).toMatchObject([
      { type: 'groupLeft' },
    ]);
  });

  it('no longer holds calendar exports', async () => {
    const exportDeadline = (exporterId, targetId) =>
      runCommand(exporterId, 'reserveCalendarExport', {
        groupId,
        targetType: 'taskDeadline',
        targetId,
      });
    const sharedTaskId = await addTask(group, { deadline: TOMORROW });
    await exportDeadline(creatorId, sharedTaskId);
    await exportDeadline(userId, sharedTaskId);
    await exportDeadline(userId, await addTask(group, { deadline: TOMORROW }));

    await leaveGroup();

    expect(await listDocuments('calendarExports', { groupId })).toMatchObject([
      { targetId: sharedTaskId, userIds: [creatorId] },
    ]);
  });
});

describe('a removed member', () => {
  it('cannot rejoin with the previous invite code', async () => {
    await removeMember();

    await expect(
      runCommand(userId, 'joinGroup', { inviteCode: group.inviteCode }),
    ).rejects.toMatchObject({ code: 'INVALID_INVITE_CODE' });
  });

  it('rejoins with the refund of a reward that expired in the meantime', async () => {
    await setSubscription(creatorId);
    await earnStars(group, userId, 50);
    const rewardId = await addReward(group, { type: 'group', cost: 100, expiresAt: TOMORROW });
    await runCommand(userId, 'contributeStars', { groupId, rewardId, stars: 40 });
    await removeMember();
    await expireRewards(database, TOMORROW);

    await joinWithCurrentCode(group, userId);

    expect(await getMembership(group, userId)).toMatchObject({ status: 'active', starBalance: 50 });
  });
});
