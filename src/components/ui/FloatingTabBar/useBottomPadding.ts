import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../../theme';

interface FloatingControls {
  hasTabBar?: boolean;
  hasFloatingButton?: boolean;
}

/** The distance from the bottom of the window to the lowest control. */
export function useBottomInset(): number {
  const { spacing } = useAppTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The padding that keeps the end of a list clear of the home indicator and floating controls. */
export function useBottomPadding({
  hasTabBar = false,
  hasFloatingButton = false,
}: FloatingControls = {}): number {
  const { sizes, spacing } = useAppTheme();
  const tabBarHeight = hasTabBar ? sizes.tabBar : 0;
  const floatingButtonHeight = hasFloatingButton ? sizes.floatingButton + spacing.md : 0;
  return useBottomInset() + tabBarHeight + floatingButtonHeight + spacing.md;
}
