import { FREE_PLAN_LIMITS } from '@tallystar/domain';
import {
  addManagedMember,
  auth,
  collectOutcomes,
  createTestGroup,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { findLogin, getMembership } from './managedMemberFixtures';

const PROFILE = { displayName: 'Mia', avatarEmoji: '🦄' };

let group;

function sendAddRequest() {
  const { groupId, creatorId } = group;
  return runCommand(creatorId, 'addManagedMember', { groupId, ...PROFILE }, { requestId: 'add1' });
}

async function countLogins() {
  return (await auth.listUsers()).users.length;
}

beforeEach(async () => {
  group = await createTestGroup();
});

afterEach(() => jest.restoreAllMocks());

it('creates a managed membership with the next color', async () => {
  const { userId } = await sendAddRequest();

  expect(await getMembership({ ...group, userId })).toMatchObject({
    ...PROFILE,
    isManaged: true,
    role: 'member',
    status: 'active',
    colorIndex: 1,
  });
});

it('creates a login without an email or a password', async () => {
  const { userId } = await sendAddRequest();

  expect(await findLogin(userId)).toMatchObject({ email: undefined, providerData: [] });
});

it('records the admin who added the member', async () => {
  const { userId } = await sendAddRequest();

  expect(await getDocument('users', userId)).toMatchObject({ addedByUserId: group.creatorId });
});

it('adds one member for a request that arrives twice at once', async () => {
  const [first, second] = await Promise.all([sendAddRequest(), sendAddRequest()]);

  expect(second).toEqual(first);
  expect((await getDocument('groups', group.groupId)).memberIds).toEqual([
    group.creatorId,
    first.userId,
  ]);
});

it('creates the login on the retry after an Auth failure', async () => {
  jest.spyOn(auth, 'createUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(sendAddRequest()).rejects.toThrow('Auth is unavailable');

  const { userId } = await sendAddRequest();

  expect(await findLogin(userId)).toBeDefined();
});

it("leaves no login for a retry that follows the member's removal", async () => {
  const { userId } = await sendAddRequest();
  await runCommand(group.creatorId, 'removeMember', { groupId: group.groupId, userId });

  await sendAddRequest();

  expect(await findLogin(userId)).toBeUndefined();
});

describe('with capacity for one more member', () => {
  beforeEach(async () => {
    for (let memberCount = 1; memberCount < FREE_PLAN_LIMITS.maxMembers - 1; memberCount += 1) {
      await addManagedMember(group);
    }
  });

  it('accepts one of two simultaneous requests', async () => {
    const outcomes = await collectOutcomes([addManagedMember(group), addManagedMember(group)]);

    expect(outcomes.sort()).toEqual(['GROUP_FULL', 'OK']);
  });

  it('leaves no login for a rejected request', async () => {
    await addManagedMember(group);
    const expectedCount = await countLogins();

    await collectOutcomes([sendAddRequest()]);

    expect(await countLogins()).toBe(expectedCount);
  });
});
