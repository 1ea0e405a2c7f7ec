import { addReward } from '../support/testBackend';
import { createRewardFixture, getMembershipReference, redeemReward, runAs } from './rewardFixtures';

let group, admin, member, rewardId;

async function getMembership() {
  return (await getMembershipReference(member).get()).data();
}

function pinReward(pinnedRewardId) {
  return runAs(member, 'setPinnedReward', { rewardId: pinnedRewardId });
}

beforeEach(async () => {
  ({ group, admin, member, rewardId } = await createRewardFixture({
    starBalances: [50],
    cost: 30,
  }));
  await pinReward(rewardId);
});

it('stores the goal and moves no stars', async () => {
  expect(await getMembership()).toMatchObject({ pinnedRewardId: rewardId, starBalance: 50 });
});

it('replaces the goal with a group reward', async () => {
  const groupRewardId = await addReward(group, { type: 'group' });

  await pinReward(groupRewardId);

  expect((await getMembership()).pinnedRewardId).toBe(groupRewardId);
});

it('clears the goal with null', async () => {
  await pinReward(null);

  expect((await getMembership()).pinnedRewardId).toBeNull();
});

it('clears the goal when the member redeems it', async () => {
  await redeemReward(member, rewardId, 30);

  expect(await getMembership()).toMatchObject({ pinnedRewardId: null, starBalance: 20 });
});

it('keeps the goal when the member redeems another reward', async () => {
  await redeemReward(member, await addReward(group, { cost: 5 }), 5);

  expect((await getMembership()).pinnedRewardId).toBe(rewardId);
});

it('rejects an archived reward', async () => {
  await runAs(admin, 'archiveReward', { rewardId });

  await expect(pinReward(rewardId)).rejects.toMatchObject({ code: 'REWARD_ARCHIVED' });
});

it('rejects a reward for someone else', async () => {
  const adminRewardId = await addReward(group, { eligibleUserIds: [admin.userId] });

  await expect(pinReward(adminRewardId)).rejects.toMatchObject({ code: 'NOT_ELIGIBLE' });
});

it("rejects another group's reward", async () => {
  const otherFixture = await createRewardFixture();

  await expect(pinReward(otherFixture.rewardId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
