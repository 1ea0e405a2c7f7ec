import { indexes } from '../../firestore.indexes.json';
import { listAppQueries } from '../../tests/support/queryIndexes/listAppQueries';
import { listCompositeIndexCases } from '../../tests/support/queryIndexes/queryShape';

// The emulator runs a query without its index, but production rejects it.

it.each(listCompositeIndexCases(listAppQueries()))(
  'declares the index of %s',
  (_builderName, expectedIndex) => {
    expect(indexes).toContainEqual(expectedIndex);
  },
);
