import { useState, type ReactElement } from 'react';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { Button } from '../../../components/ui/Button/Button';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';

export function DisablePasswordButton({ code }: { code: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signIn = useAsyncAction(useSignInActions().signInWithCode, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });

  return (
    <>
      <Button
        label="Continue without a password"
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CommandConfirmSheet
          title="Turn off your password?"
          message="It stops working, and your other devices are signed out. You can always sign in with a link, or set a new password in Profile."
          confirmLabel="Turn it off and sign in"
          command={signIn}
          onConfirm={() => signIn.run(code, { shouldDisablePassword: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
