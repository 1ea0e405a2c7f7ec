import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampOffset,
  getFittedSize,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from './viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomOptions {
  /** The zoom resets when this changes. */
  photoIndex: number;
  photoSize: Size;
  viewport: Size;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  scale: SharedValue<number>;
  style: AnimatedStyle<ViewStyle>;
}

/** Pinch and double tap to zoom, and drag to move the zoomed photo. */
export function useZoomGesture({ photoIndex, photoSize, viewport }: ZoomOptions): ZoomGesture {
  const fittedSize = getFittedSize(photoSize, viewport);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.value = withTiming(1);
    offsetX.value = withTiming(0);
    offsetY.value = withTiming(0);
  }, [offsetX, offsetY, photoIndex, scale]);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.value, x: offsetX.value, y: offsetY.value };
  }

  function setZoom(requestedZoom: Zoom, transition: 'immediate' | 'animated'): void {
    'worklet';
    const zoom = clampOffset(requestedZoom, fittedSize, viewport);
    const isAnimated = transition === 'animated';
    scale.value = isAnimated ? withTiming(zoom.scale) : zoom.scale;
    offsetX.value = isAnimated ? withTiming(zoom.x) : zoom.x;
    offsetY.value = isAnimated ? withTiming(zoom.y) : zoom.y;
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY };
    setZoom(
      scaleAroundPoint(getZoom(), scale.value * scaleChange, focalPoint, viewport),
      'immediate',
    );
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const zoom = getZoom();
      setZoom({ scale: zoom.scale, x: zoom.x + changeX, y: zoom.y + changeY }, 'immediate');
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(tap => {
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      setZoom(scaleAroundPoint(getZoom(), nextScale, tap, viewport), 'animated');
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), scale, style };
}
