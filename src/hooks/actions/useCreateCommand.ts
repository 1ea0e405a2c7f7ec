import type { CommandInput, CommandResult } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { CommandRequest, OtherCommandName } from '../../redux/outbox/outboxEntry';
import { resumeCommand, startCommand, unwrapOutcome } from '../../redux/outbox/startCommand';
import { useAppDispatch } from '../common/storeHooks';
import { useAsyncAction, type ActionOptions } from './useAsyncAction';
import type { CommandAction, UnconfirmedRun } from './useCommand';
import { useLateOutcome } from './useLateOutcome';

/** Builds the command that changes the document of `result` from `savedInput` to `input`. */
type EditBuilder<Name extends OtherCommandName> = (
  input: CommandInput<Name>,
  result: CommandResult<Name>,
  savedInput: CommandInput<Name>,
) => CommandRequest<OtherCommandName>;

interface CreateAction<Name extends OtherCommandName> extends CommandAction<Name> {
  /** True while an earlier save may have created the document. */
  hasUnconfirmedSave: boolean;
  /** Makes the next save create another document. */
  reset(): void;
}

/**
 * As `useCommand`, for a form that creates one document. When a save without a reply turns out to
 * have created it, the next save edits that document.
 */
export function useCreateCommand<Name extends OtherCommandName>(
  name: Name,
  buildEdit: EditBuilder<Name>,
  { errorDisplay }: Pick<ActionOptions, 'errorDisplay'> = {},
): CreateAction<Name> {
  const dispatch = useAppDispatch();
  const [unconfirmedSave, setUnconfirmedSave] = useState<UnconfirmedRun<Name> | null>(null);

  async function createDocument(input: CommandInput<Name>): Promise<CommandResult<Name>> {
    const request = { name, input } as CommandRequest<OtherCommandName>;
    const outcome = await dispatch(startCommand<CommandResult<Name>>({ type: 'command', request }));
    setUnconfirmedSave(outcome.status === 'unconfirmed' ? { input, command: outcome } : null);
    return unwrapOutcome(outcome);
  }

  async function repeatSave(
    earlierSave: UnconfirmedRun<Name>,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>> {
    const earlierOutcome = await dispatch(resumeCommand(earlierSave.command));
    if (earlierOutcome.status === 'failed') {
      return createDocument(input);
    }
    const result = unwrapOutcome(earlierOutcome);
    if (!isDeepEqual(input, earlierSave.input)) {
      const request = buildEdit(input, result, earlierSave.input);
      unwrapOutcome(await dispatch(startCommand({ type: 'command', request })));
    }
    setUnconfirmedSave(null);
    return result;
  }

  const action = useAsyncAction(
    (input: CommandInput<Name>) =>
      unconfirmedSave ? repeatSave(unconfirmedSave, input) : createDocument(input),
    { errorDisplay, requiresConnection: true },
  );
  const { hasLateSuccess } = useLateOutcome(unconfirmedSave?.command.entryId, action.clearError);

  return {
    ...action,
    hasLateSuccess,
    hasUnconfirmedSave: unconfirmedSave !== null,
    reset: () => setUnconfirmedSave(null),
  };
}
