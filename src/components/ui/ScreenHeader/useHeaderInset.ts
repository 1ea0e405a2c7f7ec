import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../../theme';

/** The distance from the top of the window to a header's buttons. */
export function useHeaderInset(): number {
  const { spacing } = useAppTheme();
  return Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
}
