import { getEnrollmentId } from '@tallystar/domain';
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
  runAs,
} from '../rewards/rewardFixtures';
import { addReward, addTask, database, listDocuments } from '../support/testBackend';

jest.mock('firebase-functions/logger');

describe('auditBalances, after a member earned 100, contributed 25 and redeemed 30', () => {
  let group, admin, member, rewardId, redemptionId;

  beforeEach(async () => {
    ({ group, admin, member, rewardId } = await createRewardFixture({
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
    expect(await auditBalances(database, Date.now())).toEqual({
      processedCount: 1,
      failedCount: 0,
    });
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('reports nothing after a reversal and an adjustment', async () => {
    const taskId = await addTask(group);
    await runAs(admin, 'recordCompletion', { ...member, taskId });
    await runAs(admin, 'revokeApproval', { ...member, taskId, submissionNumber: 1 });
    await runAs(admin, 'adjustBalance', { ...member, delta: -5, note: 'Broke a vase' });

    await auditBalances(database, Date.now());

    expect(logger.error).not.toHaveBeenCalled();
  });

  it("reports a month's total that is one star too high", async () => {
    const [statistics] = await listDocuments('memberStatistics', member);
    await database.memberStatistics.doc(statistics.id).update({ earnedStars: 101 });

    await auditBalances(database, Date.now());

    expectReport([{ invariant: 'statisticsTotal', earnedStars: 100, statisticsSum: 101 }]);
  });

  it('reports a miss that the statistics do not count', async () => {
    const deadline = Date.now();
    const assignment = { mode: 'all', userIds: [member.userId] };
    const taskId = await addTask(group, { deadline, assignment });
    await database.enrollments
      .doc(getEnrollmentId(taskId, member.userId))
      .update({ state: 'missed' });

    await auditBalances(database, deadline);

    expectReport([
      expect.objectContaining({
        invariant: 'statisticsDay',
        storedCounts: expect.objectContaining({ missedCount: 0 }),
        expectedCounts: expect.objectContaining({ missedCount: 1 }),
      }),
    ]);
  });

  it('reports a balance that is one star too high', async () => {
    await getMembershipReference(member).update({ starBalance: 46 });

    await auditBalances(database, Date.now());

    expectReport([
      { invariant: 'memberBalance', userId: member.userId, starBalance: 46, ledgerSum: 45 },
      {
        invariant: 'groupTotal',
        earnedStars: 100,
        balanceSum: 46,
        contributedStars: 25,
        redeemedStars: 30,
      },
    ]);
  });

  it('repairs nothing', async () => {
    await getMembershipReference(member).update({ starBalance: 46 });

    await auditBalances(database, Date.now());

    expect(await getBalance(member)).toBe(46);
  });

  it('reports a negative balance that agrees with its ledger', async () => {
    const [approval] = await listLedgerEntries(member);
    await database.ledger.doc(approval.id).update({ delta: 50 });
    await getMembershipReference(member).update({ starBalance: -5 });

    await auditBalances(database, Date.now());

    expectReport(
      expect.arrayContaining([
        { invariant: 'memberBalance', userId: member.userId, starBalance: -5, ledgerSum: -5 },
      ]),
    );
  });

  it('reports a redemption that was cancelled without a refund', async () => {
    await database.redemptions.doc(redemptionId).update({ state: 'cancelled' });

    await auditBalances(database, Date.now());

    expectReport([
      {
        invariant: 'groupTotal',
        earnedStars: 100,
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

    await auditBalances(database, Date.now());

    expect(await getBalance(member)).toBe(40);
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('skips a group that is being deleted', async () => {
    await database.groups.doc(group.groupId).update({ isDeleting: true });
    await database.redemptions.doc(redemptionId).delete();

    await auditBalances(database, Date.now());

    expect(logger.error).not.toHaveBeenCalled();
  });
});
