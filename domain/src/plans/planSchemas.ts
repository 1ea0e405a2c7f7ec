import * as z from 'zod/mini';

const MAX_PURCHASE_TOKEN_LENGTH = 4096;

export const syncEntitlementSchema = z.object({
  billingStore: z.enum(['appStore', 'playStore']),
  purchaseToken: z.string().check(z.minLength(1), z.maxLength(MAX_PURCHASE_TOKEN_LENGTH)),
});
export type SyncEntitlementInput = z.infer<typeof syncEntitlementSchema>;
