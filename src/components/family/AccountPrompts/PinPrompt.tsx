import { useEffect, type ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useDevice } from '../../../hooks/session/useDevice';
import { Button } from '../../ui/Button/Button';
import { OverlayPortal } from '../../ui/OverlayHost/OverlayPortal';
import { ForgotPinButton } from '../PinEntry/ForgotPinButton';
import { PinCheck } from '../PinEntry/PinCheck';
import { PinSetup } from '../PinEntry/PinSetup';

export interface PinRequest {
  type: 'choose' | 'confirm';
  /** Only its first call counts. */
  onFinish(isCompleted: boolean): void;
}

export function PinPrompt({ type, onFinish }: PinRequest): ReactElement {
  const completePrompt = (): void => onFinish(true);
  const cancelPrompt = (): void => onFinish(false);
  // A lock or a switch removes the prompt, and its caller must not keep waiting.
  useEffect(() => () => onFinish(false), [onFinish]);

  return (
    <OverlayPortal onRequestClose={cancelPrompt}>
      {type === 'choose' ? (
        <PinSetup onSaved={completePrompt} onBack={cancelPrompt} />
      ) : (
        <PinCheck
          title="Is it you?"
          onVerified={completePrompt}
          onBack={cancelPrompt}
          footer={<ForgotPinButton />}
        />
      )}
    </OverlayPortal>
  );
}

/** Completes a sign-in on a shared device. The only other way out of it is to sign out. */
export function RequiredPinPrompt(): ReactElement {
  const { activeSession, signOut } = useDevice();
  const cancellation = useAsyncAction(() => signOut(activeSession));
  return (
    <OverlayPortal onRequestClose={() => undefined}>
      <PinSetup
        footer={
          <Button
            label="Sign out instead"
            variant="text"
            isLoading={cancellation.isRunning}
            onPress={cancellation.run}
          />
        }
      />
    </OverlayPortal>
  );
}
