import { act } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen';
import { useDocument } from './useDocument';
import { usePagedQuery } from './usePagedQuery';

const QUERY = { collection: 'tasks', groupId: 'group-1', orderBy: 'finishedAt', limit: 2 };

let database;
let paging;

function PagingHost() {
  paging = usePagedQuery(QUERY);
  useDocument('tasks', 'task-1', 'group-1');
  return null;
}

beforeEach(async () => {
  ({ database } = (await renderScreen(PagingHost)).services);
  act(() => database.setQueryResult(QUERY, [{ id: 'task-3' }, { id: 'task-2' }]));
});

it('ends paging at a short page', async () => {
  database.fetchNextPage.mockResolvedValue([{ id: 'task-1' }]);

  await act(async () => paging.loadMore());

  expect(paging.documents.map(({ id }) => id)).toEqual(['task-3', 'task-2', 'task-1']);
  expect(paging.hasMore).toBe(false);
});

it("updates a document of an older page from another screen's listener", async () => {
  database.fetchNextPage.mockResolvedValue([{ id: 'task-1', title: 'Old' }]);
  await act(async () => paging.loadMore());

  act(() => database.setDocument('tasks', { id: 'task-1', title: 'New' }));

  expect(paging.documents[2].title).toBe('New');
});

it('drops a page that arrives after the list was restarted', async () => {
  let resolvePage;
  database.fetchNextPage.mockReturnValue(new Promise(resolve => (resolvePage = resolve)));
  act(() => paging.loadMore());

  act(() => database.setQueryResult(QUERY, [{ id: 'task-9' }, { id: 'task-8' }]));
  await act(async () => resolvePage([{ id: 'task-1' }]));

  expect(paging.documents.map(({ id }) => id)).toEqual(['task-9', 'task-8']);
});
