import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';

/** Throws NOT_FOUND for a document that is missing or belongs to another group. */
export async function readGroupDocument<Document extends { groupId: string }>(
  { transaction, group }: GroupTransactionContext,
  reference: DocumentReference<Document>,
): Promise<Document> {
  const [document] = await readDocuments(transaction, reference);
  assertInGroup(document, group.id, `path=${reference.path}`);
  return document;
}
