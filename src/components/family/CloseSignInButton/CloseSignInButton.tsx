import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../../hooks/family/useHardwareBack';
import { useDevice } from '../../../hooks/session/useDevice';
import { useStyles } from '../../../theme';
import { IconButton } from '../../ui/IconButton/IconButton';
import { buildStyles } from './CloseSignInButton.styles';

/** Mount it before the signed-out navigator, which then gets Android's Back button first. */
export function CloseSignInButton({ disabled }: { disabled: boolean }): ReactElement {
  const styles = useStyles(buildStyles);
  const { top } = useSafeAreaInsets();
  const { returnToPreviousAccount } = useDevice();
  useHardwareBack(disabled ? undefined : returnToPreviousAccount);
  return (
    <IconButton
      icon={X}
      label="Close sign-in"
      disabled={disabled}
      onPress={returnToPreviousAccount}
      style={[styles.button, { top }]}
    />
  );
}
