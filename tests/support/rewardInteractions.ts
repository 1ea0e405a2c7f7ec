import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function rejectNextCommand(services, code, details) {
  services.commands.runCommand.mockRejectedValueOnce(new DomainError(code, code, details));
}

/** The `[name, input]` of each command sent so far. */
export function listSentCommands(services) {
  return services.commands.runCommand.mock.calls.map(([name, input]) => [name, input]);
}
