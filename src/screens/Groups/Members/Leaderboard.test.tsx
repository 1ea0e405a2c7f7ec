import { screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveMembersQuery, buildLeaderboardQuery } from '../../../queries/groupQueries';
import { Leaderboard } from './Leaderboard';

const NOW = Date.parse('2027-01-20T12:00');
const MONTH_START = Date.parse('2027-01-01T00:00');

function renderLeaderboard(approvals, services = createGroupServices()) {
  services.database.setQueryResult(
    buildLeaderboardQuery('group-1', MONTH_START),
    approvals.map((approval, index) => ({ id: `entry-${index}`, reason: 'approval', ...approval })),
  );
  return renderScreen(() => <Leaderboard groupId="group-1" now={NOW} />, { services });
}

function listRowLabels() {
  return screen.getAllByLabelText(/^Rank/).map(row => row.props['aria-label']);
}

it('shows an empty state when every approval precedes this week', async () => {
  await renderLeaderboard([{ userId: 'user-2', delta: 30, at: MONTH_START }]);

  expect(screen.getByText('No stars yet this week')).toBeOnTheScreen();
});

it('ranks the whole month under This month', async () => {
  await renderLeaderboard([
    { userId: 'user-1', delta: 10, at: NOW },
    { userId: 'user-2', delta: 30, at: MONTH_START },
  ]);

  await pressControl('This month', 'radio');

  expect(listRowLabels()).toEqual(['Rank 1, Leo, 30 stars earned', 'Rank 2, You, 10 stars earned']);
});

it("collapses 8 members to the top 5 and the user's own row", async () => {
  const services = createGroupServices();
  const userNumbers = [1, 2, 3, 4, 5, 6, 7, 8];
  services.database.setQueryResult(
    buildActiveMembersQuery('group-1'),
    userNumbers.map(number => buildMembership({ userId: `user-${number}` })),
  );

  await renderLeaderboard(
    userNumbers.map(number => ({ userId: `user-${number}`, delta: number, at: NOW })),
    services,
  );

  expect(listRowLabels().slice(5)).toEqual(['Rank 8, You, 1 star earned']);
});

it('gives no rank to a member without stars', async () => {
  await renderLeaderboard([{ userId: 'user-2', delta: 30, at: NOW }]);

  expect(screen.getByLabelText('Unranked, You, 0 stars earned')).toBeOnTheScreen();
});
