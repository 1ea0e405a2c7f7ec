import { MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
import {
  createFamilyServices,
  MANAGED_MEMBER_PARAMS,
  MANAGED_USER,
  setManagedMember,
} from '../../../../tests/support/createFamilyServices';
import { pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { ManagedDevicesScreen } from './ManagedDevicesScreen';

function renderDevices(user?) {
  const services = createFamilyServices({ pairingTimes: [1] });
  services.commands.runCommand.mockResolvedValue({ code: 'ABCD2345EFGH' });
  return renderScreen(ManagedDevicesScreen, { services, user, params: MANAGED_MEMBER_PARAMS });
}

it('pairs this device without showing a code', async () => {
  const { accountActions } = await renderDevices();

  await pressControl('Use on this device');

  expect(accountActions.addPairedAccount).toHaveBeenCalledWith('ABCD2345EFGH');
});

it('replaces the code when another device has paired', async () => {
  const { services } = await renderDevices();
  await pressControl('Show pairing code');

  await act(async () => setManagedMember(services, { pairingTimes: [1, 2] }));

  expect(screen.getByText('Paired!')).toBeOnTheScreen();
});

it('replaces the code after 15 minutes', async () => {
  await renderDevices();
  await pressControl('Show pairing code');
  expect(screen.getByText('ABCD-2345-EFGH')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(15 * MINUTE_MS));

  expect(screen.getByText('This code has expired')).toBeOnTheScreen();
});

it('revokes the sessions after a confirmation', async () => {
  const { services } = await renderDevices();

  await pressText('Sign out all devices');
  await pressControl('Sign out');

  expect(listSentCommands(services)).toEqual([['revokeManagedSessions', MANAGED_MEMBER_PARAMS]]);
});

describe('a revocation without a reply for 15 s', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderDevices());
    dropCommandReplies(services);
    await pressText('Sign out all devices');
    await pressControl('Sign out');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
  });

  it('offers no Cancel', () => {
    expect(screen.getByText(/^No answer yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Cancel')).toBeNull();
  });

  it('closes its confirmation at the late reply', async () => {
    services.commands.runCommand.mockResolvedValue(null);

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.queryByText(/out everywhere\?$/)).toBeNull();
    expect(screen.getByText("Signing out the child's devices went through")).toBeOnTheScreen();
  });
});

it('offers nothing to a member who is not an admin', async () => {
  await renderDevices(MANAGED_USER);

  expect(screen.getByText('For admins only')).toBeOnTheScreen();
});
