import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { AppText } from '../../ui/AppText/AppText';
import { buildStyles } from './Photo.styles';
import { usePhotoSource } from './usePhotoSource';

interface PhotoProps {
  storageKey: string;
  /** Read by screen readers. */
  label: string;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
  /** For a photo too small for text. After a failure, a press both retries and calls `onPress`. */
  isCompact?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** The thumbnail of a photo that is stored, or still in the outbox. */
export function Photo(props: PhotoProps): ReactElement {
  // The key keeps a recycled list row from showing the previous row's photo.
  return <Thumbnail key={props.storageKey} {...props} />;
}

function Thumbnail({
  storageKey,
  label,
  style,
  isCompact = false,
  onPress,
  onLongPress,
}: PhotoProps): ReactElement {
  const { colors, durationsMs, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const photo = usePhotoSource(storageKey, 'thumbnail');
  const hasFailed = photo.status === 'failed';

  function handlePress(): void {
    if (hasFailed) {
      photo.retryLoad();
    }
    if (!hasFailed || isCompact) {
      onPress();
    }
  }

  return (
    <AppPressable
      aria-label={hasFailed ? `${label} didn't load. Try again` : label}
      aria-busy={photo.status === 'loading'}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.frame, style]}
    >
      {photo.status === 'loading' && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {hasFailed && (
        <View style={styles.failure}>
          <RotateCw size={sizes.icon} color={colors.text} />
          {!isCompact && (
            <AppText variant="caption" isCentered>
              {"Didn't load.\nTap to try again."}
            </AppText>
          )}
        </View>
      )}
      {photo.source && (
        <Image
          source={photo.source}
          cachePolicy="memory-disk"
          transition={durationsMs.fast}
          onLoad={photo.handleLoad}
          onError={photo.handleError}
          testID="photo-thumbnail"
          style={styles.image}
        />
      )}
    </AppPressable>
  );
}
