import type { ComponentProps, ReactElement } from 'react';
import type { ActionErrorState } from '../../../hooks/actions/useActionError';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';

interface CommandConfirmSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isVisible' | 'isLoading' | 'error'
> {
  /** A `useCommand` result with the `inline` error display. */
  command: ActionErrorState & { isRunning: boolean };
}

/** A confirmation that shows its command's progress and error, and is disabled offline. Open while mounted. */
export function CommandConfirmSheet({
  command,
  isConfirmDisabled,
  onClose,
  ...sheetProps
}: CommandConfirmSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  // The offline reason would suggest that a command in flight has not run.
  const isOutcomeUnknown = command.error?.code === 'OUTCOME_UNKNOWN';
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isLoading={command.isRunning}
      isConfirmDisabled={isConfirmDisabled || !!offlineReason}
      error={offlineReason && !isOutcomeUnknown ? offlineReason : command.errorMessage}
      onClose={() => {
        command.clearError();
        onClose();
      }}
    />
  );
}
