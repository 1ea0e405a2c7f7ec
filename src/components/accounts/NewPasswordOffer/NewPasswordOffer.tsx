import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';

/** Opens once, when mounted. Explains why the first sign-in by link invalidated the password. */
export function NewPasswordOffer({ onAccept }: { onAccept(): void }): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Set a new password?"
      message="You've just confirmed your email for the first time. In case someone else signed up with it, we turned off the old password and signed out other devices. Sign-in links always work."
      confirmLabel="Set a password"
      cancelLabel="Not now"
      onConfirm={() => {
        setIsVisible(false);
        onAccept();
      }}
      onClose={() => setIsVisible(false)}
    />
  );
}
