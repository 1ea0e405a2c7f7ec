import type { ComponentProps, ReactElement } from 'react';
import {
  useLateSuccessEffect,
  type CommandState,
} from '../../../hooks/actions/useLateSuccessEffect';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';

interface CommandConfirmSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isVisible' | 'isLoading' | 'error' | 'errorTone'
> {
  /** A `useCommand` result with the `inline` error display. */
  command: CommandState;
}

// The command has not failed, and can no longer be cancelled.
const UNKNOWN_OUTCOME_PROPS = { errorTone: 'warning', cancelLabel: 'OK' } as const;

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
  useAnnouncement(isOutcomeUnknown ? [command.errorMessage] : []);

  function closeSheet(): void {
    command.clearError();
    onClose();
  }
  useLateSuccessEffect(command, closeSheet);

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isLoading={command.isRunning}
      isConfirmDisabled={isConfirmDisabled || !!offlineReason}
      error={offlineReason && !isOutcomeUnknown ? offlineReason : command.errorMessage}
      {...(isOutcomeUnknown && UNKNOWN_OUTCOME_PROPS)}
      onClose={closeSheet}
    />
  );
}
