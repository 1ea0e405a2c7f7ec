import type {
  CommandInput,
  CommandName,
  CommandResolution,
  CommandResult,
} from '@tallystar/domain';

/** Rejects only with DomainError. */
export interface CommandService {
  /**
   * With a `requestId` it makes one attempt, which the caller can repeat without effect. Without
   * one, it repeats the command itself after a lost reply. After `deadline`, a time on the device's
   * clock, the server answers COMMAND_EXPIRED, whether or not an earlier attempt ran.
   */
  runCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    requestId?: string,
    deadline?: number,
  ): Promise<CommandResult<Name>>;
  /** Reads the outcome of `requestId` from its receipt, and makes that outcome final. */
  resolveCommand(requestId: string): Promise<CommandResolution>;
}
