import { addReminder, listReminders } from '../support/clientWrites';
import { addMember, getDocument } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  createRewardFixture,
  fundReward,
  getBalance,
  getReward,
  listNotifications,
  redeemReward,
  runAs,
} from './rewardFixtures';

describe('fulfillRedemption', () => {
  describe('with the note "paid"', () => {
    let admin, member, redemptionId;

    beforeAll(async () => {
      const fixture = await createRewardFixture({ starBalances: [30], cost: 30 });
      ({ admin, member } = fixture);
      const otherAdmin = { ...admin, userId: await addMember(fixture.group, { role: 'admin' }) };
      redemptionId = await redeemReward(member, fixture.rewardId, 30);
      await addReminder(admin, 'fulfillment', redemptionId);
      await addReminder(otherAdmin, 'fulfillment', redemptionId);
      await runAs(admin, 'fulfillRedemption', { redemptionId, note: 'paid' }, { now: TOMORROW });
    });

    it('records the note, the admin and the time', async () => {
      expect(await getDocument('redemptions', redemptionId)).toMatchObject({
        state: 'fulfilled',
        note: 'paid',
        fulfilledAt: TOMORROW,
        fulfilledBy: admin.userId,
        settledAt: TOMORROW,
        settledBy: admin.userId,
      });
    });

    it("deletes both admins' reminders", async () => {
      expect(await listReminders(redemptionId)).toEqual([]);
    });

    it('sends the note to the member', async () => {
      expect(await listNotifications(member, 'redemptionFulfilled')).toMatchObject([
        { subjectId: redemptionId, note: 'paid' },
      ]);
    });

    it.each(['fulfillRedemption', 'cancelRedemption'])('rejects a later %s', async name => {
      await expect(runAs(admin, name, { redemptionId })).rejects.toMatchObject({
        code: 'REDEMPTION_SETTLED',
        details: { state: 'fulfilled' },
      });
      expect(await getBalance(member)).toBe(0);
    });
  });

  it('stores a blank note as null', async () => {
    const { admin, member, rewardId } = await createRewardFixture({ starBalances: [30], cost: 30 });
    const redemptionId = await redeemReward(member, rewardId, 30);

    await runAs(admin, 'fulfillRedemption', { redemptionId, note: '  ' });

    expect(await getDocument('redemptions', redemptionId)).toMatchObject({
      state: 'fulfilled',
      note: null,
    });
  });

  it('marks a funded group reward as fulfilled and ended', async () => {
    const { admin, member, rewardId } = await createRewardFixture({
      starBalances: [30],
      type: 'group',
      cost: 30,
    });
    const redemptionId = await fundReward(member, rewardId, 30);

    await runAs(admin, 'fulfillRedemption', { redemptionId }, { now: TOMORROW });

    expect(await getReward(rewardId)).toMatchObject({ fulfilledAt: TOMORROW, endedAt: TOMORROW });
  });
});
