import { screen } from '@testing-library/react-native';
import { buildReward } from '../../../../tests/support/buildReward';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
import {
  createFamilyServices,
  MANAGED_MEMBER_PARAMS,
} from '../../../../tests/support/createFamilyServices';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { ManagedRewardsScreen } from './ManagedRewardsScreen';

function renderReward(overrides) {
  const services = createFamilyServices({ isPremium: true, starBalance: 40 });
  const reward = buildReward({ title: 'Zoo', cost: 30, ...overrides });
  services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), [reward]);
  return renderScreen(ManagedRewardsScreen, { services, params: MANAGED_MEMBER_PARAMS });
}

it.each([
  ['redeemReward', 'individual', ['Redeem: Zoo', 'Redeem for 30 stars']],
  ['contributeStars', 'group', ['Contribute: Zoo', 'Contribute 10 stars']],
  ['setPinnedReward', 'individual', ['Set goal: Zoo']],
])('sends %s for the managed member', async (expectedName, type, buttonNames) => {
  const { services } = await renderReward({ type });

  for (const buttonName of buttonNames) {
    await pressControl(buttonName);
  }

  expect(listSentCommands(services)).toMatchObject([[expectedName, { managedUserId: 'user-2' }]]);
});

it('disables Redeem while a payment has no reply, and says why', async () => {
  const { services } = await renderReward({ type: 'individual' });
  dropCommandReplies(services);
  await pressControl('Redeem: Zoo');

  await pressControl('Redeem for 30 stars');

  expect(screen.getByText('30 stars are waiting to be confirmed')).toBeOnTheScreen();
  expect(getButton('Redeem: Zoo')).toBeDisabled();
});

it("disables a reward that the member's balance does not cover", async () => {
  await renderReward({ cost: 52 });

  expect(getButton('12 to go: Zoo')).toBeDisabled();
});

it('omits a reward for which the member is not eligible', async () => {
  await renderReward({ eligibleUserIds: ['user-1'] });

  expect(screen.getByText('No rewards yet')).toBeOnTheScreen();
});
