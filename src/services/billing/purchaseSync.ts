import { hasErrorCode, type EntitlementStatus } from '@tallystar/domain';
import type { CommandService } from '../backend/CommandService';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import type { BillingService } from './BillingService';
import type { StoreBillingModule, StorePurchase } from './StoreBillingModule';

type EntitlementListener = (entitlement: EntitlementStatus) => void;

interface PurchaseSync extends Pick<BillingService, 'getEntitlement' | 'onChange'> {
  syncPurchase(storePurchase: StorePurchase): Promise<EntitlementStatus>;
  /** Never rejects: a purchase that fails is tried again at the next `onPurchasesChange`. */
  syncUnfinishedPurchases(): Promise<void>;
}

/**
 * Sends store purchases to the server. A purchase stays unfinished until the server stores it, so
 * the store's list of unfinished purchases is the retry queue, and survives a restart.
 */
export function createPurchaseSync(
  store: StoreBillingModule,
  commands: CommandService,
  errorReporter: ErrorReporter,
): PurchaseSync {
  const listeners = new Set<EntitlementListener>();
  let storeSubscription: { remove(): void } | undefined;

  function getEntitlement(): Promise<EntitlementStatus> {
    return commands.runCommand('getEntitlement', {});
  }

  async function syncPurchase({ purchaseToken }: StorePurchase): Promise<EntitlementStatus> {
    try {
      await commands.runCommand('syncEntitlement', {
        billingStore: store.billingStore,
        purchaseToken,
      });
    } catch (error) {
      // The server has stored it for its owner. StoreKit would return an unfinished transaction in
      // place of the next purchase.
      if (hasErrorCode(error, 'PURCHASE_OWNED_BY_OTHER_USER')) {
        await store.finishPurchase?.(purchaseToken);
      }
      throw error;
    }
    await store.finishPurchase?.(purchaseToken);
    const entitlement = await getEntitlement();
    listeners.forEach(listener => listener(entitlement));
    return entitlement;
  }

  async function syncEachPurchase(storePurchases: StorePurchase[]): Promise<void> {
    for (const storePurchase of storePurchases) {
      await reportFailures(errorReporter, 'syncPurchase', [syncPurchase(storePurchase)]);
    }
  }

  function syncUnfinishedPurchases(): Promise<void> {
    return reportFailures(errorReporter, 'getUnfinishedPurchases', [
      store.getUnfinishedPurchases().then(syncEachPurchase),
    ]);
  }

  function onChange(listener: EntitlementListener): () => void {
    if (listeners.size === 0) {
      storeSubscription = store.addListener('onPurchasesChange', syncUnfinishedPurchases);
      void syncUnfinishedPurchases();
    }
    listeners.add(listener);

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        storeSubscription?.remove();
      }
    };
  }

  return { getEntitlement, syncPurchase, syncUnfinishedPurchases, onChange };
}
