import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/** The references of the results of `query`, without their fields. */
export async function readReferences(
  transaction: Transaction,
  query: Query,
): Promise<DocumentReference[]> {
  const snapshot = await transaction.get(query.select());
  return snapshot.docs.map(document => document.ref);
}
