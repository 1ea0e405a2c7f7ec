import type { SyncEntitlementInput } from '@tallystar/domain';
import type { TransactionContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { readDocuments, readQuery } from '../database/documents';
import { openAccountTokens, openPurchases, type PurchaseRecord } from './billingCollections';
import type { VerifiedPurchase } from './purchaseVerifier';
import { readSubscriber, writeEntitlement } from './subscriber';

interface PurchaseOwnership {
  previousRecord: PurchaseRecord | undefined;
  /** Undefined when no existing account has bought or restored the purchase. */
  ownerId: string | undefined;
}

interface PurchaseUpdate extends SyncEntitlementInput {
  userId: string;
  purchase: VerifiedPurchase;
  previousRecord: PurchaseRecord | undefined;
}

async function readBuyerId(
  { database, transaction }: TransactionContext,
  accountToken: string | null,
): Promise<string | undefined> {
  if (accountToken === null) {
    return undefined;
  }
  const [record] = await readQuery(
    transaction,
    openAccountTokens(database).where('accountToken', '==', accountToken.toLowerCase()),
  );
  return record?.id;
}

/**
 * The account token takes precedence over the record: the App Store keeps the purchase id when an
 * Apple account subscribes again from another Tallystar account.
 */
export async function readPurchaseOwnership(
  context: TransactionContext,
  { purchaseId, accountToken }: VerifiedPurchase,
): Promise<PurchaseOwnership> {
  const [[previousRecord], buyerId] = await Promise.all([
    readDocuments(context.transaction, openPurchases(context.database).doc(deriveId(purchaseId))),
    readBuyerId(context, accountToken),
  ]);
  return { previousRecord, ownerId: buyerId ?? previousRecord?.userId };
}

/** Binds `purchase` to `userId` and updates the entitlements that it affects. */
export async function savePurchase(
  context: TransactionContext,
  { userId, billingStore, purchaseToken, purchase, previousRecord }: PurchaseUpdate,
): Promise<void> {
  const { database, transaction, now } = context;
  const isStaleReply = previousRecord !== undefined && previousRecord.verifiedAt > now;
  if (isStaleReply) {
    return;
  }

  const record: PurchaseRecord = {
    id: deriveId(purchase.purchaseId),
    userId,
    billingStore,
    purchaseToken,
    active: purchase.active,
    expiresAt: purchase.expiresAt,
    renewsAt: purchase.renewsAt,
    hasEnded: purchase.hasEnded,
    isSandbox: purchase.isSandbox,
    verifiedAt: now,
  };
  const affectedUserIds = new Set([userId, previousRecord?.userId ?? userId]);
  const subscribers = await Promise.all(
    [...affectedUserIds].map(affectedUserId => readSubscriber(context, affectedUserId)),
  );

  transaction.set(openPurchases(database).doc(record.id), record);
  for (const subscriber of subscribers) {
    const otherPurchases = subscriber.purchases.filter(({ id }) => id !== record.id);
    const purchases = subscriber.userId === userId ? [record, ...otherPurchases] : otherPurchases;
    writeEntitlement(context, { ...subscriber, purchases });
  }
}
