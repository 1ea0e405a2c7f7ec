import type { Database } from '../database/database';
import { deleteDocuments } from '../database/documents';
import { openAccountTokens, openPurchases } from './billingCollections';

/** For a user who is the creator of no group. Another account can then restore their purchases. */
export function deleteBillingData(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const purchases = await transaction.get(openPurchases(database).where('userId', '==', userId));
    deleteDocuments(transaction, [
      database.entitlements.doc(userId),
      openAccountTokens(database).doc(userId),
      ...purchases.docs.map(snapshot => snapshot.ref),
    ]);
  });
}
