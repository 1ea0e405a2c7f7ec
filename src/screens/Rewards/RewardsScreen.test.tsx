import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../tests/support/buildMembership';
import { buildReward } from '../../../tests/support/buildReward';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../tests/support/interactions';
import { renderScreen } from '../../../tests/support/renderScreen';
import { listSentCommands, rejectNextCommand } from '../../../tests/support/commandStubs';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { buildCurrentRewardsQuery, buildEndedRewardsQuery } from '../../queries/rewardQueries';
import { RewardsScreen } from './RewardsScreen';

const REWARD_INPUT = { groupId: 'group-1', rewardId: 'reward-1' };

function buildGroupReward(contributedStars, overrides) {
  const shares = [{ userId: 'user-2', stars: contributedStars }];
  return buildReward({ type: 'group', title: 'Zoo', cost: 100, shares, ...overrides });
}

function renderRewards(rewards, options) {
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

    expect(listSentCommands(services)).toEqual([
      ['redeemReward', { ...REWARD_INPUT, expectedCost: 30 }],
    ]);
  });

  it('offers the new cost after COST_CHANGED', async () => {
    const { services } = await renderRewards([buildReward({ cost: 30 })]);
    rejectNextCommand(services, 'COST_CHANGED', { cost: 40 });

    await pressControl('Redeem Movie night');
    await pressControl('Redeem for 30 stars');

    expect(
      screen.getByText('This reward now costs 40 stars. Nothing was spent.'),
    ).toBeOnTheScreen();
    expect(getButton('Redeem for 40 stars')).toBeEnabled();
  });

  it('explains a balance of 30 against a cost of 50, and sends nothing', async () => {
    const { services } = await renderRewards([buildReward({ cost: 50 })], { starBalance: 30 });

    await pressControl('Redeem Movie night');

    expect(screen.getByText('Not enough stars. You need 20 more.')).toBeOnTheScreen();
    expect(listSentCommands(services)).toEqual([]);
  });

  it('shows no refusal when the reduced balance arrives before the reply', async () => {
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

    expect(getButton('Redeem Movie night')).toBeDisabled();
    expect(screen.getByText('Checking whether that went through…')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await renderRewards([buildReward()]);

    await act(async () => services.connectivity.setOnline(false));

    expect(getButton('Redeem Movie night')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to redeem.")).toBeOnTheScreen();
  });
});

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

  it.each(['', '0', '2.5', '-3', 'abc'])('refuses the amount "%s"', async amount => {
    await renderRewards([buildGroupReward(40)], { starBalance: 45 });

    await fillField('Stars for Zoo', amount);

    expect(getButton('Contribute to Zoo')).toBeDisabled();
    expect(screen.getByText('Enter a whole number from 1 to 45.')).toBeOnTheScreen();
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
    await pressControl('Contribute 4 stars');

    expect(listSentCommands(services)).toEqual([
      ['contributeStars', { ...REWARD_INPUT, stars: 20 }],
      ['contributeStars', { ...REWARD_INPUT, stars: 4 }],
    ]);
  });

  it('says that nothing was taken when another member funded the reward first', async () => {
    const { services } = await renderRewards([buildGroupReward(90)]);
    rejectNextCommand(services, 'EXCEEDS_REMAINING_COST', { remainingCost: 0 });

    await pressControl('Contribute to Zoo');
    await pressControl('Contribute 10 stars');

    expect(screen.getByTestId('toast')).toHaveTextContent(/You keep your stars/);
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
