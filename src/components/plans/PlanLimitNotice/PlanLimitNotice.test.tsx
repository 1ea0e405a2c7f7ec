import { fireEvent, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { PlanLimitNotice } from './PlanLimitNotice';

function PremiumRequiredNotice() {
  return <PlanLimitNotice groupId="group-1" error={{ code: 'PREMIUM_REQUIRED' }} />;
}

it('leads the creator to Plan', async () => {
  const services = createGroupServices({ role: 'creator' });
  const { navigationActions } = await renderScreen(PremiumRequiredNotice, { services });

  fireEvent.press(screen.getByText('See Premium'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Plan', params: { groupId: 'group-1' } } },
  ]);
});

it('tells an admin who can upgrade', async () => {
  await renderScreen(PremiumRequiredNotice, { services: createGroupServices({ role: 'admin' }) });

  expect(screen.getByText('Leo can upgrade this group to Premium.')).toBeOnTheScreen();
  expect(screen.queryByText('See Premium')).toBeNull();
});
