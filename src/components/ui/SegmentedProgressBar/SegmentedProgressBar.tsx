import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { ProgressBarSegment } from './ProgressBarSegment';
import { buildStyles } from './SegmentedProgressBar.styles';

interface ProgressSegment {
  id: string;
  value: number;
  /** The member color; `null` for a former member. */
  colorIndex: number | null;
}

interface SegmentedProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  segments: readonly ProgressSegment[];
  total: number;
  /** An uncommitted amount, drawn translucent after `segments`. */
  preview?: Omit<ProgressSegment, 'id'>;
  isOnTint?: boolean;
  isDimmed?: boolean;
}

export function SegmentedProgressBar({
  label,
  segments,
  total,
  preview,
  isOnTint = false,
  isDimmed = false,
}: SegmentedProgressBarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const filledValue = segments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={filledValue}
      aria-valuetext={`${formatNumber(filledValue)} of ${formatNumber(total)}`}
      style={[styles.track, isOnTint && styles.trackOnTint, isDimmed && styles.translucent]}
    >
      {segments.map((segment, index) => (
        <ProgressBarSegment
          key={segment.id}
          ratio={segment.value / total}
          colorIndex={segment.colorIndex}
          isFirst={index === 0}
        />
      ))}
      {preview && preview.value > 0 && (
        <ProgressBarSegment
          isPreview
          ratio={Math.min(preview.value, total - filledValue) / total}
          colorIndex={preview.colorIndex}
          isFirst={segments.length === 0}
        />
      )}
    </View>
  );
}
