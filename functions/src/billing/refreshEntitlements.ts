import { hasErrorCode, isEntitlementActive } from '@tallystar/domain';
import type { Database } from '../database/database';
import { readDocuments, updateDocument } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { sumSummaries, type JobSummary } from '../jobs/processDocuments';
import { runResumableJob } from '../jobs/runResumableJob';
import { openPurchaseClaims, openPurchases, type PurchaseRecord } from './billingCollections';
import { verifyPurchaseClaim } from './purchaseClaims';
import { readPurchaseOwnership, savePurchase } from './purchaseRecords';

type RefreshDependencies = Pick<Dependencies, 'database' | 'purchaseVerifiers'>;

async function refreshPurchase(
  { database, purchaseVerifiers }: RefreshDependencies,
  record: PurchaseRecord,
  now: number,
): Promise<void> {
  const { billingStore, purchaseToken } = record;
  const purchase = await purchaseVerifiers[billingStore].verifyPurchase(record);

  await database.firestore.runTransaction(async transaction => {
    const context = { database, transaction, now };
    const { previousRecord, ownerId: userId } = await readPurchaseOwnership(context, purchase);
    // There is no owner when the account was deleted during the store request.
    if (userId) {
      await savePurchase(context, {
        userId,
        billingStore,
        purchaseToken,
        purchase,
        previousRecord,
      });
    }
  });
  await purchase.acknowledgePurchase?.();
}

function markPurchaseEnded(database: Database, { id, verifiedAt }: PurchaseRecord): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const reference = openPurchases(database).doc(id);
    const [currentRecord] = await readDocuments(transaction, reference);
    if (currentRecord?.verifiedAt === verifiedAt) {
      updateDocument(transaction, reference, { hasEnded: true });
    }
  });
}

function refreshPurchases(dependencies: RefreshDependencies, now: number): Promise<JobSummary> {
  const { database } = dependencies;
  const query = openPurchases(database).where('hasEnded', '==', false);
  return runResumableJob(database, { name: 'refreshPurchases', query }, async record => {
    try {
      await refreshPurchase(dependencies, record, now);
    } catch (error) {
      // Google Play discards a purchase 60 days after its expiry.
      const isDiscarded =
        hasErrorCode(error, 'PURCHASE_INVALID') && !isEntitlementActive(record, now);
      if (!isDiscarded) {
        throw error;
      }
      await markPurchaseEnded(database, record);
    }
  });
}

/**
 * Asks the stores about each purchase that is unverified or can still change. A failed request
 * revokes nothing.
 */
export async function refreshEntitlements(
  dependencies: RefreshDependencies,
  now: number,
): Promise<JobSummary> {
  const { database } = dependencies;
  const claimSummary = await runResumableJob(
    database,
    { name: 'verifyPurchaseClaims', query: openPurchaseClaims(database) },
    claim => verifyPurchaseClaim(dependencies, claim, now),
  );
  return sumSummaries(claimSummary, await refreshPurchases(dependencies, now));
}
