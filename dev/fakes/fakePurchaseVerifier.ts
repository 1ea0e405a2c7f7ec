import { DomainError, timeSchema, type BillingStore } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { PurchaseVerifier } from '../../functions/src/billing/purchaseVerifier';

const fakePurchaseSchema = z.object({
  active: z.boolean(),
  expiresAt: z._default(z.nullable(timeSchema), null),
  renewsAt: z._default(z.nullable(timeSchema), null),
});

function parseFakePurchase(purchaseToken: string): z.infer<typeof fakePurchaseSchema> {
  try {
    return fakePurchaseSchema.parse(JSON.parse(purchaseToken));
  } catch {
    throw new DomainError('PURCHASE_INVALID', 'purchaseToken is not JSON of { active, expiresAt }');
  }
}

/**
 * Reads `purchaseToken` as JSON, such as `{ "active": true, "expiresAt": 1830000000000 }`. Each
 * user has one purchase, so a later token replaces their earlier one.
 */
const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: async ({ userId, purchaseToken }) => ({
    ...parseFakePurchase(purchaseToken),
    purchaseId: `fake-${userId}`,
    accountToken: null,
    hasEnded: false,
    isSandbox: false,
  }),
};

export const FAKE_PURCHASE_VERIFIERS: Record<BillingStore, PurchaseVerifier> = {
  appStore: fakePurchaseVerifier,
  playStore: fakePurchaseVerifier,
};
