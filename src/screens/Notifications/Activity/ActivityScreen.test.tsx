import { DAY_MS } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNotification } from '../../../../tests/support/buildNotification';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
} from '../../../queries/notificationQueries';
import { ActivityScreen } from './ActivityScreen';

const NOW = Date.parse('2027-01-20T12:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function renderActivity(notifications, services = createGroupServices()) {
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

it('shows a tapped notification as read without a listener update', async () => {
  const { services } = await renderActivity([buildNotification({ id: 'id-1' })]);

  await act(async () => fireEvent.press(screen.getByLabelText(/^Unread/)));

  expect(services.database.markNotificationsRead).toHaveBeenCalledWith(['id-1']);
  expect(screen.queryByLabelText(/^Unread/)).toBeNull();
});

it('marks all read, including the pages that are not loaded', async () => {
  const { services } = await renderActivity([buildNotification({ id: 'page-1' })]);
  services.database.fetchNextPage
    .mockResolvedValueOnce([buildNotification({ id: 'page-2' })])
    .mockResolvedValueOnce([buildNotification({ id: 'page-3' })]);

  await pressText('Mark all read');

  expect(services.database.markNotificationsRead.mock.calls.flat(2)).toEqual([
    'page-1',
    'page-2',
    'page-3',
  ]);
});

it('disables Mark all read offline, with the reason', async () => {
  const services = createGroupServices();
  services.connectivity.setOnline(false);

  await renderActivity([buildNotification()], services);

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  expect(screen.getByText('Reconnect to mark read')).toBeOnTheScreen();
});

it('offers older activity when a full page belongs to a group that the user has left', async () => {
  await renderActivity(
    Array.from({ length: 30 }, (_, index) =>
      buildNotification({ id: `id-${index}`, groupId: 'group-2' }),
    ),
  );

  expect(screen.getByRole('button', { name: 'Show older' })).toBeOnTheScreen();
});

it('omits the notifications of a group that the user has left', async () => {
  await renderActivity([buildNotification({ groupId: 'group-2' })]);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});
