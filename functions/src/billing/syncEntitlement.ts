import { DomainError, HOUR_MS, type SyncEntitlementInput } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { CommandContext } from '../commands/commandContext';
import { runUserTransaction } from '../commands/transactions';
import { readCallerProfile } from '../groups/memberships';
import { countAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { readPurchaseOwnership, savePurchase } from './purchaseRecords';

// Each call spends the stores' API quota, which all users share.
const SYNC_RATE_LIMIT: RateLimit = { name: 'syncEntitlement', maxAttempts: 60, windowMs: HOUR_MS };

export async function syncEntitlement(
  commandContext: CommandContext,
  { billingStore, purchaseToken }: SyncEntitlementInput,
): Promise<void> {
  const { purchaseVerifiers, userId } = commandContext;
  await countAttempt(commandContext, SYNC_RATE_LIMIT, userId);
  const purchase = await purchaseVerifiers[billingStore].verifyPurchase({ userId, purchaseToken });

  await runUserTransaction(commandContext, async context => {
    // The account may be in deletion, and a purchase bound to a deleted user is not restorable.
    await readCallerProfile(context);
    const { previousRecord, ownerId = userId } = await readPurchaseOwnership(context, purchase);
    if (ownerId !== userId) {
      throw new DomainError(
        'PURCHASE_OWNED_BY_OTHER_USER',
        `purchaseToken is bound to a user other than userId=${userId}`,
      );
    }
    await savePurchase(context, { userId, billingStore, purchaseToken, purchase, previousRecord });
  });

  // Premium is already granted, and refreshEntitlements repeats a failed acknowledgement.
  await purchase
    .acknowledgePurchase?.()
    .catch(error => logger.warn(`Acknowledgement failed for userId=${userId}`, error));
}
