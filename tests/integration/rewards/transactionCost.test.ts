import { Transaction } from 'firebase-admin/firestore';
import { database } from '../support/testBackend';
import { contributeStars, createRewardFixture, redeemReward } from './rewardFixtures';

/** A round begins with a transactional read that starts while no other read is pending. */
async function countReadRounds(runOperation) {
  let roundCount = 0;
  let pendingCount = 0;
  for (const methodName of ['get', 'getAll'] as const) {
    const originalMethod = Transaction.prototype[methodName];
    jest.spyOn(Transaction.prototype, methodName).mockImplementation(function (...parameters) {
      roundCount += pendingCount === 0 ? 1 : 0;
      pendingCount += 1;
      return originalMethod.apply(this, parameters).finally(() => (pendingCount -= 1));
    });
  }
  await runOperation();
  return roundCount;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['individual', redeemReward],
  ['group', contributeStars],
])('paying in full for a reward of type %s', (type, sendPayment) => {
  let member, rewardId;

  beforeEach(async () => {
    ({ member, rewardId } = await createRewardFixture({ starBalances: [30], type, cost: 30 }));
  });

  it('takes two rounds of reads', async () => {
    expect(await countReadRounds(() => sendPayment(member, rewardId, 30))).toBe(2);
  });

  it('leaves the group document unchanged', async () => {
    const groupReference = database.groups.doc(member.groupId);
    const { updateTime } = await groupReference.get();

    await sendPayment(member, rewardId, 30);

    expect((await groupReference.get()).updateTime).toEqual(updateTime);
  });
});
