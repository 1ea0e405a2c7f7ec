import { encodeTimeFields } from '@tallystar/domain';
import {
  and,
  collection,
  documentId,
  limit,
  or,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryFieldFilterConstraint,
} from 'firebase/firestore';
import type { FieldFilter, QueryDefinition } from './DocumentQuery';

/** `Timestamp.fromMillis` can round a server time down by a microsecond, which moves a cursor. */
function createExactTimestamp(milliseconds: number): Timestamp {
  const microseconds = Math.round(milliseconds * 1000);
  return new Timestamp(Math.floor(microseconds / 1_000_000), (microseconds % 1_000_000) * 1000);
}

export function encodeFieldValue(fields: object, fieldName: string): unknown {
  return encodeTimeFields(fields, createExactTimestamp)[fieldName];
}

function buildFilter([fieldName, operator, value]: FieldFilter): QueryFieldFilterConstraint {
  return where(fieldName, operator, encodeFieldValue({ [fieldName]: value }, fieldName));
}

export function buildFirestoreQuery(firestore: Firestore, source: QueryDefinition): Query {
  return query(
    collection(firestore, source.collection),
    and(
      ...(source.groupId === null ? [] : [where('groupId', '==', source.groupId)]),
      ...(source.where ?? []).map(buildFilter),
      ...(source.whereAny ? [or(...source.whereAny.map(buildFilter))] : []),
    ),
    ...(source.orderBy ? [orderBy(source.orderBy, 'desc'), orderBy(documentId(), 'desc')] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}
