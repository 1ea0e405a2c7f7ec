import {
  DomainError,
  findAccountDeletingError,
  hasErrorCode,
  HOUR_MS,
  throwIfError,
  type SyncEntitlementInput,
} from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { CommandContext, UserCommandContext } from '../commands/commandContext';
import { runUserTransaction } from '../commands/transactions';
import { readCallerProfile } from '../groups/memberships';
import { countAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { savePurchaseClaim } from './purchaseClaims';
import { readPurchaseOwnership, savePurchase } from './purchaseRecords';
import type { VerifiedPurchase } from './purchaseVerifier';

// Each call spends the stores' API quota, which all users share.
const SYNC_RATE_LIMIT: RateLimit = { name: 'syncEntitlement', maxAttempts: 60, windowMs: HOUR_MS };

/** A purchase that is bound to a deleted user cannot be restored by another. */
async function assertAccountActive(context: UserCommandContext): Promise<void> {
  throwIfError(findAccountDeletingError(await readCallerProfile(context)));
}

/** Google Play refunds a purchase that stays unacknowledged for three days, so the job retries it. */
async function verifyOrSaveClaim(
  commandContext: CommandContext,
  input: SyncEntitlementInput,
): Promise<VerifiedPurchase> {
  const { purchaseVerifiers, userId } = commandContext;
  const { billingStore, purchaseToken } = input;
  try {
    return await purchaseVerifiers[billingStore].verifyPurchase({ userId, purchaseToken });
  } catch (error) {
    if (hasErrorCode(error, 'STORE_UNAVAILABLE')) {
      // Without a receipt, which would answer a retry of this request with success.
      await commandContext.database.firestore.runTransaction(async transaction => {
        const context = { ...commandContext, transaction };
        await assertAccountActive(context);
        savePurchaseClaim(context, input);
      });
    }
    throw error;
  }
}

export async function syncEntitlement(
  commandContext: CommandContext,
  input: SyncEntitlementInput,
): Promise<void> {
  const { userId } = commandContext;
  await countAttempt(commandContext, SYNC_RATE_LIMIT, userId);
  const purchase = await verifyOrSaveClaim(commandContext, input);

  // Another user's purchase is saved for them, because the app then finishes its transaction.
  const isCallerOwner = await runUserTransaction(commandContext, async context => {
    await assertAccountActive(context);
    const { previousRecord, ownerId = userId } = await readPurchaseOwnership(context, purchase);
    await savePurchase(context, { ...input, userId: ownerId, purchase, previousRecord });
    return ownerId === userId;
  });

  // Premium is already granted, and refreshEntitlements repeats a failed acknowledgement.
  await purchase
    .acknowledgePurchase?.()
    .catch(error => logger.warn(`Acknowledgement failed for userId=${userId}`, error));

  if (!isCallerOwner) {
    throw new DomainError(
      'PURCHASE_OWNED_BY_OTHER_USER',
      `purchaseToken is bound to a user other than userId=${userId}`,
    );
  }
}
