import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './CheckIndicator.styles';

interface CheckIndicatorProps {
  isChecked: boolean;
  isDimmed?: boolean;
}

export function CheckIndicator({ isChecked, isDimmed = false }: CheckIndicatorProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.indicator, isChecked && styles.checked, isDimmed && styles.dimmed]}>
      {isChecked && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}
