import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../../theme';

/** The distance from the bottom of the window to the lowest control. */
export function useBottomInset(): number {
  const { spacing } = useAppTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The padding that keeps the end of a list clear of the home indicator and the tab bar. */
export function useBottomPadding({ hasTabBar = false } = {}): number {
  const { sizes, spacing } = useAppTheme();
  const tabBarHeight = hasTabBar ? sizes.tabBar : 0;
  return useBottomInset() + tabBarHeight + spacing.md;
}
