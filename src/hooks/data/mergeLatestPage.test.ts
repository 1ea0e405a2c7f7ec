import { mergeLatestPage } from './mergeLatestPage';

const PAGE_SIZE = 3;

function mergeIds(loadedIds, latestIds) {
  const buildDocuments = ids => ids.map(id => ({ id }));
  const pages = { documents: buildDocuments(loadedIds), hasMore: false };
  const { documents, hasMore } = mergeLatestPage(pages, buildDocuments(latestIds), PAGE_SIZE);
  return { ids: documents.map(({ id }) => id), hasMore };
}

it('keeps the document that a new one pushes out of the latest page', () => {
  expect(mergeIds([4, 3, 2, 1], [5, 4, 3])).toEqual({ ids: [5, 4, 3, 2, 1], hasMore: false });
});

it('restarts paging when more than a page arrived at once', () => {
  expect(mergeIds([3, 2, 1], [9, 8, 7])).toEqual({ ids: [9, 8, 7], hasMore: true });
});

it('removes a document that left the latest page', () => {
  expect(mergeIds([5, 4, 3, 2, 1], [5, 3, 2]).ids).toEqual([5, 3, 2, 1]);
});

it('lists a document once when it moves into the latest page', () => {
  expect(mergeIds([5, 4, 3, 2, 1], [1, 5, 4]).ids).toEqual([1, 5, 4, 3, 2]);
});

it('treats a short latest page as the whole list', () => {
  expect(mergeIds([4, 3, 2, 1], [4, 3])).toEqual({ ids: [4, 3], hasMore: false });
});
