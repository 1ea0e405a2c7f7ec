import { addReward, listDocuments } from '../support/testBackend';
import {
  contributeStars,
  createRewardFixture,
  deleteReceipt,
  getBalance,
  redeemReward,
  runAs,
} from './rewardFixtures';

const requestId = 'request-1';

describe.each([
  { sendPayment: redeemReward, type: 'individual', cost: 10, collectionName: 'redemptions' },
  { sendPayment: contributeStars, type: 'group', cost: 50, collectionName: 'contributions' },
])(
  'a repeated 10-star payment for a reward of type $type',
  ({ sendPayment, type, cost, collectionName }) => {
    let group, member, rewardId, firstResult;

    beforeEach(async () => {
      ({ group, member, rewardId } = await createRewardFixture({
        starBalances: [100],
        type,
        cost,
      }));
      firstResult = await sendPayment(member, rewardId, 10, { requestId });
    });

    it('pays once when delivered three times', async () => {
      await sendPayment(member, rewardId, 10, { requestId });
      const thirdResult = await sendPayment(member, rewardId, 10, { requestId });

      expect(thirdResult).toBe(firstResult);
      expect(await getBalance(member)).toBe(90);
      expect(await listDocuments(collectionName, { rewardId })).toHaveLength(1);
    });

    it('pays once after its receipt has expired', async () => {
      await deleteReceipt(member, requestId);

      const secondResult = await sendPayment(member, rewardId, 10, { requestId });

      expect(secondResult).toBe(firstResult);
      expect(await getBalance(member)).toBe(90);
    });

    it('rejects its requestId for another reward after its receipt has expired', async () => {
      const otherRewardId = await addReward(group, { type, cost });
      await deleteReceipt(member, requestId);

      await expect(sendPayment(member, otherRewardId, 10, { requestId })).rejects.toMatchObject({
        code: 'REQUEST_ID_REUSED',
      });
    });
  },
);

it('does not charge again for a cancelled redemption whose receipt has expired', async () => {
  const { admin, member, rewardId } = await createRewardFixture({ starBalances: [100], cost: 10 });
  const redemptionId = await redeemReward(member, rewardId, 10, { requestId });
  await runAs(admin, 'cancelRedemption', { redemptionId });
  await deleteReceipt(member, requestId);

  await redeemReward(member, rewardId, 10, { requestId });

  expect(await getBalance(member)).toBe(100);
});

it('charges both of two members who use the same requestId', async () => {
  const { members, rewardId } = await createRewardFixture({ starBalances: [100, 100], cost: 10 });

  await redeemReward(members[0], rewardId, 10, { requestId });
  await redeemReward(members[1], rewardId, 10, { requestId });

  expect(await Promise.all(members.map(getBalance))).toEqual([90, 90]);
});
