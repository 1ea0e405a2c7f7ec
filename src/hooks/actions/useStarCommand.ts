import type { CommandInput, CommandResult } from '@tallystar/domain';
import type { CommandRequest, StarCommandName } from '../../redux/outbox/outboxEntry';
import { selectPendingStarCommand } from '../../redux/outbox/outboxSelectors';
import { startCommand, type CommandOutcome } from '../../redux/outbox/startCommand';
import { useAppSelector, useAppStore } from '../common/storeHooks';
import { useOfflineReason } from '../common/useConnectivity';
import { useActionError, type ActionErrorState, type ErrorDisplay } from './useActionError';

interface StarCommandSubject {
  /** The id of the enrollment, membership, reward or redemption. A batch has several. */
  subjectId: string | string[];
  /** The task's or reward's title, or the member's name. */
  title: string;
}

/** `ignored` means that the subject already has a pending command, so nothing was sent. */
export type StarCommandOutcome<Name extends StarCommandName = StarCommandName> =
  CommandOutcome<CommandResult<Name>> | { status: 'ignored' };

export interface StarCommandAction<Name extends StarCommandName> extends ActionErrorState {
  /** Never rejects. The screen shows the later result of an `unconfirmed` command. */
  run(input: CommandInput<Name>, subject?: StarCommandSubject): Promise<StarCommandOutcome<Name>>;
  isRunning: boolean;
  /** Why the control is disabled: no connection, or an earlier attempt is still unconfirmed. */
  disabledReason: string | undefined;
}

/** Runs a command that moves stars. One without a reply is repeated until its outcome is known. */
export function useStarCommand<Name extends StarCommandName>(
  name: Name,
  { errorDisplay, ...defaultSubject }: StarCommandSubject & { errorDisplay?: ErrorDisplay },
): StarCommandAction<Name> {
  const store = useAppStore();
  const offlineReason = useOfflineReason();
  const { showError, ...errorState } = useActionError(errorDisplay);
  const progress = useAppSelector(state => {
    const entry = selectPendingStarCommand(state, [defaultSubject.subjectId].flat());
    return entry && (entry.isAwaited ? 'running' : 'unconfirmed');
  });

  return {
    ...errorState,
    isRunning: progress === 'running',
    disabledReason:
      offlineReason ??
      (progress === 'unconfirmed' ? 'Checking whether that went through…' : undefined),
    async run(input, { subjectId, title } = defaultSubject) {
      const subjectIds = [subjectId].flat();
      if (selectPendingStarCommand(store.getState(), subjectIds)) {
        return { status: 'ignored' };
      }
      errorState.clearError();
      const request = { name, input } as CommandRequest<StarCommandName>;
      const outcome = await store.dispatch(
        startCommand<CommandResult<Name>>({ type: 'starCommand', request, title, subjectIds }),
      );
      if (outcome.status === 'failed') {
        showError(outcome.error);
      }
      return outcome;
    },
  };
}
