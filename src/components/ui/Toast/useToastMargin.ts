import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme } from '../../../theme';
import { useBottomInset } from '../FloatingTabBar/useBottomPadding';

/** Keeps the toast clear of the system bars, the keyboard and the screen's fixed controls. */
export function useToastMargin(): ViewStyle {
  const { spacing } = useAppTheme();
  const { position, offset } = useToastPlacement();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  return position === 'top'
    ? { marginTop: topInset + offset + spacing.sm }
    : { marginBottom: keyboardHeight + Math.max(offset, bottomInset) + spacing.sm };
}
