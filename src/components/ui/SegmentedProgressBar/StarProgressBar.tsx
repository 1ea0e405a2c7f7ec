import type { ReactElement } from 'react';
import { useAppTheme, useStyles } from '../../../theme';
import { ProgressBarSegment } from './ProgressBarSegment';
import { ProgressTrack, type ProgressProps } from './ProgressTrack';
import { buildStyles } from './SegmentedProgressBar.styles';

/** A thin bar with one segment, in the color of the star. */
export function StarProgressBar({ value, total, ...trackProps }: ProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const filledValue = Math.min(value, total);
  return (
    <ProgressTrack {...trackProps} value={filledValue} total={total} style={styles.thinTrack}>
      <ProgressBarSegment isFirst ratio={filledValue / total} color={colors.starOutline} />
    </ProgressTrack>
  );
}
