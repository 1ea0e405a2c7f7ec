import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { CompletionStatus } from '../../../hooks/tasks/completionStatus';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { TAP_GUARD_DURATION_MS } from '../../ui/TapGuard/TapGuard';
import { buildStyles } from './CompletionCircle.styles';

interface CompletionCircleProps {
  taskTitle: string;
  status: CompletionStatus;
  isExpanded: boolean;
  isLoading: boolean;
  disabled: boolean;
  onPress(): void;
}

const APPEARANCES: Record<
  CompletionStatus,
  { icon: LucideIcon; tone: TextTone; labelPrefix: string }
> = {
  needsChecklist: { icon: ListChecks, tone: 'primary', labelPrefix: 'Checklist of' },
  needsPhoto: { icon: Camera, tone: 'primary', labelPrefix: 'Take a photo to finish' },
  ready: { icon: Check, tone: 'secondary', labelPrefix: 'Finish' },
  submitted: { icon: Hourglass, tone: 'info', labelPrefix: 'Finish' },
  approved: { icon: Check, tone: 'onPrimary', labelPrefix: 'Finish' },
};

const PEAK_SCALE = 1.2;

export function CompletionCircle({
  taskTitle,
  status,
  isExpanded,
  isLoading,
  disabled,
  onPress,
}: CompletionCircleProps): ReactElement {
  const { durationsMs, sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const previousStatusRef = useRef(status);
  const pressedAtRef = useRef(-Infinity);

  useEffect(() => {
    if (previousStatusRef.current !== status) {
      previousStatusRef.current = status;
      const timing = { duration: durationsMs.fast };
      scale.value = withSequence(withTiming(PEAK_SCALE, timing), withTiming(1, timing));
    }
  }, [durationsMs, scale, status]);

  // The second tap of a double tap would undo the first.
  function handlePress(): void {
    if (performance.now() - pressedAtRef.current >= TAP_GUARD_DURATION_MS) {
      pressedAtRef.current = performance.now();
      onPress();
    }
  }

  const { icon, tone, labelPrefix } = APPEARANCES[status];
  const isChecklist = status === 'needsChecklist';
  const isCheckbox = !isChecklist && status !== 'needsPhoto';
  const Icon = isChecklist && isExpanded ? ChevronUp : icon;
  return (
    <AppPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={`${labelPrefix} ${taskTitle}`}
      aria-checked={isCheckbox ? status !== 'ready' : undefined}
      aria-expanded={isChecklist ? isExpanded : undefined}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.circle,
          status === 'submitted' && styles.submitted,
          status === 'approved' && styles.approved,
          scaleStyle,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={textColors[tone]} />
        ) : (
          <Icon
            size={sizes.icon}
            color={textColors[tone]}
            style={status === 'ready' ? styles.dimmedIcon : undefined}
          />
        )}
      </Animated.View>
    </AppPressable>
  );
}
