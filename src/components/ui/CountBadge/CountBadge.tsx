import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './CountBadge.styles';

interface CountBadgeProps {
  /** A string, such as "50+", is shown unchanged. */
  count: number | string;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

/** Builds the accessibility label of a control that shows a `CountBadge`. */
export function appendBadgeCount(label: string, count: number | string): string {
  return count === 0 ? label : `${label}, ${count} new`;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  if (count === 0) return null;
  const isOverMax = typeof count === 'number' && count > MAX_DISPLAYED_COUNT;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="footnote" tone="onSolid" allowFontScaling={false} style={styles.count}>
        {isOverMax ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
