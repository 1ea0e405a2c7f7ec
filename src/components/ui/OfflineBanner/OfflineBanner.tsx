import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './OfflineBanner.styles';

export function OfflineBanner({ message }: { message: string }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <CloudOff size={sizes.iconSmall} color={colors.onWarning} />
      <AppText variant="captionStrong" tone="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
