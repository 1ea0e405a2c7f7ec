import { act, screen } from '@testing-library/react-native';
import { buildApproval } from '../../../../tests/support/buildEnrollment';
import { buildStatistics } from '../../../../tests/support/buildStatistics';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import {
  createFamilyServices,
  MANAGED_MEMBER_PARAMS,
} from '../../../../tests/support/createFamilyServices';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildDayTasksQuery } from '../../../queries/groupQueries';
import { buildRecentStatisticsQuery } from '../../../queries/statisticsQueries';
import { buildEnrolledTasksQuery } from '../../../queries/taskQueries';
import { MemberDetailScreen } from './MemberDetailScreen';

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00Z') });

const buildMemberTask = overrides =>
  buildTask({ groupId: 'group-1', title: 'Bins', enrolledUserIds: ['user-2'], ...overrides });

function renderMember({ role = 'creator', userId = 'user-2', tasks = [], statistics = [] } = {}) {
  const services = createGroupServices({ role });
  const { setQueryResult } = services.database;
  setQueryResult(buildDayTasksQuery('group-1', '2027-01-08'), []);
  setQueryResult(buildEnrolledTasksQuery('group-1', userId), tasks);
  setQueryResult(buildRecentStatisticsQuery('group-1', userId, '2027-01'), statistics);
  return renderScreen(MemberDetailScreen, { services, params: { groupId: 'group-1', userId } });
}

it('shows the streak', async () => {
  const doneDay = { dueCount: 1, doneCount: 1 };

  await renderMember({
    statistics: [buildStatistics({ '2027-01-06': doneDay, '2027-01-07': doneDay })],
  });

  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
});

it('excludes open work from the done rate', async () => {
  await renderMember({
    statistics: [buildStatistics({ '2027-01-07': { dueCount: 9, doneCount: 3, missedCount: 1 } })],
  });

  expect(screen.getByLabelText('Done in the last 30 days: 75%')).toBeOnTheScreen();
});

it('omits work that is due on a later day', async () => {
  await renderMember({ tasks: [buildMemberTask({ deadline: Date.parse('2027-01-09T12:00Z') })] });

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

it('offers an ordinary member no admin action', async () => {
  await renderMember({ role: 'member', tasks: [buildMemberTask()] });

  expect(screen.getByText('Bins')).toBeOnTheScreen();
  expect(screen.queryByText(/Mark done|Give or take/)).toBeNull();
});

it('says when the member has left', async () => {
  await renderMember({ userId: 'user-9' });

  expect(screen.getByText("They're no longer in this group")).toBeOnTheScreen();
});

it("saves a managed member's duplicate name without its number", async () => {
  const services = createFamilyServices({ displayName: 'Maya' });
  await renderScreen(MemberDetailScreen, { services, params: MANAGED_MEMBER_PARAMS });

  await pressControl('Name and avatar');
  await pressControl('🐼', 'radio');
  await pressControl('Save');

  expect(listSentCommands(services)).toEqual([
    ['editManagedMember', { ...MANAGED_MEMBER_PARAMS, displayName: 'Maya', avatarEmoji: '🐼' }],
  ]);
});

describe('Mark done', () => {
  it("records the member's completion", async () => {
    const { services } = await renderMember({ tasks: [buildMemberTask()] });

    await pressControl('Mark done: Bins');

    expect(listSentCommands(services)).toEqual([
      ['recordCompletion', { groupId: 'group-1', taskId: 'task', userId: 'user-2' }],
    ]);
  });

  it('reads Approve for submitted work', async () => {
    await renderMember({
      tasks: [buildMemberTask({ enrolledUserIds: [], submittedUserIds: ['user-2'] })],
    });

    expect(getButton('Approve: Bins')).toBeOnTheScreen();
  });

  it('keeps the row, with Undo, after the task has left the query', async () => {
    const { services } = await renderMember({ tasks: [buildMemberTask()] });
    const approvedTask = buildMemberTask({
      enrolledUserIds: [],
      approvedUserIds: ['user-2'],
      approvals: [buildApproval({ userId: 'user-2' })],
    });

    await act(async () => {
      services.database.setDocument('tasks', approvedTask);
      services.database.setQueryResult(buildEnrolledTasksQuery('group-1', 'user-2'), []);
    });

    expect(getButton('Undo Bins')).toBeEnabled();
  });
});

describe('Give or take stars', () => {
  async function openSheet() {
    const { services } = await renderMember();
    await pressControl('Give or take stars');
    return services;
  }

  it('sends the amount with its note', async () => {
    const services = await openSheet();
    await fillField('What is it for?', 'Helped Grandma');

    await pressControl('Give 5 stars');

    expect(listSentCommands(services)).toEqual([
      ['adjustBalance', { groupId: 'group-1', userId: 'user-2', delta: 5, note: 'Helped Grandma' }],
    ]);
  });

  it('requires a note', async () => {
    await openSheet();

    await pressControl('Give 5 stars');

    expect(screen.getByText('Say what this is for.')).toBeOnTheScreen();
  });

  it('names the balance when the amount to take exceeds it', async () => {
    await openSheet();
    await pressControl('Take', 'radio');
    await fillField('What is it for?', 'Paid twice');

    await pressControl('Take 5 stars');

    expect(screen.getByText('Leo has only 0 stars.')).toBeOnTheScreen();
  });

  it("is disabled for an admin's own balance while there is another admin", async () => {
    await renderMember({ role: 'admin', userId: 'user-1' });

    expect(getButton('Give or take stars')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { services } = await renderMember();

    await act(async () => services.connectivity.setOnline(false));

    expect(getButton('Give or take stars')).toBeDisabled();
  });
});
