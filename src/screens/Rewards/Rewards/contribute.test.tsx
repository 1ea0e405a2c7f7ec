import { act, screen } from '@testing-library/react-native';
import { listSentCommands, rejectNextCommand } from '../../../../tests/support/commandStubs';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { buildGroupReward, renderRewards } from '../../../../tests/support/renderRewards';
import { TAP_GUARD_DURATION_MS } from '../../../components/ui/TapGuard/TapGuard';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';

const REWARD_INPUT = { groupId: 'group-1', rewardId: 'reward-1' };

describe('Contribute', () => {
  it.each([
    { starBalance: 45, contributedStars: 90, expectedText: '10' },
    { starBalance: 15, contributedStars: 40, expectedText: '15' },
  ])(
    'caps 20 at $expectedText with a balance of $starBalance and $contributedStars of 100 contributed',
    async ({ starBalance, contributedStars, expectedText }) => {
      await renderRewards([buildGroupReward(contributedStars)], { starBalance });

      await fillField('Stars for Zoo', '20');

      expect(screen.getByLabelText('Stars for Zoo')).toHaveDisplayValue(expectedText);
    },
  );

  it.each(['', '0', '2.5', '-3', 'abc'])('rejects the amount "%s"', async amount => {
    await renderRewards([buildGroupReward(40)], { starBalance: 45 });

    await fillField('Stars for Zoo', amount);

    expect(getButton('Contribute to Zoo')).toBeDisabled();
    expect(screen.getByText('Enter a whole number from 1 to 45.')).toBeOnTheScreen();
  });

  it('previews the amount in the bar only after an edit', async () => {
    await renderRewards([buildGroupReward(40)]);
    expect(screen.queryByTestId('progress-preview')).toBeNull();

    await fillField('Stars for Zoo', '20');

    expect(screen.getByTestId('progress-preview')).toBeOnTheScreen();
  });

  it('shows the stars that wait to be confirmed after the connection is lost', async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);
    rejectNextCommand(services, 'TIMEOUT');

    await fillField('Stars for Zoo', '4');
    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 4 stars');
    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText('4 stars are waiting to be confirmed')).toBeOnTheScreen();
  });

  it('is disabled on a balance of 0, with the reason', async () => {
    await renderRewards([buildGroupReward(40)], { starBalance: 0 });

    expect(getButton('Contribute to Zoo')).toBeDisabled();
    expect(screen.getByText('Earn stars on a task to chip in.')).toBeOnTheScreen();
  });

  it('says that contributions cannot be withdrawn before sending one', async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);

    await pressControl('Contribute to Zoo');

    expect(screen.getByText(/Contributions can't be withdrawn/)).toBeOnTheScreen();
    expect(listSentCommands(services)).toEqual([]);
  });

  it('offers the remaining 4 stars after EXCEEDS_REMAINING_COST', async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);
    rejectNextCommand(services, 'EXCEEDS_REMAINING_COST', { remainingCost: 4 });

    await fillField('Stars for Zoo', '20');
    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 20 stars');
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));
    await pressControl('Contribute 4 stars');

    expect(listSentCommands(services)).toMatchObject([
      ['contributeStars', { ...REWARD_INPUT, stars: 20 }],
      ['contributeStars', { ...REWARD_INPUT, stars: 4 }],
    ]);
  });

  it('ignores the second tap of a double tap on an amount that has just changed', async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);
    rejectNextCommand(services, 'EXCEEDS_REMAINING_COST', { remainingCost: 4 });

    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 10 stars');
    await pressControl('Contribute 4 stars');

    expect(listSentCommands(services)).toHaveLength(1);
  });

  it("sends the reward's cost of 100 as it was on screen", async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);

    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 10 stars');

    expect(listSentCommands(services)).toMatchObject([
      ['contributeStars', { expectedTerms: { cost: 100 } }],
    ]);
  });

  it('keeps saying that nothing was taken when another member funded the reward first', async () => {
    const { services } = await renderRewards([buildGroupReward(90)]);
    rejectNextCommand(services, 'EXCEEDS_REMAINING_COST', { remainingCost: 0 });

    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 10 stars');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole('alert')).toHaveTextContent(/You keep your 10 stars/);
    expect(getButton('Contribute 10 stars')).toBeDisabled();
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await renderRewards([buildGroupReward(40)]);

    await act(async () => services.connectivity.setOnline(false));

    expect(getButton('Contribute to Zoo')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it("celebrates when another member's contribution funds the reward", async () => {
    const { services } = await renderRewards([buildGroupReward(90)]);

    await act(async () =>
      services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), [
        buildGroupReward(100, { state: 'funded' }),
      ]),
    );

    expect(screen.getByText('Fully funded!')).toBeOnTheScreen();
  });
});
