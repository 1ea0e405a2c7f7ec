import { act, screen } from '@testing-library/react-native';
import { buildSubtaskProgress } from '../../../../tests/support/buildEnrollment';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { buildSeries } from '../../../../tests/support/buildSeries';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { MOP_PHOTO_SUBTASK, WIPE_SUBTASK } from '../../../../tests/support/renderTaskDetail';
import { buildListedTask, renderTaskList } from '../../../../tests/support/renderTaskList';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import { TaskListScreen } from './TaskListScreen';

const SUBTASKS = [WIPE_SUBTASK, MOP_PHOTO_SUBTASK];
const TODAY_EVENING = Date.parse('2027-01-08T18:00');
const ROTATION = { mode: 'rotation', userIds: ['user-2', 'user-1'] };

const selectFilter = name => pressControl(name, 'radio');

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00') }));

describe('a row', () => {
  it.each([
    ['2 spots', { maxEnrollees: 2, subtasks: SUBTASKS }],
    ['20 · by 6:00 PM · anyone', { deadline: TODAY_EVENING }],
    ['20 · Leo to go', { enrolledUserIds: ['user-2'] }],
    ['20 · 3 people to go', { enrolledUserIds: ['user-2', 'user-3', 'user-4'] }],
    ['20 · yours · Leo done', { enrolledUserIds: ['user-1'], approvedUserIds: ['user-2'] }],
    [
      '20 · Leo asks for help',
      { assignment: ROTATION, enrolledUserIds: ['user-2'], offeredUserIds: ['user-2'] },
    ],
  ])('says "%s"', async (expectedText, fields) => {
    await renderTaskList({ currentTasks: [buildListedTask(fields)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the current and the next turn', async () => {
    const series = buildSeries({
      currentTaskId: 'task-1',
      upcomingDates: [{ userIds: ['user-1'] }],
    });
    const task = buildListedTask({
      recurrence: series.recurrence,
      assignment: ROTATION,
      enrolledUserIds: ['user-2'],
    });
    const { services } = await renderTaskList({ currentTasks: [task] });

    await act(async () =>
      services.database.setQueryResult(buildActiveSeriesQuery('group-1'), [series]),
    );

    expect(screen.getByText("20 · Leo's turn, you next")).toBeOnTheScreen();
  });

  it("shows the user's own progress", async () => {
    await renderTaskList({
      currentTasks: [buildListedTask({ subtasks: SUBTASKS, enrolledUserIds: ['user-1'] })],
      progress: [buildSubtaskProgress('wipe')],
    });

    expect(screen.getByText('20 · 1 of 2 done')).toBeOnTheScreen();
  });

  it('names a missing photo once every subtask is ticked', async () => {
    await renderTaskList({
      currentTasks: [buildListedTask({ subtasks: SUBTASKS, enrolledUserIds: ['user-1'] })],
      progress: [buildSubtaskProgress('wipe'), buildSubtaskProgress('mop')],
    });

    expect(screen.getByText('20 · photo needed')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-06T18:00', '20 · Leo done'],
    ['2027-01-07T08:00', '20 · for Wednesday · Leo done'],
  ])('of a Wednesday occurrence with finishedAt=%s says "%s"', async (finishedAt, expectedText) => {
    const task = buildListedTask({
      status: 'closed',
      recurrence: buildSeries().recurrence,
      deadline: Date.parse('2027-01-06T18:00'),
      finishedAt: Date.parse(finishedAt),
      approvedUserIds: ['user-2'],
    });
    await renderTaskList({ doneTasks: [task] });

    await selectFilter('Done');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks rejected work as sent back', async () => {
    await renderTaskList({
      currentTasks: [buildListedTask({ enrolledUserIds: ['user-1'] })],
      enrollments: [{ id: 'task-1_user-1', taskId: 'task-1', rejectReason: 'blurry' }],
    });

    expect(screen.getByText('20 · sent back')).toBeOnTheScreen();
  });

  it("counts the unread messages of the task's chat", async () => {
    await renderTaskList({
      currentTasks: [buildListedTask()],
      messages: [
        buildMessage({
          channelType: 'task',
          channelId: 'task-1',
          senderId: 'user-2',
          sentAt: Date.now(),
        }),
      ],
    });

    expect(screen.getByLabelText(/^Dishes.*1 new message$/)).toBeOnTheScreen();
  });

  it('opens the detail', async () => {
    const { navigationActions } = await renderTaskList({ currentTasks: [buildListedTask()] });

    await pressText('Dishes');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'TaskDetail', params: { taskId: 'task-1' } } },
    ]);
  });
});

it('gives each due period one heading', async () => {
  const deadlines = [null, TODAY_EVENING, Date.parse('2027-01-10T18:00'), TODAY_EVENING];

  await renderTaskList({
    currentTasks: deadlines.map((deadline, index) =>
      buildListedTask({ id: `task-${index}`, deadline }),
    ),
  });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Today',
    'This week',
    'Anytime',
  ]);
});

describe('the filters', () => {
  it.each([
    ['Open', 'No open tasks'],
    ['Mine', 'Nothing on your list'],
    ['Submitted', 'Nothing is waiting'],
    ['Done', 'Nothing done yet'],
  ])('shows an empty %s as "%s"', async (filterName, expectedTitle) => {
    await renderTaskList();

    await selectFilter(filterName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("lists another member's submission for an admin", async () => {
    await renderTaskList({
      role: 'admin',
      submittedTasks: [buildListedTask({ status: 'closed', submittedUserIds: ['user-2'] })],
    });

    await selectFilter('Submitted');

    expect(screen.getByText('20 · Leo submitted')).toBeOnTheScreen();
  });

  it('pages submissions that are never decided', async () => {
    const submittedTasks = Array.from({ length: 21 }, (_, index) =>
      buildListedTask({
        id: `task-${index}`,
        submittedUserIds: ['user-2'],
        createdAt: 100 - index,
      }),
    );
    await renderTaskList({ role: 'admin', submittedTasks });

    await selectFilter('Submitted');

    expect(screen.getByText('Show older')).toBeOnTheScreen();
  });

  it.each([
    ['20 · missed', { deadline: 1 }],
    ['20 · closed', {}],
    ['20 · Leo to go', { enrolledUserIds: ['user-2'] }],
    ['12 · earned', { approvedUserIds: ['user-1'], approvals: [{ userId: 'user-1', stars: 12 }] }],
  ])('says "%s" under Done for a closed task with %j', async (expectedText, fields) => {
    await renderTaskList({
      doneTasks: [buildListedTask({ status: 'closed', finishedAt: 1, ...fields })],
    });

    await selectFilter('Done');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists archived tasks for an admin', async () => {
    await renderTaskList({
      role: 'admin',
      archivedTasks: [buildListedTask({ status: 'archived', finishedAt: 1 })],
    });

    await pressText('Archived tasks');

    expect(screen.getByText('Dishes')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  async function enterSearchText(text) {
    await pressControl('Search');
    await fillField('Search tasks', text);
  }

  it('narrows the selected filter', async () => {
    await renderTaskList({
      doneTasks: [
        buildListedTask({ status: 'closed' }),
        buildListedTask({ id: 'task-2', title: 'Café run', status: 'closed' }),
      ],
    });
    await selectFilter('Done');

    await enterSearchText(' CAFE ');

    expect(screen.getByText('Café run')).toBeOnTheScreen();
    expect(screen.queryByText('Dishes')).toBeNull();
  });

  it('finds a task on the third page', async () => {
    const doneTasks = Array.from({ length: 45 }, (_, index) =>
      buildListedTask({
        id: `task-${index}`,
        title: `Job ${index}`,
        status: 'closed',
        finishedAt: 100 - index,
      }),
    );
    await renderTaskList({ doneTasks });
    await selectFilter('Done');

    await enterSearchText('job 44');

    expect(screen.getByText('Job 44')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderTaskList({ currentTasks: [buildListedTask()] });

    await enterSearchText('lawn');

    expect(screen.getByText('No task matches')).toBeOnTheScreen();
  });
});

it('shows a skeleton until the tasks arrive', async () => {
  await renderScreen(() => <TaskListScreen groupId="group-1" />, {
    services: createGroupServices(),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
