import type { ReactElement, ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  errorTone?: 'danger' | 'warning';
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  errorTone = 'danger',
  children,
}: ConfirmSheetProps): ReactElement {
  // Above the keyboard, a small phone has no room for both buttons and a field.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  // Closing during the request would look like a cancellation and would hide its error.
  function closeUnlessLoading(): void {
    if (!isLoading) onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeUnlessLoading}
      footer={
        <>
          {!!error && <Notice tone={errorTone} text={error} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          {!isKeyboardVisible && (
            <Button label={cancelLabel} variant="outline" disabled={isLoading} onPress={onClose} />
          )}
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
