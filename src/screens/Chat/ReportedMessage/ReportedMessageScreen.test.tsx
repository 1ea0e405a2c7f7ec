import { act, screen } from '@testing-library/react-native';
import { buildMessage, buildTombstone } from '../../../../tests/support/buildMessage';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { ReportedMessageScreen } from './ReportedMessageScreen';

const MESSAGE = buildMessage({ text: 'Rude', channelType: 'task', channelId: 'task-1' });
const PARAMS = { groupId: 'group-1', messageId: MESSAGE.id };

function renderReport(message, role = 'admin') {
  const services = createGroupServices({ role });
  services.database.setDocument('messages', message);
  return renderScreen(ReportedMessageScreen, { services, params: PARAMS });
}

it('shows the message and its sender', async () => {
  await renderReport(MESSAGE);

  expect(screen.getByText('Rude')).toBeOnTheScreen();
  expect(screen.getByText('Leo')).toBeOnTheScreen();
});

it('removes the message after a confirmation', async () => {
  const { services } = await renderReport(MESSAGE);

  await pressControl('Remove');
  await pressControl('Remove');

  expect(listSentCommands(services)).toEqual([['removeMessage', PARAMS]]);
});

it('dismisses the report with Keep', async () => {
  const { services } = await renderReport(MESSAGE);

  await pressControl('Keep');

  expect(listSentCommands(services)).toEqual([['dismissReport', PARAMS]]);
});

it('closes when a late reply confirms Keep', async () => {
  const { services, navigationActions } = await renderReport(MESSAGE);
  dropCommandReplies(services);
  await pressControl('Keep');
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  services.commands.runCommand.mockResolvedValue(null);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it("opens the message's chat", async () => {
  const { navigationActions } = await renderReport(MESSAGE);

  await pressControl('Open the chat');

  expect(navigationActions[0].payload).toMatchObject({
    name: 'TaskChat',
    params: { taskId: 'task-1', reportedMessageId: MESSAGE.id },
  });
});

it('says when the message is already removed', async () => {
  await renderReport(buildTombstone(MESSAGE));

  expect(screen.getByText('This message was removed')).toBeOnTheScreen();
});

it('disables Remove for a demoted admin', async () => {
  await renderReport(MESSAGE, 'member');

  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});
