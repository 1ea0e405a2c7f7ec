import { REWARD_DEFAULTS } from '../../support/scenarios';
import { addReward, createTestGroup } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { createPremiumGroup, getReward, runAs } from './rewardFixtures';

describe('addReward', () => {
  let group, admin;

  beforeAll(async () => {
    ({ group, admin } = await createPremiumGroup());
  });

  it('stores an active reward with no contributions', async () => {
    const rewardId = await addReward(group, { type: 'group', title: ' Zoo day ', cost: 500 });

    expect(await getReward(rewardId)).toMatchObject({
      groupId: group.groupId,
      type: 'group',
      title: 'Zoo day',
      emoji: '🎁',
      cost: 500,
      state: 'active',
      contributedStars: 0,
      shares: [],
      endedAt: null,
    });
  });

  it.each(['2,50', '2.50'])('stores cash typed as "%s" as 2.50', async cashAmount => {
    const rewardId = await addReward(group, { isCash: true, cashAmount, currency: 'eur' });

    expect(await getReward(rewardId)).toMatchObject({ cashAmount: '2.50', currency: 'EUR' });
  });

  it('stores no amount or currency for a reward that is not cash', async () => {
    const rewardId = await addReward(group, { isCash: false, cashAmount: '5', currency: 'EUR' });

    expect(await getReward(rewardId)).toMatchObject({ cashAmount: null, currency: null });
  });

  it.each([
    ['cost', { cost: 'abc' }],
    ['cost', { cost: 0 }],
    ['cost', { cost: 100_001 }],
    ['cashAmount', { isCash: true, cashAmount: null }],
    ['cashAmount', { isCash: true, cashAmount: '1,000' }],
    ['stock', { type: 'group', stock: 3 }],
  ])('names the field %s when it rejects %j', async (field, fields) => {
    await expect(addReward(group, fields)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      details: { field },
    });
  });

  it('rejects an expiry that is not in the future', async () => {
    const input = { ...REWARD_DEFAULTS, expiresAt: TOMORROW };

    await expect(runAs(admin, 'addReward', input, { now: TOMORROW })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      details: { field: 'expiresAt' },
    });
  });

  it('rejects a group reward in a free group', async () => {
    const freeGroup = await createTestGroup();

    await expect(addReward(freeGroup, { type: 'group' })).rejects.toMatchObject({
      code: 'PREMIUM_REQUIRED',
    });
  });
});
