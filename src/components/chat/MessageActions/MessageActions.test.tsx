import { DomainError, MAX_BLOCKED_USERS } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderGroupChat, submitText } from '../../../../tests/support/renderGroupChat';
import { describeError } from '../../../errors/errorMessages';

const ACTION_LABELS = ['Copy', 'Delete', 'Report', 'Remove for everyone', 'Block Leo'];
const COMMAND_INPUT = { groupId: 'group-1', messageId: 'id-Hello' };

async function openMenu({ senderId = 'user-2', services = createGroupServices() } = {}) {
  await renderGroupChat([buildMessage({ text: 'Hello', senderId })], services);
  fireEvent(screen.getByText('Hello'), 'longPress');
  return services;
}

it.each([
  { role: 'member', senderId: 'user-1', expected: ['Copy', 'Delete'] },
  { role: 'member', senderId: 'user-2', expected: ['Copy', 'Report', 'Block Leo'] },
  {
    role: 'admin',
    senderId: 'user-2',
    expected: ['Copy', 'Report', 'Remove for everyone', 'Block Leo'],
  },
])(
  'offers $expected to role $role for a message from $senderId',
  async ({ role, senderId, expected }) => {
    await openMenu({ senderId, services: createGroupServices({ role }) });

    expect(ACTION_LABELS.filter(label => screen.queryByText(label))).toEqual(expected);
  },
);

it('opens from the accessibility action', async () => {
  await renderGroupChat([buildMessage()]);

  fireEvent(screen.getByTestId('message'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByText('Message from Leo')).toBeOnTheScreen();
});

it('copies the text', async () => {
  const { clipboard } = await openMenu();

  await pressControl('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('Hello');
});

it("deletes the user's own message after a confirmation", async () => {
  const { commands } = await openMenu({ senderId: 'user-1' });

  await pressControl('Delete');
  await pressControl('Delete');

  expect(listSentCommands({ commands })).toEqual([['removeMessage', COMMAND_INPUT]]);
});

it('reports a message after a confirmation', async () => {
  const { commands } = await openMenu();
  commands.runCommand.mockResolvedValue({ status: 'recorded' });

  await pressControl('Report');
  await pressControl('Report');

  expect(listSentCommands({ commands })).toEqual([['reportMessage', COMMAND_INPUT]]);
});

it('says that a repeated report was already made', async () => {
  const { commands } = await openMenu();
  commands.runCommand.mockResolvedValue({ status: 'duplicate' });

  await pressControl('Report');
  await pressControl('Report');

  expect(screen.getByTestId('toast')).toHaveTextContent("You've already reported this message");
});

it('shows why a report failed', async () => {
  const { commands } = await openMenu();
  commands.runCommand.mockRejectedValue(new DomainError('NOT_FOUND', 'No message'));

  await pressControl('Report');
  await pressControl('Report');

  expect(screen.getByText(describeError({ code: 'NOT_FOUND' }))).toBeOnTheScreen();
});

it('blocks the sender after a confirmation', async () => {
  const { database } = await openMenu();

  await pressControl('Block Leo');
  await pressControl('Block');

  expect(database.updateProfileList).toHaveBeenCalledWith(
    'user-1',
    'blockedUserIds',
    'user-2',
    true,
  );
});

it('explains the limit of blocked users', async () => {
  const services = createGroupServices();
  const blockedUserIds = Array.from({ length: MAX_BLOCKED_USERS }, (_, index) => `other-${index}`);
  services.database.setDocument('users', { id: 'user-1', blockedUserIds });

  await openMenu({ services });

  expect(screen.getByRole('button', { name: /You can block up to 200 people/ })).toBeDisabled();
});

it('disables Report and Block offline, with the reason', async () => {
  const services = createGroupServices();
  services.connectivity.setOnline(false);

  await openMenu({ services });

  expect(screen.getAllByRole('button', { name: /You're offline/, disabled: true })).toHaveLength(2);
});

it('withdraws a waiting message', async () => {
  const services = createGroupServices();
  services.connectivity.setOnline(false);
  await renderGroupChat([], services);
  await submitText('Oops');
  fireEvent(screen.getByText('Oops'), 'longPress');

  await pressControl("Don't send");
  await act(async () => services.connectivity.setOnline(true));

  expect(services.database.createMessage).not.toHaveBeenCalled();
});
