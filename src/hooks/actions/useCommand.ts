import {
  isTransientError,
  type CommandInput,
  type CommandName,
  type CommandResult,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';
import type { StarCommandName } from '../../redux/starTransfers/starTransfersSlice';
import { createClientId } from '../../services/common/createClientId';
import { useServices } from '../common/useServices';
import { useAsyncAction, type ActionOptions, type AsyncAction } from './useAsyncAction';

// Repeating one of these under a new id would create a duplicate. The other commands set a state,
// and an old id would replay an old result when the user means to set that state again.
const CREATING_COMMANDS: CommandName[] = ['createGroup', 'addTask', 'addReward'];

/** Runs a command that moves no stars. The others go through `useStarTransfer`. */
export function useCommand<Name extends Exclude<CommandName, StarCommandName>>(
  name: Name,
  options: Pick<ActionOptions, 'errorDisplay'> = {},
): AsyncAction<[input: CommandInput<Name>], CommandResult<Name>> {
  const { commands } = useServices();
  const unconfirmedRequestRef = useRef<{ input: unknown; requestId: string } | null>(null);

  return useAsyncAction(
    async (input: CommandInput<Name>) => {
      const unconfirmedRequest = unconfirmedRequestRef.current;
      const requestId =
        unconfirmedRequest && isDeepEqual(unconfirmedRequest.input, input)
          ? unconfirmedRequest.requestId
          : createClientId();
      unconfirmedRequestRef.current = null;
      try {
        return await commands.runCommand(name, input, requestId);
      } catch (error) {
        if (isTransientError(error) && CREATING_COMMANDS.includes(name)) {
          unconfirmedRequestRef.current = { input, requestId };
        }
        throw error;
      }
    },
    { ...options, requiresConnection: true },
  );
}
