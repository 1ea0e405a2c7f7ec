import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme, useStyles } from '../../../theme';
import { Card } from '../Card/Card';
import { buildStyles } from './ListSkeleton.styles';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { durationsMs, opacities } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.value = withRepeat(
      withTiming(opacities.disabled, { duration: durationsMs.slow }),
      -1,
      true,
    );
  }, [durationsMs, isMotionReduced, opacities, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.titleLine]} />
              <View style={[styles.block, styles.subtitleLine]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}
