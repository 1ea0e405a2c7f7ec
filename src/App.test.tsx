import { screen } from '@testing-library/react-native';
import { pressControl } from '../tests/support/interactions';
import { createAccountServices, renderApp, TEST_PROFILE } from '../tests/support/renderApp';
import { TEST_USER } from '../tests/support/testServices';
import { buildMessageWrite } from '../tests/support/writeContents';
import { buildEntry } from './redux/outbox/enqueueEntry';
import { getQueryKey } from './redux/queryCache/queryCacheSlice';
import { openSessionStorage } from './redux/sessionStorage';

const PROFILE_QUERY = { collection: 'users', groupId: null, documentId: TEST_USER.id };

describe('with a cached profile that throws when rendered', () => {
  let services;
  let storage;
  let consoleErrorSpy;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    services = createAccountServices(TEST_USER);
    services.connectivity.setOnline(false);
    storage = openSessionStorage(services.storage, TEST_USER.id);
    await storage.queryResults.saveRecord({
      id: getQueryKey(PROFILE_QUERY),
      query: PROFILE_QUERY,
      documents: [{ ...TEST_PROFILE, displayName: { isCorrupt: true } }],
      receivedAt: 1,
    });
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  it('shows the recovery screen', async () => {
    await renderApp(services);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('says when the support page cannot be opened', async () => {
    services.openUrl.mockRejectedValue(new Error('No app handles the URL'));
    await renderApp(services);

    await pressControl('Contact support');

    expect(screen.getByTestId('toast')).toHaveTextContent(/couldn't do that/);
  });

  it('opens Groups after the restart', async () => {
    await renderApp(services);

    await pressControl('Restart Tallystar');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('keeps the outbox through the restart', async () => {
    const entry = buildEntry('entry-1', 1, buildMessageWrite('Hello'));
    await storage.outbox.saveRecord(entry);
    await renderApp(services);

    await pressControl('Restart Tallystar');

    expect((await storage.outbox.loadRecords()).records).toEqual([entry]);
  });
});
