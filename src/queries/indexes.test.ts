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

/** One index for each alternative of `whereAny`. */
function listRequiredIndexes({ collection, groupId, where = [], whereAny, orderBy }) {
  const commonFilters = groupId === null ? where : [['groupId', '=='], ...where];
  const filterSets = whereAny?.map(filter => [...commonFilters, filter]) ?? [commonFilters];
  return filterSets.map(filters => ({
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields: [
      ...filters.filter(([fieldPath]) => fieldPath !== orderBy).map(buildIndexField),
      ...(orderBy ? [{ fieldPath: orderBy, order: 'DESCENDING' }] : []),
    ],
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
