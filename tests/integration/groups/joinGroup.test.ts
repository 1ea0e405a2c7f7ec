import { MINUTE_MS } from '@tallystar/domain';
import {
  addMember,
  createTestGroup,
  createUser,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import { getMembership } from './groupFixtures';

const UNKNOWN_CODE = 'ZZZZ9999';

let group, groupId, creatorId, inviteCode, userId;

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId, creatorId, inviteCode } = group);
  userId = await createUser('Leo');
});

describe('joinGroup', () => {
  it('adds the caller as a member with 0 stars and the next color', async () => {
    await runCommand(userId, 'joinGroup', { inviteCode });

    expect(await getMembership(group, userId)).toMatchObject({
      role: 'member',
      status: 'active',
      displayName: 'Leo',
      starBalance: 0,
      colorIndex: 1,
    });
    expect(await getDocument('groups', groupId)).toMatchObject({
      memberIds: [creatorId, userId],
      nextColorIndex: 2,
    });
  });

  it('ignores case, spaces and hyphens in the code', async () => {
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)} `.toLowerCase();

    expect(await runCommand(userId, 'joinGroup', { inviteCode: typedCode })).toEqual({ groupId });
  });

  it('notifies the admins and no other member', async () => {
    await addMember(group);

    await runCommand(userId, 'joinGroup', { inviteCode });

    expect(await listDocuments('notifications', { actorId: userId })).toMatchObject([
      { type: 'memberJoined', userId: creatorId, subjectId: groupId, title: 'Home' },
    ]);
  });

  it('changes nothing for an active member', async () => {
    const readState = () =>
      Promise.all([getDocument('groups', groupId), getMembership(group, creatorId)]);
    const expectedState = await readState();

    await runCommand(creatorId, 'joinGroup', { inviteCode });

    expect(await readState()).toEqual(expectedState);
  });

  it('restores the balance and color of a former admin, with role member', async () => {
    const adminId = await addMember(group, { role: 'admin', starBalance: 30 });
    await runCommand(adminId, 'leaveGroup', { groupId });

    await runCommand(adminId, 'joinGroup', { inviteCode });

    expect(await getMembership(group, adminId)).toMatchObject({
      status: 'active',
      role: 'member',
      starBalance: 30,
      earnedStars: 30,
      ledgerEntryCount: 1,
      colorIndex: 1,
    });
  });

  it('repeats its reply to a retry after the code has changed', async () => {
    const options = { requestId: 'request1' };
    await runCommand(userId, 'joinGroup', { inviteCode }, options);
    await runCommand(creatorId, 'regenerateInviteCode', { groupId });

    expect(await runCommand(userId, 'joinGroup', { inviteCode }, options)).toEqual({ groupId });
  });

  it('rejects an unknown code', async () => {
    await expect(
      runCommand(userId, 'joinGroup', { inviteCode: UNKNOWN_CODE }),
    ).rejects.toMatchObject({ code: 'INVALID_INVITE_CODE' });
  });

  it('rejects a caller without a profile', async () => {
    await expect(
      runCommand('userWithoutProfile', 'joinGroup', { inviteCode }),
    ).rejects.toMatchObject({ code: 'PROFILE_REQUIRED' });
  });
});

describe('the limit of 10 unknown codes in 15 minutes', () => {
  const now = Date.now();

  async function enterUnknownCodes(count) {
    for (let index = 0; index < count; index += 1) {
      await expect(
        runCommand(userId, 'joinGroup', { inviteCode: UNKNOWN_CODE }, { now }),
      ).rejects.toMatchObject({ code: 'INVALID_INVITE_CODE' });
    }
  }

  it('rejects even a correct code after 10 failures', async () => {
    await enterUnknownCodes(10);

    await expect(runCommand(userId, 'joinGroup', { inviteCode }, { now })).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      details: { retryAfterMinutes: 15 },
    });
  });

  it('ends after 15 minutes', async () => {
    await enterUnknownCodes(10);

    expect(
      await runCommand(userId, 'joinGroup', { inviteCode }, { now: now + 15 * MINUTE_MS }),
    ).toEqual({ groupId });
  });

  it('does not count a correct code', async () => {
    await enterUnknownCodes(9);
    await runCommand(userId, 'joinGroup', { inviteCode }, { now });

    expect(await runCommand(userId, 'joinGroup', { inviteCode }, { now })).toEqual({ groupId });
  });
});

describe('regenerateInviteCode', () => {
  it('gives an admin a code that works', async () => {
    const adminId = await addMember(group, { role: 'admin' });

    const result = await runCommand(adminId, 'regenerateInviteCode', { groupId });

    expect(await runCommand(userId, 'joinGroup', { inviteCode: result.inviteCode })).toEqual({
      groupId,
    });
  });

  it('invalidates the previous code', async () => {
    await runCommand(creatorId, 'regenerateInviteCode', { groupId });

    await expect(runCommand(userId, 'joinGroup', { inviteCode })).rejects.toMatchObject({
      code: 'INVALID_INVITE_CODE',
    });
  });
});
