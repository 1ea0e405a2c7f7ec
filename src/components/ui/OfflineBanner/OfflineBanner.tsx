import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './OfflineBanner.styles';

interface OfflineBannerProps {
  message: string;
  onPress?: () => void;
}

export function OfflineBanner({ message, onPress }: OfflineBannerProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const banner = (
    <View accessible={!onPress} role="status" aria-live="polite" style={styles.banner}>
      <CloudOff size={sizes.iconSmall} color={colors.onWarning} />
      <AppText variant="captionStrong" tone="warning" style={styles.message}>
        {message}
      </AppText>
      {onPress && <ChevronRight size={sizes.iconSmall} color={colors.onWarning} />}
    </View>
  );
  // With the banner's margins, the pressable area is a full touch target.
  return onPress ? (
    <AppPressable aria-label={message} onPress={() => onPress()}>
      {banner}
    </AppPressable>
  ) : (
    banner
  );
}
