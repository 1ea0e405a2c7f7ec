import type { Database } from '../database/database';
import { deleteDocuments, readReferences } from '../database/documents';
import { openAccountTokens, openPurchaseClaims, openPurchases } from './billingCollections';

/** For a user who is the creator of no group. Another account can then restore their purchases. */
export function deleteBillingData(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const [purchases, claims] = await Promise.all([
      readReferences(transaction, openPurchases(database).where('userId', '==', userId)),
      readReferences(transaction, openPurchaseClaims(database).where('userId', '==', userId)),
    ]);
    deleteDocuments(transaction, [
      database.entitlements.doc(userId),
      openAccountTokens(database).doc(userId),
      ...purchases,
      ...claims,
    ]);
  });
}
