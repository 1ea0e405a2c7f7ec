import { buildGroup } from '../../../../tests/support/buildGroup';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { LapseLink } from './LapseLink';

it.each([
  ['has Premium', { active: true, expiresAt: null }],
  ['has never had Premium', { active: false, expiresAt: null }],
])('does not read the rewards of a group that %s', async (_description, entitlement) => {
  const group = buildGroup({ entitlement });

  const { services } = await renderScreen(() => <LapseLink group={group} />);

  const queries = services.database.listenToQuery.mock.calls.map(([query]) => query);
  expect(queries).not.toContainEqual(buildCurrentRewardsQuery(group.id));
});
