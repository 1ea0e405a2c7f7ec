import type { CollectionName, Documents } from '@tallystar/domain';

type FieldName<Name extends CollectionName> = Name extends CollectionName
  ? keyof Documents[Name] & string
  : never;

export type FieldFilter<Name extends CollectionName = CollectionName> = [
  field: FieldName<Name>,
  operator: '==' | '>' | '>=' | 'in' | 'array-contains',
  value: string | number | boolean | null | string[],
];

/** A Firestore query as plain data, so that it also serves as the key of its cached result. */
export interface DocumentQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** Filters by group, and ties the cached result to that membership. Null for a user's own data. */
  groupId: string | null;
  /** Reads this one document, in place of the filters below. */
  documentId?: string;
  /** Every filter must match. */
  where?: FieldFilter<Name>[];
  /** At least one filter must match. */
  whereAny?: FieldFilter<Name>[];
  /** Descending. */
  orderBy?: FieldName<Name>;
  limit?: number;
}

/** A query whose `limit` is its page size. */
export interface PagedQuery<
  Name extends CollectionName = CollectionName,
> extends DocumentQuery<Name> {
  orderBy: FieldName<Name>;
  limit: number;
}
