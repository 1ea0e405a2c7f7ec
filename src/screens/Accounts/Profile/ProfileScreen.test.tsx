import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillFields, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildMessageWrite } from '../../../../tests/support/writeContents';
import { transferAdded } from '../../../redux/starTransfers/starTransfersSlice';
import { enqueueWrite } from '../../../redux/writeQueue/enqueueWrite';
import { ProfileScreen } from './ProfileScreen';

const ENTITLEMENT = { id: 'user-1', active: true, expiresAt: null, renewsAt: null };

function renderProfile(services = createGroupServices()) {
  return renderScreen(ProfileScreen, { services });
}

async function saveName(name) {
  await pressControl('Edit name');
  await fillFields({ Name: name });
  await pressControl('Save');
}

it.each([
  ['no entitlement', [], /^Free/],
  ['an expired entitlement', [{ ...ENTITLEMENT, expiresAt: 1 }], /^Free/],
  ['an active entitlement', [ENTITLEMENT], 'Premium · Active'],
])('shows the subscription state for %s', async (_description, entitlements, expectedText) => {
  const services = createGroupServices();
  services.database.setQueryResult(
    { collection: 'entitlements', documentId: 'user-1' },
    entitlements,
  );

  await renderProfile(services);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('saves a trimmed display name', async () => {
  const { services } = await renderProfile();

  await saveName(' Maya 🌻 ');

  expect(services.commands.runCommand).toHaveBeenCalledWith(
    'setDisplayName',
    { displayName: 'Maya 🌻' },
    expect.any(String),
  );
});

it('keeps the typed name after a failed save', async () => {
  const { services } = await renderProfile();
  services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'stubbed failure'));

  await saveName('May');

  expect(screen.getByText(/can't reach Tallystar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('May');
});

it('opens the configured privacy policy', async () => {
  const { services } = await renderProfile();

  await pressControl('Privacy policy', 'link');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

it('signs out only after a confirmation', async () => {
  const { signOut } = await renderProfile();

  await pressControl('Sign out');
  expect(signOut).not.toHaveBeenCalled();

  await pressControl('Sign out');
  expect(signOut).toHaveBeenCalledTimes(1);
});

it('warns that signing out loses a queued message', async () => {
  const { services, store } = await renderProfile();
  act(() => services.connectivity.setOnline(false));
  await act(() => store.dispatch(enqueueWrite(buildMessageWrite('Hello'))));

  await pressControl('Sign out');

  expect(screen.getByText('1 unsent item will be lost')).toBeOnTheScreen();
});

it('warns about the star transfers that are unconfirmed', async () => {
  const { store } = await renderProfile();
  act(() => {
    store.dispatch(transferAdded({ id: 'request-1', status: 'unconfirmed' }));
    store.dispatch(transferAdded({ id: 'request-2', status: 'resolved' }));
  });

  await pressControl('Sign out');

  expect(screen.getByText("1 star transfer isn't confirmed")).toBeOnTheScreen();
});
