import type { CommandInput, CommandName, CommandResult } from '@tallystar/domain';
import type { EmulatorBackend } from '../emulatorBackend';

/** A member who acts in a group at the time `now`. */
export interface Actor {
  backend: EmulatorBackend;
  groupId: string;
  userId: string;
  now: number;
}

export type ActorFactory = (userId: string, now: number) => Actor;

export function runGroupCommand<Name extends CommandName>(
  { backend, groupId, userId, now }: Actor,
  name: Name,
  input: Omit<CommandInput<Name>, 'groupId'>,
): Promise<CommandResult<Name>> {
  return backend.runCommand(userId, name, { ...input, groupId } as CommandInput<Name>, { now });
}
