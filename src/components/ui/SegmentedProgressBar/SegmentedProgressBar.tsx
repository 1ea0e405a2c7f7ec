import type { ReactElement } from 'react';
import { getMemberColor, useStyles } from '../../../theme';
import { ProgressBarSegment } from './ProgressBarSegment';
import { ProgressTrack, type ProgressProps } from './ProgressTrack';
import { buildStyles } from './SegmentedProgressBar.styles';

interface ProgressSegment {
  id: string;
  value: number;
  /** The member color; `null` for a former member. */
  colorIndex: number | null;
}

interface SegmentedProgressBarProps extends Omit<ProgressProps, 'value'> {
  segments: readonly ProgressSegment[];
  /** An uncommitted amount, drawn translucent after `segments`. */
  preview?: Omit<ProgressSegment, 'id'>;
  isDimmed?: boolean;
}

export function SegmentedProgressBar({
  segments,
  total,
  preview,
  isDimmed = false,
  ...trackProps
}: SegmentedProgressBarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const filledValue = segments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <ProgressTrack
      {...trackProps}
      value={filledValue}
      total={total}
      style={isDimmed && styles.translucent}
    >
      {segments.map((segment, index) => (
        <ProgressBarSegment
          key={segment.id}
          ratio={segment.value / total}
          color={getMemberColor(segment.colorIndex)}
          isFirst={index === 0}
        />
      ))}
      {preview && preview.value > 0 && (
        <ProgressBarSegment
          isPreview
          ratio={Math.min(preview.value, total - filledValue) / total}
          color={getMemberColor(preview.colorIndex)}
          isFirst={segments.length === 0}
        />
      )}
    </ProgressTrack>
  );
}
