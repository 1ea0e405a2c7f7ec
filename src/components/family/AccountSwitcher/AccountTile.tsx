import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDayStatus } from '../../../format/formatAgenda';
import { useAccountName } from '../../../hooks/family/useAccountName';
import { useDaySummary } from '../../../hooks/today/useDaySummary';
import { useAppTheme, useStyles } from '../../../theme';
import { UserAvatar } from '../../accounts/UserAvatar/UserAvatar';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../ui/AppText/AppText';
import { buildStyles } from './AccountTile.styles';

interface AccountTileProps {
  isActive: boolean;
  onPress(): void;
}

interface TileLayoutProps extends AccountTileProps {
  status: string;
  icon?: LucideIcon;
}

function TileLayout({ status, icon: Icon, isActive, onPress }: TileLayoutProps): ReactElement {
  const { colors, typography } = useAppTheme();
  const styles = useStyles(buildStyles);
  const name = useAccountName();
  return (
    <AppPressable
      aria-label={status ? `${name}, ${status}` : name}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isActive && styles.activeRing]}>
        <UserAvatar size="extraLarge" />
      </View>
      <AppText
        variant="subheading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <View style={styles.status}>
        {Icon && <Icon size={typography.caption.fontSize} color={colors.textSecondary} />}
        <AppText
          variant="caption"
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.statusText}
        >
          {status}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** The enclosing user, with the progress of their day. */
export function OpenAccountTile(props: AccountTileProps): ReactElement {
  const summary = useDaySummary();
  return <TileLayout {...props} status={summary ? formatDayStatus(summary) : ''} />;
}

/** The enclosing user, of whom it reveals only the name and the avatar. */
export function LockedAccountTile(props: AccountTileProps): ReactElement {
  return <TileLayout {...props} status="PIN" icon={Lock} />;
}
