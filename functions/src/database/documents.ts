import { DomainError, encodeTimeFields } from '@tallystar/domain';
import {
  Timestamp,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

export type DocumentsOf<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer Document>
    ? Document | undefined
    : never;
};

/** Reads all `references` in one round trip. A missing document is undefined. */
export async function readDocuments<References extends DocumentReference[]>(
  transaction: Transaction,
  ...references: References
): Promise<DocumentsOf<References>> {
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return snapshots.map(snapshot => snapshot.data()) as DocumentsOf<References>;
}

export async function readQuery<Document>(
  transaction: Transaction,
  query: Query<Document>,
): Promise<Document[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map(document => document.data());
}

/** The references of the results of `query`, without their fields. */
export async function readReferences(
  transaction: Transaction,
  query: Query,
): Promise<DocumentReference[]> {
  const snapshot = await transaction.get(query.select());
  return snapshot.docs.map(document => document.ref);
}

/** Use in place of `transaction.update`, which bypasses the converter that encodes times. */
export function updateDocument<Document extends object>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
  changes: Partial<NoInfer<Document>>,
): void {
  const { id, ...fields } = encodeTimeFields(changes, Timestamp.fromMillis);
  transaction.update(reference, fields);
}

export function deleteDocuments(transaction: Transaction, references: DocumentReference[]): void {
  references.forEach(reference => transaction.delete(reference));
}

/** A document of another group is NOT_FOUND too, so that a reply reveals nothing about it. */
export function assertInGroup<Document extends { groupId: string }>(
  document: Document | undefined,
  groupId: string,
  parameter: string,
): asserts document is Document {
  if (document?.groupId !== groupId) {
    throw new DomainError('NOT_FOUND', `${parameter} does not exist in groupId=${groupId}`);
  }
}
