import type { CollectionName, Documents } from '@tallystar/domain';

export type FieldFilter<Field = string> = [
  field: Field,
  operator: '==' | '>' | '>=' | 'in' | 'array-contains',
  value: string | number | boolean | null | string[],
];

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
  /** Descending. */
  orderBy?: Field;
  limit?: number;
}

export type DocumentQuery<Name extends CollectionName> = QueryDefinition<
  Name,
  keyof Documents[Name] & string
>;

/** A query whose `limit` is its page size. */
export type PagedQuery<Name extends CollectionName> = DocumentQuery<Name> & {
  orderBy: string;
  limit: number;
};
