import { listCashOwed } from './cashOwed';

function buildRedemption(fields) {
  return { state: 'redeemed', userId: 'user-1', currency: 'EUR', ...fields };
}

describe('listCashOwed', () => {
  it.each([
    ['0.10', '0.20', '0.30'],
    ['0.01', '0.02', '0.03'],
    ['9999999.99', '0.01', '10000000.00'],
  ])('adds %s and %s to exactly %s', (first, second, expected) => {
    const redemptions = [first, second].map(cashAmount => buildRedemption({ cashAmount }));

    expect(listCashOwed(redemptions)).toEqual([
      { userId: 'user-1', currency: 'EUR', cashAmount: expected },
    ]);
  });

  it('keeps people, currencies and the group apart', () => {
    const totals = [
      { userId: 'user-1', currency: 'EUR', cashAmount: '1.00' },
      { userId: 'user-1', currency: 'USD', cashAmount: '2.00' },
      { userId: 'user-2', currency: 'EUR', cashAmount: '3.00' },
      { userId: null, currency: 'EUR', cashAmount: '4.00' },
    ];

    expect(listCashOwed(totals.map(buildRedemption))).toEqual(totals);
  });

  it.each([
    { state: 'fulfilled', cashAmount: '5.00' },
    { state: 'cancelled', cashAmount: '5.00' },
    { state: 'redeemed', cashAmount: null },
  ])('omits %j', fields => {
    expect(listCashOwed([buildRedemption(fields)])).toEqual([]);
  });
});
