import { DAY_MS, getRewardChanges, rewardFieldsSchema } from '@tallystar/domain';
import { addReminder, listReminders } from '../support/clientWrites';
import { TOMORROW } from '../support/times';
import {
  contributeStars,
  createRewardFixture,
  getReward,
  redeemReward,
  runAs,
} from './rewardFixtures';

/** Saves an editor that was opened on `initialReward`, as the app does. */
function saveEditor(admin, initialReward, edits) {
  const fields = rewardFieldsSchema.parse({ ...initialReward, ...edits });
  const changes = getRewardChanges(initialReward, fields);
  return runAs(admin, 'editReward', { rewardId: initialReward.id, ...changes });
}

describe('editReward', () => {
  it('changes only the fields in the input', async () => {
    const { admin, rewardId } = await createRewardFixture({
      emoji: '💵',
      stock: 3,
      isCash: true,
      cashAmount: '5',
      currency: 'USD',
    });
    const initialReward = await getReward(rewardId);

    await runAs(admin, 'editReward', { rewardId, cost: 50 });

    expect(await getReward(rewardId)).toEqual({ ...initialReward, cost: 50 });
  });

  it('fails to change the type', async () => {
    const { admin, rewardId } = await createRewardFixture({ type: 'individual' });

    await expect(runAs(admin, 'editReward', { rewardId, type: 'group' })).rejects.toMatchObject({
      code: 'REWARD_LOCKED',
      details: { field: 'type' },
    });
  });

  it('reprices a group reward that has no contributions', async () => {
    const { admin, rewardId } = await createRewardFixture({ type: 'group', cost: 100 });

    await runAs(admin, 'editReward', { rewardId, cost: 50 });

    expect((await getReward(rewardId)).cost).toBe(50);
  });

  describe('with 60 of 100 stars contributed', () => {
    let admin, rewardId;

    beforeAll(async () => {
      const fixture = await createRewardFixture({
        starBalances: [60],
        type: 'group',
        cost: 100,
        isCash: true,
        cashAmount: '20',
        currency: 'EUR',
      });
      ({ admin, rewardId } = fixture);
      await contributeStars(fixture.member, rewardId, 60);
    });

    it.each([
      { cost: 50 },
      { cost: 150 },
      { cashAmount: '10' },
      { currency: 'JPY' },
      { isCash: false },
    ])('rejects %j as locked', async changes => {
      await expect(runAs(admin, 'editReward', { rewardId, ...changes })).rejects.toMatchObject({
        code: 'REWARD_LOCKED',
      });
    });

    it.each([{ stock: 3 }, { expiresAt: 1000 }])('rejects %j as invalid', async changes => {
      await expect(runAs(admin, 'editReward', { rewardId, ...changes })).rejects.toMatchObject({
        code: 'INVALID_INPUT',
      });
    });

    it('accepts a new title sent with the unchanged price', async () => {
      await runAs(admin, 'editReward', { rewardId, title: 'Zoo', cost: 100, cashAmount: '20,00' });

      expect(await getReward(rewardId)).toMatchObject({ title: 'Zoo', contributedStars: 60 });
    });
  });

  describe('from an editor opened at stock 3, before a redemption', () => {
    let admin, initialReward;

    beforeEach(async () => {
      const fixture = await createRewardFixture({ starBalances: [30], cost: 30, stock: 3 });
      admin = fixture.admin;
      initialReward = await getReward(fixture.rewardId);
      await redeemReward(fixture.member, fixture.rewardId, 30);
    });

    it('keeps stock 2 when the title changes', async () => {
      await saveEditor(admin, initialReward, { title: 'Cinema' });

      expect(await getReward(initialReward.id)).toMatchObject({ title: 'Cinema', stock: 2 });
    });

    it('rejects a changed stock and reports the current one', async () => {
      await expect(saveEditor(admin, initialReward, { stock: 4 })).rejects.toMatchObject({
        code: 'STOCK_CHANGED',
        details: { stock: 2 },
      });
    });

    it('accepts a changed stock that expects stock 2', async () => {
      await runAs(admin, 'editReward', { rewardId: initialReward.id, stock: 4, expectedStock: 2 });

      expect(await getReward(initialReward.id)).toEqual({ ...initialReward, stock: 4 });
    });
  });

  describe('of an expiry that has a reminder', () => {
    let admin, rewardId;

    beforeEach(async () => {
      ({ admin, rewardId } = await createRewardFixture({ expiresAt: TOMORROW }));
      await addReminder(admin, 'rewardExpiry', rewardId);
    });

    it('keeps the reminder when the expiry moves', async () => {
      await runAs(admin, 'editReward', { rewardId, expiresAt: TOMORROW + DAY_MS });

      expect((await getReward(rewardId)).expiresAt).toBe(TOMORROW + DAY_MS);
      expect(await listReminders(rewardId)).toHaveLength(1);
    });

    it('deletes the reminder when the expiry is removed', async () => {
      await runAs(admin, 'editReward', { rewardId, expiresAt: null });

      expect(await listReminders(rewardId)).toEqual([]);
    });

    it('fails to move an expiry that has passed', async () => {
      const input = { rewardId, expiresAt: TOMORROW + DAY_MS };

      await expect(runAs(admin, 'editReward', input, { now: TOMORROW })).rejects.toMatchObject({
        code: 'REWARD_EXPIRED',
      });
    });
  });
});
