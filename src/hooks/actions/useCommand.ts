import type { CommandInput, CommandResult } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { CommandRequest, OtherCommandName } from '../../redux/outbox/outboxEntry';
import {
  resumeCommand,
  startCommand,
  unwrapOutcome,
  type UnconfirmedCommand,
} from '../../redux/outbox/startCommand';
import { useAppDispatch } from '../common/storeHooks';
import { useAsyncAction, type ActionOptions, type AsyncAction } from './useAsyncAction';
import { useLateOutcome } from './useLateOutcome';

export interface CommandAction<Name extends OtherCommandName> extends AsyncAction<
  [input: CommandInput<Name>],
  CommandResult<Name>
> {
  /** True while the screen shows that a run that ended with OUTCOME_UNKNOWN has succeeded. */
  hasLateSuccess: boolean;
}

export interface UnconfirmedRun<Name extends OtherCommandName> {
  input: CommandInput<Name>;
  command: UnconfirmedCommand<CommandResult<Name>>;
}

/**
 * Runs a command that needs a connection and moves no stars. The outbox repeats it after a lost
 * reply. If that takes too long, `run` fails with OUTCOME_UNKNOWN and the outbox continues.
 */
export function useCommand<Name extends OtherCommandName>(
  name: Name,
  { errorDisplay }: Pick<ActionOptions, 'errorDisplay'> = {},
): CommandAction<Name> {
  const dispatch = useAppDispatch();
  const [unconfirmedRun, setUnconfirmedRun] = useState<UnconfirmedRun<Name> | null>(null);

  const action = useAsyncAction(
    async (input: CommandInput<Name>) => {
      const request = { name, input } as CommandRequest<OtherCommandName>;
      // In a form that stayed open, the same input asks for the earlier outcome, not a second run.
      const isRepeat = errorDisplay === 'inline' && isDeepEqual(unconfirmedRun?.input, input);
      const outcome = await dispatch(
        isRepeat && unconfirmedRun
          ? resumeCommand(unconfirmedRun.command)
          : startCommand<CommandResult<Name>>({ type: 'command', request }),
      );
      setUnconfirmedRun(outcome.status === 'unconfirmed' ? { input, command: outcome } : null);
      return unwrapOutcome(outcome);
    },
    { errorDisplay, requiresConnection: true },
  );
  const { hasLateSuccess } = useLateOutcome(unconfirmedRun?.command.entryId, action.clearError);

  return {
    ...action,
    hasLateSuccess,
    clearError() {
      setUnconfirmedRun(null);
      action.clearError();
    },
  };
}
