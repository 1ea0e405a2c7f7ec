import { screen } from '@testing-library/react-native';
import { buildRedemption } from '../../../../tests/support/buildRedemption';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildMemberRedemptionsQuery } from '../../../queries/rewardQueries';
import { MyRedemptionsScreen } from './MyRedemptionsScreen';

function renderRedemptions(redemptions) {
  const services = createGroupServices();
  services.database.setQueryResult(buildMemberRedemptionsQuery('group-1', 'user-1'), redemptions);
  return renderScreen(MyRedemptionsScreen, { params: { groupId: 'group-1' }, services });
}

describe('MyRedemptionsScreen', () => {
  it.each([
    ['redeemed', 'Waiting'],
    ['fulfilled', 'Fulfilled'],
    ['cancelled', 'Cancelled and refunded'],
  ])('shows state %s as "%s"', async (state, label) => {
    await renderRedemptions([buildRedemption({ userId: 'user-1', state })]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("shows the admin's note", async () => {
    await renderRedemptions([
      buildRedemption({ userId: 'user-1', state: 'fulfilled', note: 'paid' }),
    ]);

    expect(screen.getByText('“paid”')).toBeOnTheScreen();
  });

  it("shows the member's share of 40 in a group reward of 100", async () => {
    const shares = [
      { userId: 'user-1', stars: 40 },
      { userId: 'user-2', stars: 60 },
    ];
    await renderRedemptions([buildRedemption({ userId: null, stars: 100, shares })]);

    expect(screen.getByLabelText('40 stars')).toBeOnTheScreen();
    expect(screen.getByText(/^Your share of 100/)).toBeOnTheScreen();
  });

  it('leads to the rewards when it is empty', async () => {
    await renderRedemptions([]);

    expect(screen.getByRole('button', { name: 'See rewards' })).toBeOnTheScreen();
  });
});
