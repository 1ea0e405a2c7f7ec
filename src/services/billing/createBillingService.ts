import {
  APPLICATION_ID,
  DomainError,
  hasErrorCode,
  PREMIUM_PRODUCT_ID,
  type BillingStore,
} from '@tallystar/domain';
import type { CommandService } from '../backend/CommandService';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import type {
  BillingService,
  PremiumProduct,
  PurchaseOutcome,
  RestoreOutcome,
} from './BillingService';
import { parseBillingPeriod } from './parseBillingPeriod';
import { createPurchaseSync } from './purchaseSync';
import type { StoreBillingModule, StorePurchase } from './StoreBillingModule';

const MANAGEMENT_URLS: Record<BillingStore, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=${APPLICATION_ID}`,
};

function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  return runWithErrorCode('STORE_UNAVAILABLE', operation);
}

/** The user may have paid, so only a definite error is reported as a failed purchase. */
function rethrowDefiniteError(error: unknown): null {
  if (hasErrorCode(error, 'PURCHASE_INVALID', 'PURCHASE_OWNED_BY_OTHER_USER')) {
    throw error;
  }
  return null;
}

export function createBillingService(
  store: StoreBillingModule,
  commands: CommandService,
  errorReporter: ErrorReporter,
): BillingService {
  const { getEntitlement, syncPurchase, syncUnfinishedPurchases, onChange } = createPurchaseSync(
    store,
    commands,
    errorReporter,
  );

  async function getProduct(): Promise<PremiumProduct> {
    const { displayPrice, period } = await store.getProduct(PREMIUM_PRODUCT_ID);
    return { billingStore: store.billingStore, displayPrice, period: parseBillingPeriod(period) };
  }

  async function confirmPurchase(storePurchase: StorePurchase): Promise<PurchaseOutcome> {
    const entitlement = await syncPurchase(storePurchase).catch(rethrowDefiniteError);
    if (entitlement?.active) {
      return 'purchased';
    }
    if (storePurchase.isPending) {
      return 'pending';
    }
    if (entitlement === null) {
      return 'unconfirmed';
    }
    throw new DomainError('PURCHASE_INVALID', 'The store returned a purchase that is not active');
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    const isSynced = await callStore(async () => store.syncPurchases?.());
    if (isSynced === false) {
      return 'cancelled';
    }
    const storePurchases = await callStore(() => store.getCurrentPurchases());
    for (const storePurchase of storePurchases) {
      const entitlement = await syncPurchase(storePurchase);
      if (entitlement.active) {
        return 'restored';
      }
    }
    return storePurchases.some(({ isPending }) => isPending) ? 'pending' : 'nothingToRestore';
  }

  async function confirmOwnedPurchase(): Promise<PurchaseOutcome> {
    const [ownedPurchase] = await callStore(() => store.getCurrentPurchases());
    if (!ownedPurchase) {
      throw new DomainError('STORE_UNAVAILABLE', 'status=alreadyOwned, but no purchase is listed');
    }
    return confirmPurchase(ownedPurchase);
  }

  async function purchasePremium(): Promise<PurchaseOutcome> {
    // An unfinished purchase may already grant Premium, and on the App Store it blocks a new one.
    await syncUnfinishedPurchases();
    const [entitlement, { accountToken }] = await Promise.all([
      getEntitlement(),
      commands.runCommand('getAccountToken', {}),
    ]);
    // Neither store knows about a subscription in the other, and would charge a second time.
    if (entitlement.active) {
      return 'alreadySubscribed';
    }

    const result = await callStore(() =>
      store.launchPurchaseFlow(PREMIUM_PRODUCT_ID, accountToken),
    );
    switch (result.status) {
      case 'completed':
        return confirmPurchase(result.purchase);
      case 'alreadyOwned':
        return confirmOwnedPurchase();
      case 'deferred':
        return 'pending';
      case 'cancelled':
        return 'cancelled';
    }
  }

  return {
    getProduct: () => callStore(getProduct),
    getEntitlement,
    purchase: purchasePremium,
    restore: restorePurchases,
    onChange,
    getManagementUrl: billingStore => MANAGEMENT_URLS[billingStore],
  };
}
