import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSubmittedEnrollment } from '../../../../tests/support/buildEnrollment';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { setNewMessages } from '../../../../tests/support/setNewMessages';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { GroupHomeScreen } from './GroupHomeScreen';

// The tab navigator sets state from a timer, which would fire outside `act`.
jest.useFakeTimers();

function renderGroupHome(services, tabName) {
  return renderScreen(GroupHomeScreen, {
    services,
    params: { groupId: 'group-1', screen: tabName },
  });
}

it('opens Star history from the balance', async () => {
  const { navigationActions } = await renderGroupHome(createGroupServices({ starBalance: 85 }));

  await pressControl('85 stars, Star history');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'StarHistory', params: { groupId: 'group-1', userId: 'user-1' } } },
  ]);
});

it('wraps a long group name instead of truncating it', async () => {
  const services = createGroupServices();
  services.database.setDocument('groups', buildGroup({ name: 'The Raman family' }));

  await renderGroupHome(services);

  expect(screen.getByRole('heading', { name: 'The Raman family' })).toHaveProp('numberOfLines', 2);
});

it('shows an admin the number of pending submissions', async () => {
  const services = createGroupServices({ role: 'admin' });
  services.database.setQueryResult(buildPendingSubmissionsQuery('group-1'), [
    buildSubmittedEnrollment({ userId: 'user-2' }),
  ]);

  await renderGroupHome(services);

  expect(screen.getByLabelText('Approvals, 1 waiting')).toBeOnTheScreen();
});

it('shows no count for a queue that has not loaded', async () => {
  await renderGroupHome(createGroupServices({ role: 'admin' }));

  expect(screen.getByLabelText('Approvals')).toHaveTextContent('–Approvals');
});

it('hides Approvals and Fulfillment from a member', async () => {
  await renderGroupHome(createGroupServices({ role: 'member' }));

  expect(screen.getByText(/^Member\b/)).toBeOnTheScreen();
  expect(screen.queryByText(/Approvals|Fulfillment/)).toBeNull();
});

it.each([
  ['Tasks', 'New task', 'TaskEditor'],
  ['Rewards', 'New reward', 'RewardEditor'],
])('gives an admin on %s the button "%s", which opens %s', async (tabName, label, routeName) => {
  const services = createGroupServices({ role: 'admin' });
  const { navigationActions } = await renderGroupHome(services, tabName);

  await pressControl(label);

  expect(navigationActions).toMatchObject([
    { payload: { name: routeName, params: { groupId: 'group-1' } } },
  ]);
});

it.each([
  ['member', 'Tasks'],
  ['admin', 'Chat'],
])('gives the role %s no add button on %s', async (role, tabName) => {
  await renderGroupHome(createGroupServices({ role }), tabName);

  expect(screen.queryByRole('button', { name: /^New / })).toBeNull();
});

it('opens the tab in the screen parameter', async () => {
  await renderGroupHome(createGroupServices(), 'Rewards');

  expect(screen.getByRole('tab', { name: 'Rewards' })).toBeSelected();
});

it("omits an admin's queues on the Chat tab", async () => {
  await renderGroupHome(createGroupServices({ role: 'admin' }), 'Chat');

  expect(screen.getByText('Admin')).toBeOnTheScreen();
  expect(screen.queryByText('Approvals')).toBeNull();
});

it('shows the unread count on the Chat tab', async () => {
  const services = createGroupServices();
  setNewMessages(services, [buildMessage()]);

  await renderGroupHome(services);

  expect(screen.getByLabelText('Chat, 1 new')).toBeOnTheScreen();
});

it('passes the system back action to the stack, not to the previous tab', async () => {
  const { navigationActions } = await renderGroupHome(createGroupServices());
  await pressControl('Rewards', 'tab');

  act(() => rootNavigationRef.goBack());

  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('listens to the current rewards before their tab is visited', async () => {
  const { services } = await renderGroupHome(createGroupServices(), 'Chat');

  const queries = services.database.listenToQuery.mock.calls.map(([query]) => query);
  expect(queries).toContainEqual(buildCurrentRewardsQuery('group-1'));
});

it('leads to Plan after a lapse', async () => {
  const services = createGroupServices();
  services.database.setDocument(
    'groups',
    buildGroup({ entitlement: { active: false, expiresAt: Date.now() } }),
  );
  services.database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), []);
  services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), []);
  const { navigationActions } = await renderGroupHome(services);

  fireEvent.press(screen.getByText(/Premium has ended/));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Plan', params: { groupId: 'group-1' } } },
  ]);
});
