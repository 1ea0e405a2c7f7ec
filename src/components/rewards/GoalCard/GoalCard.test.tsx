import { screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildReward } from '../../../../tests/support/buildReward';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveGroupRewardsQuery } from '../../../queries/rewardQueries';
import { GoalCard } from './GoalCard';
import { GroupGoalCard } from './GroupGoalCard';

describe('GoalCard on a balance of 45', () => {
  function renderGoal(fields) {
    const services = createGroupServices();
    const membership = buildMembership({ starBalance: 45, pinnedRewardId: 'reward-1' });
    services.database.setDocument('rewards', buildReward(fields));
    return renderScreen(
      function Host() {
        return <GoalCard membership={membership} />;
      },
      { services },
    );
  }

  it.each([
    ['75 to go', { cost: 120 }],
    ['Ready!', { cost: 45 }],
    ['Sold out', { cost: 45, stock: 0 }],
    ['20 to go', { type: 'group', cost: 100, contributedStars: 80 }],
  ])('says "%s" for %j', async (expectedCaption, fields) => {
    await renderGoal(fields);

    expect(screen.getByLabelText(`Goal: Movie night, ${expectedCaption}`)).toBeOnTheScreen();
  });

  it.each([
    { state: 'archived' },
    { state: 'funded' },
    { expiresAt: 1 },
    { eligibleUserIds: ['user-2'] },
  ])('is absent for %j', async fields => {
    await renderGoal(fields);

    expect(screen.queryByText('Movie night')).toBeNull();
  });
});

describe('GroupGoalCard', () => {
  it('shows the unexpired reward that is nearest to being funded', async () => {
    const services = createGroupServices();
    services.database.setQueryResult(buildActiveGroupRewardsQuery('group-1'), [
      buildReward({ id: 'reward-1', type: 'group', cost: 500, contributedStars: 100 }),
      buildReward({ id: 'reward-2', type: 'group', cost: 100, contributedStars: 80 }),
      buildReward({ id: 'reward-3', type: 'group', cost: 100, contributedStars: 90, expiresAt: 1 }),
    ]);

    await renderScreen(
      function Host() {
        return <GroupGoalCard groupId="group-1" />;
      },
      { services },
    );

    expect(screen.getByText('80 / 100')).toBeOnTheScreen();
  });
});
