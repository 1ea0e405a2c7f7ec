import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles, getButtonColors, type ButtonVariant } from './Button.styles';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles(buildStyles);
  const { background, foreground } = getButtonColors(theme, variant, disabled && !isLoading);
  const isSmall = size === 'small' || variant === 'text';
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        (variant === 'outline' || variant === 'dangerOutline') && styles.outlined,
        variant === 'surface' && styles.raised,
        variant === 'text' && styles.unpadded,
        { backgroundColor: background },
        style,
      ]}
    >
      {/* The label stays in the layout while loading, so that the button keeps its width. */}
      <View style={[styles.content, isLoading && styles.invisible]}>
        {Icon && (
          <Icon
            size={isSmall ? theme.sizes.iconSmall : theme.sizes.icon}
            color={foreground}
            style={styles.icon}
          />
        )}
        <AppText
          variant={isSmall ? 'label' : 'bodyStrong'}
          isCentered
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} style={styles.spinner} />}
    </AppPressable>
  );
}
