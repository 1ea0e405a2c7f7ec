import { getEnrollmentId, getMembershipId, MINUTE_MS } from '@tallystar/domain';
import * as accountErasure from '../../../functions/src/accounts/eraseAccount';
import { finishAccountDeletions } from '../../../functions/src/accounts/finishAccountDeletions';
import * as deletePhotos from '../../../functions/src/media/deletePhotos';
import {
  addMember,
  addTask,
  auth,
  backend,
  collectOutcomes,
  createTestGroup,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';

async function createMemberAccount(memberOptions = {}) {
  const group = await createTestGroup();
  const userId = await addMember(group, memberOptions);
  await auth.createUser({ uid: userId });
  return { group, userId, membershipId: getMembershipId(group.groupId, userId) };
}

function deleteAccount(userId, { signInAgeMs = 0 } = {}) {
  const authenticatedAt = Date.now();
  return runCommand(
    userId,
    'deleteAccount',
    {},
    { authenticatedAt, now: authenticatedAt + signInAgeMs },
  );
}

async function hasLogin(uid) {
  return (await auth.getUsers([{ uid }])).users.length > 0;
}

afterEach(() => jest.restoreAllMocks());

describe('recent sign-in', () => {
  it('deletes the login 5 minutes after a sign-in', async () => {
    const { uid } = await auth.createUser({});

    await deleteAccount(uid, { signInAgeMs: 5 * MINUTE_MS });

    expect(await hasLogin(uid)).toBe(false);
  });

  it('rejects 6 minutes after a sign-in', async () => {
    const { uid } = await auth.createUser({});

    await expect(deleteAccount(uid, { signInAgeMs: 6 * MINUTE_MS })).rejects.toMatchObject({
      code: 'RECENT_SIGN_IN_REQUIRED',
    });
    expect(await hasLogin(uid)).toBe(true);
  });

  it('rejects a session that was revoked after its sign-in', async () => {
    const { uid } = await auth.createUser({});
    const authenticatedAt = Date.now() - MINUTE_MS;
    await auth.revokeRefreshTokens(uid);

    await expect(runCommand(uid, 'deleteAccount', {}, { authenticatedAt })).rejects.toMatchObject({
      code: 'RECENT_SIGN_IN_REQUIRED',
    });
  });
});

describe('groups', () => {
  it('rejects a creator before leaving any group', async () => {
    const { userId, membershipId } = await createMemberAccount();
    await runCommand(userId, 'createGroup', { name: 'Club' });

    await expect(deleteAccount(userId)).rejects.toMatchObject({ code: 'CREATOR_MUST_TRANSFER' });

    expect(await getDocument('memberships', membershipId)).toMatchObject({ status: 'active' });
  });

  it('leaves every group', async () => {
    const { group, userId } = await createMemberAccount({ role: 'admin' });
    const otherGroup = await createTestGroup();
    await runCommand(userId, 'joinGroup', { inviteCode: otherGroup.inviteCode });

    await deleteAccount(userId);

    for (const { groupId, creatorId } of [group, otherGroup]) {
      expect(await getDocument('groups', groupId)).toMatchObject({
        memberIds: [creatorId],
        adminIds: [creatorId],
      });
    }
  });

  it('withdraws enrolled work', async () => {
    const { group, userId } = await createMemberAccount();
    const taskId = await addTask(group);
    await runCommand(userId, 'enrollInTask', { groupId: group.groupId, taskId });

    await deleteAccount(userId);

    expect(await getDocument('enrollments', getEnrollmentId(taskId, userId))).toMatchObject({
      state: 'withdrawn',
    });
  });

  it('keeps the ledger rows and the balance without the display name', async () => {
    const { userId, membershipId } = await createMemberAccount({ starBalance: 20 });

    await deleteAccount(userId);

    expect(await listDocuments('ledger', { userId })).toMatchObject([{ delta: 20 }]);
    expect(await getDocument('memberships', membershipId)).toMatchObject({
      status: 'former',
      displayName: '',
      starBalance: 20,
    });
  });

  it('erases the display name in a group that the user left earlier', async () => {
    const { group, userId, membershipId } = await createMemberAccount();
    await runCommand(userId, 'leaveGroup', { groupId: group.groupId });

    await deleteAccount(userId);

    expect(await getDocument('memberships', membershipId)).toMatchObject({ displayName: '' });
  });
});

describe('retries', () => {
  it.each([
    ['deleteUserPhotos', deletePhotos],
    ['deleteUser', auth],
  ])('finishes after an interruption at %s', async (method, owner) => {
    const { userId } = await createMemberAccount();
    jest.spyOn(owner, method).mockRejectedValueOnce(new Error('Interrupted'));
    await expect(deleteAccount(userId)).rejects.toThrow('Interrupted');

    await deleteAccount(userId);

    expect(await getDocument('users', userId)).toBeUndefined();
    expect(await hasLogin(userId)).toBe(false);
  });

  it('succeeds again without a recent sign-in once the login is deleted', async () => {
    const { uid } = await auth.createUser({});
    await deleteAccount(uid);

    await expect(deleteAccount(uid, { signInAgeMs: 6 * MINUTE_MS })).resolves.toBeUndefined();
  });

  it('is finished by the job when nobody retries', async () => {
    const { userId } = await createMemberAccount();
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(deleteAccount(userId)).rejects.toThrow('Interrupted');

    await finishAccountDeletions(backend, Date.now());

    expect(await hasLogin(userId)).toBe(false);
  });
});

describe('concurrent commands', () => {
  it('rejects a transfer of the creator role once the deletion has started', async () => {
    const { group, userId } = await createMemberAccount();
    jest.spyOn(accountErasure, 'eraseAccount').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(deleteAccount(userId)).rejects.toThrow('Interrupted');

    await expect(
      runCommand(group.creatorId, 'transferCreatorRole', { groupId: group.groupId, userId }),
    ).rejects.toMatchObject({ code: 'ACCOUNT_DELETING' });
  });

  it('commits exactly one of a deletion and a simultaneous transfer', async () => {
    const { group, userId } = await createMemberAccount();

    const outcomes = await collectOutcomes([
      deleteAccount(userId),
      runCommand(group.creatorId, 'transferCreatorRole', { groupId: group.groupId, userId }),
    ]);

    expect(outcomes.filter(outcome => outcome === 'OK')).toHaveLength(1);
  });

  it('rejects a join during the deletion', async () => {
    const { group, userId } = await createMemberAccount();
    let joinOutcomes;
    jest.spyOn(deletePhotos, 'deleteUserPhotos').mockImplementationOnce(async () => {
      joinOutcomes = await collectOutcomes([
        runCommand(userId, 'joinGroup', { inviteCode: group.inviteCode }),
      ]);
    });

    await deleteAccount(userId);

    expect(joinOutcomes).toEqual(['ACCOUNT_DELETING']);
  });
});
