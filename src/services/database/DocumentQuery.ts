import type { CollectionName, Documents } from '@tallystar/domain';

export type FieldFilter<Field = string> = [
  field: Field,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any',
  value: string | number | boolean | null | string[],
];

/** A position in an ordered query. */
export type QueryCursor = [orderByValue: unknown, documentId: string];

/** A Firestore query as plain data, so that it also serves as the key of its cached result. */
export interface QueryDefinition<Name = CollectionName, Field = string> {
  collection: Name;
  /** Filters by group, and ties the cached result to that membership. Null for a user's own data. */
  groupId: string | null;
  /** Reads this one document, in place of the filters below. */
  documentId?: string;
  /** Every filter must match. */
  where?: FieldFilter<Field>[];
  /** At least one filter must match. */
  whereAny?: FieldFilter<Field>[];
  orderBy?: Field;
  /** The default is `desc`. */
  direction?: 'asc' | 'desc';
  startAfter?: QueryCursor;
  endAt?: QueryCursor;
  limit?: number;
  /** For a query whose filters change over time: an older result is evicted once it is idle. */
  cacheLifetimeMs?: number;
  /**
   * The result changes only together with the `updatedAt` of one of the group's tasks. While the
   * cached result is current, the listener is deferred until such a change.
   */
  isTaskDependent?: boolean;
}

export type DocumentQuery<Name extends CollectionName> = QueryDefinition<
  Name,
  keyof Documents[Name] & string
>;

/** A query whose `limit` is its page size. */
export type PagedQuery<Name extends CollectionName> = DocumentQuery<Name> & {
  orderBy: keyof Documents[Name] & string;
  limit: number;
};

export function getCursor<Name extends CollectionName>(
  query: PagedQuery<Name>,
  document: Documents[Name],
): QueryCursor {
  return [document[query.orderBy], document.id];
}
