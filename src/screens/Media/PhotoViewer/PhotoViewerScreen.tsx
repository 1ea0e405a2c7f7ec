import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useBottomInset } from '../../../components/ui/FloatingTabBar/useBottomPadding';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import type { RootScreenProps } from '../../../routes/routes';
import { useAppTheme, useStyles } from '../../../theme';
import { PhotoPager } from './PhotoPager';
import { buildStyles } from './PhotoViewerScreen.styles';

const BUTTON_PROPS = { variant: 'plain', iconTone: 'onSolid' } as const;

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photos, initialIndex } = route.params;
  const { spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const hasSeveralPhotos = photos.length > 1;

  return (
    <View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <PhotoPager
        photos={photos}
        photoIndex={photoIndex}
        onIndexChange={setPhotoIndex}
        onDismiss={navigation.goBack}
      />
      <View style={[styles.bar, styles.topBar, { paddingTop }]}>
        <IconButton {...BUTTON_PROPS} icon={X} label="Close" onPress={navigation.goBack} />
        {hasSeveralPhotos && (
          <AppText
            variant="label"
            tone="onSolid"
          >{`${photoIndex + 1} of ${photos.length}`}</AppText>
        )}
      </View>
      <View style={[styles.bar, styles.bottomBar, { paddingBottom }]}>
        {hasSeveralPhotos && (
          <IconButton
            {...BUTTON_PROPS}
            icon={ChevronLeft}
            label="Previous photo"
            disabled={photoIndex === 0}
            onPress={() => setPhotoIndex(photoIndex - 1)}
          />
        )}
        <AppText
          role="heading"
          variant="subheading"
          tone="onSolid"
          isCentered
          numberOfLines={4}
          style={styles.label}
        >
          {photos[photoIndex]?.label}
        </AppText>
        {hasSeveralPhotos && (
          <IconButton
            {...BUTTON_PROPS}
            icon={ChevronRight}
            label="Next photo"
            disabled={photoIndex === photos.length - 1}
            onPress={() => setPhotoIndex(photoIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}
