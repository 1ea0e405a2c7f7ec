import { act } from '@testing-library/react-native';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import { renderScreen } from '../../../tests/support/renderScreen';
import { usePurchaseSync } from './usePurchaseSync';

function PurchaseSync() {
  usePurchaseSync();
  return null;
}

it('does not subscribe to purchases before the profile exists', async () => {
  const { services } = await renderScreen(PurchaseSync);

  expect(services.billing.onChange).not.toHaveBeenCalled();
});

it('subscribes to purchases again after reconnecting', async () => {
  const { services } = await renderScreen(PurchaseSync, { services: createGroupServices() });

  await act(async () => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));

  expect(services.billing.onChange).toHaveBeenCalledTimes(2);
});
