import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './SegmentedProgressBar.styles';

export interface ProgressProps {
  /** Names the bar for screen readers. */
  label: string;
  value: number;
  total: number;
  isOnTint?: boolean;
}

interface ProgressTrackProps extends ProgressProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ProgressTrack({
  label,
  value,
  total,
  isOnTint = false,
  style,
  children,
}: ProgressTrackProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      aria-valuetext={`${formatNumber(value)} of ${formatNumber(total)}`}
      style={[styles.track, isOnTint && styles.trackOnTint, style]}
    >
      {children}
    </View>
  );
}
