import { addReward } from '../support/testBackend';
import { createPremiumGroup, getBalance, getReward, redeemReward, runAs } from './rewardFixtures';

let group, admin, eligibleMember, otherMember, rewardId;

async function createRestrictedReward() {
  ({
    group,
    admin,
    members: [eligibleMember, otherMember],
  } = await createPremiumGroup({ starBalances: [50, 50] }));
  rewardId = await addReward(group, { cost: 30, eligibleUserIds: [eligibleMember.userId] });
}

describe('a reward for one member', () => {
  beforeEach(createRestrictedReward);

  it('can be redeemed by that member', async () => {
    await redeemReward(eligibleMember, rewardId, 30);

    expect(await getBalance(eligibleMember)).toBe(20);
  });

  it('gives another member NOT_ELIGIBLE and takes nothing', async () => {
    await expect(redeemReward(otherMember, rewardId, 30)).rejects.toMatchObject({
      code: 'NOT_ELIGIBLE',
    });
    expect(await getBalance(otherMember)).toBe(50);
  });

  it('is open to everyone after an edit to null', async () => {
    await runAs(admin, 'editReward', { rewardId, eligibleUserIds: null });

    await redeemReward(otherMember, rewardId, 30);

    expect(await getBalance(otherMember)).toBe(20);
  });

  it('keeps its list through a rename after that member has left', async () => {
    await runAs(eligibleMember, 'leaveGroup');

    await runAs(admin, 'editReward', { rewardId, title: 'Skateboard' });

    expect((await getReward(rewardId)).eligibleUserIds).toEqual([eligibleMember.userId]);
  });
});

describe('eligibleUserIds', () => {
  beforeAll(createRestrictedReward);

  it.each([
    ['empty', () => ({ eligibleUserIds: [] })],
    ['repeating a member', () => ({ eligibleUserIds: [admin.userId, admin.userId] })],
    ['naming a non-member', () => ({ eligibleUserIds: ['unknown-user'] })],
    ['set on a group reward', () => ({ type: 'group', eligibleUserIds: [admin.userId] })],
  ])('is INVALID_INPUT for addReward when %s', async (_description, buildFields) => {
    await expect(addReward(group, buildFields())).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  it('is INVALID_INPUT for editReward when it adds a non-member', async () => {
    await expect(
      runAs(admin, 'editReward', { rewardId, eligibleUserIds: ['unknown-user'] }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});
