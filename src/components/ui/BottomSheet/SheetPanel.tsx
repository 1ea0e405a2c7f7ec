import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayLayoutContext, OverlayOpenContext } from '../../../hooks/ui/overlayContexts';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../TapGuard/TapGuard';
import { buildStyles } from './SheetPanel.styles';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for a child that is a virtualized list. */
  hasList?: boolean;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  hasList = false,
}: SheetPanelProps): ReactElement {
  const { durationsMs, spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const isOpen = useContext(OverlayOpenContext);
  const { toastHeight } = useContext(OverlayLayoutContext);
  // The library reports the keyboard height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const progress = useSharedValue(0);
  const hasJustOpened = useHasRecentlyChanged(null, TAP_GUARD_DURATION_MS, { includesMount: true });

  useEffect(() => {
    progress.value = withTiming(isOpen ? 1 : 0, {
      duration: durationsMs.normal,
      easing: Easing.out(Easing.cubic),
    });
  }, [durationsMs, isOpen, progress]);

  // A tall sheet shrinks while a toast is visible, which would otherwise cover its title and Close.
  const minPanelTop = topInset + toastHeight + spacing.xl;
  const containerStyle = useAnimatedStyle(() => ({
    paddingTop: withTiming(minPanelTop, { duration: durationsMs.normal }),
  }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const panelStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardTranslation.value),
    transform: [{ translateY: `${(1 - progress.value) * 100}%` }],
  }));

  return (
    <Animated.View testID="sheet-container" style={[styles.container, containerStyle]}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable
          testID="sheet-backdrop"
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, hasList && styles.fill, panelStyle]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" numberOfLines={4}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="caption" tone="secondary" style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton
            icon={X}
            label="Close"
            variant="subtle"
            iconTone="secondary"
            onPress={onClose}
          />
        </View>
        {hasList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
      <TapGuard isActive={hasJustOpened} />
    </Animated.View>
  );
}
