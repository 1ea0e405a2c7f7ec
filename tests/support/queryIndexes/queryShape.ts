/** What decides the index of a query. */
export interface QueryShape {
  /** The builder's name or the source position, for a test's title. */
  name: string;
  collection: string | undefined;
  filters: [fieldPath: string, operator: string][];
  orderBy?: string;
  direction?: 'asc' | 'desc';
  summedField?: string;
}

function isRangeFilter([, operator]) {
  return ['<', '<=', '>', '>=', '!=', 'not-in'].includes(operator);
}

/** Their order does not matter to Firestore. The declared indexes start with `groupId`. */
function listEqualityFilters(filters) {
  return filters
    .filter(filter => !isRangeFilter(filter))
    .sort(([first], [second]) => Number(second === 'groupId') - Number(first === 'groupId'));
}

function buildIndexField([fieldPath, operator = '==']) {
  return operator.startsWith('array-contains')
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };
}

/** Equality fields come first, then the ordered field, other range fields and the summed field. */
export function buildIndex({ collection, filters, orderBy, direction, summedField }: QueryShape) {
  const rangeFieldPaths = new Set(filters.filter(isRangeFilter).map(([fieldPath]) => fieldPath));
  rangeFieldPaths.delete(orderBy);
  const order = direction === 'asc' ? 'ASCENDING' : 'DESCENDING';
  return {
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields: [
      ...listEqualityFilters(filters).map(buildIndexField),
      ...(orderBy ? [{ fieldPath: orderBy, order }] : []),
      ...[...rangeFieldPaths].map(fieldPath => buildIndexField([fieldPath])),
      ...(summedField ? [buildIndexField([summedField])] : []),
    ],
  };
}

/** The `[name, index]` of each query that uses more than one field. */
export function listCompositeIndexCases(shapes: QueryShape[]) {
  return shapes
    .map(shape => [shape.name, buildIndex(shape)])
    .filter(([, index]) => index.fields.length > 1);
}
