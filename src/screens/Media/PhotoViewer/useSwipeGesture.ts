import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPageStep, isDismissSwipe, isVerticalSwipe, type Size } from './viewerGeometry';

/** How far the first and last photo can be pulled past their edge, in pages. */
const MAX_OVERSCROLL = 0.15;

interface SwipeOptions {
  photoIndex: number;
  photoCount: number;
  viewport: Size;
  /** Dragging a zoomed photo moves the photo instead. */
  zoomScale: SharedValue<number>;
  onIndexChange(photoIndex: number): void;
  onDismiss(): void;
}

interface SwipeGesture {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
}

/** Swipe sideways for another photo, and down to dismiss. */
export function useSwipeGesture({
  photoIndex,
  photoCount,
  viewport,
  zoomScale,
  onIndexChange,
  onDismiss,
}: SwipeOptions): SwipeGesture {
  const lastIndex = photoCount - 1;
  const pagePosition = useSharedValue(photoIndex);
  const dismissOffset = useSharedValue(0);

  useEffect(() => {
    pagePosition.value = withTiming(photoIndex);
  }, [pagePosition, photoIndex]);

  const gesture = Gesture.Pan()
    .withTestId('photo-swipe')
    .maxPointers(1)
    .onUpdate(swipe => {
      if (zoomScale.value > 1) {
        return;
      }
      const isVertical = isVerticalSwipe(swipe);
      const position = photoIndex - (isVertical ? 0 : swipe.translationX / viewport.width);
      pagePosition.value = clamp(position, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL);
      dismissOffset.value = isVertical ? Math.max(0, swipe.translationY) : 0;
    })
    .onEnd((swipe, isCompleted) => {
      const isSwipe = isCompleted && zoomScale.value === 1;
      if (isSwipe && isDismissSwipe(swipe, viewport)) {
        scheduleOnRN(onDismiss);
        return;
      }
      const step = isSwipe ? getPageStep(swipe, viewport) : 0;
      const nextIndex = clamp(photoIndex + step, 0, lastIndex);
      pagePosition.value = withTiming(nextIndex);
      dismissOffset.value = withTiming(0);
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: -pagePosition.value * viewport.width },
      { translateY: dismissOffset.value },
    ],
  }));

  return { gesture, style };
}
