import { act, screen } from '@testing-library/react-native';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import { buildReward } from '../../../../tests/support/buildReward';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildContributionsQuery } from '../../../queries/rewardQueries';
import { RewardDetailScreen } from './RewardDetailScreen';

const PARAMS = { groupId: 'group-1', rewardId: 'reward-1' };
const GROUP_REWARD = buildReward({
  type: 'group',
  cost: 50,
  shares: [
    { userId: 'user-1', stars: 25 },
    { userId: 'user-2', stars: 10 },
  ],
});

function renderDetail(reward) {
  const services = createGroupServices({ role: 'admin', isPremium: true, starBalance: 45 });
  services.database.setDocument('rewards', reward);
  return renderScreen(RewardDetailScreen, { params: PARAMS, services });
}

describe('a group reward', () => {
  it('caps 20 at the remaining 15 stars and says that they finish it', async () => {
    await renderDetail(GROUP_REWARD);

    await fillField('Stars', '20');

    expect(screen.getByText('Only 15 more needed. This finishes it!')).toBeOnTheScreen();
    expect(getButton('Contribute 15 stars')).toBeEnabled();
  });

  it('lists the contribution of someone who has left under "Former member"', async () => {
    const { services } = await renderDetail(GROUP_REWARD);
    const contribution = { id: 'contribution-1', userId: 'user-3', stars: 7, createdAt: 0 };

    await act(async () =>
      services.database.setQueryResult(buildContributionsQuery('group-1', 'reward-1'), [
        contribution,
      ]),
    );

    expect(screen.getByLabelText(/^Former member chipped in 7 stars/)).toBeOnTheScreen();
  });

  it('gives the cause of a refund', async () => {
    await renderDetail({ ...GROUP_REWARD, state: 'expired', refundCause: 'expired' });

    expect(screen.getByText('35 stars went back because it expired.')).toBeOnTheScreen();
  });

  it.each(['funded', 'archived'])("shows the admin's fulfillment note in state %s", async state => {
    const { services } = await renderDetail({
      ...GROUP_REWARD,
      state,
      fulfilledAt: 1,
      redemptionId: 'redemption-1',
    });

    await act(async () =>
      services.database.setDocument('redemptions', buildRedemption({ note: 'Booked' })),
    );

    expect(screen.getByText('“Booked”')).toBeOnTheScreen();
  });
});

describe('Archive', () => {
  it('says that shares of 25 and 10 return 35 stars to 2 members', async () => {
    await renderDetail(GROUP_REWARD);

    await pressControl('Reward options');
    await pressControl('Archive');

    expect(screen.getByText(/^35 stars return to 2 members\./)).toBeOnTheScreen();
  });

  it('sends archiveReward after the confirmation', async () => {
    const { services } = await renderDetail(buildReward());

    await pressControl('Reward options');
    await pressControl('Archive');
    await pressControl('Archive reward');

    expect(listSentCommands(services)).toEqual([['archiveReward', PARAMS]]);
  });

  it('is disabled for a funded reward, with the next step', async () => {
    await renderDetail({ ...GROUP_REWARD, state: 'funded' });

    await pressControl('Reward options');

    expect(getButton(/First fulfill or cancel it/)).toBeDisabled();
  });
});

describe('offline', () => {
  it.each([
    ['Contribute', GROUP_REWARD],
    ['Redeem', buildReward()],
  ])('disables %s, with the reason', async (label, reward) => {
    const { services } = await renderDetail(reward);

    await act(async () => services.connectivity.setOnline(false));

    expect(getButton(label)).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it('disables Archive, with the reason', async () => {
    const { services } = await renderDetail(GROUP_REWARD);

    await act(async () => services.connectivity.setOnline(false));
    await pressControl('Reward options');

    expect(getButton(/^Archive/)).toBeDisabled();
    expect(getButton(/^Archive/)).toHaveTextContent(/You're offline/);
  });
});
