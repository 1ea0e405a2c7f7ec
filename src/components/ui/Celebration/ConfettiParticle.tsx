import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getMemberColor, useAppTheme, useStyles } from '../../../theme';
import { StarIcon } from '../StarIcon/StarIcon';
import { buildStyles } from './Celebration.styles';

interface ConfettiParticleProps {
  index: number;
  progress: SharedValue<number>;
}

export const PARTICLE_COUNT = 48;

// Successive multiples of the golden angle spread the particles evenly without randomness.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MIN_BURST_RADIUS = 110;
const MAX_BURST_RADIUS = 280;
const LAUNCH_HEIGHT = 80;
const FALL_DISTANCE = 300;

export function ConfettiParticle({ index, progress }: ConfettiParticleProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const radius = interpolate(index, [0, PARTICLE_COUNT], [MIN_BURST_RADIUS, MAX_BURST_RADIUS]);
  const burstX = Math.cos(index * GOLDEN_ANGLE) * radius;
  const burstY = Math.sin(index * GOLDEN_ANGLE) * radius - LAUNCH_HEIGHT;
  const isStar = index % 3 === 0;

  const motionStyle = useAnimatedStyle(() => {
    const burstProgress = 1 - (1 - progress.value) ** 6;
    return {
      opacity: interpolate(progress.value, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: burstX * burstProgress },
        { translateY: burstY * burstProgress + FALL_DISTANCE * progress.value ** 2 },
        { rotate: `${burstX * 4 * progress.value}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, motionStyle]}>
      {isStar ? (
        <StarIcon size={sizes.iconLarge} />
      ) : (
        <View style={[styles.confetti, { backgroundColor: getMemberColor(index) }]} />
      )}
    </Animated.View>
  );
}
