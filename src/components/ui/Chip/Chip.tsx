import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  /** For a chip on a card or sheet, where the default surface color has no contrast. */
  isOutlined?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon: Icon,
  isOutlined = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const { sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const tone = isSelected ? 'onPrimary' : 'secondary';
  const selectionState =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionState}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isOutlined ? styles.outlined : styles.raised,
        isSelected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon size={sizes.iconSmall} color={textColors[tone]} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}
