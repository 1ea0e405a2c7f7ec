import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme } from '../../../theme';
import { useBottomInset } from '../FloatingTabBar/useBottomPadding';
import { useHeaderInset } from '../ScreenHeader/useHeaderInset';

/** Keeps the toast clear of the system bars, the keyboard and the screen's fixed controls. */
export function useToastMargin(): ViewStyle {
  const { sizes, spacing } = useAppTheme();
  const { position, offset } = useToastPlacement();
  const topInset = useSafeAreaInsets().top;
  const headerInset = useHeaderInset();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  switch (position) {
    case 'top':
      return { marginTop: topInset + spacing.sm };
    case 'header':
      return {
        marginTop: headerInset - spacing.xs,
        marginHorizontal: spacing.screenMargin + sizes.touchTarget + spacing.xs,
      };
    case 'bottom':
      return { marginBottom: keyboardHeight + Math.max(offset, bottomInset) + spacing.sm };
  }
}
