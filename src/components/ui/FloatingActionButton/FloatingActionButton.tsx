import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { useBottomPadding } from '../FloatingTabBar/useBottomPadding';
import { buildStyles } from './FloatingActionButton.styles';

interface FloatingActionButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** The add button of a tab screen, positioned above the `FloatingTabBar`. */
export function FloatingActionButton({ label, onPress }: FloatingActionButtonProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const bottom = useBottomPadding({ hasTabBar: true });
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Plus size={sizes.floatingButton / 2} color={colors.onPrimary} />
    </AppPressable>
  );
}
