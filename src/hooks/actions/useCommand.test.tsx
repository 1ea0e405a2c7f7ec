import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen';
import { useCommand } from './useCommand';

const INPUT = { name: 'Home' };

async function renderCommand(name) {
  let command;
  function CommandHost() {
    command = useCommand(name);
    return null;
  }
  const { services } = await renderScreen(CommandHost);
  return { services, runCommand: () => command.run(INPUT) };
}

it('sends one request for two taps', async () => {
  const { services, runCommand } = await renderCommand('createGroup');

  await act(() => Promise.all([runCommand(), runCommand()]));

  expect(services.commands.runCommand).toHaveBeenCalledTimes(1);
});

it.each([
  ['createGroup', 1],
  ['submitEnrollment', 2],
])(
  'sends %s with %d distinct requestId when repeated after a timeout',
  async (name, expectedCount) => {
    const { services, runCommand } = await renderCommand(name);
    services.commands.runCommand.mockRejectedValueOnce(new DomainError('TIMEOUT', 'no reply'));

    await act(runCommand);
    await act(runCommand);

    const requestIds = services.commands.runCommand.mock.calls.map(([, , requestId]) => requestId);
    expect(requestIds).toHaveLength(2);
    expect(new Set(requestIds).size).toBe(expectedCount);
  },
);

it('says that it is offline instead of sending', async () => {
  const { services, runCommand } = await renderCommand('createGroup');
  act(() => services.connectivity.setOnline(false));

  await act(runCommand);

  expect(screen.getByText("You're offline. Reconnect to do this.")).toBeTruthy();
  expect(services.commands.runCommand).not.toHaveBeenCalled();
});
