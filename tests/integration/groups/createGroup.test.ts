import { DEFAULT_GROUP_EMOJI } from '@tallystar/domain';
import {
  addMember,
  createTestGroup,
  createUser,
  getDocument,
  listDocuments,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { getMembership } from './groupFixtures';

describe('createGroup', () => {
  it('makes the caller the creator, with 0 stars', async () => {
    const group = await createTestGroup({ creatorName: 'Maya' });

    expect(await getMembership(group, group.creatorId)).toMatchObject({
      role: 'creator',
      status: 'active',
      displayName: 'Maya',
      starBalance: 0,
    });
  });

  it('stores a free group under the trimmed name', async () => {
    const { groupId, creatorId } = await createTestGroup({ name: ' Home ' });

    expect(await getDocument('groups', groupId)).toMatchObject({
      name: 'Home',
      emoji: DEFAULT_GROUP_EMOJI,
      creatorId,
      memberIds: [creatorId],
      adminIds: [creatorId],
      entitlement: { active: false, expiresAt: null },
    });
  });

  it('returns an 8-character invite code without look-alikes', async () => {
    const { inviteCode } = await createTestGroup();

    expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  it('keeps the invite code out of the document that members read', async () => {
    const { groupId, inviteCode } = await createTestGroup();

    expect(JSON.stringify(await getDocument('groups', groupId))).not.toContain(inviteCode);
  });

  it("copies the creator's entitlement", async () => {
    const userId = await createUser();
    const expiresAt = Date.UTC(2100, 0, 1);
    await setSubscription(userId, { expiresAt });

    const { groupId } = await runCommand(userId, 'createGroup', { name: 'Home' });

    expect((await getDocument('groups', groupId)).entitlement).toEqual({ active: true, expiresAt });
  });

  it('creates one group for a repeated request', async () => {
    const userId = await createUser();
    const options = { requestId: 'request1' };

    const firstResult = await runCommand(userId, 'createGroup', { name: 'Home' }, options);
    const secondResult = await runCommand(userId, 'createGroup', { name: 'Home' }, options);

    expect(secondResult).toEqual(firstResult);
    expect(await listDocuments('groups', { creatorId: userId })).toHaveLength(1);
  });

  it.each([
    ['Asia/Tokyo', { timeZone: 'Asia/Tokyo', isTimeZoneSet: true }],
    [undefined, { timeZone: 'UTC', isTimeZoneSet: false }],
  ])('for timeZone=%s, stores %j', async (timeZone, expectedFields) => {
    const { groupId } = await runCommand(await createUser(), 'createGroup', {
      name: 'Home',
      timeZone,
    });

    expect(await getDocument('groups', groupId)).toMatchObject(expectedFields);
  });

  it('rejects a caller without a profile', async () => {
    await expect(
      runCommand('userWithoutProfile', 'createGroup', { name: 'Home' }),
    ).rejects.toMatchObject({ code: 'PROFILE_REQUIRED' });
  });
});

describe('editGroup', () => {
  it('lets an admin change the name and the emoji', async () => {
    const group = await createTestGroup();
    const adminId = await addMember(group, { role: 'admin' });

    await runCommand(adminId, 'editGroup', { groupId: group.groupId, name: 'Club', emoji: '⚽' });

    expect(await getDocument('groups', group.groupId)).toMatchObject({ name: 'Club', emoji: '⚽' });
  });

  it('changes the approval default alone', async () => {
    const { groupId, creatorId } = await createTestGroup({ name: 'Home' });

    await runCommand(creatorId, 'editGroup', { groupId, isApprovalRequiredByDefault: false });

    expect(await getDocument('groups', groupId)).toMatchObject({
      name: 'Home',
      isApprovalRequiredByDefault: false,
    });
  });

  it('rejects a time zone that does not exist', async () => {
    const { groupId, creatorId } = await createTestGroup();

    await expect(
      runCommand(creatorId, 'editGroup', { groupId, timeZone: 'Europe/Atlantis' }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  it('keeps the emoji when the input omits it', async () => {
    const userId = await createUser();
    const { groupId } = await runCommand(userId, 'createGroup', { name: 'Club', emoji: '⚽' });

    await runCommand(userId, 'editGroup', { groupId, name: 'Team' });

    expect(await getDocument('groups', groupId)).toMatchObject({ name: 'Team', emoji: '⚽' });
  });
});
