import { act } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen';
import { usePagedQuery } from './usePagedQuery';

const QUERY = { collection: 'redemptions', groupId: 'group-1', orderBy: 'redeemedAt', limit: 2 };

let services;
let paging;

function PagingHost() {
  paging = usePagedQuery(QUERY);
  return null;
}

function setDocuments(documents) {
  act(() => services.database.setQueryResult(QUERY, documents));
}

function setDocumentIds(ids) {
  setDocuments(ids.map(id => ({ id })));
}

function loadNextPage() {
  act(() => paging.loadMore());
}

function listLoadedIds() {
  return paging.documents.map(({ id }) => id);
}

/** Listeners that start from now on get no result. */
function suspendNewListeners() {
  services.database.listenToQuery.mockReturnValue(jest.fn());
}

beforeEach(async () => {
  ({ services } = await renderScreen(PagingHost));
  setDocumentIds(['5', '4', '3', '2', '1']);
});

it('adds one page for each request', () => {
  loadNextPage();

  expect(listLoadedIds()).toEqual(['5', '4', '3', '2']);
  expect(paging.hasMore).toBe(true);
});

it('ends paging at a short page', () => {
  loadNextPage();
  loadNextPage();

  expect(listLoadedIds()).toEqual(['5', '4', '3', '2', '1']);
  expect(paging.hasMore).toBe(false);
});

it('updates a document beyond the first page', () => {
  loadNextPage();

  setDocuments([{ id: '5' }, { id: '4' }, { id: '3', state: 'fulfilled' }]);

  expect(paging.documents[2].state).toBe('fulfilled');
});

it('removes a document beyond the first page that no longer matches', () => {
  loadNextPage();
  loadNextPage();

  setDocumentIds(['5', '4', '2', '1']);

  expect(listLoadedIds()).toEqual(['5', '4', '2', '1']);
});

it('leaves no gap when more than a page of new documents arrives', () => {
  loadNextPage();

  setDocumentIds(['8', '7', '6', '5', '4', '3', '2', '1']);

  expect(listLoadedIds()).toEqual(['8', '7', '6', '5', '4', '3', '2']);
});

it('keeps the loaded documents while the next page loads', () => {
  loadNextPage();
  suspendNewListeners();

  loadNextPage();

  expect(paging.isLoadingMore).toBe(true);
  expect(listLoadedIds()).toEqual(['5', '4', '3', '2']);
});

it('explains that the next page needs a connection', () => {
  suspendNewListeners();
  act(() => services.connectivity.setOnline(false));

  loadNextPage();

  expect(paging.loadMoreError).toBe("You're offline. Reconnect to do this.");
});
