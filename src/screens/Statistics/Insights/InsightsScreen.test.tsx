import { screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildStatistics } from '../../../../tests/support/buildStatistics';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';
import { buildGroupStatisticsQuery } from '../../../queries/statisticsQueries';
import { InsightsScreen } from './InsightsScreen';

// Sunday evening in the group's zone, and Monday on the device.
jest.useFakeTimers({ now: Date.parse('2027-01-10T20:00-05:00') });

function renderInsights({ services = createGroupServices(), createdAt = 0 } = {}) {
  services.database.setDocument('groups', buildGroup({ timeZone: 'America/New_York', createdAt }));
  services.database.setQueryResult(buildGroupStatisticsQuery('group-1', '2026-12'), [
    buildStatistics({ '2026-12-31': { earnedStars: 7 } }),
  ]);
  services.database.setQueryResult(buildGroupStatisticsQuery('group-1', '2027-01'), [
    buildStatistics({
      '2027-01-01': { earnedStars: 2 },
      '2027-01-04': { isMemberAbsent: true },
      '2027-01-10': { earnedStars: 5 },
    }),
    buildStatistics(
      { '2027-01-05': { dueCount: 4, doneCount: 1, missedCount: 2, earnedStars: 15 } },
      { userId: 'user-2' },
    ),
  ]);
  return renderScreen(InsightsScreen, { services, params: { groupId: 'group-1' } });
}

it("shows the shares of the current week in the group's zone", async () => {
  await renderInsights();

  expect(getButton('Rank 2, Maya, 5 stars earned, 25%')).toBeOnTheScreen();
});

it('sums both months of a week that spans two', async () => {
  await renderInsights();

  await pressControl('Previous week');

  expect(getButton('Rank 1, Maya, 9 stars earned, 100%')).toBeOnTheScreen();
});

it('disables stepping past the current period', async () => {
  await renderInsights();

  expect(getButton('Next week')).toBeDisabled();
});

it("disables stepping back past the group's creation", async () => {
  await renderInsights({ createdAt: Date.parse('2027-01-04T09:00-05:00') });

  expect(getButton('Previous week')).toBeDisabled();
});

it('lists a member with due work before an earlier member without any', async () => {
  await renderInsights();

  await pressControl('Month', 'radio');

  expect(screen.getAllByLabelText(/^(Leo|Maya): /)[0]).toHaveAccessibleName(/^Leo/);
});

it('marks an absent day', async () => {
  await renderInsights();

  expect(screen.getByLabelText(/^Maya, .*4.*: away$/)).toBeOnTheScreen();
});

it('counts unfinished work of a past day that is not missed as overdue', async () => {
  await renderInsights();

  expect(screen.getByLabelText(/^Leo, .*1\soverdue$/)).toBeOnTheScreen();
});

it.each([
  [null, 2],
  ['🦄', 1],
])(
  'shows the name of Mia with avatarEmoji %s beside Maya %i times',
  async (avatarEmoji, expectedCount) => {
    const services = createGroupServices();
    services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
      buildMembership({ avatarEmoji: null }),
      buildMembership({ userId: 'user-2', displayName: 'Mia', avatarEmoji }),
    ]);

    await renderInsights({ services });

    expect(screen.getAllByText('Mia')).toHaveLength(expectedCount);
  },
);

it("opens a cell's tasks", async () => {
  const { navigationActions } = await renderInsights();

  await pressControl(/^Leo, .*2\smissed/);

  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'TaskResults',
        params: { userId: 'user-2', firstDay: '2027-01-05', lastDay: '2027-01-05' },
      },
    },
  ]);
});

it("opens a row's tasks in a month", async () => {
  const { navigationActions } = await renderInsights();
  await pressControl('Month', 'radio');

  await pressControl(/^Leo: /);

  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'TaskResults',
        params: { userId: 'user-2', firstDay: '2027-01-01', lastDay: '2027-01-31' },
      },
    },
  ]);
});

it("labels each bar of a month's chart", async () => {
  await renderInsights();

  await pressControl('Month', 'radio');

  expect(screen.getByRole('img', { name: /4.* to .*10.*: 20 stars earned/ })).toBeOnTheScreen();
});

it("collapses 50 members to the first 8 and the user's own", async () => {
  const services = createGroupServices();
  const members = Array.from({ length: 50 }, (_, index) =>
    buildMembership({ userId: `user-${60 - index}`, colorIndex: index }),
  );
  services.database.setQueryResult(buildActiveMembersQuery('group-1'), [
    ...members.slice(1),
    buildMembership({ colorIndex: 50 }),
  ]);
  await renderInsights({ services });

  await pressControl('Month', 'radio');

  expect(screen.getAllByLabelText(/^Maya \(\d+\): /)).toHaveLength(9);
});
