import { setImmediate as flushPromises } from 'node:timers/promises';
import { DomainError } from '@tallystar/domain';
import { createBillingService } from './createBillingService';

const ACTIVE = { active: true, expiresAt: 1830000000000 };
const INACTIVE = { active: false, expiresAt: null };
const PAID_PURCHASE = { purchaseToken: '1001', isPending: false };
const PENDING_PURCHASE = { purchaseToken: '1002', isPending: true };

function createFixture({ entitlement = INACTIVE, entitlementAfterSync = ACTIVE } = {}) {
  const storeListeners = new Set();
  const store = {
    billingStore: 'appStore',
    getProduct: jest.fn(),
    launchPurchaseFlow: jest.fn(async () => ({ status: 'completed', purchase: PAID_PURCHASE })),
    getCurrentPurchases: jest.fn(async () => []),
    getUnfinishedPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(async () => true),
    finishPurchase: jest.fn(async () => undefined),
    addListener(_, listener) {
      storeListeners.add(listener);
      return { remove: () => storeListeners.delete(listener) };
    },
  };
  const server = {
    getAccountToken: async () => ({ accountToken: 'account-token' }),
    getEntitlement: async () => entitlement,
    syncEntitlement: jest.fn(async () => {
      entitlement = entitlementAfterSync;
    }),
  };
  const commands = { runCommand: (name, input) => server[name](input) };
  const errorReporter = { reportError: jest.fn() };
  const billing = createBillingService(store, commands, errorReporter);

  async function emitPurchasesChange() {
    storeListeners.forEach(listener => listener());
    await flushPromises();
  }

  return { billing, store, server, errorReporter, emitPurchasesChange };
}

it.each([
  ['P1W', { count: 1, unit: 'week' }],
  ['P3M', { count: 3, unit: 'month' }],
  ['P1Y', { count: 1, unit: 'year' }],
])("reports the store's price with the period %s", async (period, expectedPeriod) => {
  const { billing, store } = createFixture();
  store.getProduct.mockResolvedValue({ displayPrice: '3,99 €', period });

  expect(await billing.getProduct()).toEqual({
    billingStore: 'appStore',
    displayPrice: '3,99 €',
    period: expectedPeriod,
  });
});

it.each([
  ['getProduct', 'getProduct'],
  ['purchase', 'launchPurchaseFlow'],
  ['restore', 'syncPurchases'],
  ['restore', 'getCurrentPurchases'],
])(
  "rejects %s with STORE_UNAVAILABLE when the store's %s fails",
  async (methodName, storeMethodName) => {
    const { billing, store } = createFixture();
    store[storeMethodName].mockRejectedValue(new Error('responseCode=2'));

    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  },
);

describe('purchase', () => {
  it("buys Premium with the user's account token", async () => {
    const { billing, store } = createFixture();

    expect(await billing.purchase()).toBe('purchased');
    expect(store.launchPurchaseFlow).toHaveBeenCalledWith('app.tallystar.premium', 'account-token');
  });

  it('finishes a purchase that the server accepts', async () => {
    const { billing, store, server } = createFixture();

    await billing.purchase();

    expect(server.syncEntitlement).toHaveBeenCalledWith({
      billingStore: 'appStore',
      purchaseToken: '1001',
    });
    expect(store.finishPurchase).toHaveBeenCalledWith('1001');
  });

  it('leaves a paid purchase unfinished when the server times out', async () => {
    const { billing, store, server } = createFixture();
    server.syncEntitlement.mockRejectedValue(new DomainError('TIMEOUT', ''));

    expect(await billing.purchase()).toBe('unconfirmed');
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  it("rejects with the server's error", async () => {
    const { billing, server } = createFixture();
    server.syncEntitlement.mockRejectedValue(new DomainError('PURCHASE_OWNED_BY_OTHER_USER', ''));

    await expect(billing.purchase()).rejects.toMatchObject({
      code: 'PURCHASE_OWNED_BY_OTHER_USER',
    });
  });

  it("finishes another user's purchase, which would block the next one", async () => {
    const { billing, store, server } = createFixture();
    server.syncEntitlement.mockRejectedValue(new DomainError('PURCHASE_OWNED_BY_OTHER_USER', ''));

    await expect(billing.purchase()).rejects.toThrow(DomainError);

    expect(store.finishPurchase).toHaveBeenCalledWith('1001');
  });

  it('confirms an unfinished purchase instead of charging again', async () => {
    const { billing, store } = createFixture();
    store.getUnfinishedPurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await billing.purchase()).toBe('alreadySubscribed');
    expect(store.launchPurchaseFlow).not.toHaveBeenCalled();
  });

  it('rejects when the store returns an expired purchase', async () => {
    const { billing } = createFixture({ entitlementAfterSync: INACTIVE });

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['deferred', 'pending'],
  ])('reports a %s flow as %s', async (status, expectedOutcome) => {
    const { billing, store } = createFixture();
    store.launchPurchaseFlow.mockResolvedValue({ status });

    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  it('sends a pending payment to the server, whose daily job completes it', async () => {
    const { billing, store, server } = createFixture({ entitlementAfterSync: INACTIVE });
    store.launchPurchaseFlow.mockResolvedValue({ status: 'completed', purchase: PENDING_PURCHASE });

    expect(await billing.purchase()).toBe('pending');
    expect(server.syncEntitlement).toHaveBeenCalledTimes(1);
  });

  it('confirms a subscription that the store account already owns', async () => {
    const { billing, store } = createFixture();
    store.launchPurchaseFlow.mockResolvedValue({ status: 'alreadyOwned' });
    store.getCurrentPurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await billing.purchase()).toBe('purchased');
  });

  it('does not charge a user who already has Premium', async () => {
    const { billing, store } = createFixture({ entitlement: ACTIVE });

    expect(await billing.purchase()).toBe('alreadySubscribed');
    expect(store.launchPurchaseFlow).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it.each([
    ['an active purchase', 'restored', [PAID_PURCHASE], ACTIVE],
    ['a refunded purchase', 'nothingToRestore', [PAID_PURCHASE], INACTIVE],
    ['an unpaid purchase', 'pending', [PENDING_PURCHASE], INACTIVE],
    ['no purchase', 'nothingToRestore', [], INACTIVE],
  ])('reports %s as %s', async (_, expectedOutcome, purchases, entitlementAfterSync) => {
    const { billing, store } = createFixture({ entitlementAfterSync });
    store.getCurrentPurchases.mockResolvedValue(purchases);

    expect(await billing.restore()).toBe(expectedOutcome);
  });

  it('reports a dismissed password prompt as cancelled', async () => {
    const { billing, store } = createFixture();
    store.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toBe('cancelled');
  });

  it('works on Google Play, which has no sync or finish step', async () => {
    const { billing, store } = createFixture();
    Object.assign(store, { syncPurchases: undefined, finishPurchase: undefined });
    store.getCurrentPurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await billing.restore()).toBe('restored');
  });
});

describe('onChange', () => {
  it('sends a purchase that an earlier launch left unfinished', async () => {
    const { billing, store } = createFixture();
    store.getUnfinishedPurchases.mockResolvedValue([PAID_PURCHASE]);
    const listener = jest.fn();

    billing.onChange(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it('sends a purchase that arrives unprompted', async () => {
    const { billing, store, emitPurchasesChange } = createFixture();
    const listener = jest.fn();
    billing.onChange(listener);

    store.getUnfinishedPurchases.mockResolvedValue([PAID_PURCHASE]);
    await emitPurchasesChange();

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it('continues with the next purchase after an error', async () => {
    const { billing, store, server } = createFixture();
    store.getUnfinishedPurchases.mockResolvedValue([
      { purchaseToken: '1' },
      { purchaseToken: '2' },
    ]);
    server.syncEntitlement.mockRejectedValueOnce(new DomainError('PURCHASE_INVALID', ''));

    billing.onChange(jest.fn());
    await flushPromises();

    expect(store.finishPurchase.mock.calls).toEqual([['2']]);
  });

  it('reports a purchase that the server rejects', async () => {
    const { billing, store, server, errorReporter } = createFixture();
    const error = new DomainError('PURCHASE_INVALID', '');
    store.getUnfinishedPurchases.mockResolvedValue([PAID_PURCHASE]);
    server.syncEntitlement.mockRejectedValue(error);

    billing.onChange(jest.fn());
    await flushPromises();

    expect(errorReporter.reportError).toHaveBeenCalledWith('syncPurchase', error);
  });

  it('sends nothing after the last listener unsubscribes', async () => {
    const { billing, store, server, emitPurchasesChange } = createFixture();
    const unsubscribe = billing.onChange(jest.fn());

    unsubscribe();
    store.getUnfinishedPurchases.mockResolvedValue([PAID_PURCHASE]);
    await emitPurchasesChange();

    expect(server.syncEntitlement).not.toHaveBeenCalled();
  });
});
