import {
  addMember,
  addReward,
  getDocument,
  getStarBalance,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import { createManagedGroup, getMembership } from './managedMemberFixtures';

let group, rewardId;

function sendRedemption(callerId, managedUserId) {
  const input = { groupId: group.groupId, rewardId, expectedCost: 30, managedUserId };
  return runCommand(callerId, 'redeemReward', input, { requestId: 'redeem1' });
}

function listNotifications(type) {
  return listDocuments('notifications', { groupId: group.groupId, type });
}

beforeEach(async () => {
  group = await createManagedGroup({ isPremium: true, starBalance: 100 });
  rewardId = await addReward(group, { cost: 30 });
});

it("charges a repeated redemption once, to the managed member's balance", async () => {
  await sendRedemption(group.creatorId, group.userId);
  await sendRedemption(group.creatorId, group.userId);

  expect(await getStarBalance(group, group.userId)).toBe(70);
});

it('records the admin as the actor of the ledger entry', async () => {
  await sendRedemption(group.creatorId, group.userId);

  expect(await listDocuments('ledger', { groupId: group.groupId, reason: 'redeem' })).toMatchObject(
    [{ userId: group.userId, actorId: group.creatorId }],
  );
});

it('notifies only the other admins of a redemption', async () => {
  const otherAdminId = await addMember(group, { role: 'admin' });

  await sendRedemption(group.creatorId, group.userId);

  expect(await listNotifications('redemptionRequested')).toMatchObject([
    { userId: otherAdminId, actorId: group.userId },
  ]);
});

it('notifies only the other members of a funded group reward', async () => {
  const { groupId, creatorId, userId: managedUserId } = group;
  const otherMemberId = await addMember(group);
  rewardId = await addReward(group, { type: 'group', cost: 30 });

  await runCommand(creatorId, 'contributeStars', { groupId, rewardId, stars: 30, managedUserId });

  expect(await listNotifications('rewardFunded')).toMatchObject([{ userId: otherMemberId }]);
});

it("applies the managed member's eligibility", async () => {
  rewardId = await addReward(group, { cost: 30, eligibleUserIds: [group.creatorId] });

  await expect(sendRedemption(group.creatorId, group.userId)).rejects.toMatchObject({
    code: 'NOT_ELIGIBLE',
  });
});

it('rejects a caller who is not an admin', async () => {
  await expect(sendRedemption(await addMember(group), group.userId)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it('rejects a payer who has an email', async () => {
  const memberId = await addMember(group, { starBalance: 50 });

  await expect(sendRedemption(group.creatorId, memberId)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it("rejects another group's managed member", async () => {
  const { userId } = await createManagedGroup({ starBalance: 100 });

  await expect(sendRedemption(group.creatorId, userId)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

it("adds a contribution to the managed member's share", async () => {
  const { groupId, creatorId, userId } = group;
  rewardId = await addReward(group, { type: 'group', cost: 500 });

  await runCommand(creatorId, 'contributeStars', {
    groupId,
    rewardId,
    stars: 10,
    managedUserId: userId,
  });

  expect((await getDocument('rewards', rewardId)).shares).toEqual([{ userId, stars: 10 }]);
});

it("pins the managed member's goal", async () => {
  const { groupId, creatorId, userId } = group;

  await runCommand(creatorId, 'setPinnedReward', { groupId, rewardId, managedUserId: userId });

  expect(await getMembership(group)).toMatchObject({ pinnedRewardId: rewardId });
});
