import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIdleTimer } from '../../../hooks/family/useIdleTimer';
import { UserActivityContext } from '../../../hooks/ui/userActivityContext';
import { isPinMissing, type Device } from '../../../redux/device/deviceState';
import { useStyles } from '../../../theme';
import { buildStyles } from './IdleLock.styles';

interface IdleLockProps {
  device: Device;
  children: ReactNode;
}

/** Locks the active account after a while without a touch or typing in `children`. */
export function IdleLock({ device, children }: IdleLockProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { activeAccount, isLocked, lockIdleAccount } = device;
  const canLock =
    !!activeAccount && (activeAccount.pin?.isAutoLockEnabled ?? isPinMissing(activeAccount));
  const recordUse = useIdleTimer(canLock && !isLocked, lockIdleAccount);

  function observeTouch(): boolean {
    recordUse();
    return false;
  }

  return (
    <View testID="idle-lock" onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
      <UserActivityContext value={recordUse}>{children}</UserActivityContext>
    </View>
  );
}
