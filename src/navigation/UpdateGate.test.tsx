import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAccountServices, renderApp } from '../../tests/support/renderApp';
import { createTestServices, TEST_USER } from '../../tests/support/testServices';
import { openTestSession } from '../../tests/support/testSession';
import { buildMessageWrite } from '../../tests/support/writeContents';
import { runBackgroundRefresh } from '../redux/device/runBackgroundRefresh';
import { enqueueEntry } from '../redux/outbox/enqueueEntry';

const STORE_URL = 'https://example.com/store';

function setMinBuildNumber({ database }, minBuildNumber) {
  return act(async () =>
    database.setDocument('buildRequirements', { id: 'ios', minBuildNumber, storeUrl: STORE_URL }),
  );
}

function queryUpdateHeading() {
  return screen.queryByRole('heading', { name: 'Update Tallystar' });
}

/** Signed-in services for a later launch of `buildNumber` on the device of `storage`. */
function createLaunchServices(storage, buildNumber) {
  const services = createTestServices({ storage, appBuild: { platform: 'ios', buildNumber } });
  services.auth.setUser(TEST_USER);
  return services;
}

describe('build 1', () => {
  let services;

  beforeEach(async () => {
    services = createAccountServices(TEST_USER);
    await renderApp(services);
  });

  it.each([2, '2'])('asks for an update when the minimum becomes %j', async minBuildNumber => {
    await setMinBuildNumber(services, minBuildNumber);

    expect(queryUpdateHeading()).toBeOnTheScreen();
  });

  it.each([1, 'two'])('keeps running when the minimum is %j', async minBuildNumber => {
    await setMinBuildNumber(services, minBuildNumber);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('runs again when the minimum is lowered', async () => {
    await setMinBuildNumber(services, 2);

    await setMinBuildNumber(services, 1);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens the store listing', async () => {
    await setMinBuildNumber(services, 2);

    fireEvent.press(screen.getByRole('button', { name: 'Open the App Store' }));

    expect(services.openUrl).toHaveBeenCalledWith(STORE_URL);
  });
});

describe('an unsupported build with an unsent message', () => {
  const messageWrite = buildMessageWrite('Hello');
  let storage;

  beforeEach(async () => {
    ({ storage } = createTestServices());
    const services = createLaunchServices(storage, 1);
    services.connectivity.setOnline(false);
    const session = await openTestSession(services);
    await session.store.dispatch(enqueueEntry(messageWrite));
    session.close();
    await renderApp(services);
    await setMinBuildNumber(services, 2);
    screen.unmount();
  });

  it('asks for the update at the next launch, before the server answers', async () => {
    await renderApp(createLaunchServices(storage, 1));

    expect(queryUpdateHeading()).toBeOnTheScreen();
  });

  it.each([
    ['a launch', renderApp],
    ['a background refresh', runBackgroundRefresh],
  ])('does not send it in %s', async (_description, startApp) => {
    const services = createLaunchServices(storage, 1);

    await startApp(services);

    expect(services.database.createMessage).not.toHaveBeenCalled();
  });

  it('sends it once after the update', async () => {
    const services = createLaunchServices(storage, 2);

    await renderApp(services);

    expect(services.database.createMessage.mock.calls).toEqual([[messageWrite.message]]);
  });
});
