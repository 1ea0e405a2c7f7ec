import { act, screen } from '@testing-library/react-native';
import { buildSeries } from '../../../../../tests/support/buildSeries';
import { buildTask } from '../../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../../tests/support/commandStubs';
import { pressControl } from '../../../../../tests/support/interactions';
import { renderTaskDetail, TASK_PARAMS } from '../../../../../tests/support/renderTaskDetail';
import { buildRecentOccurrencesQuery } from '../../../../queries/seriesQueries';

const SERIES = buildSeries({
  id: 'series-1',
  upcomingDates: [{ deadline: Date.parse('2027-01-09T18:00'), userIds: ['user-2'] }],
});
const MY_TURN = {
  seriesId: 'series-1',
  recurrence: SERIES.recurrence,
  createdAt: 2,
  deadline: Date.parse('2027-01-08T18:00'),
  assignment: { mode: 'rotation', userIds: ['user-1', 'user-2'] },
  enrolledUserIds: ['user-1'],
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00') }));

async function renderOccurrence({ role, task, series, previousTask } = {}) {
  const { services } = await renderTaskDetail({ role, task: { ...MY_TURN, ...task } });
  const occurrences = previousTask
    ? [buildTask({ createdAt: 1, deadline: Date.parse('2027-01-07T18:00'), ...previousTask })]
    : [];
  await act(async () => {
    services.database.setDocument('taskSeries', { ...SERIES, ...series });
    services.database.setQueryResult(
      buildRecentOccurrencesQuery('group-1', 'series-1'),
      occurrences,
    );
  });
  return services;
}

describe('a rotation', () => {
  it('lists the previous, current and next turn in order', async () => {
    await renderOccurrence({ previousTask: { missedUserIds: ['user-2'] } });

    const texts = screen.getAllByText(/^(You|Leo|Missed|Yesterday|Today|Tomorrow)$/);
    expect(texts.map(({ props }) => props.children).join(' ')).toBe(
      'Leo Yesterday Missed You Today Leo Tomorrow',
    );
  });

  it('shows the day of a submitted turn', async () => {
    await renderOccurrence({ task: { enrolledUserIds: [], submittedUserIds: ['user-2'] } });

    expect(screen.getByText('Today · Submitted')).toBeOnTheScreen();
  });

  it('lets the assignee offer the turn', async () => {
    const services = await renderOccurrence();

    await pressControl('Ask someone else');

    expect(listSentCommands(services)).toEqual([
      ['setEnrollmentOffer', { ...TASK_PARAMS, isOffered: true }],
    ]);
  });

  it('does not let the assignee leave', async () => {
    await renderOccurrence();

    expect(screen.queryByText('Leave')).toBeNull();
  });

  it("lets a member take another's offered turn", async () => {
    const services = await renderOccurrence({
      task: { enrolledUserIds: ['user-2'], offeredUserIds: ['user-2'] },
    });

    await pressControl('Take over');

    expect(listSentCommands(services)).toEqual([['enrollInTask', TASK_PARAMS]]);
  });
});

it("shows the user's own row among more assignees than fit in the card", async () => {
  const userIds = [...'ABCDE', 'user-1'];

  await renderOccurrence({
    task: { assignment: { mode: 'all', userIds }, enrolledUserIds: userIds },
  });

  expect(screen.getByText('Ask someone else')).toBeOnTheScreen();
});

it("shows each assignee's result on an earlier day", async () => {
  await renderOccurrence({
    task: { assignment: { mode: 'all', userIds: ['user-1', 'user-2'] } },
    previousTask: { approvedUserIds: ['user-1'], missedUserIds: ['user-2'] },
  });

  expect(screen.getByText('Maya done, Leo missed')).toBeOnTheScreen();
});

it('says until when the series is paused', async () => {
  await renderOccurrence({
    series: { status: 'paused', pauseReason: 'admin', resumeAt: Date.parse('2027-01-11T00:00') },
  });

  expect(screen.getByText('Paused until Monday')).toBeOnTheScreen();
});

it('lets an admin skip the occurrence', async () => {
  const services = await renderOccurrence({ role: 'admin' });
  await pressControl('Task options');
  await pressControl('Skip this one');

  await pressControl('Skip');

  expect(listSentCommands(services)).toEqual([['skipOccurrence', TASK_PARAMS]]);
});

it.each([
  ['task-1', 1],
  ['later-task', 0],
])(
  'with currentTaskId=%s gives %i warnings that archiving ends the series',
  async (currentTaskId, expectedCount) => {
    await renderOccurrence({ role: 'admin', series: { currentTaskId } });
    await pressControl('Task options');

    await pressControl('Archive task');

    expect(screen.queryAllByText(/This ends the series/)).toHaveLength(expectedCount);
  },
);
