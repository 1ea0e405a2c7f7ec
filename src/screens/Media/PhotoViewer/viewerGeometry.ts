import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 5;
/** A swipe counts as far as it would travel in this time after the finger lifts. */
const MOMENTUM_SECONDS = 0.2;
const PAGING_THRESHOLD_RATIO = 0.3;
const DISMISS_THRESHOLD_RATIO = 0.2;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's center from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

interface Swipe {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** The size of a photo that is scaled to fit inside `viewport`. */
export function getFittedSize(photo: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Keeps the part of the photo under `focalPoint`, a position in the viewport, where it is. */
export function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX + (zoom.x - focalX) * ratio, y: focalY + (zoom.y - focalY) * ratio };
}

/** Stops the photo's edges at the viewport's, and centers it on an axis where it is smaller. */
export function clampOffset({ scale, x, y }: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

export function isVerticalSwipe({ translationX, translationY }: Swipe): boolean {
  'worklet';
  return Math.abs(translationY) > Math.abs(translationX);
}

export function isDismissSwipe(swipe: Swipe, viewport: Size): boolean {
  'worklet';
  const distance = swipe.translationY + swipe.velocityY * MOMENTUM_SECONDS;
  return isVerticalSwipe(swipe) && distance > viewport.height * DISMISS_THRESHOLD_RATIO;
}

/** 1 for the next photo, -1 for the previous one, and 0 to stay. */
export function getPageStep(swipe: Swipe, viewport: Size): number {
  'worklet';
  const distance = swipe.translationX + swipe.velocityX * MOMENTUM_SECONDS;
  const exceedsPagingThreshold = Math.abs(distance) > viewport.width * PAGING_THRESHOLD_RATIO;
  return exceedsPagingThreshold && !isVerticalSwipe(swipe) ? -Math.sign(distance) : 0;
}
