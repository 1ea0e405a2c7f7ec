import { useState, type ReactElement } from 'react';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useDevice } from '../../../hooks/session/useDevice';
import { Button } from '../../ui/Button/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';

const PAIRING_TEXTS = {
  message: 'Ask a parent for a new code. Entering it removes your PIN, and you keep your stars.',
  confirmLabel: 'I have a new code',
};

const SIGN_IN_TEXTS = {
  message: 'Sign in again with your email to reset it. Nothing on this device is lost.',
  confirmLabel: 'Sign in again',
};

export function ForgotPinButton(): ReactElement {
  const { openSignIn } = useDevice();
  const texts = useIsManaged() ? PAIRING_TEXTS : SIGN_IN_TEXTS;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button label="Forgot PIN?" variant="text" onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        {...texts}
        isVisible={isSheetVisible}
        title="Forgot your PIN?"
        onConfirm={openSignIn}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
