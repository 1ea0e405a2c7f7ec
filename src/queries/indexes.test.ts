import { readdirSync } from 'node:fs';
import { indexes } from '../../firestore.indexes.json';

// The emulator runs a query without its index, but production rejects it.

const queryBuilders = readdirSync(__dirname)
  .filter(fileName => fileName.endsWith('Queries.ts'))
  .flatMap(fileName => Object.entries(require(`./${fileName}`)))
  .filter(([exportName]) => /^build\w+Query$/.test(exportName));

function buildIndexField([fieldPath, operator]) {
  return operator === 'array-contains'
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };
}

function isRangeFilter([, operator]) {
  return /^[<>]/.test(operator);
}

/** Equality fields come first, then the ordered field, then any other field with a range. */
function listIndexFields(filters, { orderBy, direction }) {
  const rangeFieldPaths = new Set(filters.filter(isRangeFilter).map(([fieldPath]) => fieldPath));
  rangeFieldPaths.delete(orderBy);
  const order = direction === 'asc' ? 'ASCENDING' : 'DESCENDING';
  return [
    ...filters.filter(filter => !isRangeFilter(filter)).map(buildIndexField),
    ...(orderBy ? [{ fieldPath: orderBy, order }] : []),
    ...[...rangeFieldPaths].map(fieldPath => buildIndexField([fieldPath])),
  ];
}

/** One index for each alternative of `whereAny`. */
function listRequiredIndexes({ collection, groupId, where = [], whereAny, ...ordering }) {
  const commonFilters = groupId === null ? where : [['groupId', '=='], ...where];
  const filterSets = whereAny?.map(filter => [...commonFilters, filter]) ?? [commonFilters];
  return filterSets.map(filters => ({
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields: listIndexFields(filters, ordering),
  }));
}

const compoundQueryCases = queryBuilders.flatMap(([builderName, buildQuery]) =>
  listRequiredIndexes(buildQuery('first-id', 'second-id'))
    .filter(index => index.fields.length > 1)
    .map(index => [builderName, index]),
);

it.each(compoundQueryCases)('declares the index of %s', (_builderName, expectedIndex) => {
  expect(indexes).toContainEqual(expectedIndex);
});
