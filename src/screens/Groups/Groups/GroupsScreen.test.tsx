import { act, screen } from '@testing-library/react-native';
import { buildDueTask } from '../../../../tests/support/buildAgendaSource';
import { buildSubmittedEnrollment } from '../../../../tests/support/buildEnrollment';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createAgendaServices } from '../../../../tests/support/renderToday';
import { setNewMessages } from '../../../../tests/support/setNewMessages';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { GroupsScreen } from './GroupsScreen';

it('shows a skeleton, not the empty state, while the memberships load', async () => {
  await renderScreen(GroupsScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No groups yet')).toBeNull();
});

it('explains offline a group that is not cached', async () => {
  const services = createGroupServices();
  services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
    buildMembership({ groupId: 'group-2' }),
  ]);
  await renderScreen(GroupsScreen, { services });

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText("It will load when you're back online.")).toBeOnTheScreen();
});

it('lists a group with its role, plan and balance', async () => {
  const services = createGroupServices({ role: 'admin', starBalance: 85, isPremium: true });

  await renderScreen(GroupsScreen, { services });

  expect(screen.getByLabelText('Home, Admin · Premium, 85 stars')).toBeOnTheScreen();
});

it('counts only the submissions that the admin may approve', async () => {
  const services = createGroupServices({ role: 'admin' });
  services.database.setQueryResult(buildPendingSubmissionsQuery('group-1'), [
    buildSubmittedEnrollment({ userId: 'user-1' }),
    buildSubmittedEnrollment({ userId: 'user-2' }),
  ]);

  await renderScreen(GroupsScreen, { services });

  expect(screen.getByText('1 to approve')).toBeOnTheScreen();
});

it('marks a group that has an unread message', async () => {
  const services = createGroupServices();
  setNewMessages(services, [buildMessage()]);

  await renderScreen(GroupsScreen, { services });

  expect(screen.getByLabelText('Home, Member, 0 stars, 1 unread message')).toBeOnTheScreen();
});

it('opens Today from the summary of the day', async () => {
  const services = createAgendaServices({ tasks: [buildDueTask('Bed'), buildDueTask('Cat')] });
  const { navigationActions } = await renderScreen(GroupsScreen, { services });

  await pressControl('Today, 2 to go, Up next: Bed');

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Today' } } }]);
});

it('lets the creator finish an interrupted deletion', async () => {
  const services = createGroupServices({ role: 'creator' });
  services.database.setDocument('groups', buildGroup({ isDeleting: true }));
  await renderScreen(GroupsScreen, { services });

  await pressControl('Finish deleting Home');

  expect(listSentCommands(services)).toEqual([['deleteGroup', { groupId: 'group-1' }]]);
});
