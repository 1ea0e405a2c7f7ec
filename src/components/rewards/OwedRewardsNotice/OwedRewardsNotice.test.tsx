import { screen } from '@testing-library/react-native';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildOwedRedemptionsQuery } from '../../../queries/rewardQueries';
import { OwedRewardsNotice } from './OwedRewardsNotice';

function NoticeHost() {
  return <OwedRewardsNotice groupIds={['group-1']} />;
}

function renderNotice(redemptions) {
  const services = createGroupServices();
  services.database.setQueryResult(buildOwedRedemptionsQuery('group-1', 'user-1'), redemptions);
  return renderScreen(NoticeHost, { services });
}

it('names two owed rewards with their cash, and counts the rest', async () => {
  await renderNotice([
    buildRedemption({ title: 'Pocket money', cashAmount: '9.50', currency: 'EUR' }),
    buildRedemption({ id: 'redemption-2', title: 'Pancakes' }),
    buildRedemption({ id: 'redemption-3' }),
  ]);

  expect(
    screen.getByText(
      'Ask an admin for “Pocket money” (€9.50), “Pancakes” and 1 more before you go.',
    ),
  ).toBeOnTheScreen();
});

it('is absent when nothing is owed', async () => {
  await renderNotice([]);

  expect(screen.queryByText(/still owed/)).toBeNull();
});
