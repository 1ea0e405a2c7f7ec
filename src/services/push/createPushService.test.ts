import { DomainError } from '@tallystar/domain';
import { buildNotification } from '../../../tests/support/buildNotification';
import { createTestServices, TEST_USER } from '../../../tests/support/testServices';
import { buildNotificationsQuery } from '../../queries/notificationQueries';
import { createPushService, UNREGISTER_TIMEOUT_MS } from './createPushService';
import { LISTENER_RETRY_DELAY_MS } from './listenToNewNotifications';

let services;
let push;
let deliveredTimes;

function emitNotifications(creationTimes) {
  services.database.setQueryResult(
    buildNotificationsQuery(TEST_USER.id),
    creationTimes.map(createdAt => buildNotification({ id: `id-${createdAt}`, createdAt })),
  );
}

beforeEach(() => {
  services = createTestServices();
  services.auth.setUser(TEST_USER);
  push = createPushService(services);
  deliveredTimes = [];
  push.onMessage(({ createdAt }) => deliveredTimes.push(createdAt));
  emitNotifications([20, 10]);
});

describe('register', () => {
  it('stores the token on the profile', async () => {
    const pushToken = await push.register();

    expect(services.database.updateProfile).toHaveBeenCalledWith(TEST_USER.id, { pushToken });
  });

  it('returns the same token after a restart', async () => {
    const firstToken = await push.register();

    expect(await createPushService(services).register()).toBe(firstToken);
  });

  it('waits until the login is restored', async () => {
    const startingServices = createTestServices();
    const registration = createPushService(startingServices).register();

    startingServices.auth.setUser(TEST_USER);

    await expect(registration).resolves.toEqual(expect.any(String));
  });

  it('opens one listener when it is called twice', async () => {
    await push.register();
    await push.register();

    expect(services.database.listenToQuery).toHaveBeenCalledTimes(1);
  });
});

describe('delivery', () => {
  beforeEach(() => push.register());

  it('skips the notifications that exist at launch', () => {
    expect(deliveredTimes).toEqual([]);
  });

  it('reports each new notification once, oldest first', () => {
    emitNotifications([40, 30, 20, 10]);
    emitNotifications([50, 40, 30, 20, 10]);

    expect(deliveredTimes).toEqual([30, 40, 50]);
  });

  it("does not depend on the device's clock", () => {
    jest.setSystemTime(Date.parse('2100-01-01'));

    emitNotifications([30, 20, 10]);

    expect(deliveredTimes).toEqual([30]);
  });

  it('skips an old notification that a deletion moves into the result', () => {
    emitNotifications([10, 5]);

    expect(deliveredTimes).toEqual([]);
  });

  it('restarts its listener after an error', () => {
    const [, , onError] = services.database.listenToQuery.mock.lastCall;

    onError(new DomainError('UNREACHABLE', 'Stream closed'));
    jest.advanceTimersByTime(LISTENER_RETRY_DELAY_MS);

    expect(services.database.listenToQuery).toHaveBeenCalledTimes(2);
  });

  it('ends when another user signs in', () => {
    services.auth.setUser({ id: 'user-2', email: 'leo@example.com' });
    emitNotifications([30]);

    expect(deliveredTimes).toEqual([]);
  });

  it('ends at unregister', async () => {
    await push.unregister();
    emitNotifications([30]);

    expect(deliveredTimes).toEqual([]);
  });
});

describe('unregister', () => {
  it('removes the token from the profile', async () => {
    await push.unregister();

    expect(services.database.updateProfile).toHaveBeenCalledWith(TEST_USER.id, { pushToken: null });
  });

  it('resolves when the server does not answer', async () => {
    services.database.updateProfile.mockReturnValue(new Promise(() => {}));

    const unregistration = push.unregister();
    jest.advanceTimersByTime(UNREGISTER_TIMEOUT_MS);

    await expect(unregistration).resolves.toBeUndefined();
  });
});
