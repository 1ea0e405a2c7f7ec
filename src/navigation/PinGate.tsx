import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { RequiredPinPrompt } from '../components/family/AccountPrompts/PinPrompt';
import { isPinMissing, type DeviceAccount } from '../redux/device/deviceState';
import { LockScreen } from '../screens/Session/Lock/LockScreen';

interface PinGateProps {
  account: DeviceAccount;
  isLocked: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` once the account is unlocked. A later lock hides them and ends their effects,
 * but keeps their state, so that unsaved input survives it.
 */
export function PinGate({ account, isLocked, children }: PinGateProps): ReactElement {
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  return (
    <>
      {hasBeenUnlocked && <Activity mode={isLocked ? 'hidden' : 'visible'}>{children}</Activity>}
      {isLocked && <LockScreen />}
      {isPinMissing(account) && <RequiredPinPrompt />}
    </>
  );
}
