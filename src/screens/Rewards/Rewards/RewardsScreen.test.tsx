import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildReward } from '../../../../tests/support/buildReward';
import { buildGroupReward, renderRewards } from '../../../../tests/support/renderRewards';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { getQueryKey, queryResultReceived } from '../../../redux/queryCache/queryCacheSlice';

describe('the list', () => {
  it.each([
    ['Sold out', buildReward({ stock: 0 })],
    ['Expired Jan 2, 2020', buildReward({ expiresAt: Date.parse('2020-01-02T23:59') })],
    ['Funded', buildGroupReward(100, { state: 'funded' })],
    ['Fulfilled', buildGroupReward(100, { state: 'funded', fulfilledAt: 1, endedAt: 1 })],
    ['Refund on the way', buildGroupReward(40, { expiresAt: 1 })],
    ['Refunded', buildGroupReward(40, { state: 'expired', refundCause: 'expired', endedAt: 1 })],
  ])('marks a reward as "%s" and offers no payment', async (label, reward) => {
    await renderRewards([reward]);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Redeem|Contribute)/ })).toBeNull();
  });

  it('shows a reward once while both listeners hold it', async () => {
    await renderRewards([buildReward(), buildReward({ state: 'archived', endedAt: 1 })]);

    expect(screen.getAllByText('Movie night')).toHaveLength(1);
  });

  it('tells a member of a free group who can unlock group rewards', async () => {
    await renderRewards([], { isPremium: false });

    expect(screen.getByText('Leo can unlock them for everyone with Premium.')).toBeOnTheScreen();
  });

  it('starts a free group with the rewards that it can redeem', async () => {
    await renderRewards([buildReward()], { isPremium: false });

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Just for you');
  });

  it('pauses contributions after a lapse', async () => {
    await renderRewards([buildGroupReward(40)], { isPremium: false });

    expect(screen.getByText('Group rewards are paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Contribute to Zoo' })).toBeNull();
  });
});

describe('a reward for someone else', () => {
  const reward = buildReward({ eligibleUserIds: ['user-2'] });

  it('is hidden from a member', async () => {
    await renderRewards([reward]);

    expect(screen.queryByText('Movie night')).toBeNull();
  });

  it('is shown to an admin with its member, and without Redeem', async () => {
    await renderRewards([reward], { role: 'admin' });

    expect(screen.getByLabelText('30 stars, for Leo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Redeem/ })).toBeNull();
  });
});

describe('a reward of 120 on a balance of 45', () => {
  it('shows the progress', async () => {
    await renderRewards([buildReward({ cost: 120 })], { starBalance: 45 });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 45, max: 120 });
  });

  it('is marked once it is the goal', async () => {
    const { services } = await renderRewards([buildReward({ cost: 120 })]);
    const membership = buildMembership({ starBalance: 45, pinnedRewardId: 'reward-1' });

    await act(async () =>
      services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [membership]),
    );

    expect(screen.getByLabelText('45 of 120 stars, your goal')).toBeOnTheScreen();
  });
});

it('says that a partial cached list is incomplete until the server answers', async () => {
  const { services, store } = await renderRewards([]);
  const query = buildCurrentRewardsQuery('group-1');
  const result = { id: getQueryKey(query), query, documents: [buildReward()], isPartial: true };
  await act(async () => store.dispatch(queryResultReceived(result)));
  expect(screen.getByText(/^Only part of this list/)).toBeOnTheScreen();

  await act(async () => services.database.setQueryResult(query, [buildReward()]));

  expect(screen.queryByText(/^Only part of this list/)).toBeNull();
});
