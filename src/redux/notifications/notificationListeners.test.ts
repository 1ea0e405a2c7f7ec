import { buildNotification } from '../../../tests/support/buildNotification';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { subscribeToQuery } from '../queryCache/querySubscriptions';

const UNREAD_QUERY = buildUnreadNotificationsQuery('user-1');

let services, emittedTimes;

function setUnreadNotifications(creationTimes, overrides = {}) {
  services.database.setQueryResult(
    UNREAD_QUERY,
    creationTimes.map(createdAt =>
      buildNotification({ id: `id-${createdAt}`, createdAt, ...overrides }),
    ),
  );
}

beforeEach(async () => {
  services = createTestServices();
  emittedTimes = [];
  await services.push.register();
  services.push.onMessage(({ createdAt }) => emittedTimes.push(createdAt));
  setUnreadNotifications([20, 10]);
  const { store } = await openTestSession(services);
  store.dispatch(subscribeToQuery(UNREAD_QUERY));
});

it('skips the notifications that exist at launch', () => {
  expect(emittedTimes).toEqual([]);
});

it('emits each new notification once, oldest first', () => {
  setUnreadNotifications([40, 30, 20, 10]);
  setUnreadNotifications([50, 40, 30, 20, 10]);

  expect(emittedTimes).toEqual([30, 40, 50]);
});

it('emits a notification that commits after a newer one', () => {
  setUnreadNotifications([40, 20, 10]);
  setUnreadNotifications([40, 30, 20, 10]);

  expect(emittedTimes).toEqual([40, 30]);
});

it("emits a subject's next notification, which has the same id", () => {
  setUnreadNotifications([30], { id: 'id-1' });
  setUnreadNotifications([40], { id: 'id-1' });

  expect(emittedTimes).toEqual([30, 40]);
});

it('emits a growing batch once', () => {
  setUnreadNotifications([30]);
  setUnreadNotifications([30], { eventCount: 2 });

  expect(emittedTimes).toEqual([30]);
});

it('skips a notification that enters a full page as others are read', () => {
  setUnreadNotifications([49, 48, 47, 46, 45, 44, 43, 42, 41, 40]);
  setUnreadNotifications([30]);

  expect(emittedTimes).not.toContain(30);
});
