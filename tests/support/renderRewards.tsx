import { buildCurrentRewardsQuery, buildEndedRewardsQuery } from '../../src/queries/rewardQueries';
import { RewardsScreen } from '../../src/screens/Rewards/Rewards/RewardsScreen';
import { buildReward } from './buildReward';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';

/** "Zoo", which costs 100 stars. Leo has contributed `contributedStars`. */
export function buildGroupReward(contributedStars, overrides) {
  const shares = [{ userId: 'user-2', stars: contributedStars }];
  return buildReward({ type: 'group', title: 'Zoo', cost: 100, shares, ...overrides });
}

export function renderRewards(rewards, options?) {
  const services = createGroupServices({ isPremium: true, starBalance: 45, ...options });
  services.database.setQueryResult(
    buildCurrentRewardsQuery('group-1'),
    rewards.filter(({ endedAt }) => endedAt === null),
  );
  services.database.setQueryResult(
    buildEndedRewardsQuery('group-1'),
    rewards.filter(({ endedAt }) => endedAt !== null),
  );
  return renderScreen(
    function RewardsTab() {
      return <RewardsScreen groupId="group-1" />;
    },
    { services },
  );
}
