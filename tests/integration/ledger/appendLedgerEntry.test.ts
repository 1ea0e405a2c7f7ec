import { GrpcStatus } from 'firebase-admin/firestore';
import {
  appendTestEntry,
  createPremiumGroup,
  getBalance,
  getMembershipReference,
  listLedgerEntries,
} from '../rewards/rewardFixtures';

describe('appendLedgerEntry, for a member who has earned 100 stars', () => {
  let member;

  beforeEach(async () => {
    ({ member } = await createPremiumGroup({ starBalances: [100] }));
  });

  it('numbers the rows and stores the running balance', async () => {
    await appendTestEntry(member, { delta: 20 });

    expect(await listLedgerEntries(member)).toMatchObject([
      { sequence: 1, delta: 100, balanceAfter: 100 },
      { sequence: 2, delta: 20, balanceAfter: 120 },
    ]);
  });

  it('subtracts refunds from the spent and contributed totals', async () => {
    await appendTestEntry(member, {
      delta: -30,
      reason: 'redeem',
      subjectType: 'individualReward',
    });
    await appendTestEntry(member, { delta: 10, reason: 'refund', subjectType: 'individualReward' });
    await appendTestEntry(member, {
      delta: -40,
      reason: 'contribution',
      subjectType: 'groupReward',
    });
    await appendTestEntry(member, { delta: 5, reason: 'refund', subjectType: 'groupReward' });

    expect((await getMembershipReference(member).get()).data()).toMatchObject({
      earnedStars: 100,
      spentStars: 20,
      contributedStars: 35,
      starBalance: 45,
    });
  });

  it('fails the commit of a second row with the same cause', async () => {
    const approval = { delta: 20, refId: 'enrollment-1' };
    await appendTestEntry(member, approval);

    await expect(appendTestEntry(member, approval)).rejects.toMatchObject({
      code: GrpcStatus.ALREADY_EXISTS,
    });
    expect(await getBalance(member)).toBe(120);
  });

  it.each([-101, 0.5])('rejects delta %d', async delta => {
    await expect(appendTestEntry(member, { delta })).rejects.toThrow(
      `delta=${delta} is invalid for starBalance=100`,
    );
  });
});
