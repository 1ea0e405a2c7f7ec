import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme, useStyles } from '../../theme';
import { buildStyles } from './Checkbox.styles';

export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.indicator, isChecked && styles.checkedIndicator]}>
      {isChecked && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}
