import { DAY_MS } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildNotification } from '../../../../tests/support/buildNotification';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';
import {
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
} from '../../../queries/notificationQueries';
import { ActivityScreen } from './ActivityScreen';

const NOW = Date.parse('2027-01-20T12:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function buildNotifications(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildNotification({ id: `id-${index}`, ...overrides }),
  );
}

function renderActivity(notifications, services = createGroupServices()) {
  services.database.setDocument(
    'memberships',
    buildMembership({ userId: 'user-2', displayName: 'Leo' }),
  );
  services.database.setQueryResult(buildNotificationsQuery('user-1'), notifications);
  services.database.setQueryResult(
    buildUnreadNotificationsQuery('user-1'),
    notifications.filter(({ read }) => !read),
  );
  return renderScreen(ActivityScreen, { services });
}

it('explains an empty list', async () => {
  await renderActivity([]);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

it('groups notifications by day', async () => {
  await renderActivity(
    [NOW, NOW - 1, NOW - DAY_MS].map(createdAt =>
      buildNotification({ id: `id-${createdAt}`, createdAt }),
    ),
  );

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Activity',
    'Today',
    'Yesterday',
  ]);
});

it.each([
  ['submissionReceived', 'Leo submitted “Dishes”', 'Approvals', {}],
  ['submissionRejected', 'Leo sent back “Dishes”', 'TaskDetail', { taskId: 'subject-1' }],
  ['rewardFunded', '“Dishes” is funded!', 'RewardDetail', { rewardId: 'subject-1' }],
  ['starsRefunded', 'You got 20 stars back from “Dishes”', 'StarHistory', { userId: 'user-1' }],
  ['redemptionRequested', '“Dishes” is ready to be fulfilled', 'Fulfillment', {}],
  ['redemptionFulfilled', 'Leo fulfilled “Dishes”', 'MyRedemptions', {}],
  ['joinDenied', 'The group is full.', 'Members', {}],
  ['messageReported', 'Leo reported a message', 'ReportedMessage', { messageId: 'subject-1' }],
])('shows %s as "%s" and opens %s', async (type, text, name, params) => {
  const { navigationActions } = await renderActivity([buildNotification({ type })]);

  await pressText(text);

  expect(navigationActions[0].payload).toMatchObject({
    name,
    params: { groupId: 'group-1', ...params },
  });
});

it('names the member who redeemed an individual reward', async () => {
  await renderActivity([
    buildNotification({ type: 'redemptionRequested', isIndividualReward: true }),
  ]);

  expect(screen.getByText('Leo redeemed “Dishes”')).toBeOnTheScreen();
});

it('numbers an actor who shares a name with another member', async () => {
  const services = createGroupServices();
  services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
    buildMembership({ userId: 'user-2', displayName: 'Leo', colorIndex: 1 }),
    buildMembership({ userId: 'user-3', displayName: 'Leo', colorIndex: 2 }),
  ]);

  await renderActivity(
    [buildNotification({ type: 'submissionReceived', actorId: 'user-3' })],
    services,
  );

  expect(screen.getByText('Leo (2) submitted “Dishes”')).toBeOnTheScreen();
});

describe('a row that is opened offline', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderActivity([buildNotification({ id: 'id-1', createdAt: 1000 })]));
    act(() => services.connectivity.setOnline(false));
    await act(async () => fireEvent.press(screen.getByLabelText(/^Unread/)));
  });

  it('is shown as read at once', () => {
    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
  });

  it('is saved as read after reconnecting', async () => {
    await act(async () => services.connectivity.setOnline(true));

    expect(services.database.markNotificationsRead).toHaveBeenCalledWith([
      { id: 'id-1', createdAt: 1000 },
    ]);
  });

  it("is unread again with its subject's next notification", () => {
    act(() =>
      services.database.setQueryResult(buildNotificationsQuery('user-1'), [
        buildNotification({ id: 'id-1', createdAt: 2000 }),
      ]),
    );

    expect(screen.getByLabelText(/^Unread/)).toBeOnTheScreen();
  });
});

it('marks all read, including the pages that are not loaded', async () => {
  const notifications = buildNotifications(45);
  const { services } = await renderActivity(notifications.slice(0, 10));
  services.database.fetchNextPage
    .mockResolvedValueOnce(notifications.slice(10, 40))
    .mockResolvedValueOnce(notifications.slice(40));

  await pressText('Mark all read');

  expect(services.database.markNotificationsRead.mock.calls.flat(2)).toHaveLength(45);
});

it('shows the unread notifications on a first visit that is offline', async () => {
  const services = createGroupServices();
  services.database.setQueryResult(buildUnreadNotificationsQuery('user-1'), [buildNotification()]);
  services.connectivity.setOnline(false);

  await renderScreen(ActivityScreen, { services });

  expect(screen.getByLabelText(/^Unread/)).toBeOnTheScreen();
});

it.each(['groupLeft', 'memberRemoved', 'groupDeleted'])(
  'shows %s without reading its group',
  async type => {
    const { services } = await renderActivity([
      buildNotification({ type, groupId: 'group-2', actorId: null, title: 'Garden club' }),
    ]);

    expect(screen.getByText(/Garden club/)).toBeOnTheScreen();
    expect(
      services.database.listenToQuery.mock.calls.map(([{ groupId }]) => groupId),
    ).not.toContain('group-2');
  },
);

it('disables Mark all read offline, with the reason', async () => {
  const services = createGroupServices();
  services.connectivity.setOnline(false);

  await renderActivity([buildNotification()], services);

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  expect(screen.getByText('Reconnect to mark read')).toBeOnTheScreen();
});

it('offers older activity when a full page belongs to a group that the user has left', async () => {
  await renderActivity(buildNotifications(30, { groupId: 'group-2' }));

  expect(screen.getByRole('button', { name: 'Show older' })).toBeOnTheScreen();
});

it('omits the notifications of a group that the user has left', async () => {
  await renderActivity([buildNotification({ groupId: 'group-2' })]);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});
