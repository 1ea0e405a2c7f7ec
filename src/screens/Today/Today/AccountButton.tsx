import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../../components/accounts/UserAvatar/UserAvatar';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { formatLongDay } from '../../../format/formatAgenda';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useProfile } from '../../../hooks/session/useProfile';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './AccountButton.styles';

export function AccountButton({ today }: { today: string }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { openSwitcher } = useAccountActions();
  const displayName = useProfile().document?.displayName ?? 'Hello';
  const date = formatLongDay(today);

  return (
    <AppPressable
      aria-label={`Switch account, ${displayName}, ${date}`}
      onPress={() => openSwitcher()}
      style={styles.button}
    >
      <UserAvatar size="large" />
      <View style={styles.shrinking}>
        <AppText
          variant="caption"
          tone="onTint"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date}
        </AppText>
        <View style={styles.nameRow}>
          <AppText variant="title" tone="onTint" numberOfLines={1} style={styles.shrinking}>
            {displayName}
          </AppText>
          <ChevronDown size={sizes.icon} color={colors.onTint} style={styles.chevron} />
        </View>
      </View>
    </AppPressable>
  );
}
