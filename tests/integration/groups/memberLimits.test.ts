import { DAY_MS, MINUTE_MS } from '@tallystar/domain';
import {
  collectOutcomes,
  createTestGroup,
  createUser,
  getDocument,
  listDocuments,
  ON_ONE_INSTANCE,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { addMembers, joinAsNewUser } from './groupFixtures';

describe('a free group with 5 members', () => {
  let group, groupId, inviteCode, memberId;

  beforeEach(async () => {
    group = await createTestGroup();
    ({ groupId, inviteCode } = group);
    [memberId] = await addMembers(group, 4);
  });

  it('rejects a sixth', async () => {
    await expect(joinAsNewUser(group)).rejects.toMatchObject({
      code: 'GROUP_FULL',
      details: { maxMembers: 5 },
    });
  });

  it('notifies the admins once about a user who is denied twice', async () => {
    const userId = await createUser();

    for (const now of [Date.now(), Date.now() + MINUTE_MS]) {
      await expect(runCommand(userId, 'joinGroup', { inviteCode }, { now })).rejects.toMatchObject({
        code: 'GROUP_FULL',
      });
    }

    expect(await listDocuments('notifications', { groupId, type: 'joinDenied' })).toMatchObject([
      { userId: group.creatorId, actorId: null, subjectId: groupId },
    ]);
  });

  it('accepts the code from one of the 5', async () => {
    expect(await runCommand(memberId, 'joinGroup', { inviteCode })).toEqual({ groupId });
  });

  it('accepts a new member after one leaves', async () => {
    await runCommand(memberId, 'leaveGroup', { groupId });

    expect(await joinAsNewUser(group)).toEqual({ groupId });
  });

  it('rejects a former member once it is full again', async () => {
    await runCommand(memberId, 'leaveGroup', { groupId });
    await joinAsNewUser(group);

    await expect(runCommand(memberId, 'joinGroup', { inviteCode })).rejects.toMatchObject({
      code: 'GROUP_FULL',
    });
  });

  it("accepts more only until the creator's subscription expires", async () => {
    const expiresAt = Date.now() + DAY_MS;
    await setSubscription(group.creatorId, { expiresAt });

    expect(await joinAsNewUser(group, { now: expiresAt - 1 })).toEqual({ groupId });
    await expect(joinAsNewUser(group, { now: expiresAt })).rejects.toMatchObject({
      code: 'GROUP_FULL',
    });
  });
});

it('ends with 5 members when 20 users join a free group at once', async () => {
  const group = await createTestGroup();
  const { groupId } = group;

  const outcomes = await collectOutcomes(
    Array.from({ length: 20 }, () => joinAsNewUser(group, ON_ONE_INSTANCE)),
  );

  expect(outcomes.sort()).toEqual([...Array(16).fill('GROUP_FULL'), ...Array(4).fill('OK')]);
  expect(await listDocuments('memberships', { groupId })).toHaveLength(5);
  expect((await getDocument('groups', groupId)).memberIds).toHaveLength(5);
});

it('accepts one of two users who reach separate instances as the fifth member', async () => {
  const group = await createTestGroup();
  await addMembers(group, 3);

  const outcomes = await collectOutcomes([joinAsNewUser(group), joinAsNewUser(group)]);

  expect(outcomes.sort()).toEqual(['GROUP_FULL', 'OK']);
});

it('accepts all 49 users who join a premium group at once', async () => {
  const group = await createTestGroup({ isPremium: true });

  const outcomes = await collectOutcomes(
    Array.from({ length: 49 }, () => joinAsNewUser(group, ON_ONE_INSTANCE)),
  );

  expect(outcomes).toEqual(Array(49).fill('OK'));
});

it('stops a premium group at 50 members', async () => {
  const group = await createTestGroup({ isPremium: true });
  await addMembers(group, 49);

  await expect(joinAsNewUser(group)).rejects.toMatchObject({
    code: 'GROUP_FULL',
    details: { maxMembers: 50 },
  });
});
