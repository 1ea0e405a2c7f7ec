import {
  createPremiumGroup,
  deleteReceipt,
  getBalance,
  listLedgerEntries,
  listNotifications,
  runAs,
} from '../rewards/rewardFixtures';

describe('adjustBalance, for a member with 10 stars', () => {
  let admin, member;

  beforeEach(async () => {
    ({ admin, member } = await createPremiumGroup({ starBalances: [10] }));
  });

  function adjustBalance(delta, options = {}) {
    return runAs(admin, 'adjustBalance', { ...member, delta, note: 'Helped grandma' }, options);
  }

  it.each([
    [5, 15],
    [-10, 0],
  ])('appends a row of %i with its note, leaving %i', async (delta, balanceAfter) => {
    await adjustBalance(delta);

    expect((await listLedgerEntries(member)).at(-1)).toMatchObject({
      reason: 'adjustment',
      delta,
      balanceAfter,
      note: 'Helped grandma',
      actorId: admin.userId,
    });
  });

  it('fails to take 11 stars', async () => {
    await expect(adjustBalance(-11)).rejects.toMatchObject({ code: 'INSUFFICIENT_STARS' });
  });

  it('notifies the member of each adjustment', async () => {
    await adjustBalance(5);
    await adjustBalance(5);

    expect(await listNotifications(member, 'balanceAdjusted')).toMatchObject(
      Array(2).fill({ stars: 5, note: 'Helped grandma' }),
    );
  });

  it('pays once when it is repeated after its receipt has expired', async () => {
    await adjustBalance(5, { requestId: 'request1' });
    await deleteReceipt(admin, 'request1');

    await adjustBalance(5, { requestId: 'request1' });

    expect(await getBalance(member)).toBe(15);
  });
});
