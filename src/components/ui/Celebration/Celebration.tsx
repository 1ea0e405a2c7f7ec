import { useEffect, useEffectEvent, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { EmojiTile } from '../EmojiTile/EmojiTile';
import { OverlayPortal } from '../OverlayHost/OverlayPortal';
import { buildStyles } from './Celebration.styles';
import { ConfettiParticle, PARTICLE_COUNT } from './ConfettiParticle';

interface CelebrationContent {
  emoji: string;
  title: string;
  message?: string;
}

interface CelebrationProps extends CelebrationContent {
  /** Called when the animation ends; the parent then unmounts this component. */
  onFinish: () => void;
}

const DURATION_MS = 2400;

/** Plays once when mounted, above every screen, without blocking touches. */
export function Celebration({ onFinish, ...content }: CelebrationProps): ReactElement {
  useAnnouncement([content.title, content.message]);
  const handleTimeout = useEffectEvent(onFinish);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <OverlayPortal>
      <CelebrationAnimation {...content} />
    </OverlayPortal>
  );
}

function CelebrationAnimation({ emoji, title, message }: CelebrationContent): ReactElement {
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: DURATION_MS, easing: Easing.linear });
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.05, 0.9, 1], [0, 1, 1, 0]),
  }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.value, [0, 0.07, 0.12, 1], [0.6, 1.06, 1, 1]) }],
  }));

  return (
    <Animated.View style={[styles.overlay, !isMotionReduced && fadeStyle]}>
      {!isMotionReduced &&
        Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <ConfettiParticle key={index} index={index} progress={progress} />
        ))}
      <Animated.View style={[styles.card, !isMotionReduced && cardStyle]}>
        <EmojiTile emoji={emoji} size="large" />
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="secondary" isCentered>
            {message}
          </AppText>
        )}
      </Animated.View>
    </Animated.View>
  );
}
