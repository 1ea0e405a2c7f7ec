import type { CollectionReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readDocuments } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';

export interface JobContext {
  database: Database;
  now: number;
}

/**
 * Runs `execute` in a transaction on the document's current state, which may no longer match the
 * query that found it. It does nothing once the document or its group is being deleted.
 */
export function runDocumentTransaction<Document extends { id: string; groupId: string }>(
  { database, now }: JobContext,
  collection: CollectionReference<Document>,
  { id, groupId }: Document,
  execute: (context: GroupTransactionContext, document: Document) => Promise<void> | void,
): Promise<void> {
  return runQueuedTransaction(database, groupId, async transaction => {
    const [group, document] = await readDocuments(
      transaction,
      database.groups.doc(groupId),
      collection.doc(id),
    );
    if (document && group && !group.isDeleting) {
      await execute({ database, transaction, group, now }, document);
    }
  });
}
