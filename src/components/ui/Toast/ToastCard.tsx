import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayLayoutContext, useOverlayRegistry } from '../../../hooks/ui/overlayContexts';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme, useStyles } from '../../../theme';
import type { ToastContent } from '../../../toast/showToast';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { TONE_ICONS } from '../Notice/toneIcons';
import { buildStyles } from './ToastCard.styles';
import { useToastMargin } from './useToastMargin';

/** A tap this soon after a toast appears was aimed at the control beneath it. */
export const TAP_THROUGH_MS = 700;

interface ToastCardProps extends ToastContent {
  isVisible: boolean;
  onHide: () => void;
}

export function ToastCard({
  tone,
  title,
  message,
  onPress,
  isVisible,
  onHide,
}: ToastCardProps): ReactElement | null {
  const { colors, durationsMs, sizes, tones } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { dismissSheets, setToastHeight } = useOverlayRegistry();
  const { hasOpenModal } = useContext(OverlayLayoutContext);
  const margin = useToastMargin();
  const isInHeader = useToastPlacement().position === 'header';
  const isNarrow = useIsNarrowWindow() && isInHeader;
  const [cardHeight, setCardHeight] = useState(0);
  const isNew = useHasRecentlyChanged(isVisible ? title : null, TAP_THROUGH_MS, {
    includesMount: true,
  });
  const isAnimating = useHasRecentlyChanged(isVisible, durationsMs.normal);
  useAnnouncement(isVisible ? [title, message] : []);

  useEffect(() => {
    setToastHeight(isVisible ? cardHeight : 0);
  }, [cardHeight, isVisible, setToastHeight]);

  function handlePress(): void {
    onHide();
    if (!onPress) return;
    // onPress navigates, and an open sheet would cover the destination screen.
    dismissSheets();
    onPress();
  }

  // The library keeps the last toast mounted, so its text would outlast an account switch.
  if (!isVisible && !isAnimating) return null;

  const ToneIcon = TONE_ICONS[tone];
  // Keeps a banner within the header. The screen that it opens has the whole text.
  const isTruncated = isInHeader && !!onPress;
  return (
    <View
      testID="toast-container"
      aria-hidden={!isVisible}
      onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
      style={[styles.container, margin, isNew && !hasOpenModal && styles.tapThrough]}
    >
      <AppPressable
        testID="toast"
        role={onPress ? 'button' : 'alert'}
        onPress={handlePress}
        style={styles.card}
      >
        {!isNarrow && <ToneIcon size={sizes.icon} color={tones[tone].foreground} />}
        <View style={styles.texts}>
          <AppText
            variant={isNarrow ? 'captionStrong' : 'label'}
            numberOfLines={isTruncated ? 2 : undefined}
          >
            {title}
          </AppText>
          {!!message && (
            <AppText variant="caption" tone="secondary" numberOfLines={isTruncated ? 1 : 4}>
              {message}
            </AppText>
          )}
        </View>
        {onPress && !isInHeader && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
      </AppPressable>
    </View>
  );
}
