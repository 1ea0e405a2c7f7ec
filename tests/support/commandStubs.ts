import { DomainError } from '@tallystar/domain';

export function rejectNextCommand(services, code, details) {
  services.commands.runCommand.mockRejectedValueOnce(new DomainError(code, code, details));
}

/** The `[name, input]` of each command sent so far. */
export function listSentCommands(services) {
  return services.commands.runCommand.mock.calls.map(([name, input]) => [name, input]);
}
