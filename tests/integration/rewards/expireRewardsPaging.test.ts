import { Query } from 'firebase-admin/firestore';
import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { expectInvariants } from '../ledger/expectInvariants';
import { addReward, database, listDocuments } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { contributeStars, createPremiumGroup, getReward, listLedgerDeltas } from './rewardFixtures';

const LAST_EXPIRY = TOMORROW + 2;

let group, member;

// 201 due rewards. A page holds 200, so the two contributions are on different pages.
beforeEach(async () => {
  ({ group, member } = await createPremiumGroup({ starBalances: [100] }));
  const firstRewardId = await addReward(group, { type: 'group', expiresAt: TOMORROW });
  const lastRewardId = await addReward(group, { type: 'group', expiresAt: LAST_EXPIRY });
  await contributeStars(member, firstRewardId, 25);
  await contributeStars(member, lastRewardId, 10);

  const individualReward = await getReward(await addReward(group, { expiresAt: TOMORROW + 1 }));
  const batch = database.firestore.batch();
  for (let copyCount = 0; copyCount < 198; copyCount++) {
    batch.create(database.rewards.doc(), individualReward);
  }
  await batch.commit();
});

it('expires the rewards of every page', async () => {
  await expireRewards(database, LAST_EXPIRY);

  expect(await listDocuments('rewards', { groupId: group.groupId, state: 'expired' })).toHaveLength(
    201,
  );
});

it('refunds each contribution once when a run stops after its first page and is repeated', async () => {
  jest.spyOn(Query.prototype, 'startAfter').mockImplementationOnce(() => {
    throw new Error('Instance stopped');
  });
  await expect(expireRewards(database, LAST_EXPIRY)).rejects.toThrow('Instance stopped');

  await expireRewards(database, LAST_EXPIRY);

  expect(await listLedgerDeltas(member)).toEqual([100, -25, -10, 25, 10]);
  await expectInvariants(group);
});
