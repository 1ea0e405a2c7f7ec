import { DAY_MS, type EntitlementStatus } from '@tallystar/domain';
import type { CommandService } from '../../src/services/backend/CommandService';
import type { BillingService } from '../../src/services/billing/BillingService';
import { createBillingService } from '../../src/services/billing/createBillingService';
import type {
  StoreBillingModule,
  StorePurchase,
} from '../../src/services/billing/StoreBillingModule';
import { consoleErrorReporter } from './consoleErrorReporter';

const BILLING_PERIOD_MS = 30 * DAY_MS;

export const SCRIPTED_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'] as const;
type ScriptedOutcome = (typeof SCRIPTED_OUTCOMES)[number];

export interface FakeBillingService extends BillingService {
  /** Replaces the signed-in user's subscription, and resolves when the server has stored it. */
  setEntitlement(status: EntitlementStatus): Promise<void>;
  /** Applies to the next `purchase()` only. */
  setNextPurchaseOutcome(outcome: ScriptedOutcome): void;
}

/** The token is in the format that the fake purchase verifier reads. */
function buildPurchase({ active, expiresAt }: EntitlementStatus): StorePurchase {
  const renewsAt = active ? expiresAt : null;
  return { purchaseToken: JSON.stringify({ active, expiresAt, renewsAt }), isPending: false };
}

/** The release billing logic over an in-memory store. */
export function createFakeBillingService(commands: CommandService): FakeBillingService {
  let currentPurchases: StorePurchase[] = [];
  let nextOutcome: ScriptedOutcome = 'purchased';

  const store: StoreBillingModule = {
    billingStore: 'appStore',
    getProduct: async () => ({ displayPrice: '$3.99', period: 'P1M' }),
    getCurrentPurchases: async () => currentPurchases,
    getUnfinishedPurchases: async () => [],
    addListener: () => ({ remove: () => undefined }),
    async launchPurchaseFlow() {
      const outcome = nextOutcome;
      nextOutcome = 'purchased';
      switch (outcome) {
        case 'failed':
          throw new Error('The scripted purchase outcome is "failed"');
        case 'cancelled':
          return { status: 'cancelled' };
        case 'pending':
          return { status: 'deferred' };
        case 'purchased': {
          const purchase = buildPurchase({
            active: true,
            expiresAt: Date.now() + BILLING_PERIOD_MS,
          });
          currentPurchases = [purchase];
          return { status: 'completed', purchase };
        }
      }
    },
  };
  const billingService = createBillingService(store, commands, consoleErrorReporter);

  return {
    ...billingService,
    async setEntitlement(status) {
      currentPurchases = [buildPurchase(status)];
      await billingService.restore();
    },
    setNextPurchaseOutcome(outcome) {
      nextOutcome = outcome;
    },
  };
}
