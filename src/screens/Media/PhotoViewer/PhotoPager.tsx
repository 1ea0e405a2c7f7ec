import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { RootStackParams } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { PhotoPage } from './PhotoPage';
import { buildStyles } from './PhotoPager.styles';
import { useSwipeGesture } from './useSwipeGesture';
import { useZoomGesture } from './useZoomGesture';
import type { Size } from './viewerGeometry';

interface PhotoPagerProps {
  photos: RootStackParams['PhotoViewer']['photos'];
  photoIndex: number;
  onIndexChange(photoIndex: number): void;
  onDismiss(): void;
}

/** Loads only the current photo and its two neighbors. */
export function PhotoPager({
  photos,
  photoIndex,
  onIndexChange,
  onDismiss,
}: PhotoPagerProps): ReactElement {
  const styles = useStyles(buildStyles);
  const viewport = useWindowDimensions();
  const [sizesByIndex, setSizesByIndex] = useState<Record<number, Size>>({});
  const zoom = useZoomGesture({
    photoIndex,
    photoSize: sizesByIndex[photoIndex] ?? viewport,
    viewport,
  });
  const swipe = useSwipeGesture({
    photoIndex,
    photoCount: photos.length,
    viewport,
    zoomScale: zoom.scale,
    onIndexChange,
    onDismiss,
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, swipe.gesture)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.viewport, zoom.style]}>
          <Animated.View
            style={[styles.pages, { width: photos.length * viewport.width }, swipe.style]}
          >
            {photos.map(({ storageKey, label }, index) => (
              <View key={storageKey} aria-hidden={index !== photoIndex} style={styles.page}>
                {Math.abs(index - photoIndex) <= 1 && (
                  <PhotoPage
                    storageKey={storageKey}
                    label={label}
                    onLoad={size => setSizesByIndex(sizes => ({ ...sizes, [index]: size }))}
                  />
                )}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
