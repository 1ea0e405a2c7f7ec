import { screen } from '@testing-library/react-native';
import { buildReward } from '../../../../tests/support/buildReward';
import { buildGroupReward, renderRewards } from '../../../../tests/support/renderRewards';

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

  it.each([
    ['admin', 1],
    ['member', 0],
  ])('gives role %s %d add buttons', async (role, buttonCount) => {
    await renderRewards([buildReward()], { role });

    expect(screen.queryAllByRole('button', { name: 'New reward' })).toHaveLength(buttonCount);
  });
});
