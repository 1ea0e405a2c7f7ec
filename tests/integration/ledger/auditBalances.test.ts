import { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { auditBalances } from '../../../functions/src/ledger/auditBalances';
import {
  contributeStars,
  createRewardFixture,
  getBalance,
  getMembershipReference,
  listLedgerEntries,
  redeemReward,
} from '../rewards/rewardFixtures';
import { addReward, database } from '../support/testBackend';

jest.mock('firebase-functions/logger');

describe('auditBalances, after a member earned 100, contributed 25 and redeemed 30', () => {
  let group, member, rewardId, redemptionId;

  beforeEach(async () => {
    ({ group, member, rewardId } = await createRewardFixture({
      starBalances: [100],
      type: 'group',
      cost: 60,
    }));
    await contributeStars(member, rewardId, 25);
    redemptionId = await redeemReward(member, await addReward(group, { cost: 30 }), 30);
    jest.clearAllMocks();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await database.groups.doc(group.groupId).delete();
  });

  function expectReport(mismatches) {
    const { groupId } = group;
    expect(logger.error.mock.calls).toEqual([
      [`Balance mismatch in groupId=${groupId}`, { groupId, mismatches }],
    ]);
  }

  it('reports nothing', async () => {
    expect(await auditBalances(database)).toEqual({ processedCount: 1, failedCount: 0 });
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('reports a balance that is one star too high', async () => {
    await getMembershipReference(member).update({ starBalance: 46 });

    await auditBalances(database);

    expectReport([
      { invariant: 'memberBalance', userId: member.userId, starBalance: 46, ledgerSum: 45 },
      {
        invariant: 'groupTotal',
        approvedStars: 100,
        balanceSum: 46,
        contributedStars: 25,
        redeemedStars: 30,
      },
    ]);
  });

  it('repairs nothing', async () => {
    await getMembershipReference(member).update({ starBalance: 46 });

    await auditBalances(database);

    expect(await getBalance(member)).toBe(46);
  });

  it('reports a negative balance that agrees with its ledger', async () => {
    const [approval] = await listLedgerEntries(member);
    await database.ledger.doc(approval.id).update({ delta: 50 });
    await getMembershipReference(member).update({ starBalance: -5 });

    await auditBalances(database);

    expectReport([
      { invariant: 'memberBalance', userId: member.userId, starBalance: -5, ledgerSum: -5 },
    ]);
  });

  it('reports a redemption that was cancelled without a refund', async () => {
    await database.redemptions.doc(redemptionId).update({ state: 'cancelled' });

    await auditBalances(database);

    expectReport([
      {
        invariant: 'groupTotal',
        approvedStars: 100,
        balanceSum: 45,
        contributedStars: 25,
        redeemedStars: 0,
      },
    ]);
  });

  it('reports nothing when a contribution commits between its reads', async () => {
    const originalGet = Transaction.prototype.get;
    jest.spyOn(Transaction.prototype, 'get').mockImplementationOnce(async function (query) {
      const snapshot = await originalGet.call(this, query);
      await contributeStars(member, rewardId, 5);
      return snapshot;
    });

    await auditBalances(database);

    expect(await getBalance(member)).toBe(40);
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('skips a group that is being deleted', async () => {
    await database.groups.doc(group.groupId).update({ isDeleting: true });
    await database.redemptions.doc(redemptionId).delete();

    await auditBalances(database);

    expect(logger.error).not.toHaveBeenCalled();
  });
});
