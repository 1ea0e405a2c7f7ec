import { HOUR_MS } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildRecentMessagesQuery } from '../../../queries/chatQueries';
import { buildMyEnrollmentsQuery, buildMyProgressQuery } from '../../../queries/enrollmentQueries';
import { buildCurrentTasksQuery, buildDoneTasksQuery } from '../../../queries/taskQueries';
import { TaskListScreen } from './TaskListScreen';

const SUBTASKS = ['wash', 'dry', 'store'].map((id, position) => ({
  id,
  title: id,
  photoRequired: false,
  position,
}));

function renderList({
  role = 'member',
  currentTasks = [],
  doneTasks = [],
  enrollments = [],
  progress = [],
  messages = [],
} = {}) {
  const services = createGroupServices({ role });
  const { setQueryResult } = services.database;
  setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), currentTasks);
  setQueryResult(buildDoneTasksQuery('group-1', 'user-1'), doneTasks);
  setQueryResult(buildMyEnrollmentsQuery('group-1', 'user-1'), enrollments);
  setQueryResult(buildMyProgressQuery('group-1', 'user-1'), progress);
  setQueryResult(buildRecentMessagesQuery('group-1'), messages);
  return renderScreen(() => <TaskListScreen groupId="group-1" />, { services });
}

const selectFilter = name => act(async () => fireEvent.press(screen.getByRole('radio', { name })));

describe('a row', () => {
  it.each([
    ['2 spots free', { maxEnrollees: 2 }],
    ['1 of 2 spots taken', { maxEnrollees: 2, enrolledUserIds: ['user-2'] }],
    ['Full', { maxEnrollees: 1, enrolledUserIds: ['user-2'] }],
    ['No deadline · 3 subtasks', { subtasks: SUBTASKS }],
    ['Due in 3 h', { deadline: Date.now() + 3.5 * HOUR_MS }],
    [
      /· every day$/,
      { deadline: 1, recurrence: { frequency: 'daily', interval: 1, weekdays: [] } },
    ],
  ])('says %s', async (expectedText, fields) => {
    await renderList({ currentTasks: [buildTask(fields)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the user's own progress", async () => {
    await renderList({
      currentTasks: [buildTask({ id: 'task-1', subtasks: SUBTASKS, enrolledUserIds: ['user-1'] })],
      progress: [
        { id: 'progress-1', taskId: 'task-1', subtaskId: 'dry', done: true, photoKey: null },
      ],
    });

    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('marks rejected work as sent back', async () => {
    await renderList({
      currentTasks: [buildTask({ id: 'task-1', enrolledUserIds: ['user-1'] })],
      enrollments: [{ id: 'task-1_user-1', taskId: 'task-1', rejectReason: 'blurry' }],
    });

    expect(screen.getByText('Sent back')).toBeOnTheScreen();
  });

  it("counts the unread messages of the task's chat", async () => {
    await renderList({
      currentTasks: [buildTask({ id: 'task-1' })],
      messages: [
        {
          id: 'message-1',
          channelType: 'task',
          channelId: 'task-1',
          senderId: 'user-2',
          text: 'Hi',
          sentAt: 1,
        },
      ],
    });

    expect(screen.getByLabelText(/^Clean the kitchen.*1 new message$/)).toBeOnTheScreen();
  });

  it('opens the detail', async () => {
    const { navigationActions } = await renderList({
      currentTasks: [buildTask({ id: 'task-1', title: 'Dishes' })],
    });

    fireEvent.press(screen.getByText('Dishes'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'TaskDetail', params: { taskId: 'task-1' } } },
    ]);
  });
});

describe('the filters', () => {
  it.each([
    ['Open', 'No open tasks'],
    ['Mine', 'Nothing on your list'],
    ['Submitted', 'Nothing is waiting'],
    ['Done', 'Nothing done yet'],
  ])('shows an empty %s as "%s"', async (filterName, expectedTitle) => {
    await renderList();

    await selectFilter(filterName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("lists another member's submission for an admin", async () => {
    await renderList({
      role: 'admin',
      currentTasks: [buildTask({ status: 'closed', submittedUserIds: ['user-2'] })],
    });

    await selectFilter('Submitted');

    expect(screen.getByText('1 waiting for approval')).toBeOnTheScreen();
  });

  it('marks a closed task without approvals as missed', async () => {
    await renderList({ doneTasks: [buildTask({ status: 'closed', finishedAt: 1 })] });

    await selectFilter('Done');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('names who finished a done task', async () => {
    await renderList({
      doneTasks: [buildTask({ status: 'closed', finishedAt: 1, approvedUserIds: ['user-2'] })],
    });

    await selectFilter('Done');

    expect(screen.getByText('Done by Leo')).toBeOnTheScreen();
  });

  it('requests the next page of Done after the 20th task', async () => {
    const doneTasks = Array.from({ length: 20 }, (_, index) =>
      buildTask({ id: `task-${index}`, status: 'closed', finishedAt: 100 - index }),
    );
    const { services } = await renderList({ doneTasks });
    await selectFilter('Done');

    await act(async () => fireEvent.press(screen.getByText('Show older')));

    expect(services.database.fetchNextPage).toHaveBeenCalledWith(
      expect.objectContaining({ orderBy: 'finishedAt' }),
      doneTasks[19],
    );
  });
});

describe('the search', () => {
  const currentTasks = [
    buildTask({ id: 'task-1', title: 'Café run' }),
    buildTask({ id: 'task-2', title: 'Dishes' }),
  ];

  function enterSearchText(text) {
    fireEvent.press(screen.getByLabelText('Search'));
    fireEvent.changeText(screen.getByLabelText('Search open tasks'), text);
  }

  it('narrows the open tasks, whichever filter was selected', async () => {
    await renderList({ currentTasks });
    await selectFilter('Mine');

    enterSearchText(' CAFE ');

    expect(screen.getByText('Café run')).toBeOnTheScreen();
    expect(screen.queryByText('Dishes')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderList({ currentTasks });

    enterSearchText('lawn');

    expect(screen.getByText('No open task matches')).toBeOnTheScreen();
  });
});

it.each([
  ['admin', 1],
  ['member', 0],
])('gives the role %s %i add buttons', async (role, expectedCount) => {
  await renderList({ role });

  expect(screen.queryAllByLabelText('New task')).toHaveLength(expectedCount);
});

it('shows a skeleton until the tasks arrive', async () => {
  await renderScreen(() => <TaskListScreen groupId="group-1" />, {
    services: createGroupServices(),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
