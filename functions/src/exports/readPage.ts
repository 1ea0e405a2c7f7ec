import { DomainError, idSchema, timeSchema } from '@tallystar/domain';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';

export const EXPORT_PAGE_SIZE = 1000;

/** A cursor is `{value}_{documentId}`, where the value is a day or epoch milliseconds. */
const CURSOR_PATTERN = /^(?:(?<day>\d{4}-\d\d-\d\d)|(?<time>\d+))_(?<documentId>.+)$/;

export interface Cursor {
  value: string | Timestamp;
  documentId: string;
}

export interface Page<Document> {
  documents: Document[];
  nextCursor: string | null;
}

export function parseCursor(text: string): Cursor {
  const { day, time, documentId = '' } = CURSOR_PATTERN.exec(text)?.groups ?? {};
  const hasValue = day !== undefined || timeSchema.safeParse(Number(time)).success;
  if (!hasValue || !idSchema.safeParse(documentId).success) {
    throw new DomainError('INVALID_INPUT', `cursor=${text} is malformed`, { field: 'cursor' });
  }
  return { value: day ?? Timestamp.fromMillis(Number(time)), documentId };
}

/** The cursor holds the last document's position, so it stays valid if that document changes. */
export async function readPage<Document extends { id: string }>(
  query: Query<Document>,
  orderField: keyof Document & string,
  cursor: Cursor | null,
): Promise<Page<Document>> {
  const firstPage = query
    .orderBy(orderField)
    .orderBy(FieldPath.documentId())
    .limit(EXPORT_PAGE_SIZE);
  const snapshot = await (
    cursor ? firstPage.startAfter(cursor.value, cursor.documentId) : firstPage
  ).get();
  const documents = snapshot.docs.map(document => document.data());
  const lastDocument = documents[EXPORT_PAGE_SIZE - 1];
  return {
    documents,
    nextCursor: lastDocument ? `${lastDocument[orderField]}_${lastDocument.id}` : null,
  };
}
