import * as z from 'zod/mini';

/** Printable ASCII. */
const PURCHASE_TOKEN_PATTERN = /^[ -~]{1,4096}$/;

export const syncEntitlementSchema = z.object({
  billingStore: z.enum(['appStore', 'playStore']),
  purchaseToken: z.string().check(z.regex(PURCHASE_TOKEN_PATTERN)),
});
export type SyncEntitlementInput = z.infer<typeof syncEntitlementSchema>;
