import { act, screen } from '@testing-library/react-native';
import { listSentCommands, rejectNextCommand } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillFields, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildMessageWrite } from '../../../../tests/support/writeContents';
import { draftChanged } from '../../../redux/chat/channelsSlice';
import { enqueueEntry } from '../../../redux/outbox/enqueueEntry';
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

it('saves an emoji avatar', async () => {
  const { services } = await renderProfile();

  await pressControl('Change avatar');
  await pressControl('🦉', 'radio');
  await pressControl('Save');

  expect(listSentCommands(services)).toEqual([['setAvatarEmoji', { avatarEmoji: '🦉' }]]);
});

it('saves a trimmed display name', async () => {
  const { services } = await renderProfile();

  await saveName(' Maya 🌻 ');

  expect(listSentCommands(services)).toEqual([['setDisplayName', { displayName: 'Maya 🌻' }]]);
});

it('keeps the typed name after a failed save', async () => {
  const { services } = await renderProfile();
  rejectNextCommand(services, 'INVALID_INPUT');

  await saveName('May');

  expect(screen.getByText(/wasn't accepted/)).toBeOnTheScreen();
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
  await act(() => store.dispatch(enqueueEntry(buildMessageWrite('Hello'))));

  await pressControl('Sign out');

  expect(screen.getByText('1 unsent item will be lost')).toBeOnTheScreen();
});

it('warns about a star transfer that is unconfirmed', async () => {
  const { services, store } = await renderProfile();
  services.commands.runCommand.mockReturnValue(new Promise(() => {}));
  const request = { name: 'redeemReward', input: { groupId: 'group-1', rewardId: 'reward-1' } };
  await act(() =>
    store.dispatch(enqueueEntry({ type: 'starCommand', request, title: 'Film', subjectIds: [] })),
  );

  await pressControl('Sign out');

  expect(screen.getByText("1 star transfer isn't confirmed")).toBeOnTheScreen();
});

it('warns that signing out loses a draft', async () => {
  const { store } = await renderProfile();
  act(() => store.dispatch(draftChanged({ groupId: 'group-1', channelId: 'group-1', text: 'Hi' })));

  await pressControl('Sign out');

  expect(screen.getByText('1 draft will be lost')).toBeOnTheScreen();
});

it('stops asking to confirm the email once its code is accepted', async () => {
  const services = createGroupServices();
  services.auth.isEmailVerified.mockResolvedValue(false);
  await renderProfile(services);

  await pressControl('Enter the code');
  await fillFields({ 'Code from the email': 'abcd-2345-efgh-6789' });
  await pressControl('Confirm');

  expect(services.auth.reauthenticateWithMagicLink).toHaveBeenCalledWith('ABCD2345EFGH6789');
  expect(screen.queryByText('Confirm your email')).toBeNull();
});

it('says why the email cannot be confirmed offline', async () => {
  const services = createGroupServices();
  services.auth.isEmailVerified.mockResolvedValue(false);
  await renderProfile(services);
  act(() => services.connectivity.setOnline(false));

  await pressControl('Enter the code');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
});
