import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
} from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readDocuments } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';

export interface JobContext {
  database: Database;
  now: number;
}

export interface DocumentKey {
  id: string;
  groupId: string;
}

/**
 * Runs `execute` in a transaction on the documents' current state, which may no longer match the
 * query that found them. It omits deleted documents, and does nothing while the group is deleted.
 */
export function runBatchTransaction<Document extends DocumentData>(
  { database, now }: JobContext,
  groupId: string,
  references: DocumentReference<Document>[],
  execute: (context: GroupTransactionContext, documents: Document[]) => Promise<void> | void,
): Promise<void> {
  return runQueuedTransaction(database, groupId, async transaction => {
    const [group, ...documents] = await readDocuments(
      transaction,
      database.groups.doc(groupId),
      ...references,
    );
    if (group && !group.isDeleting) {
      const existingDocuments = documents.filter(document => document !== undefined);
      await execute({ database, transaction, group, now }, existingDocuments);
    }
  });
}

/** As `runBatchTransaction`, for one document. */
export function runDocumentTransaction<Document extends DocumentKey>(
  jobContext: JobContext,
  collection: CollectionReference<Document>,
  { id, groupId }: DocumentKey,
  execute: (context: GroupTransactionContext, document: Document) => Promise<void> | void,
): Promise<void> {
  return runBatchTransaction(
    jobContext,
    groupId,
    [collection.doc(id)],
    (context, [document]) => document && execute(context, document),
  );
}
