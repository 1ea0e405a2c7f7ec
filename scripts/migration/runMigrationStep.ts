import type { Group } from '@tallystar/domain';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../../functions/src/database/database';
import { iteratePages } from '../../functions/src/database/iteratePages';
import type { JobContext } from '../../functions/src/jobs/runDocumentTransaction';

/** Each document of a batch causes at most three writes. */
const DOCUMENTS_PER_TRANSACTION = 50;

/** The locks of a killed run last about a minute, which outlasts the default of 5 attempts. */
const TRANSACTION_OPTIONS = { maxAttempts: 15 };

export interface MigrationContext extends JobContext {
  isDryRun: boolean;
  /** By collection. A dry run counts the documents that it would upgrade. */
  upgradedCounts: Record<string, number>;
}

export interface GroupMigrationContext extends MigrationContext {
  group: Group;
}

export interface GroupScope {
  database: Database;
  group: Pick<Group, 'id'>;
}

interface MigrationStep<Context, DocumentV1> {
  query: Query<DocumentV1>;
  isFormat1(document: DocumentV1): Promise<boolean> | boolean;
  /** Must leave none of `documents` in format 1. */
  upgrade(
    context: Context & { transaction: Transaction },
    documents: DocumentV1[],
  ): Promise<void> | void;
}

/** The results may be in either format, so only the fields that both have are certain. */
export function queryGroupDocuments<DocumentV1 extends { id: string }>(
  { database, group }: GroupScope,
  collectionName: string,
): Query<DocumentV1> {
  const collection = openCollection<DocumentV1>(database.firestore, collectionName);
  return collection.where('groupId', '==', group.id);
}

async function filterAsync<Item>(
  items: Item[],
  predicate: (item: Item) => Promise<boolean> | boolean,
): Promise<Item[]> {
  const matches = await Promise.all(items.map(predicate));
  return items.filter((_, index) => matches[index]);
}

/**
 * Upgrades the format 1 results of `query`. A document changes format in the transaction that also
 * writes all that derives from it, so no interruption or repetition counts it twice or omits it.
 */
export async function runMigrationStep<Context extends MigrationContext, DocumentV1>(
  context: Context,
  { query, isFormat1, upgrade }: MigrationStep<Context, DocumentV1>,
): Promise<void> {
  const { database, isDryRun, upgradedCounts } = context;

  async function upgradeInBatches(references: DocumentReference<DocumentV1>[]): Promise<void> {
    for (let index = 0; index < references.length; index += DOCUMENTS_PER_TRANSACTION) {
      const batch = references.slice(index, index + DOCUMENTS_PER_TRANSACTION);
      await database.firestore.runTransaction(async transaction => {
        const snapshots = await transaction.getAll(...batch);
        const documents = snapshots.flatMap(snapshot => snapshot.data() ?? []);
        await upgrade({ ...context, transaction }, await filterAsync(documents, isFormat1));
      }, TRANSACTION_OPTIONS);
    }
  }

  for await (const page of iteratePages(query)) {
    const snapshots = await filterAsync(page, snapshot => isFormat1(snapshot.data()));
    const references = snapshots.map(({ ref }) => ref);
    if (!isDryRun) {
      await upgradeInBatches(references);
    }
    for (const { parent: collection } of references) {
      upgradedCounts[collection.id] = (upgradedCounts[collection.id] ?? 0) + 1;
    }
  }
}
