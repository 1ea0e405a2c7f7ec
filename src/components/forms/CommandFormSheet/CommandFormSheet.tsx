import type { ReactElement, ReactNode } from 'react';
import type { ActionErrorState } from '../../../hooks/actions/useActionError';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { SubmitButton } from '../SubmitButton/SubmitButton';

interface CommandFormSheetProps {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  /** A `useCommand` result with the `inline` error display. */
  command: ActionErrorState & { isRunning: boolean };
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
  function closeUnlessRunning(): void {
    if (!command.isRunning) {
      command.clearError();
      onClose();
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeUnlessRunning}
      footer={
        <SubmitButton
          label={submitLabel}
          isLoading={command.isRunning || isWaiting}
          errorMessage={isErrorHidden ? undefined : command.errorMessage}
          onPress={onSubmit}
        />
      }
    />
  );
}
