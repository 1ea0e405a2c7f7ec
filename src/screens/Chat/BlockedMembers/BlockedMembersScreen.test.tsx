import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createTestServices } from '../../../../tests/support/testServices';
import { BlockedMembersScreen } from './BlockedMembersScreen';

function renderBlockedMembers(blockedUserIds, services = createGroupServices()) {
  services.database.setDocument('users', { id: 'user-1', blockedUserIds });
  return renderScreen(BlockedMembersScreen, { services });
}

it('explains an empty list', async () => {
  await renderBlockedMembers([]);

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

it('shows a load error, not "Former member", when the groups fail to load', async () => {
  await renderBlockedMembers(['user-2'], createTestServices());

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
});

it.each([
  ['Leo', 'user-2'],
  ['Former member', 'user-9'],
])('unblocks %s', async (name, userId) => {
  const { services } = await renderBlockedMembers(['user-2', 'user-9']);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: `Unblock ${name}` })));

  expect(services.database.updateProfileList).toHaveBeenCalledWith(
    'user-1',
    'blockedUserIds',
    userId,
    false,
  );
});

it('keeps the row of an unblocked member, with its outcome', async () => {
  const { services } = await renderBlockedMembers(['user-2']);

  act(() => services.database.setDocument('users', { id: 'user-1', blockedUserIds: [] }));

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(screen.getByText('Unblocked')).toBeOnTheScreen();
});

it('disables Unblock offline, with the reason', async () => {
  const { services } = await renderBlockedMembers(['user-2']);

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Unblock Leo' })).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
