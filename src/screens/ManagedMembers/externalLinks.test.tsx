import { act, render, screen } from '@testing-library/react-native';
import { pressControl } from '../../../tests/support/interactions';
import { openSwitcher, renderSharedDevice } from '../../../tests/support/renderSharedDevice';
import { createSharedDeviceServices } from '../../../tests/support/sharedDevice';
import { RecoveryScreen } from '../Session/Recovery/RecoveryScreen';

describe('on a device with a managed member', () => {
  it('shows the URL of the terms as text at sign-up', async () => {
    const services = await renderSharedDevice();
    await openSwitcher();
    await pressControl('Add someone');

    await pressControl('Create an account');

    expect(screen.getByText(services.links.termsUrl, { exact: false })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Terms|Privacy|Support/ })).toBeNull();
  });

  it('omits the store link from the update screen', async () => {
    const { database } = await renderSharedDevice();
    const requirement = { id: 'ios', minBuildNumber: 2, storeUrl: 'https://example.com/store' };

    await act(async () => database.setDocument('buildRequirements', requirement));

    expect(screen.getByText('An adult can update it in the App Store.')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('omits the support link from the recovery screen', async () => {
    const services = await createSharedDeviceServices();

    render(<RecoveryScreen services={services} onRestart={jest.fn()} />);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByRole('button')).toHaveTextContent('Restart Tallystar');
  });
});
