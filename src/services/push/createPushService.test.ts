import { DomainError } from '@tallystar/domain';
import { buildNotification } from '../../../tests/support/buildNotification';
import { createTestServices, TEST_USER } from '../../../tests/support/testServices';
import { createPushService, UNREGISTER_TIMEOUT_MS } from './createPushService';

let services;
let push;
let deliveredTimes;

beforeEach(() => {
  services = createTestServices();
  services.auth.setUser(TEST_USER);
  push = createPushService(services);
  deliveredTimes = [];
  push.onMessage(({ createdAt }) => deliveredTimes.push(createdAt));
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
});

describe('delivery', () => {
  beforeEach(() => push.register());

  it('passes an emitted message to the handlers', () => {
    push.emitMessage(buildNotification({ createdAt: 30 }));

    expect(deliveredTimes).toEqual([30]);
  });

  it('ends when another user signs in', () => {
    services.auth.setUser({ id: 'user-2', email: 'leo@example.com' });
    push.emitMessage(buildNotification({ createdAt: 30 }));

    expect(deliveredTimes).toEqual([]);
  });

  it('ends at unregister', async () => {
    await push.unregister();
    push.emitMessage(buildNotification({ createdAt: 30 }));

    expect(deliveredTimes).toEqual([]);
  });
});

describe('unregister', () => {
  it('removes the token from the profile', async () => {
    await push.unregister();

    expect(services.database.updateProfile).toHaveBeenCalledWith(TEST_USER.id, { pushToken: null });
  });

  it('reports no error for a user without a profile', async () => {
    services.database.updateProfile.mockRejectedValue(
      new DomainError('FORBIDDEN', 'stubbed failure'),
    );

    await push.unregister();

    expect(services.errorReporter.reportError).not.toHaveBeenCalled();
  });

  it('resolves when the server does not answer', async () => {
    services.database.updateProfile.mockReturnValue(new Promise(() => {}));

    const unregistration = push.unregister();
    jest.advanceTimersByTime(UNREGISTER_TIMEOUT_MS);

    await expect(unregistration).resolves.toBeUndefined();
  });
});
