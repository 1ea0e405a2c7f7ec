import { DAY_MS, hasErrorCode, type SyncEntitlementInput } from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { readDocuments } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { openPurchaseClaims, type PurchaseClaimRecord } from './billingCollections';
import { readPurchaseOwnership, savePurchase } from './purchaseRecords';

const CLAIM_LIFETIME_MS = 30 * DAY_MS;

export function savePurchaseClaim(
  { database, transaction, userId, now }: UserCommandContext,
  input: SyncEntitlementInput,
): void {
  const id = deriveId(userId, input.billingStore);
  transaction.set(openPurchaseClaims(database).doc(id), {
    ...input,
    id,
    userId,
    expiresAt: now + CLAIM_LIFETIME_MS,
  });
}

/** Grants and acknowledges the purchase of `claim`. The claim stays until the store has answered. */
export async function verifyPurchaseClaim(
  { database, purchaseVerifiers }: Pick<Dependencies, 'database' | 'purchaseVerifiers'>,
  claim: PurchaseClaimRecord,
  now: number,
): Promise<void> {
  const purchase = await purchaseVerifiers[claim.billingStore]
    .verifyPurchase(claim)
    .catch(error => (hasErrorCode(error, 'PURCHASE_INVALID') ? null : Promise.reject(error)));

  const isGranted = await database.firestore.runTransaction(async transaction => {
    const context = { database, transaction, now };
    const reference = openPurchaseClaims(database).doc(claim.id);
    const [storedClaim] = await readDocuments(transaction, reference);
    // During the store request, a newer claim replaced this one or the account was deleted.
    if (storedClaim?.purchaseToken !== claim.purchaseToken) {
      return false;
    }
    if (purchase) {
      const { previousRecord, ownerId = claim.userId } = await readPurchaseOwnership(
        context,
        purchase,
      );
      await savePurchase(context, { ...claim, userId: ownerId, purchase, previousRecord });
    }
    transaction.delete(reference);
    return purchase !== null;
  });
  if (isGranted) {
    await purchase?.acknowledgePurchase?.();
  }
}
