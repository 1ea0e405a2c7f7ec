import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './SegmentedProgressBar.styles';

interface ProgressBarSegmentProps {
  ratio: number;
  color: string;
  isFirst: boolean;
  isPreview?: boolean;
}

/** The gap is part of a segment's width, so it would hide a segment narrower than this. */
const MIN_RATIO_FOR_GAP = 0.02;

export function ProgressBarSegment({
  ratio,
  color,
  isFirst,
  isPreview = false,
}: ProgressBarSegmentProps): ReactElement {
  const duration = useAppTheme().durationsMs.slow;
  const styles = useStyles(buildStyles);
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    animatedRatio.value = withTiming(ratio, { duration });
  }, [animatedRatio, duration, ratio]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.value * 100}%` }));

  return (
    <Animated.View testID={isPreview ? 'progress-preview' : undefined} style={widthStyle}>
      <View
        style={[
          styles.segment,
          !isFirst && ratio >= MIN_RATIO_FOR_GAP && styles.segmentGap,
          isPreview && styles.translucent,
          { backgroundColor: color },
        ]}
      />
    </Animated.View>
  );
}
