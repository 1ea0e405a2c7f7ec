import type { CommandInput, CommandName, CommandResult } from '@tallystar/domain';

export interface CommandService {
  /** Throws only DomainError. Pass the earlier `requestId` to repeat a command without effect. */
  runCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    requestId?: string,
  ): Promise<CommandResult<Name>>;
}
