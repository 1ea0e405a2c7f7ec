import { DomainError } from '@tallystar/domain';

export function rejectNextCommand(services, code, details) {
  services.commands.runCommand.mockRejectedValueOnce(new DomainError(code, code, details));
}

/** The `[name, input]` of each command sent so far. */
export function listSentCommands(services) {
  return services.commands.runCommand.mock.calls.map(([name, input]) => [name, input]);
}

export function listRequestIds(services) {
  return services.commands.runCommand.mock.calls.map(([, , requestId]) => requestId);
}

/** Loses the reply to every command from now on. */
export function dropCommandReplies(services) {
  services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'no reply'));
}
