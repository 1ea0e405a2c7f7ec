import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles, DIAMETER } from './ProgressRing.styles';

interface ProgressRingProps {
  completedCount: number;
  totalCount: number;
}

const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ completedCount, totalCount }: ProgressRingProps): ReactElement {
  const { colors, durationsMs } = useAppTheme();
  const styles = useStyles(buildStyles);
  const completedRatio = totalCount > 0 ? Math.min(completedCount / totalCount, 1) : 0;
  const animatedRatio = useDerivedValue(() =>
    withTiming(completedRatio, { duration: durationsMs.slow }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.value),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${completedCount} of ${totalCount} done`}
      style={styles.container}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.tintSurface} />
        <Circle cx={CENTER} cy={CENTER} r={CENTER - STROKE_WIDTH} fill={colors.surface} />
        <AnimatedCircle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors.primaryBright}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
      </Svg>
      <View style={styles.labels}>
        <AppText
          variant={totalCount < 10 ? 'heading' : 'bodyStrong'}
          tone="onTint"
          allowFontScaling={false}
        >{`${completedCount}/${totalCount}`}</AppText>
        <AppText
          variant="footnote"
          tone="secondary"
          allowFontScaling={false}
          style={styles.caption}
        >
          done
        </AppText>
      </View>
    </View>
  );
}
