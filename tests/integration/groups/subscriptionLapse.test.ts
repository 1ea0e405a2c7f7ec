import {
  addMember,
  addReward,
  addTask,
  createTestGroup,
  enrollAndSubmit,
  getDocument,
  getStarBalance,
  listDocuments,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { addMembers, joinAsNewUser } from './groupFixtures';

/** 8 members, 14 open tasks of 20 stars, and a reward with 50 of its 100 stars. */
async function createLapsedGroup() {
  const group = await createTestGroup({ isPremium: true });
  const { groupId, creatorId } = group;
  const contributorId = await addMember(group, { starBalance: 60 });
  const [taskerId] = await addMembers(group, 6);
  const taskIds = [];
  while (taskIds.length < 14) {
    taskIds.push(await addTask(group, { stars: 20 }));
  }
  const rewardId = await addReward(group, { type: 'group', cost: 100 });
  await runCommand(contributorId, 'contributeStars', { groupId, rewardId, stars: 50 });

  await setSubscription(creatorId, { active: false });
  return { ...group, contributorId, taskerId, taskIds, rewardId };
}

describe('the data of a lapsed group', () => {
  let group;

  beforeAll(async () => {
    group = await createLapsedGroup();
  });

  it('keeps its 8 members, 14 open tasks and half-funded reward', async () => {
    const { groupId, rewardId } = group;

    expect(await listDocuments('memberships', { groupId, status: 'active' })).toHaveLength(8);
    expect(await listDocuments('tasks', { groupId, status: 'open' })).toHaveLength(14);
    expect(await getDocument('rewards', rewardId)).toMatchObject({
      state: 'active',
      contributedStars: 50,
    });
  });

  it('rejects a new member', async () => {
    await expect(joinAsNewUser(group)).rejects.toMatchObject({ code: 'GROUP_FULL' });
  });

  it('rejects a new task', async () => {
    await expect(addTask(group)).rejects.toMatchObject({ code: 'OPEN_TASK_LIMIT' });
  });

  it('rejects a new group reward', async () => {
    await expect(addReward(group, { type: 'group' })).rejects.toMatchObject({
      code: 'PREMIUM_REQUIRED',
    });
  });

  it('rejects a contribution', async () => {
    const { groupId, rewardId, contributorId } = group;

    await expect(
      runCommand(contributorId, 'contributeStars', { groupId, rewardId, stars: 10 }),
    ).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
  });
});

it('approves work after a lapse', async () => {
  const group = await createLapsedGroup();
  const submission = await enrollAndSubmit(group, group.taskIds[0], group.taskerId);

  await runCommand(group.creatorId, 'approveEnrollment', submission);

  expect(await getStarBalance(group, group.taskerId)).toBe(20);
});

it('refunds a contribution after a lapse', async () => {
  const group = await createLapsedGroup();
  const { groupId, rewardId } = group;

  await runCommand(group.creatorId, 'archiveReward', { groupId, rewardId });

  expect(await getStarBalance(group, group.contributorId)).toBe(60);
});
