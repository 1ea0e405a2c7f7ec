import { encodeTimeFields } from '@tallystar/domain';
import {
  and,
  collection,
  documentId,
  endAt,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryFieldFilterConstraint,
  type QueryNonFilterConstraint,
} from 'firebase/firestore';
import type { FieldFilter, QueryCursor, QueryDefinition } from './DocumentQuery';

/** `Timestamp.fromMillis` can round a server time down by a microsecond, which moves a cursor. */
function createExactTimestamp(milliseconds: number): Timestamp {
  const microseconds = Math.round(milliseconds * 1000);
  return new Timestamp(Math.floor(microseconds / 1_000_000), (microseconds % 1_000_000) * 1000);
}

function encodeFieldValue(fieldName: string, value: unknown): unknown {
  return encodeTimeFields({ [fieldName]: value }, createExactTimestamp)[fieldName];
}

function buildFilter([fieldName, operator, value]: FieldFilter): QueryFieldFilterConstraint {
  return where(fieldName, operator, encodeFieldValue(fieldName, value));
}

function encodeCursor(fieldName: string, [value, id]: QueryCursor): QueryCursor {
  return [encodeFieldValue(fieldName, value), id];
}

function buildOrderConstraints(source: QueryDefinition): QueryNonFilterConstraint[] {
  const { orderBy: fieldName, direction = 'desc' } = source;
  if (!fieldName) {
    return [];
  }
  return [
    orderBy(fieldName, direction),
    orderBy(documentId(), direction),
    ...(source.startAfter ? [startAfter(...encodeCursor(fieldName, source.startAfter))] : []),
    ...(source.endAt ? [endAt(...encodeCursor(fieldName, source.endAt))] : []),
  ];
}

export function buildFirestoreQuery(firestore: Firestore, source: QueryDefinition): Query {
  return query(
    collection(firestore, source.collection),
    and(
      ...(source.groupId === null ? [] : [where('groupId', '==', source.groupId)]),
      ...(source.where ?? []).map(buildFilter),
      ...(source.whereAny ? [or(...source.whereAny.map(buildFilter))] : []),
    ),
    ...buildOrderConstraints(source),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}
