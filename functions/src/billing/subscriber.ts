import { isDeepStrictEqual } from 'node:util';
import { getGroupEntitlement, selectBestEntitlement, type Group } from '@tallystar/domain';
import type { TransactionContext } from '../commands/commandContext';
import { readQuery, updateDocument } from '../database/documents';
import { openPurchases, type PurchaseRecord } from './billingCollections';

interface Subscriber {
  userId: string;
  purchases: PurchaseRecord[];
  createdGroups: Group[];
}

export async function readSubscriber(
  { database, transaction }: TransactionContext,
  userId: string,
): Promise<Subscriber> {
  const [purchases, createdGroups] = await Promise.all([
    readQuery(transaction, openPurchases(database).where('userId', '==', userId)),
    readQuery(transaction, database.groups.where('creatorId', '==', userId)),
  ]);
  return { userId, purchases, createdGroups };
}

/** Derives the entitlement from all of a user's purchases, and copies it to their groups. */
export function writeEntitlement(
  { database, transaction, now }: TransactionContext,
  { userId, purchases, createdGroups }: Subscriber,
): void {
  const bestPurchase = selectBestEntitlement(purchases, now);
  const reference = database.entitlements.doc(userId);
  if (bestPurchase) {
    const { billingStore, active, expiresAt, renewsAt, isSandbox } = bestPurchase;
    transaction.set(reference, {
      id: userId,
      userId,
      billingStore,
      active,
      expiresAt,
      renewsAt,
      isSandbox,
    });
  } else {
    transaction.delete(reference);
  }

  for (const group of createdGroups) {
    const status = getGroupEntitlement(bestPurchase, now, group.entitlement);
    if (!isDeepStrictEqual(group.entitlement, status)) {
      updateDocument(transaction, database.groups.doc(group.id), { entitlement: status });
    }
  }
}
