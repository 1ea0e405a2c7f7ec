import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppLogo } from '../../ui/AppLogo/AppLogo';
import { AppText } from '../../ui/AppText/AppText';
import { buildStyles } from './SignInProgress.styles';

export function SignInProgress(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.screen}>
      <AppLogo />
      <AppText role="heading" variant="heading" isCentered>
        Signing you in…
      </AppText>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}
