import { insertDocuments } from '../support/insertDocuments';
import { addReward } from '../support/testBackend';
import { createPremiumGroup, runAs } from './rewardFixtures';

describe('a group with 500 active rewards', () => {
  let group, admin, lastRewardId;

  beforeEach(async () => {
    ({ group, admin } = await createPremiumGroup());
    await insertDocuments('rewards', 499, { groupId: group.groupId, state: 'active' });
    lastRewardId = await addReward(group);
  });

  it('rejects another, and names the limit', async () => {
    await expect(addReward(group)).rejects.toMatchObject({
      code: 'ACTIVE_REWARD_LIMIT',
      details: { maxActiveRewards: 500 },
    });
  });

  it('accepts another once one is archived', async () => {
    await runAs(admin, 'archiveReward', { rewardId: lastRewardId });

    await expect(addReward(group)).resolves.toEqual(expect.any(String));
  });
});
