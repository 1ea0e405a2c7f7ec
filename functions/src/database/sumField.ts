import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';

/** Sums on the server, which bills one read per 1,000 documents. */
export async function sumField<Document>(
  transaction: Transaction,
  query: Query<Document>,
  fieldName: keyof Document & string,
): Promise<number> {
  const snapshot = await transaction.get(query.aggregate({ sum: AggregateField.sum(fieldName) }));
  return snapshot.data().sum;
}
