import type { CommandInput } from '@tallystar/domain';
import type { StarCommandName } from '../../redux/starTransfers/starTransfersSlice';
import {
  selectUnresolvedTransfer,
  startStarTransfer,
  type TransferOutcome,
} from '../../redux/starTransfers/starTransferThunks';
import { showToast } from '../../toast/showToast';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useOfflineReason } from '../common/useConnectivity';
import { useActionError, type ActionErrorState, type ErrorDisplay } from './useActionError';

interface TransferOptions {
  /** The id of the enrollment, reward or redemption. */
  subjectId: string;
  /** The task's or reward's title. */
  title: string;
  errorDisplay?: ErrorDisplay;
}

interface StarTransferAction<Name extends StarCommandName> extends ActionErrorState {
  run(input: CommandInput<Name>): Promise<TransferOutcome>;
  isRunning: boolean;
  /** Why the control is disabled: no connection, or an earlier attempt is still unconfirmed. */
  disabledReason: string | undefined;
}

/** Runs a command that moves stars. One without a reply is retried until its outcome is known. */
export function useStarTransfer<Name extends StarCommandName>(
  name: Name,
  { subjectId, title, errorDisplay }: TransferOptions,
): StarTransferAction<Name> {
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const status = useAppSelector(state => selectUnresolvedTransfer(state, subjectId)?.status);
  const { reportError, ...errorState } = useActionError(errorDisplay);
  const isUnconfirmed = status === 'unconfirmed' || status === 'retrying';

  return {
    ...errorState,
    isRunning: status === 'sending',
    disabledReason:
      offlineReason ?? (isUnconfirmed ? 'Checking whether that went through…' : undefined),
    async run(input) {
      errorState.clearError();
      const outcome = await dispatch(startStarTransfer({ name, input, subjectId, title }));
      if (outcome.status === 'failed') {
        reportError(outcome.error);
      }
      if (outcome.status === 'unconfirmed') {
        showToast({
          tone: 'warning',
          title: "We can't tell yet if that went through",
          message: "We'll keep checking and let you know. It won't be counted twice.",
        });
      }
      return outcome;
    },
  };
}
