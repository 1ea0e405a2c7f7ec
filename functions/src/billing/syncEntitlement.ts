import { DomainError, type SyncEntitlementInput } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { CommandContext } from '../commands/commandContext';
import { runUserTransaction } from '../commands/transactions';
import { assertProfileExists } from './assertProfileExists';
import { readPurchaseOwnership, savePurchase } from './purchaseRecords';

export async function syncEntitlement(
  commandContext: CommandContext,
  { billingStore, purchaseToken }: SyncEntitlementInput,
): Promise<void> {
  const { purchaseVerifiers, userId } = commandContext;
  const purchase = await purchaseVerifiers[billingStore].verifyPurchase({ userId, purchaseToken });

  await runUserTransaction(commandContext, async context => {
    await assertProfileExists(context);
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
