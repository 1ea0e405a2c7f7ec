import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePhotoSource } from '../../../components/media/Photo/usePhotoSource';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './PhotoPage.styles';
import type { Size } from './viewerGeometry';

interface PhotoPageProps {
  storageKey: string;
  label: string;
  onLoad(photoSize: Size): void;
}

/** Shows the thumbnail, which a list has usually cached, until the full photo has loaded. */
export function PhotoPage({ storageKey, label, onLoad }: PhotoPageProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isOnline = useIsOnline();
  const thumbnail = usePhotoSource(storageKey, 'thumbnail');
  const photo = usePhotoSource(storageKey, 'full');

  return (
    <View style={styles.page}>
      {thumbnail.source && (
        <Image aria-hidden source={thumbnail.source} contentFit="contain" style={styles.image} />
      )}
      {photo.source && (
        <Image
          accessible
          accessibilityLabel={`Photo: ${label}`}
          source={photo.source}
          contentFit="contain"
          // By default the image is decoded at the view's size, which would blur the zoom.
          allowDownscaling={false}
          draggable={false}
          onLoad={({ source: { width, height } }) => {
            photo.handleLoad();
            onLoad({ width, height });
          }}
          onError={photo.handleError}
          style={styles.image}
        />
      )}
      {photo.status === 'loading' && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.onSolid} />
      )}
      {photo.status === 'failed' && (
        <View style={styles.failure}>
          <AppText tone="onSolid" isCentered>
            {isOnline
              ? "The full photo didn't load."
              : "The full photo will load when you're back online."}
          </AppText>
          {isOnline && <Button label="Try again" size="small" onPress={photo.retryLoad} />}
        </View>
      )}
    </View>
  );
}
