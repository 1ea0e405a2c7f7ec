import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it after a save, before navigating away. */
  allowLeaving(): void;
}

const UNSAVED_TEXTS = {
  title: 'Discard changes?',
  message: "What you changed here won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
const SAVING_TEXTS = {
  title: 'Still saving',
  message: 'If you leave now and it fails, your changes are lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

/** Asks before a screen with unsaved edits closes, by any back button or gesture. */
export function useDiscardGuard(
  isDirty: boolean,
  isSaving = false,
  texts?: { title: string; message: string },
): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A reset follows the loss of the membership, so the edits can no longer be saved.
    if (isLeavingAllowedRef.current || action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    discardSheet: (
      <ConfirmSheet
        isVisible={blockedAction !== null}
        {...(isSaving ? SAVING_TEXTS : UNSAVED_TEXTS)}
        {...texts}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
