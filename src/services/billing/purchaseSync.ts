import type { EntitlementStatus } from '@tallystar/domain';
import type { CommandService } from '../backend/CommandService';
import type { BillingService } from './BillingService';
import type { StoreBillingModule, StorePurchase } from './StoreBillingModule';

type EntitlementListener = (entitlement: EntitlementStatus) => void;

interface PurchaseSync extends Pick<BillingService, 'getEntitlement' | 'onChange'> {
  syncPurchase(storePurchase: StorePurchase): Promise<EntitlementStatus>;
}

/**
 * Sends store purchases to the server. A purchase stays unfinished until the server accepts it, so
 * the store's list of unfinished purchases is the retry queue, and survives a restart.
 */
export function createPurchaseSync(
  store: StoreBillingModule,
  commands: CommandService,
): PurchaseSync {
  const listeners = new Set<EntitlementListener>();
  let storeSubscription: { remove(): void } | undefined;

  function getEntitlement(): Promise<EntitlementStatus> {
    return commands.runCommand('getEntitlement', {});
  }

  async function syncPurchase({ purchaseToken }: StorePurchase): Promise<EntitlementStatus> {
    await commands.runCommand('syncEntitlement', {
      billingStore: store.billingStore,
      purchaseToken,
    });
    await store.finishPurchase?.(purchaseToken);
    const entitlement = await getEntitlement();
    listeners.forEach(listener => listener(entitlement));
    return entitlement;
  }

  /** Never rejects: a purchase that fails is tried again at the next `onPurchasesChange`. */
  async function syncUnfinishedPurchases(): Promise<void> {
    for (const storePurchase of await store.getUnfinishedPurchases().catch(() => [])) {
      await syncPurchase(storePurchase).catch(() => undefined);
    }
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

  return { getEntitlement, syncPurchase, onChange };
}
