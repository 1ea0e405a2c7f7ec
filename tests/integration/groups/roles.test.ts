import { addReminder } from '../support/clientWrites';
import {
  addMember,
  addTask,
  createTestGroup,
  earnStars,
  getDocument,
  listDocuments,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { addRedemption, getMembership } from './groupFixtures';

let group, groupId, creatorId, userId;

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId, creatorId } = group);
  userId = await addMember(group);
});

function setRole(role) {
  return runCommand(creatorId, 'setMemberRole', { groupId, userId, role });
}

function transferCreatorRole() {
  return runCommand(creatorId, 'transferCreatorRole', { groupId, userId });
}

describe('setMemberRole', () => {
  it('promotes a member', async () => {
    await setRole('admin');

    expect((await getMembership(group, userId)).role).toBe('admin');
    expect((await getDocument('groups', groupId)).adminIds).toEqual([creatorId, userId]);
  });

  it('demotes an admin', async () => {
    await setRole('admin');

    await setRole('member');

    expect((await getMembership(group, userId)).role).toBe('member');
    expect((await getDocument('groups', groupId)).adminIds).toEqual([creatorId]);
  });

  it('notifies the member once when the same role is set twice', async () => {
    await setRole('admin');
    await setRole('admin');

    expect(await listDocuments('notifications', { userId })).toMatchObject([
      { type: 'roleChanged', note: 'admin', actorId: creatorId },
    ]);
  });

  it('deletes only the fulfillment reminders of a demoted admin', async () => {
    await setRole('admin');
    await addReminder({ groupId, userId }, 'fulfillment', 'target1');
    const expectedIds = [
      await addReminder({ groupId, userId }, 'taskDeadline', 'target1'),
      await addReminder({ groupId, userId: creatorId }, 'fulfillment', 'target1'),
    ];

    await setRole('member');

    const reminders = await listDocuments('reminders', { groupId });
    expect(reminders.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });

  it('releases only the fulfillment exports of a demoted admin', async () => {
    await setRole('admin');
    await earnStars(group, userId, 10);
    const targets = [
      { targetType: 'fulfillment', targetId: await addRedemption(group, userId) },
      { targetType: 'taskDeadline', targetId: await addTask(group, { deadline: TOMORROW }) },
    ];
    for (const target of targets) {
      await runCommand(userId, 'reserveCalendarExport', { groupId, ...target });
    }

    await setRole('member');

    expect(await listDocuments('calendarExports', { groupId })).toMatchObject([
      { targetType: 'taskDeadline' },
    ]);
  });
});

describe('transferCreatorRole', () => {
  it.each(['member', 'admin'])(
    'makes a user with role %s the creator, and the caller an admin',
    async role => {
      await setRole(role);

      await transferCreatorRole();

      expect((await getMembership(group, userId)).role).toBe('creator');
      expect((await getMembership(group, creatorId)).role).toBe('admin');
      expect(await getDocument('groups', groupId)).toMatchObject({
        creatorId: userId,
        adminIds: [creatorId, userId],
      });
    },
  );

  it('notifies the new creator', async () => {
    await transferCreatorRole();

    expect(await listDocuments('notifications', { userId })).toMatchObject([
      { type: 'roleChanged', note: 'creator' },
    ]);
  });

  it('downgrades the group when only the previous creator subscribes', async () => {
    await setSubscription(creatorId);

    await transferCreatorRole();

    expect((await getDocument('groups', groupId)).entitlement.active).toBe(false);
  });

  it('upgrades the group when the new creator subscribes', async () => {
    await setSubscription(userId);

    await transferCreatorRole();

    expect((await getDocument('groups', groupId)).entitlement.active).toBe(true);
  });

  it('lets the previous creator leave', async () => {
    await transferCreatorRole();

    await runCommand(creatorId, 'leaveGroup', { groupId });

    expect((await getMembership(group, creatorId)).status).toBe('former');
  });
});

it('rejects a creator who leaves without a transfer', async () => {
  await expect(runCommand(creatorId, 'leaveGroup', { groupId })).rejects.toMatchObject({
    code: 'CREATOR_MUST_TRANSFER',
  });
});

describe.each([
  ['setMemberRole', { role: 'admin' }],
  ['removeMember', {}],
  ['transferCreatorRole', {}],
])('the target of %s', (commandName, fields) => {
  it('cannot be the creator', async () => {
    await expect(
      runCommand(creatorId, commandName, { groupId, userId: creatorId, ...fields }),
    ).rejects.toMatchObject({ code: 'CREATOR_MUST_TRANSFER' });
  });

  it('cannot be a former member', async () => {
    await runCommand(userId, 'leaveGroup', { groupId });

    await expect(
      runCommand(creatorId, commandName, { groupId, userId, ...fields }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});
