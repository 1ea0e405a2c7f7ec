import { act, screen } from '@testing-library/react-native';
import {
  buildSubmittedEnrollment,
  buildSubtaskProgress,
} from '../../../../tests/support/buildEnrollment';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { setNewMessages } from '../../../../tests/support/setNewMessages';
import {
  buildMyProgressQuery,
  buildPendingSubmissionsQuery,
} from '../../../queries/enrollmentQueries';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { buildEnrolledTasksQuery } from '../../../queries/taskQueries';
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

it('continues with the task that is due soonest across all groups', async () => {
  const services = createGroupServices();
  services.database.setDocument('groups', buildGroup({ id: 'group-2', name: 'Garden club' }));
  services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
    buildMembership({ groupId: 'group-1' }),
    buildMembership({ groupId: 'group-2' }),
  ]);
  services.database.setQueryResult(buildEnrolledTasksQuery('group-1', 'user-1'), [
    buildTask({ id: 'later', groupId: 'group-1', deadline: 2000, enrolledUserIds: ['user-1'] }),
  ]);
  services.database.setQueryResult(buildEnrolledTasksQuery('group-2', 'user-1'), [
    buildTask({ id: 'sooner', groupId: 'group-2', deadline: 1000, enrolledUserIds: ['user-1'] }),
  ]);
  const { navigationActions } = await renderScreen(GroupsScreen, { services });

  await pressControl(/^Continue/);

  expect(navigationActions).toMatchObject([
    { payload: { name: 'TaskDetail', params: { groupId: 'group-2', taskId: 'sooner' } } },
  ]);
});

it('shows how many subtasks of the next task are ticked', async () => {
  const services = createGroupServices();
  const subtasks = ['a', 'b', 'c'].map((id, position) => ({
    id,
    title: id,
    photoRequired: false,
    position,
  }));
  services.database.setQueryResult(buildEnrolledTasksQuery('group-1', 'user-1'), [
    buildTask({ id: 'task-1', groupId: 'group-1', subtasks, enrolledUserIds: ['user-1'] }),
  ]);
  services.database.setQueryResult(buildMyProgressQuery('group-1', 'user-1', 'task-1'), [
    buildSubtaskProgress('a'),
    buildSubtaskProgress('b'),
  ]);

  await renderScreen(GroupsScreen, { services });

  expect(screen.getByLabelText('2 of 3 done')).toBeOnTheScreen();
});

it('lets the creator finish an interrupted deletion', async () => {
  const services = createGroupServices({ role: 'creator' });
  services.database.setDocument('groups', buildGroup({ isDeleting: true }));
  await renderScreen(GroupsScreen, { services });

  await pressControl('Finish deleting Home');

  expect(listSentCommands(services)).toEqual([['deleteGroup', { groupId: 'group-1' }]]);
});
