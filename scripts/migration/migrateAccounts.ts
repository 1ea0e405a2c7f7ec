import { upgradeBillingDocument, type SessionRevocation } from '@tallystar/domain';
import { openCollection } from '../../functions/src/database/database';
import { readDocuments, updateDocument } from '../../functions/src/database/documents';
import { openMagicLinks } from '../../functions/src/magicLinks/magicLinkDocuments';
import { runMigrationStep, type MigrationContext } from './runMigrationStep';

function migrateBillingDocuments(
  migration: MigrationContext,
  collectionName: 'entitlements' | 'purchases',
): Promise<void> {
  const collection = openCollection(migration.database.firestore, collectionName);
  return runMigrationStep(migration, {
    query: collection,
    isFormat1: document => !('isSandbox' in document),
    upgrade({ transaction }, documents) {
      for (const document of documents) {
        transaction.set(collection.doc(document.id), upgradeBillingDocument(document));
      }
    },
  });
}

function migrateMagicLinks(migration: MigrationContext): Promise<void> {
  const collection = openMagicLinks(migration.database);
  return runMigrationStep(migration, {
    query: collection,
    isFormat1: link => !('purpose' in link),
    upgrade({ transaction }, links) {
      for (const { id } of links) {
        updateDocument(transaction, collection.doc(id), { purpose: 'signIn' });
      }
    },
  });
}

function migrateSessionRevocations(migration: MigrationContext): Promise<void> {
  const { firestore, users } = migration.database;
  const collection = openCollection<SessionRevocation>(firestore, 'sessionRevocations');
  return runMigrationStep(migration, {
    query: collection,
    isFormat1: revocation => !('reason' in revocation),
    async upgrade({ transaction }, revocations) {
      const profiles = await readDocuments(
        transaction,
        ...revocations.map(({ id }) => users.doc(id)),
      );
      revocations.forEach(({ id }, index) => {
        // Format 1 had no other cause of a revocation.
        const reason = profiles[index] ? 'passwordDisabled' : 'accountDeleted';
        updateDocument(transaction, collection.doc(id), { reason });
      });
    },
  });
}

/** Upgrades the documents that belong to no group. */
export async function migrateAccounts(context: MigrationContext): Promise<void> {
  await migrateBillingDocuments(context, 'entitlements');
  await migrateBillingDocuments(context, 'purchases');
  await migrateMagicLinks(context);
  await migrateSessionRevocations(context);
}
