import type { ReactElement, ReactNode } from 'react';
import {
  useLateSuccessEffect,
  type CommandState,
} from '../../../hooks/actions/useLateSuccessEffect';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Notice } from '../../ui/Notice/Notice';
import { SubmitButton } from '../SubmitButton/SubmitButton';

interface CommandFormSheetProps {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  /** A `useCommand` result with the `inline` error display. */
  command: CommandState;
  /** Keeps the progress indicator after the command's reply. */
  isWaiting?: boolean;
  /** Set it while a field shows the command's error. */
  isErrorHidden?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form that shows its command's progress and error, and is disabled offline. */
export function CommandFormSheet({
  submitLabel,
  command,
  isWaiting = false,
  isErrorHidden = false,
  onSubmit,
  onClose,
  ...sheetProps
}: CommandFormSheetProps): ReactElement {
  const isOutcomeUnknown = command.error?.code === 'OUTCOME_UNKNOWN';
  useAnnouncement(isOutcomeUnknown ? [command.errorMessage] : []);

  function closeUnlessRunning(): void {
    if (!command.isRunning) {
      command.clearError();
      onClose();
    }
  }
  useLateSuccessEffect(command, closeUnlessRunning);

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeUnlessRunning}
      footer={
        <>
          {isOutcomeUnknown && !!command.errorMessage && (
            <Notice tone="warning" text={command.errorMessage} />
          )}
          <SubmitButton
            label={submitLabel}
            isLoading={command.isRunning || isWaiting}
            errorMessage={isErrorHidden || isOutcomeUnknown ? undefined : command.errorMessage}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}
