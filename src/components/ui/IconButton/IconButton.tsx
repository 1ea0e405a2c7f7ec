import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { appendBadgeCount, CountBadge } from '../CountBadge/CountBadge';
import { buildStyles } from './IconButton.styles';

type IconButtonVariant = 'surface' | 'subtle' | 'tint' | 'primary' | 'plain';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  iconTone?: TextTone;
  badgeCount?: number;
  /** When defined, the button has the switch role. */
  isChecked?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_TONES: Record<IconButtonVariant, TextTone> = {
  surface: 'onTint',
  subtle: 'primary',
  tint: 'onTint',
  primary: 'onPrimary',
  plain: 'secondary',
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  iconTone = ICON_TONES[variant],
  badgeCount = 0,
  isChecked,
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const color = textColors[iconTone];
  return (
    <AppPressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={sizes.icon} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </AppPressable>
  );
}
