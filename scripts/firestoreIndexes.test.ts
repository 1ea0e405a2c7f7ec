import isDeepEqual from 'fast-deep-equal';
import { fieldOverrides, indexes } from '../firestore.indexes.json';
import { listAppQueries } from '../tests/support/queryIndexes/listAppQueries';
import { listFunctionQueries } from '../tests/support/queryIndexes/listFunctionQueries';
import { buildIndex, listCompositeIndexCases } from '../tests/support/queryIndexes/queryShape';

// The emulator runs a query without its index, but production rejects it.

const functionQueries = listFunctionQueries();
const usedIndexes = [...functionQueries, ...listAppQueries()].map(buildIndex);

it.each(listCompositeIndexCases(functionQueries))(
  'declares the index of the query at %s',
  (_position, expectedIndex) => {
    expect(indexes).toContainEqual(expectedIndex);
  },
);

it('declares no index that neither the app nor the functions use', () => {
  const unusedIndexes = indexes.filter(
    index => !usedIndexes.some(usedIndex => isDeepEqual(usedIndex, index)),
  );

  expect(unusedIndexes).toEqual([]);
});

it('declares each index once', () => {
  expect(new Set(indexes.map(index => JSON.stringify(index))).size).toBe(indexes.length);
});

it('exempts no field that a single-field query uses', () => {
  const usedFields = usedIndexes
    .filter(({ fields }) => fields.length === 1)
    .map(({ collectionGroup, fields }) => `${collectionGroup}.${fields[0].fieldPath}`);
  const exemptFields = fieldOverrides
    .filter(override => override.indexes.length === 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(exemptFields.filter(field => usedFields.includes(field))).toEqual([]);
});
