import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { buildReward } from '../../../../tests/support/buildReward';
import { listSentCommands, rejectNextCommand } from '../../../../tests/support/commandStubs';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderRewards } from '../../../../tests/support/renderRewards';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';

const REWARD_INPUT = { groupId: 'group-1', rewardId: 'reward-1' };

describe('Redeem', () => {
  it('sends the confirmed cost of 30, although the reward is repriced to 40', async () => {
    const { services } = await renderRewards([buildReward({ cost: 30 })]);

    await pressControl('Redeem Movie night');
    await act(async () =>
      services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), [
        buildReward({ cost: 40 }),
      ]),
    );
    await pressControl('Redeem for 30 stars');

    expect(listSentCommands(services)).toMatchObject([
      ['redeemReward', { ...REWARD_INPUT, expectedCost: 30 }],
    ]);
  });

  it('sends the title and the cash amount of £5 that the confirmation shows', async () => {
    const expectedTerms = { title: 'Movie night', cost: 30, cashAmount: '5.00', currency: 'GBP' };
    const { services } = await renderRewards([buildReward({ isCash: true, ...expectedTerms })]);

    await pressControl('Redeem Movie night');
    expect(screen.getByText('Movie night · £5')).toBeOnTheScreen();
    await pressControl('Redeem for 30 stars');

    expect(listSentCommands(services)).toMatchObject([['redeemReward', { expectedTerms }]]);
  });

  it.each([
    ['COST_CHANGED', 'This reward now costs 40 stars. Nothing was spent.'],
    ['REWARD_CHANGED', 'An admin just changed this reward. Nothing was spent.'],
  ])(
    'closes the confirmation after %s, so that a second tap pays nothing',
    async (code, message) => {
      const { services } = await renderRewards([buildReward({ cost: 30 })]);
      rejectNextCommand(services, code, { cost: 40 });

      await pressControl('Redeem Movie night');
      await pressControl('Redeem for 30 stars');

      expect(screen.getByTestId('toast')).toHaveTextContent(message);
      expect(screen.queryByRole('button', { name: /^Redeem for/ })).toBeNull();
    },
  );

  it('explains a balance of 30 against a cost of 50, and sends nothing', async () => {
    const { services } = await renderRewards([buildReward({ cost: 50 })], { starBalance: 30 });

    await pressControl('Redeem Movie night');

    expect(screen.getByText('Not enough stars. You need 20 more.')).toBeOnTheScreen();
    expect(listSentCommands(services)).toEqual([]);
  });

  it('shows no error when the reduced balance arrives before the reply', async () => {
    const { services } = await renderRewards([buildReward({ cost: 30 })], { starBalance: 45 });
    services.commands.runCommand.mockReturnValue(new Promise(() => {}));

    await pressControl('Redeem Movie night');
    await pressControl('Redeem for 30 stars');
    await act(async () =>
      services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
        buildMembership({ starBalance: 15 }),
      ]),
    );

    expect(screen.getByText('You keep 15 of 45 stars')).toBeOnTheScreen();
  });

  it('is disabled while an earlier attempt is unconfirmed', async () => {
    const { services } = await renderRewards([buildReward()]);
    rejectNextCommand(services, 'TIMEOUT');
    services.commands.runCommand.mockReturnValue(new Promise(() => {}));

    await pressControl('Redeem Movie night');
    await pressControl('Redeem for 30 stars');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(getButton('Redeem Movie night')).toBeDisabled();
    expect(screen.getByText('30 stars are waiting to be confirmed')).toBeOnTheScreen();
  });

  it('disables the pay button after OUT_OF_STOCK', async () => {
    const { services } = await renderRewards([buildReward({ stock: 1 })]);
    rejectNextCommand(services, 'OUT_OF_STOCK');

    await pressControl('Redeem Movie night');
    await pressControl('Redeem for 30 stars');

    expect(screen.getByRole('alert')).toHaveTextContent('This reward is sold out.');
    expect(getButton('Redeem for 30 stars')).toBeDisabled();
  });

  it('celebrates once the server has confirmed it', async () => {
    await renderRewards([buildReward()]);

    await pressControl('Redeem Movie night');
    await pressControl('Redeem for 30 stars');

    expect(screen.getByText("It's yours!")).toBeOnTheScreen();
  });

  it('offers to pin a reward that the member cannot afford yet', async () => {
    const { services } = await renderRewards([buildReward({ cost: 50 })], { starBalance: 30 });

    await pressControl('Redeem Movie night');
    await pressControl('Make it my goal');

    expect(listSentCommands(services)).toEqual([['setPinnedReward', REWARD_INPUT]]);
  });

  it('does not offer to unpin a goal that the balance does not cover', async () => {
    const { services } = await renderRewards([buildReward({ cost: 50 })]);
    act(() =>
      services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
        buildMembership({ starBalance: 30, pinnedRewardId: 'reward-1' }),
      ]),
    );

    await pressControl('Redeem Movie night');

    expect(screen.getByText('Keep saving')).toBeOnTheScreen();
    expect(screen.queryByText('Unpin my goal')).toBeNull();
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await renderRewards([buildReward()]);

    await act(async () => services.connectivity.setOnline(false));

    expect(getButton('Redeem Movie night')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to redeem.")).toBeOnTheScreen();
  });
});
